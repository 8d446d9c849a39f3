import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';

interface SearchResultCardProps {
  title: string;
  subtitle: string;
  /** Shown on one line; null entries are omitted. */
  facts: (string | null)[];
  actionIcon: IconName;
  onPress: () => void;
  testID: string;
}

export function SearchResultCard({
  title,
  subtitle,
  facts,
  actionIcon,
  onPress,
  testID,
}: SearchResultCardProps): ReactNode {
  return (
    <Card onPress={onPress} testID={testID}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
          <AppText variant="caption" color="accent">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <Icon name={actionIcon} color="textMuted" />
      </Row>
    </Card>
  );
}
