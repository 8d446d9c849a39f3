import { TEST_MONTH } from './testTime';

export function createTestChallenge(api, { targetKm = 5000, ...fields } = {}) {
  return api.dependencies.database.challenges.upsertChallenge({
    month: TEST_MONTH,
    targetMeters: targetKm * 1000,
    charityName: 'Harbour Hospice',
    charityBlurb: 'Care for islanders and their families.',
    ratePerKm: 0.1,
    targetReachedAt: null,
    ...fields,
  });
}
