import {
  ERROR_STATUS,
  fieldProblems,
  type ErrorCode,
  type FieldProblems,
} from '@tidecall/core/errors';
import * as v from 'valibot';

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

export function parse<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new Refusal('validation_failed', fieldProblems(result.issues));
  return result.output;
}
