import { randomInt } from 'node:crypto';
import {
  type DrawKey,
  getMonthCloseMs,
  isMonthClosed,
  type Month,
  selectWinners,
  toIsoString,
  toUkMoment,
} from '@goodspoke/core';
import type { EntryRecord } from '../db/DrawRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { assertNotDrawn, awardPrize, listPrizes, runPrizeTransaction } from './prizes';

function assertMonthClosed(month: Month, nowMs: number): void {
  if (isMonthClosed(month, nowMs)) return;
  const closeMs = getMonthCloseMs(month);
  throw new ApiError(409, {
    code: 'month_open',
    message: `month ${month} closes at ${toIsoString(closeMs)}`,
    userMessage: `This draw opens on ${toUkMoment(closeMs).format('D MMMM YYYY')}, once riders have had time to upload their rides.`,
  });
}

/** Returns the pool with every entrant locked against deletion. */
async function lockPool({ draws }: Repositories, key: DrawKey): Promise<EntryRecord[]> {
  // A deletion between the read and the lock can move another user into the top 20, so read again.
  for (;;) {
    const entries = await draws.listLiveEntries(key);
    if (await draws.lockEntrants(entries.map((entry) => entry.userId))) return entries;
  }
}

/** Stores the pool, awards the prizes and queues the winners' e-mails, once. */
export function runDraw(dependencies: Dependencies, actorId: string, key: DrawKey): Promise<void> {
  return runPrizeTransaction(dependencies, actorId, async (transaction) => {
    const { month, draw } = key;
    const nowMs = dependencies.clock.getTimeMs();
    assertMonthClosed(month, nowMs);
    await assertNotDrawn(transaction, key, 'This draw has already been run.');
    const prizes = (await listPrizes(transaction, month)).filter((prize) => prize.draw === draw);
    if (prizes.length === 0) {
      throw new ApiError(409, {
        code: 'no_prizes',
        message: `draw ${draw} of month ${month} has prizeCount 0`,
        userMessage: 'Add at least one prize before you run this draw.',
      });
    }

    const entries = await lockPool(transaction, key);
    const drawnAt = toIsoString(nowMs);
    await transaction.draws.insertDraw({ month, draw, organiserId: actorId, drawnAt }, entries);
    const entrantIds = entries.map((entry) => entry.userId);
    const winnerIds = selectWinners(entrantIds, prizes.length, randomInt);
    for (const [index, prize] of prizes.entries()) {
      const winnerId = winnerIds[index];
      if (winnerId) await awardPrize(transaction, prize.id, winnerId, drawnAt);
    }
    await transaction.recordAction('draw_run', {
      month,
      draw,
      entrantCount: entries.length,
      awardedPrizeCount: winnerIds.length,
    });
  });
}
