import { inconsistenciesOf } from '@tidecall/core/content/consistency';
import {
  contentSchema,
  guidanceTipSchema,
  responderContactSchema,
  speciesSchema,
  type Content,
} from '@tidecall/core/content/schemas';
import JSON5 from 'json5';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import { tidyField } from './tidy-field';

const MAX_MEGABYTES = 1;

// The import dates each record itself, so whatever the file says is set aside.
const updatedAt = z
  .unknown()
  .optional()
  .transform(() => '');

// Strict, because a misspelt optional field would otherwise vanish without a word.
const fileSchema = z.strictObject({
  species: z.array(speciesSchema.extend({ updatedAt }).strict()),
  tips: z.array(guidanceTipSchema.strict()),
  contacts: z.array(responderContactSchema.extend({ updatedAt }).strict()),
});

function refusal(problems: string[]): OperatorError {
  return new OperatorError(['Nothing was imported:', ...problems].join('\n  '));
}

function decode(bytes: Uint8Array): unknown {
  try {
    // JSON5 forgives the comma left behind by a deleted record, and names the line of a mistake.
    return JSON5.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes), tidyField);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw refusal([`the file must be JSON, saved as UTF-8 (${error.message})`]);
  }
}

function member(value: unknown, key: PropertyKey): unknown {
  return value instanceof Object ? Reflect.get(value, key) : undefined;
}

function describe(
  file: unknown,
  { path: [list, index, ...field], message }: z.core.$ZodIssue,
): string {
  if (list === undefined) return `the file: ${message}`;
  if (typeof index !== 'number') return `${String(list)}: ${message}`;
  const id = [list, index, 'id'].reduce(member, file);
  const record = `${String(list)} ${typeof id === 'string' ? JSON.stringify(id) : `number ${index + 1}`}`;
  return `${field.length > 0 ? `${record}, ${field.join('.')}` : record}: ${message}`;
}

/** Checks a file whole. It throws one error that names every record at fault. */
export function readContentFile(bytes: Uint8Array): Content {
  if (bytes.length > MAX_MEGABYTES * 2 ** 20) {
    throw refusal([`the file is over ${MAX_MEGABYTES} MB, too much for a phone at sea to fetch`]);
  }
  const file = decode(bytes);
  const { data, error } = fileSchema.safeParse(file, {
    error: ({ input }) => (input === undefined || input === '' ? 'required' : undefined),
  });
  if (error) throw refusal(error.issues.map((issue) => describe(file, issue)));
  const problems = inconsistenciesOf(data);
  if (problems.length > 0) throw refusal(problems);
  return data;
}

export function formatContentFile(content: Content): string {
  // Parsing puts the fields back in the schema's order, which the database does not keep.
  const { contacts, tips, species } = contentSchema.parse(content);
  return `${JSON.stringify({ contacts, tips, species }, null, 2)}\n`;
}
