import {
  formatDistanceValue,
  formatProgressValue,
  formatRemainingDistance,
} from '../src/utils/formatNumber';
import { addDistanceTexts, mergeLeaderboardPages } from '../src/utils/leaderboardRows';

test.each([
  [2.998, 'km', '3.0', '7.0'],
  [9.55, 'km', '9.6', '0.4'],
  [9.96, 'km', '9.9', '0.1'],
  [9.999, 'km', '9.9', '0.1'],
  [9.999, 'mi', '6.1', '0.1'],
])('%d km in %s reads %s with %s remaining', (km, unit, expectedTotal, expectedRemainder) => {
  expect(formatDistanceValue(km, unit)).toBe(expectedTotal);
  expect(formatRemainingDistance(10 - km, unit)).toBe(`${expectedRemainder}\u00A0${unit}`);
});

test.each([
  [4999.999, 'km', '4,999'],
  [5000, 'km', '5,000'],
  [4999.999, 'mi', '3,106'],
  [5000, 'mi', '3,107'],
])('%d km of 5,000 in %s reads %s', (km, unit, expectedText) => {
  expect(formatProgressValue(km, 5000, unit, 0)).toBe(expectedText);
});

test('leaderboard rows show equal distances only when their ranks are equal', () => {
  const rows = [
    [1, 7],
    [1, 7],
    [3, 5.002],
    [4, 5.001],
    [4, 5.001],
  ].map(([rank, km]) => ({ rank, km }));
  const listValues = (unit) =>
    addDistanceTexts(rows, unit).map((row) => row.distanceText.slice(0, -3));
  expect(listValues('km')).toEqual(['7.00', '7.00', '5.002', '5.001', '5.001']);
  expect(listValues('mi')).toEqual(['4.35', '4.35', '3.1081', '3.1075', '3.1075']);
});

test('a leaderboard row that moved to a later page is listed once', () => {
  const rows = [
    { refId: 'a', km: 9 },
    { refId: 'b', km: 8 },
    { refId: 'a', km: 2 },
  ];
  expect(mergeLeaderboardPages([{ rows: rows.slice(0, 2) }, { rows: rows.slice(2) }])).toEqual(
    rows.slice(1),
  );
});
