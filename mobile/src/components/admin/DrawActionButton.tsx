import { DRAW_NAMES, type DrawDetail } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useRunDrawMutation } from '../../store/endpoints/adminPrizesApi';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

function describeOutcome({ pool, prizes }: DrawDetail): string {
  if (pool.length === 0) return 'Nobody qualified, so no prizes will be awarded.';
  const flaggedCount = pool.filter((entry) => entry.hasUnusualSpeed).length;
  const outcome = `${formatCount(prizes.length, 'prize')} will be drawn at random among ${formatCount(pool.length, 'rider')}, and each winner will get an e-mail.`;
  return flaggedCount > 0
    ? `${outcome} ${formatCount(flaggedCount, 'rider has', 'riders have')} a ride at an unusual speed.`
    : outcome;
}

/** The next step for a draw that has not run. */
export function DrawActionButton({ detail }: { detail: DrawDetail }): ReactNode {
  const navigation = useNavigation();
  const [runDraw, { isSuccess }] = useRunDrawMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { month, draw } = detail;
  if (detail.prizes.length === 0) {
    return (
      <Button
        icon="plus"
        label="Add a prize"
        onPress={() => navigation.navigate('AdminPrizeEditor', { month, draw })}
      />
    );
  }
  return (
    <>
      <Button
        icon="dice-multiple-outline"
        label="Run the draw"
        isDisabled={!detail.isClosed || isSuccess}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Run the ${DRAW_NAMES[draw]}?`}
          message={`${describeOutcome(detail)} A draw can only be run once, and prizes can’t be added afterwards.`}
          confirmLabel="Run the draw"
          onConfirm={() => runDraw({ month, draw }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
