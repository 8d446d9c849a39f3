import type { GuideEntry } from '@goodspoke/core';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { GuideImage } from './GuideImage';
import { extractSummary } from './markdown';

interface GuideEntryCardProps {
  entry: GuideEntry;
  onPress: () => void;
  /** Controls at the end of the card, in place of the chevron. */
  accessory?: ReactNode;
}

export function GuideEntryCard({ entry, onPress, accessory }: GuideEntryCardProps): ReactNode {
  const summary = useMemo(() => extractSummary(entry.body), [entry.body]);
  return (
    <Card variant="list" style={styles.card} testID="guide-entry-card">
      <Touchable onPress={onPress} style={styles.content}>
        <GuideImage section={entry.section} imageUrl={entry.imageUrl} variant="thumbnail" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{entry.title}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {summary}
          </AppText>
        </Column>
        {!accessory && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    padding: SPACING.sm,
  },
});
