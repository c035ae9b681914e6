import * as v from 'valibot';
import { finiteNumber, integer, utcTimestamp, uuidString } from '../base-schemas';
import { CONDITIONS, HUMAN_INTERACTIONS, OUTCOMES, type Findings } from './findings';
import { REPORT_FIELD_NAMES, type ReportFields } from './report-fields';
import {
  ACTIVITIES,
  ANIMAL_GROUPS,
  GEARS,
  SETTINGS,
  SPECIES_HINTS,
  STATES,
  STATUSES,
  STORED_LEVELS,
  UPDATE_CHANGES,
} from './vocabulary';

// A field added since 1.0.0 has a default, so that a report which 1.0.0 cached still parses.

export const reportPhotoSchema = v.object({
  id: uuidString,
  reportId: uuidString,
  storageKey: v.nullable(v.string()),
  stored: v.picklist(STORED_LEVELS),
  takenAt: utcTimestamp,
  lat: v.nullable(finiteNumber),
  lng: v.nullable(finiteNumber),
  locationEstimated: v.boolean(),
  timeEstimated: v.optional(v.boolean(), false),
  replacesId: v.pipe(
    v.nullish(uuidString, null),
    v.description('The photo of which this is a re-stamped copy'),
  ),
  width: integer,
  height: integer,
});
export type ReportPhoto = v.InferOutput<typeof reportPhotoSchema>;

export const stateChangeSchema = v.object({
  id: uuidString,
  reportId: uuidString,
  from: v.picklist(STATES),
  to: v.picklist(STATES),
  byUserId: v.pipe(v.nullable(v.string()), v.description('Null once that account is unlinked')),
  byName: v.pipe(v.nullable(v.string()), v.description('Given to reviewers only')),
  note: v.nullable(v.string()),
  skipped: v.pipe(
    v.optional(v.boolean(), false),
    v.description('The report was closed without this step'),
  ),
  at: utcTimestamp,
});
export type StateChange = v.InferOutput<typeof stateChangeSchema>;

export const reportFieldsSchema = v.object({
  status: v.picklist(STATUSES),
  group: v.picklist(ANIMAL_GROUPS),
  speciesId: v.nullable(v.string()),
  speciesHint: v.nullable(v.picklist(SPECIES_HINTS)),
  gear: v.nullable(v.picklist(GEARS)),
  count: integer,
  setting: v.picklist(SETTINGS),
  activity: v.picklist(ACTIVITIES),
  lat: finiteNumber,
  lng: finiteNumber,
  accuracyM: v.nullable(finiteNumber),
  locationEstimated: v.boolean(),
  observedAt: utcTimestamp,
  timeEstimated: v.boolean(),
  notes: v.string(),
  contactName: v.string(),
  contactPhone: v.string(),
}) satisfies v.GenericSchema<unknown, ReportFields>;

const findingsSchema = v.object({
  outcome: v.nullable(v.picklist(OUTCOMES)),
  speciesId: v.nullable(v.string()),
  count: v.nullable(integer),
  condition: v.nullable(v.picklist(CONDITIONS)),
  humanInteraction: v.pipe(
    v.nullable(v.picklist(HUMAN_INTERACTIONS)),
    v.description('Null means not examined'),
  ),
  caseNumber: v.nullable(v.string()),
}) satisfies v.GenericSchema<unknown, Findings>;

const entryBaseSchema = v.object({
  id: uuidString,
  at: v.pipe(utcTimestamp, v.description('When the server stored it')),
  byName: v.pipe(v.nullable(v.string()), v.description('Given to reviewers only')),
});
const entryText = v.pipe(
  v.nullable(v.string()),
  v.description('Null if none was sent, or once it is erased'),
);

export const updateEntrySchema = v.object({
  ...entryBaseSchema.entries,
  kind: v.literal('update'),
  observedAt: utcTimestamp,
  change: v.picklist(UPDATE_CHANGES),
  text: entryText,
  lat: v.nullable(finiteNumber),
  lng: v.nullable(finiteNumber),
  accuracyM: v.nullable(finiteNumber),
  photos: v.array(reportPhotoSchema),
  correctedFields: v.nullable(v.partial(reportFieldsSchema)),
});
export type UpdateEntry = v.InferOutput<typeof updateEntrySchema>;

const messageEntrySchema = v.object({
  ...entryBaseSchema.entries,
  kind: v.literal('message'),
  text: entryText,
});

/** `note`, `findings` and `link` are team entries, which a reporter is never given. */
export const entrySchema = v.variant('kind', [
  updateEntrySchema,
  messageEntrySchema,
  v.object({ ...entryBaseSchema.entries, kind: v.literal('note'), text: entryText }),
  v.object({
    ...entryBaseSchema.entries,
    kind: v.literal('findings'),
    findings: v.pipe(
      v.partial(findingsSchema),
      v.description('The findings that changed, with their new values'),
    ),
  }),
  v.object({
    ...entryBaseSchema.entries,
    kind: v.literal('link'),
    leadRefCode: v.pipe(v.nullable(v.string()), v.description('Null when the report was unlinked')),
  }),
]);
export type Entry = v.InferOutput<typeof entrySchema>;
export type EntryKind = Entry['kind'];

export const reportEditSchema = v.object({
  revision: integer,
  submissionId: v.nullable(uuidString),
  at: utcTimestamp,
  changedFields: v.array(v.picklist([...REPORT_FIELD_NAMES, 'photos'])),
  previousStatus: v.picklist(STATUSES),
});
export type ReportEdit = v.InferOutput<typeof reportEditSchema>;

const commonReportSchema = v.object({
  ...reportFieldsSchema.entries,
  id: uuidString,
  refCode: v.string(),
  userId: v.pipe(v.nullable(v.string()), v.description('Null on an anonymised record')),
  revision: integer,
  submissionId: v.pipe(
    v.nullish(uuidString, null),
    v.description('Null if the submission had none'),
  ),
  speciesHint: v.optional(reportFieldsSchema.entries.speciesHint, null),
  gear: v.optional(reportFieldsSchema.entries.gear, null),
  timeEstimated: v.optional(reportFieldsSchema.entries.timeEstimated, false),
  state: v.picklist(STATES),
  receivedAt: utcTimestamp,
  createdAt: utcTimestamp,
  updatedAt: utcTimestamp,
  photos: v.array(reportPhotoSchema),
  history: v.pipe(v.array(stateChangeSchema), v.description('Oldest first')),
  edits: v.pipe(
    v.optional(v.array(reportEditSchema), []),
    v.description('Before acknowledgement. Oldest first'),
  ),
  entries: v.pipe(v.optional(v.array(entrySchema), []), v.description('Oldest first')),
});

/** The reporter's view. Its fields are as submitted: `applyCorrections` gives the corrected ones. */
export const reportSchema = v.object({
  ...commonReportSchema.entries,
  outcome: v.pipe(
    v.optional(findingsSchema.entries.outcome),
    v.description('Given once the report is closed'),
  ),
  confirmedSpeciesId: v.pipe(
    v.nullish(v.string()),
    v.description('Given once the report is closed'),
  ),
});
export type Report = v.InferOutput<typeof reportSchema>;

export const reviewerReportSchema = v.object({
  ...commonReportSchema.entries,
  findings: v.pipe(findingsSchema, v.description("A linked report has its lead's")),
  leadId: v.nullable(uuidString),
  linkedCount: v.pipe(integer, v.description('How many other reports are of the same animal')),
  needsResponse: v.boolean(),
  lastKnownState: v.pipe(
    v.nullable(v.picklist(STATES)),
    v.description('On a report sent again after a restore, the state that the phone last saw'),
  ),
});
export type ReviewerReport = v.InferOutput<typeof reviewerReportSchema>;

export const reportPageSchema = v.object({
  items: v.array(reportSchema),
  nextCursor: v.nullable(v.string()),
});
export type ReportPage = v.InferOutput<typeof reportPageSchema>;

export const nearbyReportsSchema = v.object({ items: v.array(reviewerReportSchema) });
export type NearbyReports = v.InferOutput<typeof nearbyReportsSchema>;

export const reviewerReportPageSchema = v.object({
  ...reportPageSchema.entries,
  ...nearbyReportsSchema.entries,
});
export type ReviewerReportPage = v.InferOutput<typeof reviewerReportPageSchema>;

const summaryRowSchema = v.object({
  month: v.pipe(v.string(), v.description('YYYY-MM, in Hong Kong time')),
  group: v.picklist(ANIMAL_GROUPS),
  speciesId: v.nullable(v.string()),
  sightings: integer,
  incidents: integer,
});
export type SummaryRow = v.InferOutput<typeof summaryRowSchema>;

export const summarySchema = v.object({ rows: v.array(summaryRowSchema) });
export type Summary = v.InferOutput<typeof summarySchema>;

export const storedPhotoSchema = v.object({ storageKey: v.string() });
