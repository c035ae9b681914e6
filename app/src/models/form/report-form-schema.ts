import { finiteNumber } from '@tidecall/core/base-schemas';
import {
  ACTIVITIES,
  ANIMAL_GROUPS,
  GEARS,
  SETTINGS,
  SPECIES_HINTS,
  STATUSES,
} from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import { pinEvidenceSchema, pinSchema } from '../position/pin-schemas';
import type { SchemaShape } from '../schema-shape';
import type { DraftPhoto, ReportForm } from './report-form';

export const draftPhotoSchema = v.object({
  id: v.string(),
  takenAt: v.string(),
  timeEstimated: v.optional(v.boolean(), false),
  lat: v.nullable(finiteNumber),
  lng: v.nullable(finiteNumber),
  locationEstimated: v.boolean(),
  width: finiteNumber,
  height: finiteNumber,
  replacesId: v.optional(v.string()),
  fileName: v.string(),
  previewFileName: v.string(),
} satisfies SchemaShape<DraftPhoto>);

/**
 * Checks types only: a stored form may hold any unfinished input, which `toSubmission` validates.
 * A field with a default is absent from the forms that release 1.0.0 stored.
 */
export const reportFormSchema = v.object({
  status: v.picklist(STATUSES),
  setting: v.nullable(v.picklist(SETTINGS)),
  isSettingImplied: v.optional(v.boolean()),
  group: v.nullable(v.picklist(ANIMAL_GROUPS)),
  gear: v.nullable(v.picklist(GEARS)),
  speciesId: v.nullable(v.string()),
  speciesHint: v.nullish(v.picklist(SPECIES_HINTS), null),
  count: v.string(),
  activity: v.nullable(v.picklist(ACTIVITIES)),
  pin: v.nullable(pinSchema),
  pinEvidence: pinEvidenceSchema,
  observedAt: v.string(),
  timeEstimated: v.optional(v.boolean(), false),
  notes: v.string(),
  contactName: v.string(),
  contactPhone: v.string(),
  photos: v.array(draftPhotoSchema),
} satisfies SchemaShape<ReportForm>);
