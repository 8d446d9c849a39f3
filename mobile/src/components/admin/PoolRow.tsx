import type { PoolEntry } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { SPACING } from '../../styles/theme';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LabelledValue } from '../common/LabelledValue';
import { Row } from '../common/Layout';

export function PoolRow({ entry }: { entry: PoolEntry }): ReactNode {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { userId, displayName, km, hasUnusualSpeed } = entry;
  return (
    <Card
      onPress={userId ? () => navigation.navigate('AdminRiderDetail', { userId }) : undefined}
      style={styles.card}
      testID="admin-draw-entrant-card"
    >
      <Row>
        <LabelledValue
          value={<AppText variant="bodyStrong">{formatDistance(km, unit, 2)}</AppText>}
        >
          <AppText color={userId ? 'text' : 'textMuted'}>{displayName}</AppText>
        </LabelledValue>
        {userId !== null && <Icon name="chevron-right" color="textMuted" />}
      </Row>
      {hasUnusualSpeed && (
        <Row>
          <Badge icon="alert-outline" color="warning" label="Unusual speed" />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm, gap: SPACING.sm } });
