import { computeSavings, convertKmToUnit, UPLOAD_GRACE_DAY_COUNT } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatMass, formatMoney, formatNumber } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function FormulasCard(): ReactNode {
  const { units, weightKg } = useCurrentUser();
  const rates = computeSavings(1 / convertKmToUnit(1, units), weightKg);
  const perUnitText = units === 'km' ? 'per km' : 'per mile';
  const caloriesText = `About ${formatNumber(rates.calories)} kcal ${perUnitText}`;
  return (
    <Section title="How we work it out">
      <Card variant="list" testID="stats-formulas-card">
        <ListRow
          icon="bike"
          label="Distance"
          description={`Only riding on the trail counts. A ride uploaded more than ${UPLOAD_GRACE_DAY_COUNT} days after its month ends counts in All time only.`}
        />
        <ListRow
          icon="leaf"
          label="CO₂ saved"
          description={`${formatNumber(rates.co2SavedKg, 2)} kg ${perUnitText}, compared with going by car.`}
        />
        <ListRow
          icon="piggy-bank-outline"
          label="Money saved"
          description={`${formatMoney(rates.moneySavedGbp)} ${perUnitText}, the assumed cost of car fuel and wear.`}
        />
        <ListRow
          icon="fire"
          label="Calories"
          description={
            weightKg === null
              ? `${caloriesText}. Add your weight in Settings for a closer estimate.`
              : `${caloriesText}, based on your weight of ${formatMass(weightKg)}.`
          }
        />
      </Card>
    </Section>
  );
}
