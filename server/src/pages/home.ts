import {
  countDaysLeft,
  formatMoney,
  getMonth,
  type MonthChallenge,
  toUkMoment,
} from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import { getMonthChallenge } from '../services/challenges';
import { loadTrail } from '../services/trails';
import { getTrailOutline, type TrailOutline } from './trailOutline';

const kmFormat = new Intl.NumberFormat('en-GB');

interface HomeContext {
  challenge: MonthChallenge;
  monthName: string;
  daysLeftText: string;
  communityKmText: string;
  target: { kmText: string; donationText: string } | null;
  totalDonatedText: string | null;
  outline: TrailOutline;
}

/** Holds community figures only, and nothing about any user. */
export async function buildHomeContext(dependencies: Dependencies): Promise<HomeContext> {
  const { database, clock } = dependencies;
  const nowMs = clock.getTimeMs();
  const [challenge, donations, { trail }] = await Promise.all([
    getMonthChallenge(database, getMonth(nowMs)),
    database.donations.listDonations(),
    loadTrail(dependencies),
  ]);
  const { communityKm, targetKm, donationGbp } = challenge;
  const totalDonatedGbp = donations.reduce((sum, { amountGbp }) => sum + amountGbp, 0);
  const remainingDayCount = countDaysLeft(nowMs);
  return {
    challenge,
    monthName: toUkMoment(nowMs).format('MMMM'),
    daysLeftText: remainingDayCount === 1 ? 'Last day' : `${remainingDayCount} days left`,
    // Rounded down, so that the figure never equals a target that has not been reached.
    communityKmText: kmFormat.format(Math.floor(communityKm)),
    target:
      targetKm === null || donationGbp === null
        ? null
        : { kmText: kmFormat.format(targetKm), donationText: formatMoney(donationGbp) },
    totalDonatedText: totalDonatedGbp > 0 ? formatMoney(totalDonatedGbp) : null,
    outline: getTrailOutline(trail),
  };
}
