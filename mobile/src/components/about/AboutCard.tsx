import { PUBLIC_PAGES, type PublicPageName } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useAboutLinks } from '../../hooks/useAboutLinks';
import { useServerData } from '../../hooks/useServerData';
import { useGetOrganiserQuery } from '../../store/endpoints/organiserApi';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { LinkFallbackDialog } from '../common/LinkFallbackDialog';
import { ListRow } from '../common/ListRow';

const PAGE_ROWS: { pageName: PublicPageName; icon: IconName }[] = [
  { pageName: 'home', icon: 'information-outline' },
  { pageName: 'privacy', icon: 'shield-lock-outline' },
  { pageName: 'rules', icon: 'file-document-outline' },
];

export function AboutCard(): ReactNode {
  const { openPage, contactOrganiser, fallback, clearFallback } = useAboutLinks();
  const { data: organiser, isFetching, refreshData } = useServerData(useGetOrganiserQuery());
  const externalIcon = <Icon name="open-in-new" color="textMuted" />;
  const statusText = isFetching ? 'Loading…' : "We couldn't load the address. Tap to try again.";
  return (
    <Card variant="list" testID="settings-about-card">
      {PAGE_ROWS.map(({ pageName, icon }) => (
        <ListRow
          key={pageName}
          icon={icon}
          label={PUBLIC_PAGES[pageName].title}
          accessory={externalIcon}
          onPress={() => openPage(pageName)}
        />
      ))}
      <ListRow
        icon="email-outline"
        label="Contact the organiser"
        description={organiser?.name ?? statusText}
        accessory={organiser ? externalIcon : <Icon name="refresh" color="textMuted" />}
        onPress={() => (organiser ? contactOrganiser(organiser) : void refreshData())}
      />
      {fallback && <LinkFallbackDialog {...fallback} onClose={clearFallback} />}
    </Card>
  );
}
