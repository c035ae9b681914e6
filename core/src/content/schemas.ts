import { z } from 'zod';
import { instant, storableString } from '../field-schemas';
import { GEARS, SETTINGS, SPECIES_GROUPS, STATUSES } from '../reports/vocabulary';

const id = z.string().regex(/^[\w-]{1,100}$/);
const words = storableString.trim().min(1).max(2000);
const translated = z.object({ en: words, 'zh-Hant': words, 'zh-Hans': words });

export const speciesSchema = z.object({
  id,
  group: z.enum(SPECIES_GROUPS),
  commonName: translated,
  scientificName: words,
  taxonId: z.int().positive().nullable().describe('WoRMS AphiaID'),
  idFeatures: translated.describe('One field mark a line'),
  lengthMinM: z.number().positive(),
  lengthMaxM: z.number().positive(),
  conservationStatus: z
    .enum(['LC', 'NT', 'VU', 'EN', 'CR', 'DD', 'NE'])
    .describe('IUCN Red List category'),
  imageKeys: z.array(id),
  lookAlikeIds: z.array(id),
  order: z.int().describe('Species that people really meet come first'),
  updatedAt: instant,
});
export type Species = z.infer<typeof speciesSchema>;

export const guidanceTipSchema = z.object({
  id,
  status: z.enum(STATUSES),
  kind: z.enum(['do', 'dont']),
  settings: z.array(z.enum(SETTINGS)).min(1),
  groups: z.array(z.enum(SPECIES_GROUPS)).min(1),
  gears: z.array(z.enum(GEARS)).min(1).optional(),
  text: translated,
  order: z.int(),
});
export type GuidanceTip = z.infer<typeof guidanceTipSchema>;

export const responderContactSchema = z.object({
  id,
  region: id,
  name: translated,
  phone: z.string().regex(/^\+?\d{3,15}$/),
  appliesTo: z.array(z.enum(STATUSES)).min(1),
  hours: words,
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
export const contentChangesSchema = contentSchema.extend({
  removed: z.array(id),
  cursor: z.string(),
});
export type ContentChanges = z.infer<typeof contentChangesSchema>;
