import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

interface SettingCardProps {
  title: string;
  description: string;
  /** A small control beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SettingCard({
  title,
  description,
  accessory,
  children,
}: SettingCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </Column>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}
