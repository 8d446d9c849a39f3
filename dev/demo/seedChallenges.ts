import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { FUTURE_MONTH_COUNT, listDemoMonths, PAST_MONTH_COUNT } from './demoTime';

const CHALLENGES = [
  {
    targetMeters: 3_500_000,
    charityName: 'Harbour Hospice',
    charityBlurb:
      'Care at home and on the ward for islanders near the end of life, and support for their families.',
  },
  {
    targetMeters: 3_000_000,
    charityName: 'Hazel Copse Trust',
    charityBlurb:
      'Plants and joins up hedgerows so that red squirrels and dormice can move safely between woods.',
  },
  {
    targetMeters: 3_200_000,
    charityName: 'Second Wind Cycles',
    charityBlurb:
      'Repairs donated bikes and gives them to young people who need a way to get to college or work.',
  },
] as const;

export async function seedChallenges(dependencies: Dependencies): Promise<void> {
  for (const [index, month] of listDemoMonths(
    dependencies,
    -PAST_MONTH_COUNT,
    FUTURE_MONTH_COUNT,
  ).entries()) {
    const challenge = CHALLENGES[index % CHALLENGES.length] ?? CHALLENGES[0];
    await dependencies.database.challenges.upsertChallenge({
      ...challenge,
      month,
      ratePerKm: 0.1,
      targetReachedAt: null,
    });
  }
}
