import {
  DRAW_KINDS,
  type DrawKind,
  getMonthCloseMs,
  getMonthStartMs,
  HOUR_MS,
  isMonthClosed,
  type Month,
  type PrizeInput,
  toUkMoment,
} from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { getAdminMonth, recordDonation } from '@goodspoke/server/src/services/adminMonths';
import { runDraw } from '@goodspoke/server/src/services/draws';
import { createPrize } from '@goodspoke/server/src/services/prizes';
import { freezeClock, FUTURE_MONTH_COUNT, listDemoMonths, PAST_MONTH_COUNT } from './demoTime';
import type { DemoUsers } from './seedUsers';

/** Each month omits one prize of each list, in rotation. */
const PRIZES: Record<DrawKind, Pick<PrizeInput, 'title' | 'description'>[]> = {
  top20: [
    {
      title: 'Full bike service',
      description: 'Gears, brakes and bearings, from Sprocket & Gull Cycle Works.',
    },
    { title: 'Dinner for two', description: 'Three courses by the water at The Tipsy Cormorant.' },
    { title: '£50 kit voucher', description: 'To spend on anything at Chalk & Chine Outfitters.' },
  ],
  min10km: [
    {
      title: 'Cream tea for two',
      description: 'Warm scones beside the trail at the Signal Lamp Tearoom.',
    },
    {
      title: 'Island veg box',
      description: 'A week of whatever is in season at Crooked Gate Farm.',
    },
    {
      title: 'Set of bike lights',
      description: 'Front and rear, rechargeable, from Sprocket & Gull Cycle Works.',
    },
  ],
};
const DRAW_DELAY_MS = 10 * HOUR_MS;
const MAX_QUEUED_JOB_COUNT = 1000;

async function createPrizes(
  dependencies: Dependencies,
  organiserId: string,
  month: Month,
  monthIndex: number,
): Promise<void> {
  for (const draw of DRAW_KINDS) {
    const omittedIndex = monthIndex % PRIZES[draw].length;
    for (const prize of PRIZES[draw].filter((_prize, index) => index !== omittedIndex)) {
      await createPrize(dependencies, organiserId, { month, draw, ...prize });
    }
  }
}

/** Runs both draws, and records the donation if the target was reached. */
async function completeMonth(
  dependencies: Dependencies,
  organiserId: string,
  month: Month,
): Promise<void> {
  for (const draw of DRAW_KINDS) await runDraw(dependencies, organiserId, { month, draw });
  const { donationGbp, targetReachedAt } = await getAdminMonth(dependencies, month);
  if (donationGbp && targetReachedAt) {
    await recordDonation(dependencies, organiserId, month, {
      amountGbp: donationGbp,
      paymentDate: toUkMoment(dependencies.clock.getTimeMs()).format('YYYY-MM-DD'),
      paymentReference: `GOODSPOKE ${toUkMoment(month).format('MMMYY').toUpperCase()}`,
    });
  }
}

/** Leaves the latest closed month ready to draw, and completes the months before it. */
export async function seedPrizes(
  dependencies: Dependencies,
  { organiser }: DemoUsers,
): Promise<void> {
  const nowMs = dependencies.clock.getTimeMs();
  const months = listDemoMonths(dependencies, -PAST_MONTH_COUNT, FUTURE_MONTH_COUNT);
  const completedMonths = months.filter((month) => isMonthClosed(month, nowMs)).slice(0, -1);
  for (const [index, month] of months.entries()) {
    const setupTimeMs = Math.min(nowMs, getMonthStartMs(month));
    await createPrizes(freezeClock(dependencies, setupTimeMs), organiser.id, month, index);
    const drawTimeMs = getMonthCloseMs(month) + DRAW_DELAY_MS;
    if (completedMonths.includes(month)) {
      await completeMonth(freezeClock(dependencies, drawTimeMs), organiser.id, month);
    }
  }

  // Past winners' e-mails would otherwise fill the dev inbox.
  const { mailJobs } = dependencies.database;
  for (const { id } of await mailJobs.claimJobs(MAX_QUEUED_JOB_COUNT)) await mailJobs.deleteJob(id);
}
