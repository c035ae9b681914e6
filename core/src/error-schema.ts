import { z } from 'zod';

/** Codes stay plain strings here, so an older app can read a newer server's refusal. */
export const errorAnswerSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
