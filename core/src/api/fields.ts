// Field schemas shared by the app's forms and the server. Their messages are shown to users.
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
// Control characters, lone surrogates and bidirectional overrides.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
// Three or more digits after a comma, as in `5,0000`, may be a misplaced thousands separator.
const DECIMAL_NUMBER_PATTERN = /^-?(\d+(\.\d*|,\d{0,2})?|0?[.,]\d+)$/;

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))
  .meta({ format: 'email' });

interface TextOptions {
  /** The subject of the messages, such as "Your name". */
  label: string;
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Text that is trimmed, NFC-normalised and measured in code points. */
export function createTextSchema({
  label,
  minLength,
  maxLength,
  isMultiline = false,
}: TextOptions): z.ZodString {
  const requiredMessage = `${label} can’t be blank.`;
  return z
    .string(requiredMessage)
    .trim()
    .normalize('NFC')
    .overwrite((text) =>
      isMultiline ? text.replace(/\r\n?/g, '\n') : text.replace(/\p{Z}+/gu, ' '),
    )
    .refine(
      (text) => !FORBIDDEN_CHARACTER_PATTERN.test(isMultiline ? text.replace(/[\n\t]/g, '') : text),
      {
        error: `${label} has a hidden character in it. Try typing it again.`,
        params: { rule: 'no_control_characters' },
      },
    )
    .refine((text) => minLength === 0 || VISIBLE_CHARACTER_PATTERN.test(text), {
      error: requiredMessage,
      params: { rule: 'visible_character' },
    })
    .refine((text) => [...text].length >= minLength, {
      error: `${label} needs at least ${minLength} characters.`,
      params: { minLength },
    })
    .refine((text) => [...text].length <= maxLength, {
      error: `${label} can have up to ${maxLength.toLocaleString('en-GB')} characters.`,
      params: { maxLength },
    })
    .meta({ minLength, maxLength });
}

/** Parses `72,5`, `5,000` or `0.10`. Returns any other `text` unchanged, for the error to name. */
function parseTypedNumber(text: string): number | string {
  if (GROUPED_NUMBER_PATTERN.test(text)) return Number(text.replace(/[, ]/g, ''));
  return DECIMAL_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : text;
}

interface NumberOptions {
  min: number;
  max: number;
  /** A unit that people may type beside the number, such as `/kg$/i` or `/^£/`. */
  unitPattern: RegExp;
  message: string;
}

/** A JSON number, or a number as a person types it. */
export function createNumberSchema({
  min,
  max,
  unitPattern,
  message,
}: NumberOptions): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().max(32, message)], message)
    .transform((value) =>
      typeof value === 'number'
        ? value
        : parseTypedNumber(value.normalize('NFKC').replace(unitPattern, '').trim()),
    )
    .pipe(z.number(message).min(min, message).max(max, message))
    .meta({ minimum: min, maximum: max });
}
