import type { ReactNode } from 'react';
import { AboutCard } from '../../components/about/AboutCard';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { DataExportRow } from '../../components/settings/DataExportRow';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { NotificationCard } from '../../components/settings/NotificationCard';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SettingCard } from '../../components/settings/SettingCard';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { ThemeControl } from '../../components/settings/ThemeControl';
import { DistanceUnitControl } from '../../components/stats/DistanceUnitControl';
import { TrackingModeControl } from '../../components/tracking/TrackingModeControl';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" dismissButton="back" testID="settings-screen">
      <Section title="Profile">
        <ProfileCard />
      </Section>
      <Section title="Preferences">
        <SettingCard title="Units" description="Used for distances throughout the app.">
          <DistanceUnitControl />
        </SettingCard>
        <SettingCard title="Tracking" description="How this phone records your rides.">
          <TrackingModeControl />
        </SettingCard>
        <NotificationCard />
        <SettingCard title="Theme" description="System follows your phone’s light or dark mode.">
          <ThemeControl />
        </SettingCard>
      </Section>
      <Section title="Account">
        <Card variant="list">
          <DataExportRow />
          <SignOutRow />
          <DeleteAccountRow />
        </Card>
      </Section>
      <Section title="About">
        <AboutCard />
      </Section>
    </Screen>
  );
}
