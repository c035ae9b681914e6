import { finiteNumber } from '@tidecall/core/base-schemas';
import * as v from 'valibot';
import type { SchemaShape } from '../schema-shape';
import { PIN_SOURCES, type Fix, type Pin, type Spot } from './pin';
import type { PhotoEvidence, PinEvidence } from './pin-evidence';

const spotShape = {
  lat: finiteNumber,
  lng: finiteNumber,
  accuracyM: v.nullable(finiteNumber),
} satisfies SchemaShape<Spot>;

const fixSchema = v.object({
  ...spotShape,
  at: finiteNumber,
  speedMps: v.optional(finiteNumber),
} satisfies SchemaShape<Fix>);

const photoEvidenceSchema = v.object({
  fileName: v.string(),
  origin: v.picklist(['camera', 'library']),
  // A shot stores the whole fix.
  gps: v.nullable(v.partial(fixSchema, ['at'])),
  setsPin: v.boolean(),
  isUndated: v.optional(v.boolean()),
  isGpsUnreliable: v.optional(v.boolean()),
  isGpsRejected: v.optional(v.boolean()),
  contentHash: v.optional(v.string()),
} satisfies SchemaShape<PhotoEvidence>);

export const pinSchema = v.object({
  ...spotShape,
  source: v.picklist(PIN_SOURCES),
  estimated: v.boolean(),
  confirmed: v.boolean(),
} satisfies SchemaShape<Pin>) satisfies v.GenericSchema<unknown, Pin>;

export const pinEvidenceSchema = v.object({
  begunAt: finiteNumber,
  fix: v.nullable(fixSchema),
  rivalFix: v.nullable(fixSchema),
  photos: v.array(photoEvidenceSchema),
  declined: v.array(v.string()),
  pinConfirmedFor: v.optional(finiteNumber),
  isTimeConfirmed: v.optional(v.boolean()),
} satisfies SchemaShape<PinEvidence>) satisfies v.GenericSchema<unknown, PinEvidence>;
