import { DRAW_NAMES, type DueTask } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatMonth } from '../../utils/formatDate';
import { formatMoney } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

function DueTaskRow({ task, nowMs }: { task: DueTask; nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const { month } = task;
  const monthName = formatMonth(month, nowMs);
  switch (task.kind) {
    case 'set_target':
      return (
        <ListRow
          icon="flag-checkered"
          label={`Set the ${monthName} target`}
          description="No target or charity yet"
          onPress={() => navigation.navigate('AdminChallengeEditor', { month })}
        />
      );
    case 'add_prizes':
      return (
        <ListRow
          icon="gift-outline"
          label={`Add a prize for ${monthName}`}
          description={`The ${DRAW_NAMES[task.draw]} has none yet`}
          onPress={() => navigation.navigate('AdminPrizeEditor', { month, draw: task.draw })}
        />
      );
    case 'run_draw':
      return (
        <ListRow
          icon="dice-multiple-outline"
          label={`Run the ${DRAW_NAMES[task.draw]}`}
          description={`${monthName} has closed`}
          onPress={() => navigation.navigate('AdminDraw', { month, draw: task.draw })}
        />
      );
    case 'record_donation':
      return (
        <ListRow
          icon="hand-heart-outline"
          label={`Record the ${monthName} donation`}
          description={`${formatMoney(task.donationGbp)} is due to ${task.charityName}`}
          onPress={() => navigation.navigate('AdminPaymentEditor', { month })}
        />
      );
  }
}

export function DueTaskList({ tasks }: { tasks: DueTask[] }): ReactNode {
  const nowMs = useNow();
  return (
    <Card variant="list" testID="admin-home-task-list">
      {tasks.map((task) => (
        <DueTaskRow key={JSON.stringify(task)} task={task} nowMs={nowMs} />
      ))}
      {tasks.length === 0 && (
        <ListRow
          icon="check-circle-outline"
          label="You’re up to date"
          description="This month and next are set up, and no draw or donation is waiting."
        />
      )}
    </Card>
  );
}
