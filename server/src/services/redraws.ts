import { randomInt } from 'node:crypto';
import {
  type Prize,
  type RedrawRequest,
  selectReplacementWinner,
  toIsoString,
} from '@goodspoke/core';
import type { RedrawRecord } from '../db/DrawRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { awardPrize, getPrize, listPrizes, runPrizeTransaction } from './prizes';

/** Selects an entrant who has never held `prize`, and locks them against deletion. */
async function lockReplacementWinner(
  transaction: Repositories,
  prize: Prize,
  redraws: RedrawRecord[],
): Promise<string> {
  const wins = [
    ...(await listPrizes(transaction, prize.month))
      .filter(({ draw }) => draw === prize.draw)
      .map(({ id, winnerUserId }) => ({ prizeId: id, userId: winnerUserId })),
    ...redraws.map(({ prizeId, previousWinnerId }) => ({ prizeId, userId: previousWinnerId })),
  ];
  const excludedIds = new Set(
    wins.filter((win) => win.prizeId === prize.id).map((win) => win.userId),
  );
  const entrantIds = await transaction.draws.listStoredEntrantIds(prize);
  for (;;) {
    const winnerId = selectReplacementWinner(
      entrantIds.filter((userId) => !excludedIds.has(userId)),
      wins.map((win) => win.userId),
      randomInt,
    );
    if (winnerId === null) {
      throw new ApiError(409, {
        code: 'pool_exhausted',
        message: `prizeId ${prize.id} has 0 eligible entrants in a pool of ${entrantIds.length}`,
        userMessage: 'Nobody else in this draw can win this prize, so it can’t be redrawn.',
      });
    }
    if (await transaction.users.lockAgainstDeletion(winnerId)) return winnerId;
    excludedIds.add(winnerId);
  }
}

export function redrawPrize(
  dependencies: Dependencies,
  actorId: string,
  prizeId: string,
  { reason, expectedRedrawCount }: RedrawRequest,
): Promise<Prize> {
  return runPrizeTransaction(dependencies, actorId, async (transaction) => {
    const { draws, users } = transaction;
    const prize = await getPrize(transaction, prizeId);
    if (prize.awardedAt === null) {
      throw new ApiError(409, {
        code: 'prize_not_awarded',
        message: `prizeId ${prizeId} has awardedAt null`,
        userMessage: 'Nobody has won this prize, so there is nothing to redraw.',
      });
    }
    const redraws = await draws.listRedraws(prize);
    const redrawCount = redraws.filter((redraw) => redraw.prizeId === prizeId).length;
    if (expectedRedrawCount !== undefined && expectedRedrawCount !== redrawCount) {
      throw new ApiError(409, {
        code: 'already_redrawn',
        message: `expectedRedrawCount ${expectedRedrawCount} differs from redrawCount ${redrawCount}`,
        userMessage: 'This prize has just been redrawn. Close this to see its new winner.',
      });
    }

    const previousWinnerId =
      prize.winnerUserId !== null && (await users.lockAgainstDeletion(prize.winnerUserId))
        ? prize.winnerUserId
        : null;
    const winnerUserId = await lockReplacementWinner(transaction, prize, redraws);
    const redrawnAt = toIsoString(dependencies.clock.getTimeMs());
    await awardPrize(transaction, prizeId, winnerUserId, redrawnAt);
    await draws.insertRedraw({
      prizeId,
      previousWinnerId,
      organiserId: actorId,
      reason,
      redrawnAt,
    });
    await transaction.recordAction(
      'prize_redrawn',
      { month: prize.month, title: prize.title },
      previousWinnerId,
    );
    return { ...prize, winnerUserId, awardedAt: redrawnAt };
  });
}
