import { z } from 'zod';
import { emailSchema } from './fields';
import { userSchema } from './users';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${CODE_DIGIT_COUNT}-digit code from the e-mail.`;

const codeSchema = z
  .string(CODE_MESSAGE)
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s\u200B-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`), CODE_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({ email: emailSchema, code: codeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(2048) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
