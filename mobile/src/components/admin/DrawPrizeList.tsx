import { type AdminMonth, DRAW_NAMES, type DrawSummary, type Prize } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface DrawPrizeListProps {
  adminMonth: AdminMonth;
  summary: DrawSummary;
  prizes: Prize[];
}

function getDrawLinkText({ adminMonth, summary }: DrawPrizeListProps): {
  label: string;
  description: string;
} {
  if (summary.drawnAt) {
    return {
      label: 'See the result',
      description: `Drawn on ${formatDate(Date.parse(summary.drawnAt))}`,
    };
  }
  if (adminMonth.isClosed && summary.prizeCount > 0) {
    return { label: 'Run the draw', description: 'Check the riders, then pick the winners' };
  }
  return {
    label: 'See who’s in the draw',
    description: adminMonth.isClosed
      ? 'Add a prize to run it'
      : `Opens on ${formatDate(Date.parse(adminMonth.closesAt))}`,
  };
}

export function DrawPrizeList(props: DrawPrizeListProps): ReactNode {
  const navigation = useNavigation();
  const { month } = props.adminMonth;
  const { draw, drawnAt } = props.summary;
  const isDrawn = drawnAt !== null;
  return (
    <Section title={DRAW_NAMES[draw]}>
      <Card variant="list" testID={`admin-month-${draw}-list`}>
        {props.prizes.map((prize) => (
          <ListRow
            key={prize.id}
            icon="gift-outline"
            label={prize.title}
            description={prize.description}
            accessory={<Icon name="pencil-outline" color="textMuted" />}
            onPress={() => navigation.navigate('AdminPrizeEditor', { month, draw, prize, isDrawn })}
          />
        ))}
        {!isDrawn && (
          <ListRow
            icon="plus"
            label="Add a prize"
            onPress={() => navigation.navigate('AdminPrizeEditor', { month, draw })}
          />
        )}
        <ListRow
          icon={isDrawn ? 'trophy-outline' : 'dice-multiple-outline'}
          {...getDrawLinkText(props)}
          onPress={() => navigation.navigate('AdminDraw', { month, draw })}
        />
      </Card>
    </Section>
  );
}
