import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { LabelledValue } from '../common/LabelledValue';
import { Row } from '../common/Layout';

const MAX_HIGHLIGHTED_RANK = 3;

interface RankRowProps {
  /** Null without distance. */
  rank: number | null;
  name: string;
  distanceText: string;
  /** Set on the row of the user or their team, which is then highlighted. */
  ownerLabel?: string;
  maxNameLineCount?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const OWNER_LABELS = { user: 'you', team: 'your\u00A0team' };

export const RankRow = memo(function RankRowContent({
  rank,
  name,
  distanceText,
  ownerLabel,
  maxNameLineCount,
  style,
  testID,
}: RankRowProps): ReactNode {
  const styles = useStyles();
  const isTopRank = rank !== null && rank <= MAX_HIGHLIGHTED_RANK;
  const label = ownerLabel ? `${name} (${ownerLabel})` : name;
  return (
    <Row
      accessible
      aria-label={`${rank === null ? 'Not ranked' : `Rank ${rank}`}, ${label}, ${distanceText}`}
      style={[styles.row, Boolean(ownerLabel) && styles.highlighted, style]}
      testID={testID}
    >
      <View style={[styles.rank, isTopRank && styles.topRank]}>
        <AppText
          variant="button"
          color={isTopRank ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {rank === null ? '–' : formatNumber(rank)}
        </AppText>
      </View>
      <LabelledValue value={<AppText variant="bodyStrong">{distanceText}</AppText>}>
        <AppText variant={ownerLabel ? 'bodyStrong' : 'body'} numberOfLines={maxNameLineCount}>
          {label}
        </AppText>
      </LabelledValue>
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.surfaceTint },
  rank: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  topRank: { backgroundColor: colors.primary },
}));
