import { z } from 'zod';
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

export const reportPhotoSchema = z.object({
  id: z.uuid(),
  reportId: z.uuid(),
  storageKey: z.string().nullable(),
  stored: z.enum(STORED_LEVELS),
  takenAt: z.iso.datetime(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationEstimated: z.boolean(),
  timeEstimated: z.boolean().default(false),
  replacesId: z
    .uuid()
    .nullable()
    .default(null)
    .describe('The photo of which this is a re-stamped copy'),
  width: z.int(),
  height: z.int(),
});
export type ReportPhoto = z.infer<typeof reportPhotoSchema>;

export const stateChangeSchema = z.object({
  id: z.uuid(),
  reportId: z.uuid(),
  from: z.enum(STATES),
  to: z.enum(STATES),
  byUserId: z.string().nullable().describe('Null once that account is unlinked'),
  byName: z.string().nullable().describe('Given to reviewers only'),
  note: z.string().nullable(),
  skipped: z.boolean().default(false).describe('The report was closed without this step'),
  at: z.iso.datetime(),
});
export type StateChange = z.infer<typeof stateChangeSchema>;

export const reportFieldsSchema = z.object({
  status: z.enum(STATUSES),
  group: z.enum(ANIMAL_GROUPS),
  speciesId: z.string().nullable(),
  speciesHint: z.enum(SPECIES_HINTS).nullable(),
  gear: z.enum(GEARS).nullable(),
  count: z.int(),
  setting: z.enum(SETTINGS),
  activity: z.enum(ACTIVITIES),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  locationEstimated: z.boolean(),
  observedAt: z.iso.datetime(),
  timeEstimated: z.boolean(),
  notes: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
}) satisfies z.ZodType<ReportFields>;

const findingsSchema = z.object({
  outcome: z.enum(OUTCOMES).nullable(),
  speciesId: z.string().nullable(),
  count: z.int().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  humanInteraction: z.enum(HUMAN_INTERACTIONS).nullable().describe('Null means not examined'),
  caseNumber: z.string().nullable(),
}) satisfies z.ZodType<Findings>;

const entryBaseSchema = z.object({
  id: z.uuid(),
  at: z.iso.datetime().describe('When the server stored it'),
  byName: z.string().nullable().describe('Given to reviewers only'),
});
const entryText = z.string().nullable().describe('Null if none was sent, or once it is erased');

export const updateEntrySchema = entryBaseSchema.extend({
  kind: z.literal('update'),
  observedAt: z.iso.datetime(),
  change: z.enum(UPDATE_CHANGES),
  text: entryText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  photos: z.array(reportPhotoSchema),
  correctedFields: reportFieldsSchema.partial().nullable(),
});
export type UpdateEntry = z.infer<typeof updateEntrySchema>;

const messageEntrySchema = entryBaseSchema.extend({ kind: z.literal('message'), text: entryText });
export type MessageEntry = z.infer<typeof messageEntrySchema>;

/** `note`, `findings` and `link` are team entries, which a reporter is never given. */
export const entrySchema = z.discriminatedUnion('kind', [
  updateEntrySchema,
  messageEntrySchema,
  entryBaseSchema.extend({ kind: z.literal('note'), text: entryText }),
  entryBaseSchema.extend({
    kind: z.literal('findings'),
    findings: findingsSchema.partial().describe('The findings that changed, with their new values'),
  }),
  entryBaseSchema.extend({
    kind: z.literal('link'),
    leadRefCode: z.string().nullable().describe('Null when the report was unlinked'),
  }),
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry['kind'];

export const reportEditSchema = z.object({
  revision: z.int(),
  submissionId: z.uuid().nullable(),
  at: z.iso.datetime(),
  changedFields: z.array(z.enum([...REPORT_FIELD_NAMES, 'photos'])),
  previousStatus: z.enum(STATUSES),
});
export type ReportEdit = z.infer<typeof reportEditSchema>;

const commonReportSchema = reportFieldsSchema.extend({
  id: z.uuid(),
  refCode: z.string(),
  userId: z.string().nullable().describe('Null on an anonymised record'),
  revision: z.int(),
  submissionId: z.uuid().nullable().default(null).describe('Null if the submission had none'),
  speciesHint: reportFieldsSchema.shape.speciesHint.default(null),
  gear: reportFieldsSchema.shape.gear.default(null),
  timeEstimated: reportFieldsSchema.shape.timeEstimated.default(false),
  state: z.enum(STATES),
  receivedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  photos: z.array(reportPhotoSchema),
  history: z.array(stateChangeSchema).describe('Oldest first'),
  edits: z.array(reportEditSchema).default([]).describe('Before acknowledgement. Oldest first'),
  entries: z.array(entrySchema).default([]).describe('Oldest first'),
});

/** The reporter's view. Its fields are as submitted: `applyCorrections` gives the corrected ones. */
export const reportSchema = commonReportSchema.extend({
  outcome: findingsSchema.shape.outcome.optional().describe('Given once the report is closed'),
  confirmedSpeciesId: z.string().nullish().describe('Given once the report is closed'),
});
export type Report = z.infer<typeof reportSchema>;

export const reviewerReportSchema = commonReportSchema.extend({
  findings: findingsSchema.describe("A linked report has its lead's"),
  leadId: z.uuid().nullable(),
  linkedCount: z.int().describe('How many other reports are of the same animal'),
  needsResponse: z.boolean(),
  lastKnownState: z
    .enum(STATES)
    .nullable()
    .describe('On a report sent again after a restore, the state that the phone last saw'),
});
export type ReviewerReport = z.infer<typeof reviewerReportSchema>;

export const reportPageSchema = z.object({
  items: z.array(reportSchema),
  nextCursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const nearbyReportsSchema = z.object({ items: z.array(reviewerReportSchema) });
export type NearbyReports = z.infer<typeof nearbyReportsSchema>;

export const reviewerReportPageSchema = reportPageSchema.extend(nearbyReportsSchema.shape);
export type ReviewerReportPage = z.infer<typeof reviewerReportPageSchema>;

const summaryRowSchema = z.object({
  month: z.string().describe('YYYY-MM, in Hong Kong time'),
  group: z.enum(ANIMAL_GROUPS),
  speciesId: z.string().nullable(),
  sightings: z.int(),
  incidents: z.int(),
});
export type SummaryRow = z.infer<typeof summaryRowSchema>;

export const summarySchema = z.object({ rows: z.array(summaryRowSchema) });
export type Summary = z.infer<typeof summarySchema>;

export const storedPhotoSchema = z.object({ storageKey: z.string() });
