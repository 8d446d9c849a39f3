export const TEST_START_TIME_MS = Date.parse('2027-06-15T08:00:00Z');
export const TEST_MONTH = '2027-06';
