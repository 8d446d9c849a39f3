import {
  codeVerificationSchema,
  createNumberSchema,
  displayNameSchema,
  userUpdateSchema,
} from '../src';

const amountSchema = createNumberSchema({
  min: 0,
  max: 1e6,
  unitPattern: /^£/,
  message: 'Invalid',
});

test.each([
  ['5,000', 5000],
  ['5 000', 5000],
  ['£0.10', 0.1],
  ['0,125', 0.125],
  [' 72,5 ', 72.5],
  ['1,234.5', 1234.5],
  ['.5', 0.5],
])('parses typed number %j', (text, expected) => {
  expect(amountSchema.parse(text)).toBe(expected);
});

test.each(['', '1e3', '0x10', '1,2,3', '-1', 'ten'])('rejects typed number %j', (text) => {
  expect(amountSchema.safeParse(text).error.issues[0].message).toBe('Invalid');
});

test.each([
  ['72,5 kg', 72.5],
  [' ', null],
  [null, null],
  [80, 80],
])('parses weightKg %j', (weightKg, expected) => {
  expect(userUpdateSchema.parse({ weightKg })).toStrictEqual({ weightKg: expected });
});

test.each([
  ['  Zoe\u0308   B ', 'Zoë B'],
  ['🚲'.repeat(30), '🚲'.repeat(30)],
  ["<b>O'Neil</b>", "<b>O'Neil</b>"],
])('normalises displayName %j', (text, expected) => {
  expect(displayNameSchema.parse(text)).toBe(expected);
});

test.each([
  'R',
  '🚲',
  'a'.repeat(31),
  '\u200B\u200B',
  '\u3164\u3164',
  'a\u0000b',
  'a\nb',
  'ab\uD800',
  'ab\u202E',
])('rejects displayName %j', (text) => {
  expect(displayNameSchema.safeParse(text).success).toBe(false);
});

test('normalises a typed e-mail address and code', () => {
  expect(codeVerificationSchema.parse({ email: ' Robin@Example.ORG ', code: ' 012 345 ' })).toEqual(
    { email: 'robin@example.org', code: '012345' },
  );
});
