import {
  convertKmToMeters,
  convertMetersToKm,
  DEFAULT_DISPLAY_NAME,
  MAX_TEAM_MEMBER_COUNT,
  type Team,
  type TeamMember,
} from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { RemoveMemberButton } from './RemoveMemberButton';

type DistanceField = 'monthKm' | 'allTimeKm';

const PERIOD_OPTIONS = [
  { value: 'monthKm', label: 'This month' },
  { value: 'allTimeKm', label: 'All time' },
] as const;

function getMemberName({ displayName }: TeamMember): string {
  return displayName ?? DEFAULT_DISPLAY_NAME;
}

function computeFormerMembersKm(team: Team, field: DistanceField): number {
  return convertMetersToKm(
    team.members.reduce(
      (meters, member) => meters - convertKmToMeters(member[field]),
      convertKmToMeters(team[field]),
    ),
  );
}

interface MemberListProps {
  team: Team;
  /** False when `team` was stored in an earlier month; only all-time distances are shown then. */
  hasCurrentMonth: boolean;
}

export function MemberList({ team, hasCurrentMonth }: MemberListProps): ReactNode {
  const { id: currentUserId } = useCurrentUser();
  const unit = useDistanceUnit();
  const [selectedField, setSelectedField] = useState<DistanceField>('monthKm');
  const field = hasCurrentMonth ? selectedField : 'allTimeKm';
  const members = [...team.members].sort((left, right) => right[field] - left[field]);
  const formerMembersKm = computeFormerMembersKm(team, field);
  const canRemoveMembers = team.captainId === currentUserId && members.length > 1;

  function renderAccessory(member?: TeamMember): ReactNode {
    return (
      canRemoveMembers && (
        <View style={styles.removeButton}>
          {member && member.userId !== currentUserId && (
            <RemoveMemberButton userId={member.userId} memberName={getMemberName(member)} />
          )}
        </View>
      )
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
      {hasCurrentMonth && (
        <SegmentedControl
          label="Period"
          hasEqualSegments
          options={PERIOD_OPTIONS}
          value={field}
          onChange={setSelectedField}
        />
      )}
      <Card variant="list">
        {members.map((member) => (
          <ListRow
            key={member.userId}
            label={`${getMemberName(member)}${member.userId === currentUserId ? ' (you)' : ''}`}
            description={member.userId === team.captainId ? 'Captain' : undefined}
            value={formatDistance(member[field], unit)}
            accessory={renderAccessory(member)}
            testID="team-member-row"
          />
        ))}
        {formerMembersKm > 0 && (
          <ListRow
            label="Former members"
            value={formatDistance(formerMembersKm, unit)}
            accessory={renderAccessory()}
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
  removeButton: { width: MIN_TOUCH_SIZE, margin: -SPACING.sm },
});
