import { type AdminMonth, computeOutstandingGbp } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/formatDate';
import { formatExactPounds } from '../../utils/formatExactPounds';
import { formatMoney } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';
import { RemovedDistanceNote } from './RemovedDistanceNote';

function getStatusBadge(adminMonth: AdminMonth): BadgeProps {
  const { payment, targetReachedAt, isClosed } = adminMonth;
  const outstandingGbp = computeOutstandingGbp(adminMonth);
  if (payment && outstandingGbp > 0) {
    return {
      label: `${formatMoney(outstandingGbp)} still due`,
      icon: 'clock-alert-outline',
      color: 'warning',
    };
  }
  if (payment) return { label: 'Paid', icon: 'check-circle', color: 'accent' };
  if (targetReachedAt) {
    return { label: 'Target reached, payment due', icon: 'clock-alert-outline', color: 'warning' };
  }
  return {
    label: isClosed ? 'Target not reached' : 'Due when the target is reached',
    icon: 'flag-checkered',
    color: 'textMuted',
  };
}

/** Renders nothing for a month without a target. */
export function DonationCard({ adminMonth }: { adminMonth: AdminMonth }): ReactNode {
  const navigation = useNavigation();
  const { month, donationGbp, ratePerKm, payment, isClosed } = adminMonth;
  if (donationGbp === null || ratePerKm === null) return null;
  const isDue = computeOutstandingGbp(adminMonth) > 0;
  return (
    <Card testID="admin-month-donation-card">
      <Row justify="space-between" canWrap>
        <Heading>Donation</Heading>
        <AppText variant="figure">{formatMoney(donationGbp)}</AppText>
      </Row>
      <Row>
        <Badge {...getStatusBadge(adminMonth)} />
      </Row>
      <AppText variant="caption" color="textMuted" selectable>
        {payment
          ? `${formatMoney(payment.amountGbp)} paid on ${formatDate(Date.parse(payment.paymentDate))}. Reference: ${payment.paymentReference}`
          : `£${formatExactPounds(ratePerKm)} for each kilometre of the target.`}
      </AppText>
      {adminMonth.targetReachedAt !== null && <RemovedDistanceNote {...adminMonth} />}
      {(isDue || isClosed || payment) && (
        <Button
          variant={isDue ? 'primary' : 'secondary'}
          label={payment ? 'Edit payment' : 'Record payment'}
          onPress={() => navigation.navigate('AdminPaymentEditor', { month })}
        />
      )}
    </Card>
  );
}
