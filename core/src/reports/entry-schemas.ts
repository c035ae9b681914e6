import { z } from 'zod';
import { problem } from '../errors';
import { boundedText, instant, latitude, longitude, uuid } from '../field-schemas';
import { CONDITIONS, HUMAN_INTERACTIONS, OUTCOMES, type Findings } from './findings';
import { MAX_CASE_NUMBER_CHARACTERS, MAX_NOTE_CHARACTERS, MAX_PHOTOS } from './limits';
import { lastKnownStateSchema, listedPhotosSchema, reportFieldSchemas } from './request-schemas';
import { UPDATE_CHANGES } from './vocabulary';

// The request bodies that add an entry to a report.

function nullableText(maxCharacters: number) {
  return boundedText(maxCharacters)
    .nullable()
    .overwrite((text) => text || null);
}

export const updateRequestSchema = z
  .object({
    id: uuid,
    kind: z.literal('update'),
    observedAt: instant,
    change: z.enum(UPDATE_CHANGES, problem('invalid')),
    text: nullableText(MAX_NOTE_CHARACTERS).default(null),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    accuracyM: reportFieldSchemas.accuracyM.default(null),
    photos: listedPhotosSchema,
    correctedFields: z
      .object(reportFieldSchemas, problem('invalid'))
      .partial()
      .nullable()
      .default(null)
      .describe('Only on a correction: the report fields that it changes'),
    removedPhotoIds: z
      .array(uuid)
      .max(MAX_PHOTOS, problem('too_many_photos'))
      .optional()
      .describe('Listed photos that will never be sent. One that is already stored stays'),
    previousUpdateId: uuid
      .optional()
      .describe('If the report has no such entry, nothing is stored, and the response is 200'),
    lastKnownState: lastKnownStateSchema,
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'], error: 'required' })
  .refine(({ lat, lng }) => lng !== null || lat === null, { path: ['lng'], error: 'required' })
  .refine(({ change, correctedFields }) => change === 'correction' || correctedFields === null, {
    path: ['correctedFields'],
    error: 'invalid',
  });
export type UpdateRequest = z.output<typeof updateRequestSchema>;

export const reviewerEntryRequestSchema = z.object({
  id: uuid,
  kind: z.enum(['message', 'note']).describe('The reporter reads a message, and never a note'),
  text: boundedText(MAX_NOTE_CHARACTERS).min(1, 'required'),
});
export type ReviewerEntryRequest = z.output<typeof reviewerEntryRequestSchema>;

export const entryRequestSchema = z.discriminatedUnion(
  'kind',
  [updateRequestSchema, reviewerEntryRequestSchema],
  problem('invalid'),
);
export type EntryRequest = z.output<typeof entryRequestSchema>;

/** An absent field stays as it is, and null clears it. */
export const findingsPatchSchema = z
  .object({
    outcome: z.enum(OUTCOMES, problem('invalid')).nullable(),
    speciesId: reportFieldSchemas.speciesId,
    count: reportFieldSchemas.count.nullable(),
    condition: z.enum(CONDITIONS, problem('invalid')).nullable(),
    humanInteraction: z.enum(HUMAN_INTERACTIONS, problem('invalid')).nullable(),
    caseNumber: nullableText(MAX_CASE_NUMBER_CHARACTERS),
  } satisfies { [Name in keyof Findings]: z.ZodType<Findings[Name]> })
  .partial();
export type FindingsPatch = z.output<typeof findingsPatchSchema>;

export const leadRequestSchema = z.object({
  leadId: uuid.nullable().describe('Another report of the same animal, or null to unlink'),
});
export type LeadRequest = z.output<typeof leadRequestSchema>;
