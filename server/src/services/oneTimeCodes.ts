import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
  type CodeVerification,
  MINUTE_MS,
  toIsoString,
} from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { composeMail } from '../mail/composeMail';
import { computeKeyedHash } from './keyedHash';
import { consumeRateLimit, refundRateLimit } from './rateLimits';

const MAX_CODE_ATTEMPT_COUNT = 5;

const CODE_MAIL_TEXT = {
  sign_in: {
    subject: 'is your Goodspoke sign-in code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Goodspoke app.',
  },
  delete_account: {
    subject: 'is your code to delete your Goodspoke account',
    heading: 'Delete your account',
    instruction: 'Enter this code on the web page to delete your account and your rides for good.',
  },
};

/** A code is valid only for the purpose that it was sent for. */
type CodePurpose = keyof typeof CODE_MAIL_TEXT;

/** E-mails a code that replaces the address's previous one, whether or not an account exists. */
export async function sendOneTimeCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { database, mailer, clock, config } = dependencies;
  await consumeRateLimit(dependencies, 'codeRequestsPerIp', ipAddress);
  await consumeRateLimit(dependencies, 'codeRequestsPerAddress', email);

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const { subject, heading, instruction } = CODE_MAIL_TEXT[purpose];
  const paragraphs = [
    `${instruction} It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you didn’t ask for it, you can ignore this e-mail.',
  ];
  try {
    await mailer.sendMail(
      composeMail(config.organiser, {
        to: email,
        subject: `${code} ${subject}`,
        heading,
        highlight: code,
        paragraphs,
      }),
    );
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out.
    await refundRateLimit(dependencies, 'codeRequestsPerAddress', email);
    throw error;
  }

  // Stored after sending, so that a failed resend leaves the delivered code valid.
  const nowMs = clock.getTimeMs();
  await database.oneTimeCodes.deleteExpired(toIsoString(nowMs));
  await database.oneTimeCodes.upsertCode({
    subjectHash: computeKeyedHash(config, purpose, email),
    codeHash: computeKeyedHash(config, purpose, email, code),
    attemptCount: 0,
    expiresAt: toIsoString(nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Consumes the code, or throws a 401 error. */
export async function redeemOneTimeCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  { email, code }: CodeVerification,
): Promise<void> {
  const { database, clock, config } = dependencies;
  await consumeRateLimit(dependencies, 'wrongCodesPerAddress', email);

  // The transaction returns its outcome instead of throwing, so that a wrong attempt is committed.
  const outcome = await database.runTransaction(async ({ oneTimeCodes }) => {
    const record = await oneTimeCodes.lockBySubjectHash(computeKeyedHash(config, purpose, email));
    if (
      !record ||
      Date.parse(record.expiresAt) <= clock.getTimeMs() ||
      record.attemptCount >= MAX_CODE_ATTEMPT_COUNT
    ) {
      return 'expired';
    }
    if (
      !timingSafeEqual(
        Buffer.from(record.codeHash),
        Buffer.from(computeKeyedHash(config, purpose, email, code)),
      )
    ) {
      await oneTimeCodes.upsertCode({ ...record, attemptCount: record.attemptCount + 1 });
      return 'mismatch';
    }
    await oneTimeCodes.deleteBySubjectHash(record.subjectHash);
    return 'redeemed';
  });

  if (outcome === 'mismatch') {
    throw new ApiError(401, {
      code: 'code_incorrect',
      message: 'code does not match the latest code sent to email',
      userMessage: 'That code isn’t right. Check the newest e-mail and try again.',
    });
  }
  await refundRateLimit(dependencies, 'wrongCodesPerAddress', email);
  if (outcome === 'expired') {
    throw new ApiError(401, {
      code: 'code_expired',
      message: `email has no unused, unexpired code with fewer than ${MAX_CODE_ATTEMPT_COUNT} attempts`,
      userMessage: 'That code no longer works. Ask for a new one.',
    });
  }
}
