import type { MonthChallenge } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { formatMoney } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const MAX_UNCOLLAPSED_BLURB_LENGTH = 100;
const COLLAPSED_LINE_COUNT = 2;

function CharityBlurb({ blurb }: { blurb: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = blurb.length > MAX_UNCOLLAPSED_BLURB_LENGTH;
  const text = (
    <AppText
      variant="caption"
      color="textMuted"
      numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
    >
      {blurb}
    </AppText>
  );
  if (!isCollapsible) return text;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Row gap="xs" align="flex-end">
        <Column isFlexible>{text}</Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Row>
    </Touchable>
  );
}

export function CharityRow({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const { donationGbp, charityName, charityBlurb, targetReachedAt } = challenge;
  return (
    <Row align="flex-start">
      <Icon name="hand-heart" color="warning" size={28} />
      <Column isFlexible gap="xs">
        {donationGbp === null ? (
          <AppText>This month’s target is coming soon. Your rides already count.</AppText>
        ) : (
          <AppText>
            <AppText variant="bodyStrong">{formatMoney(donationGbp)}</AppText> goes to{' '}
            <AppText variant="bodyStrong">{charityName}</AppText>
            {targetReachedAt ? ', thanks to everyone who rode' : ' when we reach the target'}
          </AppText>
        )}
        {charityBlurb ? <CharityBlurb blurb={charityBlurb} /> : null}
      </Column>
    </Row>
  );
}
