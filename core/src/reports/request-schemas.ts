import { z } from 'zod';
import { MAX_NAME_CHARACTERS } from '../accounts/limits';
import { problem, type FieldProblem } from '../errors';
import {
  boundedText,
  instant,
  latitude,
  longitude,
  phoneOrEmpty,
  storableString,
  uuid,
} from '../field-schemas';
import { startOfHongKongDay, DAY_MS } from '../time';
import { MAX_COUNT, MAX_NOTE_CHARACTERS, MAX_PAGE_SIZE, MAX_PHOTOS, MIN_COUNT } from './limits';
import { REF_CODE_PATTERN, tidyRefCode } from './ref-code';
import type { ReportFieldName, ReportFields } from './report-fields';
import {
  ACTIVITIES,
  ANIMAL_GROUPS,
  GEARS,
  PHOTO_KINDS,
  SETTINGS,
  SPECIES_HINTS,
  STATES,
  STATUSES,
  isIncident,
} from './vocabulary';

const HALF_THE_EQUATOR_M = 20_037_508;
const MAX_REVISION = 2 ** 31 - 1;
const pixels = z.int(problem('invalid')).min(1).max(65_535);
const refCode = z.string(problem('invalid')).overwrite(tidyRefCode).regex(REF_CODE_PATTERN);
const state = z.enum(STATES, problem('invalid'));
const status = z.enum(STATUSES, problem('invalid'));
const group = z.enum(ANIMAL_GROUPS, problem('invalid'));
const speciesId = storableString.max(100, problem('unknown_species'));

/** A photo that a report or an update announces before its bytes are uploaded. */
const listedPhotoSchema = z
  .object({
    id: uuid,
    takenAt: instant,
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    locationEstimated: z.boolean().default(false),
    timeEstimated: z.boolean().default(false),
    width: pixels,
    height: pixels,
    replacesId: uuid.optional().describe('The photo of which this is a re-stamped copy'),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null));
export type ListedPhoto = z.output<typeof listedPhotoSchema>;

export const listedPhotosSchema = z
  .array(listedPhotoSchema)
  .max(MAX_PHOTOS, problem('too_many_photos'))
  .refine(
    (photos) => new Set(photos.map(({ id }) => id)).size === photos.length,
    problem('duplicate_photo'),
  )
  .default([]);

export const lastKnownStateSchema = state
  .optional()
  .describe('Set when sending again what the server has lost. `closed` suppresses the alert');

/** The rule for each of `ReportFields`, with no default, so that a correction can be partial. */
export const reportFieldSchemas = {
  status,
  group,
  speciesId: speciesId.nullable(),
  speciesHint: z.enum(SPECIES_HINTS, problem('invalid')).nullable(),
  gear: z.enum(GEARS, problem('invalid')).nullable(),
  count: z.int(problem('count_out_of_range')).min(MIN_COUNT).max(MAX_COUNT),
  setting: z.enum(SETTINGS, problem('invalid')),
  activity: z.enum(ACTIVITIES, problem('invalid')),
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(HALF_THE_EQUATOR_M).nullable(),
  locationEstimated: z.boolean(),
  observedAt: instant,
  timeEstimated: z.boolean(),
  notes: boundedText(MAX_NOTE_CHARACTERS),
  contactName: boundedText(MAX_NAME_CHARACTERS),
  contactPhone: phoneOrEmpty,
} satisfies { [Name in ReportFieldName]: z.ZodType<ReportFields[Name]> };

const withStatus = z.object({ status });

// Runs even when other fields failed, so the form shows every problem at once.
function incidentNeeds(field: string, error: FieldProblem) {
  return {
    path: [field],
    error,
    when: ({ value }: { value: unknown }) => withStatus.safeParse(value).success,
  };
}
const isFilled = (value: { length: number } | null) => Boolean(value?.length);

export const submissionSchema = z
  .object({
    id: uuid,
    refCode,
    revision: z.int(problem('invalid')).min(1).max(MAX_REVISION).default(1),
    submissionId: uuid.optional().describe('New for each Submit'),
    baseRevision: z
      .int(problem('invalid'))
      .min(0)
      .max(MAX_REVISION - 1)
      .optional()
      .describe('The stored revision that this edit was made from; 0 if none'),
    lastKnownState: lastKnownStateSchema,
    ...reportFieldSchemas,
    speciesId: reportFieldSchemas.speciesId.default(null),
    speciesHint: reportFieldSchemas.speciesHint.default(null),
    gear: reportFieldSchemas.gear.default(null),
    accuracyM: reportFieldSchemas.accuracyM.default(null),
    locationEstimated: reportFieldSchemas.locationEstimated.default(false),
    timeEstimated: reportFieldSchemas.timeEstimated.default(false),
    notes: reportFieldSchemas.notes.default(''),
    contactName: reportFieldSchemas.contactName.default(''),
    contactPhone: reportFieldSchemas.contactPhone.default(''),
    photos: listedPhotosSchema,
  })
  .refine(
    (report) => !isIncident(report.status) || isFilled(report.photos),
    incidentNeeds('photos', 'photo_required'),
  )
  .refine(
    (report) => !isIncident(report.status) || isFilled(report.contactName),
    incidentNeeds('contactName', 'required'),
  )
  .refine(
    (report) => !isIncident(report.status) || isFilled(report.contactPhone),
    incidentNeeds('contactPhone', 'required'),
  );
export type Submission = z.output<typeof submissionSchema>;

export const reportPathSchema = z.object({ id: uuid });
export const photoPathSchema = reportPathSchema.extend({ photoId: uuid });
export const photoQuerySchema = z.object({ size: z.literal('thumb').optional() });

export const photoUploadSchema = z.object({
  id: uuid,
  kind: z.enum(PHOTO_KINDS, problem('invalid')).default('full'),
});

export const stateMoveSchema = z.object({
  id: uuid,
  from: state,
  to: state,
  note: boundedText(MAX_NOTE_CHARACTERS).nullish(),
});
export type StateMove = z.output<typeof stateMoveSchema>;

function commaList<Item extends z.ZodEnum>(item: Item) {
  return z
    .string(problem('invalid'))
    .describe(`One or more, with commas: ${item.options.join(', ')}`)
    .transform((text): unknown => text.split(',').map((part) => part.trim().toLowerCase()))
    .pipe(z.array(item));
}

/** An instant, or a Hong Kong day read as the instant `intoDayMs` after it begins. */
function dayOrInstant(intoDayMs: number) {
  const day = z.iso
    .date()
    .transform((date) => new Date(startOfHongKongDay(date).getTime() + intoDayMs).toISOString())
    .pipe(instant);
  return z.union([instant, day], problem('invalid'));
}

/** An empty query parameter, as in `?state=&from=`, is treated as absent. */
function allowBlank<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** `from` and `to` are on `observedAt`, both inclusive. */
export const summaryQuerySchema = z.object({
  from: allowBlank(dayOrInstant(0)),
  to: allowBlank(dayOrInstant(DAY_MS - 1)),
});
export type SummaryQuery = z.output<typeof summaryQuerySchema>;

/** Every filter follows the latest correction. `group` and `speciesId` follow the findings first. */
export const reportFilterSchema = summaryQuerySchema.extend({
  state: allowBlank(commaList(state)),
  status: allowBlank(commaList(status)),
  group: allowBlank(commaList(group)),
  speciesId: allowBlank(speciesId),
  needsResponse: allowBlank(z.stringbool()),
  refCode: allowBlank(refCode),
});
export type ReportFilter = z.output<typeof reportFilterSchema>;

export const viewQuerySchema = z.object({
  mine: allowBlank(z.stringbool()).describe("Only the caller's own, in the reporter's view"),
});

export const reportQuerySchema = reportFilterSchema.extend({
  ...viewQuerySchema.shape,
  updatesSince: allowBlank(instant).describe(
    'Only reports with an update that arrived at or after this instant',
  ),
  order: allowBlank(z.enum(['newest', 'urgency'], problem('invalid'))),
  cursor: allowBlank(z.string().max(200)),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;
