import { computeDonationGbp, computeSavings, convertKmToUnit } from '../src';

test('computeSavings applies the formulas with and without a weight', () => {
  expect(computeSavings(22.8, null)).toEqual({
    moneySavedGbp: 6.84,
    co2SavedKg: 3.876,
    calories: 456,
  });
  expect(computeSavings(10, 72.5).calories).toBe(203);
});

test('money rounds half a penny up', () => {
  expect(computeSavings(3.35, null).moneySavedGbp).toBe(1.01);
  expect(computeDonationGbp(3500, 0.07)).toBe(245);
});

test('convertKmToUnit converts to miles', () => {
  expect(convertKmToUnit(100, 'mi')).toBeCloseTo(62.1371, 6);
});
