import { inconsistenciesOf } from '@tidecall/core/content/consistency';
import {
  contentSchema,
  guidanceTipSchema,
  operatorSchema,
  responderContactSchema,
  speciesSchema,
  type Content,
  type RecordLists,
} from '@tidecall/core/content/schemas';
import { DEFAULT_REGION } from '@tidecall/core/position/regions';
import JSON5 from 'json5';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import { findHiddenContacts, isDialable } from './contact-checks';
import { normaliseField } from './normalise-field';

const MAX_MEGABYTES = 1;

// The import dates each record itself, so whatever the file says is set aside.
const updatedAt = z
  .unknown()
  .optional()
  .transform(() => '');

// The rules below bind only an import. A phone accepts what an older or newer server has stored.
const phone = responderContactSchema.shape.phone.pipe(
  z.string().refine(isDialable, {
    error: ({ input }) =>
      `${JSON.stringify(input)} can't be dialled: expected 8 digits, a service number such as 1823, or + and a whole international number`,
  }),
);

const region = z.string().refine((name) => name === DEFAULT_REGION, {
  error: ({ input }) => `${JSON.stringify(input)} is unknown: expected "${DEFAULT_REGION}"`,
});

const allowBlank = (schema: z.ZodType<string>) =>
  z.preprocess((value) => (value === '' || value === null ? undefined : value), schema.optional());

const fileOperatorSchema = operatorSchema
  .extend({ email: allowBlank(z.email()), phone: allowBlank(phone) })
  .strict()
  .refine((operator) => operator.email ?? operator.phone, 'needs an email or a phone');

// Strict, because a misspelt optional field would otherwise vanish without a word.
const fileSchema = z.strictObject({
  species: z.array(speciesSchema.extend({ updatedAt }).strict()),
  tips: z.array(guidanceTipSchema.strict()),
  contacts: z.array(responderContactSchema.extend({ region, phone, updatedAt }).strict()),
  operator: fileOperatorSchema.nullish(),
});
/** `operator` is absent from a file that 1.0.0 exported. */
export type ContentFile = RecordLists & Partial<Pick<Content, 'operator'>>;

function createImportError(problems: string[]): OperatorError {
  return new OperatorError(['Nothing was imported:', ...problems].join('\n  '));
}

function decode(bytes: Uint8Array): unknown {
  try {
    // JSON5 forgives the comma left behind by a deleted record, and names the line of a mistake.
    return JSON5.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes), normaliseField);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw createImportError([`the file must be JSON, saved as UTF-8 (${error.message})`]);
  }
}

function member(value: unknown, key: PropertyKey): unknown {
  return value instanceof Object ? Reflect.get(value, key) : undefined;
}

function describeIssue(file: unknown, { path, message }: z.core.$ZodIssue): string {
  const [list, index, ...field] = path;
  if (list === undefined) return `the file: ${message}`;
  if (typeof index !== 'number') return `${path.join('.')}: ${message}`;
  const id = [list, index, 'id'].reduce(member, file);
  const record = `${String(list)} ${typeof id === 'string' ? JSON.stringify(id) : `number ${index + 1}`}`;
  return `${field.length > 0 ? `${record}, ${field.join('.')}` : record}: ${message}`;
}

/** Checks a file whole. It throws one error that names every record at fault. */
export function readContentFile(bytes: Uint8Array): ContentFile {
  if (bytes.length > MAX_MEGABYTES * 2 ** 20) {
    throw createImportError([
      `the file is over ${MAX_MEGABYTES} MB, too much for a phone at sea to fetch`,
    ]);
  }
  const file = decode(bytes);
  const { data, error } = fileSchema.safeParse(file, {
    error: ({ input }) => (input === undefined || input === '' ? 'required' : undefined),
  });
  if (error) throw createImportError(error.issues.map((issue) => describeIssue(file, issue)));
  const problems = inconsistenciesOf(data);
  if (problems.length > 0) throw createImportError(problems);
  const hiddenContacts = findHiddenContacts(data.contacts);
  if (hiddenContacts.length > 0) throw createImportError(hiddenContacts);
  return data;
}

export function formatContentFile(content: Content): string {
  // Parsing puts the fields back in the schema's order, which the database does not keep.
  const { operator, contacts, tips, species } = contentSchema.parse(content);
  return `${JSON.stringify({ operator, contacts, tips, species }, null, 2)}\n`;
}
