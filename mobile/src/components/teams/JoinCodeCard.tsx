import { MAX_TEAM_MEMBER_COUNT, type Team } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';

export function JoinCodeCard({ team: { name, joinCode, members } }: { team: Team }): ReactNode {
  const { shareSheet } = useServices().platform;
  const sharing = useAsyncAction(() =>
    shareSheet.shareText(
      `Join my team “${name}” on Goodspoke. In the app, go to More, then Teams, and enter the code ${joinCode}`,
    ),
  );
  const isFull = members.length >= MAX_TEAM_MEMBER_COUNT;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Heading>Team code</Heading>
        <AppText
          selectable
          variant="figure"
          aria-label={[...joinCode].join(' ')}
          style={styles.joinCode}
          testID="team-join-code-text"
        >
          {joinCode}
        </AppText>
      </Row>
      <AppText variant="caption" color="textMuted">
        {isFull
          ? 'Your team is full. The code will work again when someone leaves.'
          : 'Anyone with this code can join your team.'}
      </AppText>
      <ErrorBanner error={sharing.error} />
      <Button
        icon="share-variant-outline"
        label="Share code"
        isDisabled={isFull}
        onPress={sharing.runAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ joinCode: { letterSpacing: SPACING.xs } });
