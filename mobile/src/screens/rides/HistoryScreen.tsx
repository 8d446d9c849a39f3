import { getMonth, type Month } from '@goodspoke/core';
import { type ReactNode, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Heading } from '../../components/common/Heading';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/common/Screen';
import { JourneyCard } from '../../components/journeys/JourneyCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHistory } from '../../hooks/useHistory';
import { useNow } from '../../hooks/useNow';
import type { LocalJourney } from '../../offline/localJourney';
import { SPACING } from '../../styles/theme';
import { formatMonth } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

interface MonthSection {
  key: Month;
  data: LocalJourney[];
}

function groupByMonth(journeys: LocalJourney[]): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const journey of journeys) {
    const month = getMonth(Date.parse(journey.startedAt));
    const section = sections.at(-1);
    if (section?.key === month) section.data.push(journey);
    else sections.push({ key: month, data: [journey] });
  }
  return sections;
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const nowMs = useNow();
  const history = useHistory();
  const refresh = useAsyncAction(history.refreshData);
  const sections = useMemo(() => groupByMonth(history.data ?? []), [history.data]);
  return (
    <Screen title="History" dismissButton="back" hasOwnScrolling testID="history-screen">
      <SectionList
        sections={sections}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        stickySectionHeadersEnabled={false}
        refreshing={refresh.isRunning}
        onRefresh={refresh.runAction}
        onEndReached={history.loadNextPage}
        ListHeaderComponent={
          history.data && (
            <OfflineNotice
              error={history.error}
              fetchedAtMs={history.fetchedAtMs}
              onRetry={history.refreshData}
            />
          )
        }
        ListEmptyComponent={
          history.data ? (
            <EmptyState
              icon="bike"
              title="No rides yet"
              message="Rides you save on the trail will appear here."
            >
              <Button
                label="Go to Dashboard"
                onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })}
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder query={history} />
          )
        }
        renderSectionHeader={({ section }) => (
          <Heading style={styles.sectionHeader}>{formatMonth(section.key, nowMs)}</Heading>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <JourneyCard
              journey={item}
              nowMs={nowMs}
              onPress={() => navigation.navigate('JourneyDetail', { journeyId: item.id })}
              testID="history-journey-card"
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
});
