import { z } from 'zod';
import { problem } from '../errors';
import { instant, storableString } from '../field-schemas';
import { GEARS, SETTINGS, SPECIES_GROUPS, STATUSES } from '../reports/vocabulary';
import { ALL_DAY, CONSERVATION_STATUSES, PRESENCES, TIP_KINDS } from './vocabulary';

const id = z
  .string()
  .trim()
  .regex(/^[\w-]{1,100}$/, 'must be Latin letters, digits, - or _');
const words = storableString.trim().min(1).max(2000);
const translated = z.object({ en: words, 'zh-Hant': words, 'zh-Hans': words });

export const speciesSchema = z.object({
  id,
  group: z.enum(SPECIES_GROUPS),
  commonName: translated,
  scientificName: words,
  otherNames: z.array(words).optional().describe('Further names that a search finds'),
  taxonId: z.int().positive().nullable().describe('WoRMS AphiaID'),
  idFeatures: translated.describe('One field mark a line'),
  lengthMinM: z.number().positive(),
  lengthMaxM: z.number().positive(),
  conservationStatus: z.enum(CONSERVATION_STATUSES).describe('IUCN Red List category'),
  presence: z.enum(PRESENCES).optional(),
  localNote: translated.optional().describe('Where or when it is seen in Hong Kong'),
  imageKeys: z.array(id),
  lookAlikeIds: z.array(id),
  order: z.int().describe('Species that people really meet come first'),
  updatedAt: instant,
});
export type Species = z.infer<typeof speciesSchema>;

const speciesIdentitySchema = speciesSchema.pick({
  id: true,
  group: true,
  commonName: true,
  scientificName: true,
  presence: true,
});
/** What a report needs of its species, which may have left the guide. */
export type SpeciesIdentity = z.infer<typeof speciesIdentitySchema>;

export const guidanceTipSchema = z.object({
  id,
  status: z.enum(STATUSES),
  kind: z.enum(TIP_KINDS),
  settings: z.array(z.enum(SETTINGS)).min(1),
  groups: z.array(z.enum(SPECIES_GROUPS)).min(1),
  gears: z.array(z.enum(GEARS)).min(1).optional().describe('Narrows it among entangled turtles'),
  text: translated,
  order: z.int(),
});
export type GuidanceTip = z.infer<typeof guidanceTipSchema>;

// Not parsePhone: a hotline may be a short code, which is dialled with no country code.
function normaliseHotline(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/[\s()\u2010-\u2015-]/g, '')
    .replace(/^852\d{8}$/, '+$&');
}

const phone = z
  .string()
  .overwrite(normaliseHotline)
  .regex(/^(\d{3,9}|\+\d{3,15})$/, 'must be one number to dial: 3 to 9 digits, or + and up to 15');

const ALL_DAY_PATTERN = /^(0?0:00\W+(24:00|23:59)|24\W*(7|h|hrs?|hours?|小[時时]))$/i;

function normaliseHours(hours: string): string {
  return ALL_DAY_PATTERN.test(hours.normalize('NFKC')) ? ALL_DAY : hours;
}

export const responderContactSchema = z.object({
  id,
  region: id,
  name: translated,
  phone,
  appliesTo: z.array(z.enum(STATUSES)).min(1),
  hours: words.overwrite(normaliseHours).describe(`Shown as written, except ${ALL_DAY}`),
  updatedAt: instant,
});
export type ResponderContact = z.infer<typeof responderContactSchema>;

export const operatorSchema = z.object({
  name: translated,
  email: words.optional(),
  phone: phone.optional(),
});
/** Who runs the server and holds its data. It has an e-mail address, a phone number or both. */
export type Operator = z.infer<typeof operatorSchema>;

const recordListsSchema = z.object({
  species: z.array(speciesSchema),
  tips: z.array(guidanceTipSchema),
  contacts: z.array(responderContactSchema),
});
export type RecordLists = z.infer<typeof recordListsSchema>;

export const contentSchema = recordListsSchema.extend({
  operator: operatorSchema.nullable(),
  retiredSpecies: z.array(speciesIdentitySchema).describe('Species that have left the guide'),
});
export type Content = z.infer<typeof contentSchema>;

/**
 * Ids are unique across the three record lists, so one list names every removal. `operator` and
 * `retiredSpecies` are absent if unchanged, and otherwise replace the earlier value.
 */
export const contentDeltaSchema = contentSchema
  .partial({ operator: true, retiredSpecies: true })
  .extend({ removed: z.array(id) });
export type ContentDelta = z.infer<typeof contentDeltaSchema>;

const cursor = z.string(problem('invalid')).regex(/^[0-9a-f]{32}$/);

export const contentOriginSchema = z.object({
  bundleVersion: z.int().describe('The version of the content that the server shipped with'),
  operatorIds: z.array(id).describe('The records that the operator added, changed or removed'),
});
export type ContentOrigin = z.infer<typeof contentOriginSchema>;

export const contentChangesSchema = contentDeltaSchema.extend({
  origin: contentOriginSchema.optional().describe('Absent if nothing has changed'),
  cursor,
  complete: z.boolean().describe('These are all the records: drop any other that you hold'),
});
export type ContentChanges = z.infer<typeof contentChangesSchema>;

export const contentQuerySchema = z.object({
  since: cursor.or(z.literal('')).optional().describe('The cursor of the last answer'),
});
