import { addMonths, countDaysLeft, getMonth, getMonthCloseMs, toIsoString } from '../src';

test.each([
  ['2027-06-30T23:30Z', '2027-07'],
  ['2027-06-30T22:50Z', '2027-06'],
  ['2027-01-31T23:30Z', '2027-01'],
  ['2045-06-30T23:30Z', '2045-07'],
])('R7: %s is in UK month %s', (time, expectedMonth) => {
  expect(getMonth(Date.parse(time))).toBe(expectedMonth);
});

test.each([
  ['2027-06', '2027-07-03T23:00:00.000Z'],
  ['2027-10', '2027-11-04T00:00:00.000Z'],
  ['2027-12', '2028-01-04T00:00:00.000Z'],
])('%s closes at %s', (month, expectedTime) => {
  expect(toIsoString(getMonthCloseMs(month))).toBe(expectedTime);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('countDaysLeft includes the current UK day', () => {
  expect(countDaysLeft(Date.parse('2027-06-30T22:59Z'))).toBe(1);
  expect(countDaysLeft(Date.parse('2027-06-30T23:00Z'))).toBe(31);
});
