import {
  ACTIVITIES,
  ANIMAL_GROUPS,
  GEARS,
  SETTINGS,
  SPECIES_HINTS,
  STATUSES,
} from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import { pinEvidenceSchema, pinSchema } from '../position/pin-schemas';
import type { DraftPhoto, ReportForm } from './report-form';

/** Requires a schema for every key of `Value`, optional keys included, and for no other key. */
type SchemaShape<Value> = { [Key in keyof Value]-?: z.ZodType<Value[Key]> };

export const draftPhotoSchema = z.object({
  id: z.string(),
  takenAt: z.string(),
  timeEstimated: z.boolean().default(false),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationEstimated: z.boolean(),
  width: z.number(),
  height: z.number(),
  replacesId: z.string().optional(),
  fileName: z.string(),
  previewFileName: z.string(),
} satisfies SchemaShape<DraftPhoto>);

/**
 * Checks types only: a stored form may hold any unfinished input, which `toSubmission` validates.
 * A field with a default is absent from the forms that release 1.0.0 stored.
 */
export const reportFormSchema = z.object({
  status: z.enum(STATUSES),
  setting: z.enum(SETTINGS).nullable(),
  isSettingImplied: z.boolean().optional(),
  group: z.enum(ANIMAL_GROUPS).nullable(),
  gear: z.enum(GEARS).nullable(),
  speciesId: z.string().nullable(),
  speciesHint: z.enum(SPECIES_HINTS).nullable().default(null),
  count: z.string(),
  activity: z.enum(ACTIVITIES).nullable(),
  pin: pinSchema.nullable(),
  pinEvidence: pinEvidenceSchema,
  observedAt: z.string(),
  timeEstimated: z.boolean().default(false),
  notes: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  photos: z.array(draftPhotoSchema),
} satisfies SchemaShape<ReportForm>);
