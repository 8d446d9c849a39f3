import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { selectReplacementWinner, selectWinners } from '../src';

const DRAW_COUNT = 100_000;
/** The chi-squared critical value for 19 degrees of freedom at p = 0.001. */
const CRITICAL_VALUE = 43.82;

function createRandomIntGenerator(seed) {
  const getRandom = createSeededRandom(seed);
  return (upperBound) => Math.floor(getRandom() * upperBound);
}

const listIds = (count) => Array.from({ length: count }, (_value, index) => `user${index}`);

/** Returns the statistic for the hypothesis that `sampleOutcome` is uniform over 20 outcomes. */
function computeChiSquared(sampleOutcome) {
  const counts = new Map();
  for (let index = 0; index < DRAW_COUNT; index++) {
    const outcome = sampleOutcome();
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  expect(counts.size).toBe(20);
  const expectedCount = DRAW_COUNT / counts.size;
  return [...counts.values()].reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
}

test.each([
  ['the first prize', (generator) => selectWinners(listIds(20), 3, generator)[0]],
  ['the last prize', (generator) => selectWinners(listIds(20), 3, generator)[2]],
  ['ordered pairs of winners', (generator) => selectWinners(listIds(5), 2, generator).join()],
  ['a redraw', (generator) => selectReplacementWinner(listIds(22), listIds(2), generator)],
])('passes a chi-squared test over 100,000 draws for %s', (_name, sampleOutcome) => {
  const generator = createRandomIntGenerator(1);
  expect(computeChiSquared(() => sampleOutcome(generator))).toBeLessThan(CRITICAL_VALUE);
});

test('the chi-squared test detects modulo bias', () => {
  const generator = createRandomIntGenerator(1);
  const getBiasedInt = (upperBound) => generator(256) % upperBound;
  expect(computeChiSquared(() => selectWinners(listIds(20), 1, getBiasedInt)[0])).toBeGreaterThan(
    CRITICAL_VALUE,
  );
});

test('nobody wins again until every entrant has won', () => {
  const winnerIds = selectWinners(listIds(3), 7, createRandomIntGenerator(2));
  expect(winnerIds).toHaveLength(7);
  expect(winnerIds.slice(0, 3).sort()).toEqual(listIds(3));
  expect(winnerIds.slice(3, 6).sort()).toEqual(listIds(3));
});

test('an empty pool has no winners', () => {
  expect(selectWinners([], 2, () => 0)).toEqual([]);
  expect(selectReplacementWinner([], [], () => 0)).toBeNull();
});

test('a redraw selects the entrant with the fewest wins', () => {
  expect(selectReplacementWinner(['a', 'b'], ['a', 'b', 'a', null], () => 0)).toBe('b');
});
