import {
  ERROR_STATUS,
  fieldProblems,
  type ErrorCode,
  type FieldProblems,
} from '@tidecall/core/errors';
import type { z } from 'zod';

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldProblems,
  ) {
    super(fields ? `${code}: ${JSON.stringify(fields)}` : code);
    this.status = ERROR_STATUS[code];
  }
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal('validation_failed', fieldProblems(result.error));
  return result.data;
}
