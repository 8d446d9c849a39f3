import { type ChallengeInput, challengeInputSchema, computeDonationGbp } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { formatDistance, formatMoney } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

const donationInputSchema = challengeInputSchema.pick({ targetKm: true, ratePerKm: true });

interface DonationPreviewProps {
  control: Control<z.input<typeof challengeInputSchema>, unknown, ChallengeInput>;
}

export function DonationPreview({ control }: DonationPreviewProps): ReactNode {
  const input = donationInputSchema.safeParse(useWatch({ control })).data;
  return (
    <Card variant="tinted">
      <Row gap="md">
        <Icon name="hand-heart" color="warning" size={28} />
        <Column isFlexible aria-live="polite">
          {input && (
            <AppText variant="figure" testID="admin-challenge-editor-donation-text">
              {formatMoney(computeDonationGbp(input.targetKm, input.ratePerKm))}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {input
              ? `to donate when riders reach ${formatDistance(input.targetKm, 'km', 0)}`
              : 'Enter a target and a rate to see the donation.'}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
