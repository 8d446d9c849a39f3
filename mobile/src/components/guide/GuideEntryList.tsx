import type { GuideEntry, GuideSection } from '@goodspoke/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { GuideEntries } from '../../hooks/useGuideEntries';
import { SPACING } from '../../styles/theme';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { OfflineNotice } from '../common/OfflineNotice';
import { QueryPlaceholder } from '../common/QueryView';
import { SCREEN_CONTENT_STYLE } from '../common/Screen';
import { GuideSectionControl } from './GuideSectionControl';
import { SECTION_ICONS } from './sectionIcons';

interface GuideEntryListProps {
  section: GuideSection;
  onSectionChange: (section: GuideSection) => void;
  entries: GuideEntries;
  emptyMessage: string;
  renderEntry: (entry: GuideEntry, index: number) => ReactElement;
}

/** The section switch above the scrolling list of that section's entries. */
export function GuideEntryList({
  section,
  onSectionChange,
  entries,
  emptyMessage,
  renderEntry,
}: GuideEntryListProps): ReactNode {
  const { data, error, fetchedAtMs, refreshData } = entries;
  const refresh = useAsyncAction(refreshData);
  return (
    <>
      <Column style={styles.header}>
        <GuideSectionControl value={section} onChange={onSectionChange} />
        {data && <OfflineNotice error={error} fetchedAtMs={fetchedAtMs} onRetry={refreshData} />}
      </Column>
      <FlatList
        key={section}
        data={data}
        contentContainerStyle={styles.content}
        refreshing={refresh.isRunning}
        onRefresh={refresh.runAction}
        renderItem={({ item, index }) => renderEntry(item, index)}
        ListEmptyComponent={
          data ? (
            <EmptyState
              icon={SECTION_ICONS[section]}
              title="Nothing here yet"
              message={emptyMessage}
            />
          ) : (
            <QueryPlaceholder query={entries} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  content: { ...SCREEN_CONTENT_STYLE, gap: SPACING.sm },
});
