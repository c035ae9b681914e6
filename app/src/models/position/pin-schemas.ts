import { z } from 'zod';
import { PIN_SOURCES, type Fix, type Pin, type Spot } from './pin';
import type { PhotoEvidence, PinEvidence } from './pin-evidence';

/** Requires a schema for optional fields too, which parsing would otherwise strip. */
type Shape<Type> = { [Key in keyof Required<Type>]: z.ZodType<Type[Key]> };

const spotShape = {
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
} satisfies Shape<Spot>;

const fixSchema = z.object({
  ...spotShape,
  at: z.number(),
  speedMps: z.number().optional(),
} satisfies Shape<Fix>);

const photoEvidenceSchema = z.object({
  fileName: z.string(),
  origin: z.enum(['camera', 'library']),
  // A shot stores the whole fix.
  gps: fixSchema.partial({ at: true }).nullable(),
  setsPin: z.boolean(),
  isUndated: z.boolean().optional(),
  isGpsUnreliable: z.boolean().optional(),
  isGpsRejected: z.boolean().optional(),
  contentHash: z.string().optional(),
} satisfies Shape<PhotoEvidence>);

export const pinSchema = z.object({
  ...spotShape,
  source: z.enum(PIN_SOURCES),
  estimated: z.boolean(),
  confirmed: z.boolean(),
} satisfies Shape<Pin>) satisfies z.ZodType<Pin>;

export const pinEvidenceSchema = z.object({
  begunAt: z.number(),
  fix: fixSchema.nullable(),
  rivalFix: fixSchema.nullable(),
  photos: z.array(photoEvidenceSchema),
  declined: z.array(z.string()),
  pinConfirmedFor: z.number().optional(),
  isTimeConfirmed: z.boolean().optional(),
} satisfies Shape<PinEvidence>) satisfies z.ZodType<PinEvidence>;
