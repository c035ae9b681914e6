import { allowBlank, emailAddress } from '@tidecall/core/base-schemas';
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
import * as v from 'valibot';
import { OperatorError } from '../operator-error';
import { findHiddenContacts, isDialable } from './contact-checks';
import { normaliseField } from './normalise-field';

const MAX_MEGABYTES = 1;

// The import dates each record itself, so whatever the file says is set aside.
const updatedAt = v.optional(
  v.pipe(
    v.unknown(),
    v.transform(() => ''),
  ),
  '',
);

// The rules below bind only an import. A phone accepts what an older or newer server has stored.
const phone = v.pipe(
  responderContactSchema.entries.phone,
  v.check(
    isDialable,
    ({ input }) =>
      `${JSON.stringify(input)} can't be dialled: expected 8 digits, a service number such as 1823, or + and a whole international number`,
  ),
);

const region = v.pipe(
  v.string(),
  v.check(
    (name) => name === DEFAULT_REGION,
    ({ input }) => `${JSON.stringify(input)} is unknown: expected "${DEFAULT_REGION}"`,
  ),
);

const BLANK_VALUES = ['', null];

const fileOperatorSchema = v.pipe(
  v.strictObject({
    ...operatorSchema.entries,
    email: allowBlank(v.message(emailAddress, 'Invalid email address'), BLANK_VALUES),
    phone: allowBlank(phone, BLANK_VALUES),
  }),
  v.check((operator) => Boolean(operator.email ?? operator.phone), 'needs an email or a phone'),
);

// Strict, because a misspelt optional field would otherwise vanish without a word.
const fileSchema = v.strictObject({
  species: v.array(v.strictObject({ ...speciesSchema.entries, updatedAt })),
  tips: v.array(v.strictObject(guidanceTipSchema.entries)),
  contacts: v.array(
    v.strictObject({ ...responderContactSchema.entries, region, phone, updatedAt }),
  ),
  operator: v.nullish(fileOperatorSchema),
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

function formatDefaultMessage({ input, expected, received, message }: v.GenericIssue): string {
  if (expected === 'never') return `Unrecognized key: ${received}`;
  const isEmptyList = Array.isArray(input) && input.length === 0;
  return input === undefined || input === '' || isEmptyList ? 'required' : message;
}

/** The message of an unknown key names it, so that path ends at its object. */
function getIssuePath({ path, expected }: v.GenericIssue): (string | number)[] {
  const keys = path?.map(({ key }) => (typeof key === 'number' ? key : String(key))) ?? [];
  return expected === 'never' ? keys.slice(0, -1) : keys;
}

function describeIssue(file: unknown, issue: v.GenericIssue): string {
  const { message } = issue;
  const path = getIssuePath(issue);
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
  const { success, output, issues } = v.safeParse(fileSchema, file, {
    abortPipeEarly: true,
    message: formatDefaultMessage,
  });
  if (!success) throw createImportError(issues.map((issue) => describeIssue(file, issue)));
  const problems = inconsistenciesOf(output);
  if (problems.length > 0) throw createImportError(problems);
  const hiddenContacts = findHiddenContacts(output.contacts);
  if (hiddenContacts.length > 0) throw createImportError(hiddenContacts);
  return output;
}

export function formatContentFile(content: Content): string {
  // Parsing puts the fields back in the schema's order, which the database does not keep.
  const { operator, contacts, tips, species } = v.parse(contentSchema, content);
  return `${JSON.stringify({ operator, contacts, tips, species }, null, 2)}\n`;
}
