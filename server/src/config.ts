import { existsSync } from 'node:fs';
import type { Organiser } from '@goodspoke/core';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { OperatorError } from './errors';

export interface AppConfig {
  jwtSecret: string;
  organiser: Organiser;
  /** Addresses or subnets whose X-Forwarded-For header is trusted, in Express's syntax. */
  trustProxy: string;
}

const requiredTextSchema = z.string('is required').trim();

const mailFromSchema = requiredTextSchema
  .transform((mailFrom): Organiser => {
    const [mailbox] = addressparser(mailFrom, { flatten: true });
    return { name: mailbox?.name || 'Goodspoke', address: mailbox?.address ?? '' };
  })
  .refine(
    ({ address }) => z.regexes.html5Email.test(address),
    'must have the form "Name <address>"',
  );

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredTextSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: mailFromSchema,
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Reads .env too, and treats empty variables as unset. Errors omit values, which may be secrets. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>): Output {
  if (existsSync('.env')) process.loadEnvFile();
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}`);
}
