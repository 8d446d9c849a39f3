import type { ReactNode } from 'react';
import { ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { GuideEntryCard } from '../../components/guide/GuideEntryCard';
import { GuideEntryList } from '../../components/guide/GuideEntryList';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGuideEntries } from '../../hooks/useGuideEntries';
import { useReorderGuideSectionMutation } from '../../store/endpoints/guideEditorApi';
import type { ScreenProps } from '../routes';

export function AdminGuideScreen({ navigation, route }: ScreenProps<'AdminGuide'>): ReactNode {
  const section = route.params?.section ?? 'route';
  const entries = useGuideEntries(section);
  const storedIds = entries.data?.map(({ id }) => id) ?? [];
  const [reorderSection] = useReorderGuideSectionMutation();
  const move = useAsyncAction((entryId: string, targetIndex: number) => {
    const entryIds = storedIds.filter((id) => id !== entryId);
    entryIds.splice(targetIndex, 0, entryId);
    return reorderSection({ section, entryIds }).unwrap();
  });
  return (
    <Screen
      title="Guide editor"
      dismissButton="back"
      hasOwnScrolling
      testID="admin-guide-screen"
      footer={
        <>
          <ErrorBanner error={move.error} />
          <Button
            icon="plus"
            label="Add an entry"
            onPress={() => navigation.navigate('GuideEditor', { section })}
          />
        </>
      }
    >
      <GuideEntryList
        section={section}
        onSectionChange={(value) => navigation.setParams({ section: value })}
        entries={entries}
        emptyMessage="Add an entry and riders will see it in their guide."
        renderEntry={(entry, index) => (
          <GuideEntryCard
            entry={entry}
            onPress={() => navigation.navigate('GuideEditor', { section, entry })}
            accessory={
              <Column>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${entry.title} up`}
                  color="accent"
                  isDisabled={move.isRunning || index === 0}
                  onPress={() => move.runAction(entry.id, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${entry.title} down`}
                  color="accent"
                  isDisabled={move.isRunning || index === storedIds.length - 1}
                  onPress={() => move.runAction(entry.id, index + 1)}
                />
              </Column>
            }
          />
        )}
      />
    </Screen>
  );
}
