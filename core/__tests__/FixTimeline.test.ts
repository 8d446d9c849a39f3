import { DAY_MS, FixTimeline, HOUR_MS } from '../src';

const ROLLOVER_MS = 1024 * 7 * DAY_MS;

test.each([
  [
    'discards a stale first fix',
    [
      [-60_000, 0],
      [1000, 1000],
      [2000, 2000],
    ],
    [null, 1000, 2000],
  ],
  [
    'does not shift later fixes after a recent cached fix',
    [
      [-20_000, 0],
      [1000, 1000],
      [2000, 2000],
    ],
    [-20_000, 1000, 2000],
  ],
  [
    'offsets a GPS week rollover',
    [
      [-ROLLOVER_MS, 0],
      [1000 - ROLLOVER_MS, 1000],
      [2000 - ROLLOVER_MS, 2300],
    ],
    [null, 1000, 2000],
  ],
  [
    'keeps the intervals of a delayed batch',
    [
      [0, 0],
      [1000, 1000],
      [2000, 90_000],
      [50_000, 90_000],
      [90_000, 90_000],
    ],
    [0, 1000, 2000, 50_000, 90_000],
  ],
  [
    'continues when the device clock is set back',
    [
      [0, 0],
      [1000, 1000],
      [2000, 2000 - HOUR_MS],
      [3000, 3000 - HOUR_MS],
    ],
    [0, 1000, 2000, 3000],
  ],
  [
    'continues when the receiver clock jumps',
    [
      [0, 0],
      [1000, 1000],
      [2000 - ROLLOVER_MS, 2000],
      [3000, 3000],
    ],
    [0, 1000, 2000, 3000],
  ],
])('%s', (_title, timePairs, expectedTimes) => {
  const timeline = new FixTimeline();
  expect(
    timePairs.map(([fixTimeMs, deviceTimeMs]) => timeline.convertFixTime(fixTimeMs, deviceTimeMs)),
  ).toEqual(expectedTimes);
});

test('with canRealign, follows a changed device clock but keeps the intervals of a late batch', () => {
  const timeline = new FixTimeline();
  const convertTimes = (pairs) => pairs.map((pair) => timeline.convertFixTime(...pair, true));
  convertTimes([
    [0, 0],
    [1000, 1000],
  ]);
  expect(
    convertTimes([
      [2000, 90_000],
      [3000, 90_000],
      [91_000, 91_000],
    ]),
  ).toEqual([2000, 3000, 91_000]);
  expect(
    convertTimes([
      [92_000, 92_000 + HOUR_MS],
      [93_000, 93_000 + HOUR_MS],
    ]),
  ).toEqual([92_000, 93_000 + HOUR_MS]);
});
