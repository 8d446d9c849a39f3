import type { Savings } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMass, formatMoney, formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';

export function SavingsRow({ savings }: { savings: Savings }): ReactNode {
  const figures: { icon: IconName; value: string; label: string }[] = [
    { icon: 'leaf', value: formatMass(savings.co2SavedKg), label: 'CO₂ saved' },
    { icon: 'piggy-bank-outline', value: formatMoney(savings.moneySavedGbp), label: 'Money saved' },
    { icon: 'fire', value: formatNumber(savings.calories), label: 'Calories' },
  ];
  return (
    <Row align="flex-start" canWrap>
      {figures.map(({ icon, value, label }) => (
        <Column key={label} accessible style={styles.figure}>
          <Icon name={icon} />
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '28%', gap: 2 } });
