import * as v from 'valibot';
import { finiteNumber, integer } from '../base-schemas';
import { problem } from '../errors';
import { instant, storableString } from '../field-schemas';
import { GEARS, SETTINGS, SPECIES_GROUPS, STATUSES } from '../reports/vocabulary';
import { ALL_DAY, CONSERVATION_STATUSES, PRESENCES, TIP_KINDS } from './vocabulary';

const id = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^[\w-]{1,100}$/, 'must be Latin letters, digits, - or _'),
);
const words = v.pipe(
  storableString,
  v.trim(),
  v.nonEmpty(problem('required')),
  v.maxCodePoints(2000, problem('invalid')),
);
const translated = v.object({ en: words, 'zh-Hant': words, 'zh-Hans': words });

export const speciesSchema = v.object({
  id,
  group: v.picklist(SPECIES_GROUPS),
  commonName: translated,
  scientificName: words,
  otherNames: v.pipe(
    v.optional(v.array(words)),
    v.description('Further names that a search finds'),
  ),
  taxonId: v.pipe(v.nullable(v.pipe(integer, v.gtValue(0))), v.description('WoRMS AphiaID')),
  idFeatures: v.pipe(translated, v.description('One field mark a line')),
  lengthMinM: v.pipe(finiteNumber, v.gtValue(0)),
  lengthMaxM: v.pipe(finiteNumber, v.gtValue(0)),
  conservationStatus: v.pipe(
    v.picklist(CONSERVATION_STATUSES),
    v.description('IUCN Red List category'),
  ),
  presence: v.optional(v.picklist(PRESENCES)),
  localNote: v.pipe(v.optional(translated), v.description('Where or when it is seen in Hong Kong')),
  imageKeys: v.array(id),
  lookAlikeIds: v.array(id),
  order: v.pipe(integer, v.description('Species that people really meet come first')),
  updatedAt: instant,
});
export type Species = v.InferOutput<typeof speciesSchema>;

const speciesIdentitySchema = v.pick(speciesSchema, [
  'id',
  'group',
  'commonName',
  'scientificName',
  'presence',
]);
/** What a report needs of its species, which may have left the guide. */
export type SpeciesIdentity = v.InferOutput<typeof speciesIdentitySchema>;

export const guidanceTipSchema = v.object({
  id,
  status: v.picklist(STATUSES),
  kind: v.picklist(TIP_KINDS),
  settings: v.pipe(v.array(v.picklist(SETTINGS)), v.minLength(1)),
  groups: v.pipe(v.array(v.picklist(SPECIES_GROUPS)), v.minLength(1)),
  gears: v.pipe(
    v.optional(v.pipe(v.array(v.picklist(GEARS)), v.minLength(1))),
    v.description('Narrows it among entangled turtles'),
  ),
  text: translated,
  order: integer,
});
export type GuidanceTip = v.InferOutput<typeof guidanceTipSchema>;

// Not parsePhone: a hotline may be a short code, which is dialled with no country code.
function normaliseHotline(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/[\s()\u2010-\u2015-]/g, '')
    .replace(/^852\d{8}$/, '+$&');
}

const phone = v.pipe(
  v.string(),
  v.transform(normaliseHotline),
  v.regex(/^(\d{3,9}|\+\d{3,15})$/, 'must be one number to dial: 3 to 9 digits, or + and up to 15'),
);

const ALL_DAY_PATTERN = /^(0?0:00\W+(24:00|23:59)|24\W*(7|h|hrs?|hours?|小[時时]))$/i;

function normaliseHours(hours: string): string {
  return ALL_DAY_PATTERN.test(hours.normalize('NFKC')) ? ALL_DAY : hours;
}

export const responderContactSchema = v.object({
  id,
  region: id,
  name: translated,
  phone,
  appliesTo: v.pipe(v.array(v.picklist(STATUSES)), v.minLength(1)),
  hours: v.pipe(
    words,
    v.transform(normaliseHours),
    v.description(`Shown as written, except ${ALL_DAY}`),
  ),
  updatedAt: instant,
});
export type ResponderContact = v.InferOutput<typeof responderContactSchema>;

export const operatorSchema = v.object({
  name: translated,
  email: v.optional(words),
  phone: v.optional(phone),
});
/** Who runs the server and holds its data. It has an e-mail address, a phone number or both. */
export type Operator = v.InferOutput<typeof operatorSchema>;

const recordListsSchema = v.object({
  species: v.array(speciesSchema),
  tips: v.array(guidanceTipSchema),
  contacts: v.array(responderContactSchema),
});
export type RecordLists = v.InferOutput<typeof recordListsSchema>;

export const contentSchema = v.object({
  ...recordListsSchema.entries,
  operator: v.nullable(operatorSchema),
  retiredSpecies: v.pipe(
    v.array(speciesIdentitySchema),
    v.description('Species that have left the guide'),
  ),
});
export type Content = v.InferOutput<typeof contentSchema>;

/**
 * Ids are unique across the three record lists, so one list names every removal. `operator` and
 * `retiredSpecies` are absent if unchanged, and otherwise replace the earlier value.
 */
export const contentDeltaSchema = v.object({
  ...v.partial(contentSchema, ['operator', 'retiredSpecies']).entries,
  removed: v.array(id),
});
export type ContentDelta = v.InferOutput<typeof contentDeltaSchema>;

const cursor = v.pipe(v.string(problem('invalid')), v.regex(/^[0-9a-f]{32}$/, problem('invalid')));

export const contentOriginSchema = v.object({
  bundleVersion: v.pipe(
    integer,
    v.description('The version of the content that the server shipped with'),
  ),
  operatorIds: v.pipe(
    v.array(id),
    v.description('The records that the operator added, changed or removed'),
  ),
});
export type ContentOrigin = v.InferOutput<typeof contentOriginSchema>;

export const contentChangesSchema = v.object({
  ...contentDeltaSchema.entries,
  origin: v.pipe(v.optional(contentOriginSchema), v.description('Absent if nothing has changed')),
  cursor,
  complete: v.pipe(
    v.boolean(),
    v.description('These are all the records: drop any other that you hold'),
  ),
});
export type ContentChanges = v.InferOutput<typeof contentChangesSchema>;

export const contentQuerySchema = v.object({
  since: v.pipe(
    v.optional(v.union([cursor, v.literal('')])),
    v.description('The cursor of the last answer'),
  ),
});
