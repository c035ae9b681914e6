import * as v from 'valibot';

/** Codes stay plain strings here, so an older app can read a newer server's refusal. */
export const errorAnswerSchema = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});
