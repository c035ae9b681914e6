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
function tidyHotline(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/[\s()\u2010-\u2015-]/g, '')
    .replace(/^852\d{8}$/, '+$&');
}

function tidyHours(hours: string): string {
  return /^0?0:00\W+24:00$/.test(hours.normalize('NFKC')) ? ALL_DAY : hours;
}

export const responderContactSchema = z.object({
  id,
  region: id,
  name: translated,
  phone: z
    .string()
    .overwrite(tidyHotline)
    .regex(
      /^(\d{3,9}|\+\d{3,15})$/,
      'must be one number to dial: 3 to 9 digits, or + and up to 15',
    ),
  appliesTo: z.array(z.enum(STATUSES)).min(1),
  hours: words.overwrite(tidyHours).describe(`Shown as written, except ${ALL_DAY}`),
  updatedAt: instant,
});
export type ResponderContact = z.infer<typeof responderContactSchema>;

export const contentSchema = z.object({
  species: z.array(speciesSchema),
  tips: z.array(guidanceTipSchema),
  contacts: z.array(responderContactSchema),
});
export type Content = z.infer<typeof contentSchema>;

/** Ids are unique across the three kinds, so one list names every removal. */
export const contentDeltaSchema = contentSchema.extend({ removed: z.array(id) });
export type ContentDelta = z.infer<typeof contentDeltaSchema>;

const cursor = z.string(problem('invalid')).regex(/^[0-9a-f]{32}$/);

export const contentChangesSchema = contentDeltaSchema.extend({
  cursor,
  complete: z.boolean().describe('These are all the records: drop any other that you hold'),
});
export type ContentChanges = z.infer<typeof contentChangesSchema>;

export const contentQuerySchema = z.object({
  since: cursor.or(z.literal('')).optional().describe('The cursor of the last answer'),
});
