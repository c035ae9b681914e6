import * as v from 'valibot';
import { rejectArray } from '../base-schemas';
import { problem } from '../errors';
import { boundedText, instant, latitude, longitude, uuid } from '../field-schemas';
import { CONDITIONS, HUMAN_INTERACTIONS, OUTCOMES, type Findings } from './findings';
import { MAX_CASE_NUMBER_CHARACTERS, MAX_NOTE_CHARACTERS, MAX_PHOTOS } from './limits';
import { lastKnownStateSchema, listedPhotosSchema, reportFieldSchemas } from './request-schemas';
import { UPDATE_CHANGES } from './vocabulary';

// The request bodies that add an entry to a report.

function nullableText(maxCharacters: number) {
  return v.pipe(
    v.nullable(boundedText(maxCharacters)),
    v.transform((text) => text || null),
  );
}

export const updateRequestSchema = v.pipe(
  v.object({
    id: uuid,
    kind: v.literal('update'),
    observedAt: instant,
    change: v.picklist(UPDATE_CHANGES, problem('invalid')),
    text: v.optional(nullableText(MAX_NOTE_CHARACTERS), null),
    lat: v.nullish(latitude, null),
    lng: v.nullish(longitude, null),
    accuracyM: v.optional(reportFieldSchemas.accuracyM, null),
    photos: listedPhotosSchema,
    correctedFields: v.pipe(
      v.nullish(rejectArray(v.partial(v.object(reportFieldSchemas, problem('invalid')))), null),
      v.description('Only on a correction: the report fields that it changes'),
    ),
    removedPhotoIds: v.pipe(
      v.optional(v.pipe(v.array(uuid), v.maxLength(MAX_PHOTOS, problem('too_many_photos')))),
      v.description('Listed photos that will never be sent. One that is already stored stays'),
    ),
    previousUpdateId: v.pipe(
      v.optional(uuid),
      v.description('If the report has no such entry, nothing is stored, and the response is 200'),
    ),
    lastKnownState: lastKnownStateSchema,
  }),
  v.forward(
    v.partialCheck([['lat'], ['lng']], ({ lat, lng }) => lat !== null || lng === null, 'required'),
    ['lat'],
  ),
  v.forward(
    v.partialCheck([['lat'], ['lng']], ({ lat, lng }) => lng !== null || lat === null, 'required'),
    ['lng'],
  ),
  v.forward(
    v.partialCheck(
      [['change'], ['correctedFields']],
      ({ change, correctedFields }) => change === 'correction' || correctedFields === null,
      'invalid',
    ),
    ['correctedFields'],
  ),
);
export type UpdateRequest = v.InferOutput<typeof updateRequestSchema>;

export const reviewerEntryRequestSchema = v.object({
  id: uuid,
  kind: v.pipe(
    v.picklist(['message', 'note']),
    v.description('The reporter reads a message, and never a note'),
  ),
  text: v.pipe(boundedText(MAX_NOTE_CHARACTERS), v.nonEmpty('required')),
});
export type ReviewerEntryRequest = v.InferOutput<typeof reviewerEntryRequestSchema>;

export const entryRequestSchema = v.variant(
  'kind',
  [updateRequestSchema, reviewerEntryRequestSchema],
  problem('invalid'),
);
export type EntryRequest = v.InferOutput<typeof entryRequestSchema>;

/** An absent field stays as it is, and null clears it. */
export const findingsPatchSchema = v.partial(
  v.object({
    outcome: v.nullable(v.picklist(OUTCOMES, problem('invalid'))),
    speciesId: reportFieldSchemas.speciesId,
    count: v.nullable(reportFieldSchemas.count),
    condition: v.nullable(v.picklist(CONDITIONS, problem('invalid'))),
    humanInteraction: v.nullable(v.picklist(HUMAN_INTERACTIONS, problem('invalid'))),
    caseNumber: nullableText(MAX_CASE_NUMBER_CHARACTERS),
  } satisfies { [Name in keyof Findings]: v.GenericSchema<unknown, Findings[Name]> }),
);
export type FindingsPatch = v.InferOutput<typeof findingsPatchSchema>;

export const leadRequestSchema = v.object({
  leadId: v.pipe(
    v.nullable(uuid),
    v.description('Another report of the same animal, or null to unlink'),
  ),
});
