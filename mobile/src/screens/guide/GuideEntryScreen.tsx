import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Heading } from '../../components/common/Heading';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { GuideImage } from '../../components/guide/GuideImage';
import { MarkdownText } from '../../components/guide/MarkdownText';
import { useListGuideEntriesQuery } from '../../store/endpoints/guideApi';
import { SECTION_LABELS } from '../../utils/guideText';
import type { ScreenProps } from '../routes';

export function GuideEntryScreen({ route }: ScreenProps<'GuideEntry'>): ReactNode {
  const { data: entries, isLoading } = useListGuideEntriesQuery();
  const entry = entries?.find(({ id }) => id === route.params.entryId);
  if (!entry) {
    return (
      <Screen title="Guide" dismissButton="back">
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="book-remove-outline"
            title="This entry has been removed"
            message="Go back to see what’s in the guide now."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={SECTION_LABELS[entry.section]} dismissButton="back" testID="guide-entry-screen">
      {entry.imageUrl !== null && (
        <GuideImage section={entry.section} imageUrl={entry.imageUrl} variant="full" />
      )}
      <Heading variant="figure">{entry.title}</Heading>
      <MarkdownText source={entry.body} />
    </Screen>
  );
}
