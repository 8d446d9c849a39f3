import { randomUUID } from 'node:crypto';
import type { DrawKey, Month, Prize, PrizeInput } from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { type AdminTransaction, runAdminTransaction } from './adminTransaction';

const PRIZES_LOCKED_USER_MESSAGE =
  'That draw has already been run, so prizes can’t be added to it or taken out of it.';

/** Runs an admin write that excludes every other draw, redraw and prize edit. */
export function runPrizeTransaction<Result>(
  dependencies: Dependencies,
  actorId: string,
  operation: (transaction: AdminTransaction) => Promise<Result>,
): Promise<Result> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    await transaction.draws.lockDraws();
    return operation(transaction);
  });
}

export async function assertNotDrawn(
  { draws }: Repositories,
  key: DrawKey,
  userMessage = PRIZES_LOCKED_USER_MESSAGE,
): Promise<void> {
  const record = await draws.findDraw(key);
  if (record) {
    throw new ApiError(409, {
      code: 'already_drawn',
      message: `draw ${key.draw} of month ${key.month} ran at ${record.drawnAt}`,
      userMessage,
    });
  }
}

export async function getPrize({ prizes }: Repositories, prizeId: string): Promise<Prize> {
  const prize = await prizes.findById(prizeId);
  if (!prize) {
    throw new ApiError(404, {
      code: 'prize_not_found',
      message: `prizeId ${prizeId} not found`,
      userMessage: 'We couldn’t find that prize. Another organiser may have deleted it.',
    });
  }
  return prize;
}

export async function listPrizes({ prizes }: Repositories, month: Month): Promise<Prize[]> {
  return (await prizes.listByMonth(month)).map(({ winnerName, winnerEmail, ...prize }) => prize);
}

export function createPrize(
  dependencies: Dependencies,
  actorId: string,
  input: PrizeInput,
): Promise<Prize> {
  return runPrizeTransaction(dependencies, actorId, async (transaction) => {
    await assertNotDrawn(transaction, input);
    const prize = { id: randomUUID(), ...input, winnerUserId: null, awardedAt: null };
    await transaction.prizes.insertPrize(prize);
    await transaction.recordAction('prize_created', { month: prize.month, title: prize.title });
    return prize;
  });
}

/** The title and description stay editable after the draw; the month and draw do not. */
export function updatePrize(
  dependencies: Dependencies,
  actorId: string,
  prizeId: string,
  input: PrizeInput,
): Promise<Prize> {
  return runPrizeTransaction(dependencies, actorId, async (transaction) => {
    const storedPrize = await getPrize(transaction, prizeId);
    if (storedPrize.month !== input.month || storedPrize.draw !== input.draw) {
      await assertNotDrawn(transaction, storedPrize);
      await assertNotDrawn(transaction, input);
    }
    const prize = { ...storedPrize, ...input };
    await transaction.prizes.updatePrize(prize);
    await transaction.recordAction('prize_updated', { month: prize.month, title: prize.title });
    return prize;
  });
}

/** Idempotent. */
export function deletePrize(
  dependencies: Dependencies,
  actorId: string,
  prizeId: string,
): Promise<void> {
  return runPrizeTransaction(dependencies, actorId, async (transaction) => {
    const prize = await transaction.prizes.findById(prizeId);
    if (!prize) return;
    await assertNotDrawn(transaction, prize);
    await transaction.prizes.deleteById(prizeId);
    await transaction.recordAction('prize_deleted', { month: prize.month, title: prize.title });
  });
}

/** Sets the winner and queues their e-mail. The caller has locked the user against deletion. */
export async function awardPrize(
  { prizes, mailJobs }: Repositories,
  prizeId: string,
  userId: string,
  awardedAt: string,
): Promise<void> {
  await prizes.setWinner(prizeId, userId, awardedAt);
  await mailJobs.enqueueJob({ kind: 'prize_winner', userId, prizeId });
}
