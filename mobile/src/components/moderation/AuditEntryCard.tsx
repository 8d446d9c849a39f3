import type { AuditAction, AuditEntry } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatAuditEntry } from '../../utils/auditText';
import { formatDayAndTime } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  challenge_saved: 'flag-outline',
  donation_recorded: 'hand-heart-outline',
  prize_created: 'gift-outline',
  prize_updated: 'gift-outline',
  prize_deleted: 'gift-off-outline',
  prize_redrawn: 'refresh',
  draw_run: 'trophy-outline',
  guide_entry_created: 'book-plus-outline',
  guide_entry_updated: 'book-edit-outline',
  guide_entry_deleted: 'book-remove-outline',
  guide_reordered: 'swap-vertical',
  image_uploaded: 'image-outline',
  journey_rejected: 'close-circle-outline',
  user_renamed: 'account-edit-outline',
  team_renamed: 'account-group-outline',
  report_emailed: 'email-outline',
  admin_granted: 'shield-account-outline',
  admin_revoked: 'shield-off-outline',
};

interface AuditEntryCardProps {
  entry: AuditEntry;
  nowMs: number;
  onOpenRider: (userId: string) => void;
}

export function AuditEntryCard({ entry, nowMs, onOpenRider }: AuditEntryCardProps): ReactNode {
  const unit = useDistanceUnit();
  const createdAtMs = Date.parse(entry.createdAt);
  const { subjectUserId } = entry;
  return (
    <Card
      onPress={subjectUserId === null ? undefined : () => onOpenRider(subjectUserId)}
      testID="admin-audit-log-entry-card"
    >
      <Row gap="md">
        <Icon name={ACTION_ICONS[entry.action]} />
        <Column gap="xs" isFlexible>
          <AppText>{formatAuditEntry(entry, unit)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDayAndTime(createdAtMs, nowMs)}
          </AppText>
        </Column>
        {subjectUserId !== null && <Icon name="chevron-right" color="textMuted" />}
      </Row>
    </Card>
  );
}
