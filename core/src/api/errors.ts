import { z } from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({
    /** A stable snake_case identifier. */
    code: z.string(),
    /** Technical English that names the parameter and value. */
    message: z.string(),
    /** A sentence that the app can show. */
    userMessage: z.string(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
