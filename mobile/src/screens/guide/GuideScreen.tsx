import type { GuideSection } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { GuideEntryCard } from '../../components/guide/GuideEntryCard';
import { GuideEntryList } from '../../components/guide/GuideEntryList';
import { useGuideEntries } from '../../hooks/useGuideEntries';

export function GuideScreen(): ReactNode {
  const navigation = useNavigation();
  const [section, setSection] = useState<GuideSection>('route');
  const entries = useGuideEntries(section);
  return (
    <Screen title="Guide" hasOwnScrolling testID="guide-screen">
      <GuideEntryList
        section={section}
        onSectionChange={setSection}
        entries={entries}
        emptyMessage="Try another section, or look again soon."
        renderEntry={(entry) => (
          <GuideEntryCard
            entry={entry}
            onPress={() => navigation.navigate('GuideEntry', { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  );
}
