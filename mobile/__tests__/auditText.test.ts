import { formatAuditEntry } from '../src/utils/auditText';

const month = '2027-06';

test.each([
  [
    'challenge_saved',
    { month, targetKm: 5000, charityName: 'Harbour Hospice', ratePerKm: 0.025 },
    'Morgan set the June 2027 target to 5,000\u00A0km, at £0.025 per km for Harbour Hospice.',
  ],
  [
    'donation_recorded',
    { month, amountGbp: 1250.5, paymentDate: '2027-07-01', paymentReference: 'BACS 42' },
    'Morgan recorded the June 2027 donation of £1,250.50, paid on 1 July 2027 with the reference “BACS 42”.',
  ],
  [
    'prize_deleted',
    { month, title: 'Cream tea' },
    'Morgan deleted the June 2027 prize “Cream tea”.',
  ],
  [
    'prize_redrawn',
    { month, title: 'Cream tea' },
    'Morgan redrew the June 2027 prize “Cream tea”, which a former rider had won.',
  ],
  [
    'draw_run',
    { month, draw: 'top20', entrantCount: 21, awardedPrizeCount: 1 },
    'Morgan ran the Top 20 draw for June 2027, with 21 riders entered and 1 prize awarded.',
  ],
  [
    'guide_reordered',
    { section: 'route' },
    'Morgan changed the order of the guide’s Route info section.',
  ],
  ['user_renamed', {}, 'Morgan renamed a former rider.'],
  ['team_renamed', {}, 'Morgan renamed a team that no longer exists.'],
])('formats %s as a sentence', (action, details, expectedText) => {
  const entry = { action, details, actorName: 'Morgan', subjectName: null };
  expect(formatAuditEntry(entry, 'km')).toBe(expectedText);
});
