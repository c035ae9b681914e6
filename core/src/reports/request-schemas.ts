import * as v from 'valibot';
import { MAX_NAME_CHARACTERS } from '../accounts/limits';
import { allowBlank, calendarDate, finiteNumber, integer } from '../base-schemas';
import { problem } from '../errors';
import {
  boundedInteger,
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
const pixels = boundedInteger(1, 65_535);
const refCode = v.pipe(
  v.string(problem('invalid')),
  v.transform(tidyRefCode),
  v.regex(REF_CODE_PATTERN, problem('invalid')),
);
const state = v.picklist(STATES, problem('invalid'));
const status = v.picklist(STATUSES, problem('invalid'));
const group = v.picklist(ANIMAL_GROUPS, problem('invalid'));
const speciesId = v.pipe(storableString, v.maxCodePoints(100, problem('unknown_species')));

/** A photo that a report or an update announces before its bytes are uploaded. */
const listedPhotoSchema = v.pipe(
  v.object({
    id: uuid,
    takenAt: instant,
    lat: v.nullish(latitude, null),
    lng: v.nullish(longitude, null),
    locationEstimated: v.optional(v.boolean(), false),
    timeEstimated: v.optional(v.boolean(), false),
    width: pixels,
    height: pixels,
    replacesId: v.pipe(
      v.optional(uuid),
      v.description('The photo of which this is a re-stamped copy'),
    ),
  }),
  v.check(({ lat, lng }) => (lat === null) === (lng === null)),
);
export type ListedPhoto = v.InferOutput<typeof listedPhotoSchema>;

export const listedPhotosSchema = v.optional(
  v.pipe(
    v.array(listedPhotoSchema),
    v.maxLength(MAX_PHOTOS, problem('too_many_photos')),
    v.check(
      (photos) => new Set(photos.map(({ id }) => id)).size === photos.length,
      problem('duplicate_photo'),
    ),
  ),
  [],
);

export const lastKnownStateSchema = v.pipe(
  v.optional(state),
  v.description('Set when sending again what the server has lost. `closed` suppresses the alert'),
);

/** The rule for each of `ReportFields`, with no default, so that a correction can be partial. */
export const reportFieldSchemas = {
  status,
  group,
  speciesId: v.nullable(speciesId),
  speciesHint: v.nullable(v.picklist(SPECIES_HINTS, problem('invalid'))),
  gear: v.nullable(v.picklist(GEARS, problem('invalid'))),
  count: boundedInteger(MIN_COUNT, MAX_COUNT, 'count_out_of_range'),
  setting: v.picklist(SETTINGS, problem('invalid')),
  activity: v.picklist(ACTIVITIES, problem('invalid')),
  lat: latitude,
  lng: longitude,
  accuracyM: v.nullable(v.pipe(finiteNumber, v.minValue(0), v.maxValue(HALF_THE_EQUATOR_M))),
  locationEstimated: v.boolean(),
  observedAt: instant,
  timeEstimated: v.boolean(),
  notes: boundedText(MAX_NOTE_CHARACTERS),
  contactName: boundedText(MAX_NAME_CHARACTERS),
  contactPhone: phoneOrEmpty,
} satisfies { [Name in ReportFieldName]: v.GenericSchema<unknown, ReportFields[Name]> };

export const submissionSchema = v.pipe(
  v.object({
    id: uuid,
    refCode,
    revision: v.optional(boundedInteger(1, MAX_REVISION), 1),
    submissionId: v.pipe(v.optional(uuid), v.description('New for each Submit')),
    baseRevision: v.pipe(
      v.optional(boundedInteger(0, MAX_REVISION - 1)),
      v.description('The stored revision that this edit was made from; 0 if none'),
    ),
    lastKnownState: lastKnownStateSchema,
    ...reportFieldSchemas,
    speciesId: v.optional(reportFieldSchemas.speciesId, null),
    speciesHint: v.optional(reportFieldSchemas.speciesHint, null),
    gear: v.optional(reportFieldSchemas.gear, null),
    accuracyM: v.optional(reportFieldSchemas.accuracyM, null),
    locationEstimated: v.optional(reportFieldSchemas.locationEstimated, false),
    timeEstimated: v.optional(reportFieldSchemas.timeEstimated, false),
    notes: v.optional(reportFieldSchemas.notes, ''),
    contactName: v.optional(reportFieldSchemas.contactName, ''),
    contactPhone: v.optional(reportFieldSchemas.contactPhone, ''),
    photos: listedPhotosSchema,
  }),
  // Partial checks run even when other fields failed, so the form shows every problem at once.
  v.forward(
    v.partialCheck(
      [['status'], ['photos']],
      (report) => !isIncident(report.status) || report.photos.length > 0,
      problem('photo_required'),
    ),
    ['photos'],
  ),
  v.forward(
    v.partialCheck(
      [['status'], ['contactName']],
      (report) => !isIncident(report.status) || report.contactName !== '',
      problem('required'),
    ),
    ['contactName'],
  ),
  v.forward(
    v.partialCheck(
      [['status'], ['contactPhone']],
      (report) => !isIncident(report.status) || report.contactPhone !== '',
      problem('required'),
    ),
    ['contactPhone'],
  ),
);
export type Submission = v.InferOutput<typeof submissionSchema>;

export const reportPathSchema = v.object({ id: uuid });
export const photoPathSchema = v.object({ ...reportPathSchema.entries, photoId: uuid });
export const photoQuerySchema = v.object({ size: v.optional(v.literal('thumb')) });

export const photoUploadSchema = v.object({
  id: uuid,
  kind: v.optional(v.picklist(PHOTO_KINDS, problem('invalid')), 'full'),
});

export const stateMoveSchema = v.object({
  id: uuid,
  from: state,
  to: state,
  note: v.nullish(boundedText(MAX_NOTE_CHARACTERS)),
});
export type StateMove = v.InferOutput<typeof stateMoveSchema>;

function commaList<Option extends string>(options: readonly Option[]) {
  const listSchema = v.array(v.picklist(options));
  return v.pipe(
    v.string(problem('invalid')),
    v.description(`One or more, with commas: ${options.join(', ')}`),
    v.transform((text) => text.split(',').map((part) => part.trim().toLowerCase())),
    v.guard((parts): parts is Option[] => v.is(listSchema, parts)),
  );
}

/** An instant, or a Hong Kong day read as the instant `intoDayMs` after it begins. */
function dayOrInstant(intoDayMs: number) {
  const day = v.pipe(
    calendarDate,
    v.transform((date) => new Date(startOfHongKongDay(date).getTime() + intoDayMs).toISOString()),
    v.check((text) => v.is(instant, text)),
  );
  return v.union([instant, day], problem('invalid'));
}

const booleanParameter = v.pipe(v.string(), v.parseBoolean());

/** `from` and `to` are on `observedAt`, both inclusive. */
export const summaryQuerySchema = v.object({
  from: allowBlank(dayOrInstant(0)),
  to: allowBlank(dayOrInstant(DAY_MS - 1)),
});
export type SummaryQuery = v.InferOutput<typeof summaryQuerySchema>;

/** Every filter follows the latest correction. `group` and `speciesId` follow the findings first. */
export const reportFilterSchema = v.object({
  ...summaryQuerySchema.entries,
  state: allowBlank(commaList(STATES)),
  status: allowBlank(commaList(STATUSES)),
  group: allowBlank(commaList(ANIMAL_GROUPS)),
  speciesId: allowBlank(speciesId),
  needsResponse: allowBlank(booleanParameter),
  refCode: allowBlank(refCode),
});
export type ReportFilter = v.InferOutput<typeof reportFilterSchema>;

export const viewQuerySchema = v.object({
  mine: v.pipe(
    allowBlank(booleanParameter),
    v.description("Only the caller's own, in the reporter's view"),
  ),
});

export const reportQuerySchema = v.object({
  ...reportFilterSchema.entries,
  ...viewQuerySchema.entries,
  updatesSince: v.pipe(
    allowBlank(instant),
    v.description('Only reports with an update that arrived at or after this instant'),
  ),
  order: allowBlank(v.picklist(['newest', 'urgency'], problem('invalid'))),
  cursor: allowBlank(v.pipe(v.string(), v.maxCodePoints(200))),
  limit: v.optional(
    v.pipe(v.unknown(), v.toNumber(), integer, v.minValue(1), v.maxValue(MAX_PAGE_SIZE)),
    50,
  ),
});
export type ReportQuery = v.InferOutput<typeof reportQuerySchema>;
