import type { Organiser } from '@goodspoke/core';
import { createTransport } from 'nodemailer';
import { ApiError } from '../errors';

const SMTP_CONNECTION_TIMEOUT_MS = 5000;
const SMTP_SOCKET_TIMEOUT_MS = 10_000;
// RFC 3463 codes for a bad destination. Other refusals, such as "relay denied", can be repaired.
const BAD_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: string; contentType: string }[];
}

export interface Mailer {
  /** Rejects with an ApiError: 400 if the recipient's address does not exist, otherwise 503. */
  sendMail(message: MailMessage): Promise<void>;
}

function convertSmtpError(cause: unknown): ApiError {
  const { command, response = '' } = cause as { command?: string; response?: string };
  const status = BAD_RECIPIENT_PATTERN.exec(response)?.[0];
  return command === 'RCPT TO' && status
    ? new ApiError(400, {
        code: 'recipient_refused',
        message: `SMTP server refused email with status ${status}`,
        userMessage: 'We couldn’t send mail to that address. Check it and try again.',
        cause,
      })
    : new ApiError(503, {
        code: 'mail_unavailable',
        message: 'SMTP server is unreachable or refused the message',
        userMessage: 'We can’t send e-mail just now. Please try again in a few minutes.',
        cause,
      });
}

export function createSmtpMailer(smtpUrl: string, sender: Organiser): Mailer {
  const url = new URL(smtpUrl);
  // nodemailer reads its options from the URL's query; values in SMTP_URL take precedence.
  url.search = new URLSearchParams({
    connectionTimeout: String(SMTP_CONNECTION_TIMEOUT_MS),
    greetingTimeout: String(SMTP_CONNECTION_TIMEOUT_MS),
    socketTimeout: String(SMTP_SOCKET_TIMEOUT_MS),
    ...Object.fromEntries(url.searchParams),
  }).toString();
  const transport = createTransport(url.href);
  return {
    sendMail: async (message) => {
      try {
        await transport.sendMail({ ...message, from: sender });
      } catch (error) {
        throw convertSmtpError(error);
      }
    },
  };
}
