import {
  addMonths,
  type AdminMonth,
  type AdminMonthList,
  type ChallengeInput,
  convertKmToMeters,
  type DonationPayment,
  DRAW_KINDS,
  getMonth,
  getMonthCloseMs,
  isMonthClosed,
  type Month,
  toIsoString,
  toUkMoment,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { runAdminTransaction } from './adminTransaction';
import { toMonthChallenge } from './challenges';
import { listDueTasks } from './dueTasks';

interface MonthIndex {
  /** The months with a target, a prize or distance; may contain duplicates. */
  storedMonths: Month[];
  buildAdminMonth: (month: Month) => AdminMonth;
}

/** Reads every month at once: the queries return at most two rows per month. */
async function loadMonthIndex({ database, clock }: Dependencies): Promise<MonthIndex> {
  const [challenges, totals, donations, summaries] = await Promise.all([
    database.challenges.listChallenges(),
    database.challenges.listCommunityTotals(),
    database.donations.listDonations(),
    database.draws.listSummaries(),
  ]);
  const paymentsByMonth = new Map(donations.map(({ month, ...payment }) => [month, payment]));
  return {
    storedMonths: [...challenges, ...totals, ...summaries].map((row) => row.month),
    buildAdminMonth: (month) => ({
      ...toMonthChallenge(
        month,
        challenges.find((row) => row.month === month) ?? null,
        totals.find((row) => row.month === month)?.meters ?? 0,
      ),
      payment: paymentsByMonth.get(month) ?? null,
      closesAt: toIsoString(getMonthCloseMs(month)),
      isClosed: isMonthClosed(month, clock.getTimeMs()),
      draws: DRAW_KINDS.map((draw) => {
        const summary = summaries.find((row) => row.month === month && row.draw === draw);
        return { draw, prizeCount: summary?.prizeCount ?? 0, drawnAt: summary?.drawnAt ?? null };
      }),
    }),
  };
}

export async function getAdminMonth(dependencies: Dependencies, month: Month): Promise<AdminMonth> {
  return (await loadMonthIndex(dependencies)).buildAdminMonth(month);
}

export async function listAdminMonths(dependencies: Dependencies): Promise<AdminMonthList> {
  const currentMonth = getMonth(dependencies.clock.getTimeMs());
  const { storedMonths, buildAdminMonth } = await loadMonthIndex(dependencies);
  const months = [...new Set([...storedMonths, currentMonth, addMonths(currentMonth, 1)])]
    .sort()
    .map(buildAdminMonth);
  const dueTasks = months.flatMap((month) => listDueTasks(month, currentMonth));
  return { months: months.reverse(), dueTasks };
}

async function assertUnpaid({ donations }: Repositories, month: Month): Promise<void> {
  if ((await donations.listDonations()).every((donation) => donation.month !== month)) return;
  throw new ApiError(409, {
    code: 'donation_paid',
    message: `targetKm would clear targetReachedAt of month ${month}, which has a payment`,
    userMessage: 'This donation has been paid, so the target can’t go above what riders reached.',
  });
}

/** Evaluates the target at once. Only raising it above the total clears `targetReachedAt`. */
export function saveChallenge(
  dependencies: Dependencies,
  actorId: string,
  month: Month,
  { targetKm, charityName, charityBlurb, ratePerKm }: ChallengeInput,
): Promise<void> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    const { challenges, totals } = transaction;
    const communityMeters = await totals.lockCommunityMeters(month);
    const storedChallenge = await challenges.findByMonth(month);
    const targetMeters = convertKmToMeters(targetKm);
    const targetReachedAt =
      storedChallenge && targetMeters <= Math.max(storedChallenge.targetMeters, communityMeters)
        ? storedChallenge.targetReachedAt
        : null;
    if (storedChallenge?.targetReachedAt && !targetReachedAt) {
      await assertUnpaid(transaction, month);
    }
    await challenges.upsertChallenge({
      month,
      targetMeters,
      charityName,
      charityBlurb,
      ratePerKm,
      targetReachedAt,
    });
    await challenges.markReachedTargets([month], toIsoString(dependencies.clock.getTimeMs()));
    await transaction.recordAction('challenge_saved', { month, targetKm, charityName, ratePerKm });
  });
}

/** Replaces any payment already recorded for `month`. */
export function recordDonation(
  dependencies: Dependencies,
  actorId: string,
  month: Month,
  payment: DonationPayment,
): Promise<void> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    if (toUkMoment(payment.paymentDate).isAfter(dependencies.clock.getTimeMs())) {
      throw new ApiError(400, {
        code: 'payment_date_in_future',
        message: `paymentDate ${payment.paymentDate} is after the current UK date`,
        userMessage: 'That date is in the future. Record the payment once it has been made.',
      });
    }
    if (!(await transaction.challenges.findByMonth(month))) {
      throw new ApiError(409, {
        code: 'challenge_not_set',
        message: `month ${month} has no challenge`,
        userMessage: 'Set this month’s target and charity before you record its donation.',
      });
    }
    await transaction.donations.upsertDonation({ month, ...payment });
    await transaction.recordAction('donation_recorded', { month, ...payment });
  });
}
