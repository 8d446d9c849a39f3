import {
  convertKmToMeters,
  convertMetersToKm,
  MAX_TEAM_MEMBER_COUNT,
  type Team,
  type TeamMember,
} from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useNow } from '../../hooks/useNow';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { formatMonth } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { RemoveMemberButton } from './RemoveMemberButton';

type DistanceField = 'monthKm' | 'allTimeKm';

function getMemberName({ displayName }: TeamMember): string {
  return displayName ?? 'New rider';
}

function computeFormerMembersKm(team: Team, field: DistanceField): number {
  return convertMetersToKm(
    team.members.reduce(
      (meters, member) => meters - convertKmToMeters(member[field]),
      convertKmToMeters(team[field]),
    ),
  );
}

export function MemberList({ team }: { team: Team }): ReactNode {
  const { id: currentUserId } = useCurrentUser();
  const unit = useDistanceUnit();
  const nowMs = useNow();
  const [field, setField] = useState<DistanceField>('monthKm');
  const members = [...team.members].sort((left, right) => right[field] - left[field]);
  const formerMembersKm = computeFormerMembersKm(team, field);
  const canRemoveMembers = team.captainId === currentUserId && members.length > 1;

  function renderAccessory(km: number, member?: TeamMember): ReactNode {
    return (
      <Row gap="xs">
        <AppText variant="bodyStrong">{formatDistance(km, unit)}</AppText>
        {canRemoveMembers && (
          <View style={styles.removeButton}>
            {member && member.userId !== currentUserId && (
              <RemoveMemberButton userId={member.userId} memberName={getMemberName(member)} />
            )}
          </View>
        )}
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Heading>Riders</Heading>
        <AppText variant="caption" color="textMuted">
          {members.length} of {MAX_TEAM_MEMBER_COUNT}
        </AppText>
      </Row>
      <SegmentedControl
        label="Period"
        options={[
          { value: 'monthKm', label: formatMonth(team.month, nowMs) },
          { value: 'allTimeKm', label: 'All time' },
        ]}
        value={field}
        onChange={setField}
      />
      <Card variant="list">
        {members.map((member) => (
          <ListRow
            key={member.userId}
            label={`${getMemberName(member)}${member.userId === currentUserId ? ' (you)' : ''}`}
            description={member.userId === team.captainId ? 'Captain' : undefined}
            accessory={renderAccessory(member[field], member)}
            testID="team-member-row"
          />
        ))}
        {formerMembersKm > 0 && (
          <ListRow
            label="Former members"
            accessory={renderAccessory(formerMembersKm)}
            testID="team-former-members-row"
          />
        )}
      </Card>
      <AppText variant="caption" color="textMuted">
        Only rides made while in the team count.
        {team.captainId !== currentUserId &&
          ' To invite someone, ask your captain for the team code.'}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: { width: MIN_TOUCH_SIZE, marginRight: -SPACING.sm, marginVertical: -SPACING.sm },
});
