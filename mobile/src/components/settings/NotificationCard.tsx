import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { Banner, ErrorBanner } from '../common/Banner';
import { SettingCard } from './SettingCard';

export function NotificationCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { permissions } = useServices().platform;
  const isEnabled = useAppSelector((state) => state.preferences.areNotificationsEnabled);
  const { isBlocked, requestPermission } = useNotificationPermission();
  const change = useAsyncAction(async (areNotificationsEnabled: boolean) => {
    dispatch(preferencesChanged({ areNotificationsEnabled }));
    if (areNotificationsEnabled && isBlocked) await requestPermission();
  });
  return (
    <SettingCard
      title="Notifications"
      description="When we reach the month’s target, and when a ride is saved automatically."
      accessory={
        <Switch
          aria-label="Notifications"
          value={isEnabled}
          onValueChange={change.runAction}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          hitSlop={SPACING.md}
        />
      }
    >
      {isEnabled && isBlocked && (
        <Banner
          tone="warning"
          message="Your phone is blocking notifications from Goodspoke. Allow them in its settings."
          actions={[
            {
              label: 'Open settings',
              onPress: () => void permissions.openSettings('notifications'),
            },
          ]}
        />
      )}
      <ErrorBanner error={change.error} />
    </SettingCard>
  );
}
