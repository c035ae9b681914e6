import { FIELD_PROBLEMS, type FieldProblems } from '@tidecall/core/errors';
import { reportFieldsSchema, reportSchema } from '@tidecall/core/reports/answer-schemas';
import { updateRequestSchema } from '@tidecall/core/reports/entry-schemas';
import { REPORT_FIELD_NAMES } from '@tidecall/core/reports/report-fields';
import { PHOTO_KINDS, STATES } from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import { draftPhotoSchema, reportFormSchema } from '../form/report-form-schema';
import type { FormProblems } from '../form/to-submission';
import { updateDraftSchema } from '../form/update-form';

const problemsSchema = z.record(z.string(), z.enum(FIELD_PROBLEMS).optional());
const formProblemsSchema: z.ZodType<FormProblems> = problemsSchema;
const fieldProblemsSchema: z.ZodType<FieldProblems> = problemsSchema;

/** Values from a newer server that this release cannot read. An edit sends them back unchanged. */
const unknownValuesSchema = z.partialRecord(z.enum(REPORT_FIELD_NAMES), z.string()).optional();

const serverCopySchema = reportSchema.extend({
  isPartial: z.boolean().optional(),
  unknownValues: unknownValuesSchema,
});
export type ServerCopy = z.infer<typeof serverCopySchema>;

const reportRecordSchema = reportFieldsSchema.extend({ photos: z.array(draftPhotoSchema) });
/** What a report says, with the file names of its photos. */
export type ReportRecord = z.infer<typeof reportRecordSchema>;

const pendingSubmissionSchema = z.object({
  submissionId: z.string(),
  submittedAt: z.string(),
  /** The record that the changes apply to while there is no server copy. */
  initialRecord: reportRecordSchema.nullable(),
  changedFields: reportFieldsSchema.partial(),
  addedFileNames: z.array(z.string()),
  removedFileNames: z.array(z.string()),
  /** The updates that were queued first. If this becomes a correction, it is sent after them. */
  precedingUpdateIds: z.array(z.string()),
  /** Set when this sends again what the server has lost: the lost copy's metadata. */
  lostCopy: z
    .object({
      revision: z.int(),
      state: z.enum(STATES),
      unknownValues: unknownValuesSchema,
      /** The submission also holds an edit that the lost copy did not have. */
      isEdited: z.boolean().optional(),
    })
    .nullable(),
});
/** A patch: every submitted change that the server has not confirmed. */
export type PendingSubmission = z.infer<typeof pendingSubmissionSchema>;

const pendingUpdateSchema = z.object({
  request: updateRequestSchema,
  refusal: fieldProblemsSchema.nullable(),
});
export type PendingUpdate = z.infer<typeof pendingUpdateSchema>;

const photoFaultSchema = z.object({
  photoId: z.string(),
  kind: z.enum(PHOTO_KINDS),
  reason: z.enum(['missing', 'refused']),
});
/** An upload that a retry would not help. */
export type PhotoFault = z.infer<typeof photoFaultSchema>;

const clockReadingSchema = z.object({
  deviceTime: z.number(),
  launchId: z.string(),
  /** Monotonic within one launch. It may stop while the phone sleeps. */
  uptime: z.number(),
  /** Server time minus device time at the last response; 0 if there has been none. */
  offsetMs: z.number(),
  /** The true time cannot be earlier than this. Null if there has been no response. */
  earliestTime: z.number().nullable(),
});
/** The state of the phone's clocks at one instant, in milliseconds. */
export type ClockReading = z.infer<typeof clockReadingSchema>;

const storedFieldsSchema = z.object({
  id: z.string(),
  /** Generated on the phone. The server replaces one that is taken. */
  refCode: z.string(),
  /** Null on a report made while signed out, until someone adopts it. */
  ownerId: z.string().nullable(),
  createdAt: z.string(),

  /** What the form shows. Changing it sends nothing. */
  form: reportFormSchema,
  /** `form` without its unsubmitted edits. Null until the first Submit. */
  baseForm: reportFormSchema.nullable(),
  /** The server's latest response. Null before the first, and after the server loses the report. */
  server: serverCopySchema.nullable(),
  /** The case was closed, and `server` is open only because it was restored from a backup. */
  wasClosed: z.boolean().default(false),
  pending: pendingSubmissionSchema.nullable(),
  /** Why the server refused `pending`, which then waits for another Submit. May name no field. */
  refusal: formProblemsSchema.nullable(),

  updateDraft: updateDraftSchema.nullable(),
  /** In the order of sending. */
  pendingUpdates: z.array(pendingUpdateSchema),
  /** The corrections that were made on this phone. */
  correctionIds: z.array(z.string()).default([]),

  /** Every submitted photo, oldest first. A file that was re-stamped appears once for each id. */
  localPhotos: z.array(draftPhotoSchema),
  photoFaults: z.array(photoFaultSchema),
  /** Photos removed by a correction. The server may still list them. */
  withdrawnPhotoIds: z.array(z.string()),
  /** The server time at which it last stored a full-size file that is still on the phone. */
  photosStoredAt: z.number().nullable(),
  /** Full-size files that were deleted because the server has had them for long enough. */
  releasedFileNames: z.array(z.string()),

  /** For each unconfirmed time that came from the device clock, the reading when it was saved. */
  clockReadings: z.record(z.string(), clockReadingSchema),

  /** A reviewer has changed the state or sent a message since the reporter last looked. */
  unseenChange: z.boolean(),
  /** The reporter has not yet seen that a photo or an update could not be sent. */
  unseenNotice: z.boolean(),
  /** Accounts that answered that this ownerless report is not theirs. */
  declinedBy: z.array(z.string()),
  /** A tombstone, kept until the server confirms the deletion. */
  deleted: z.boolean(),
});

/** Stored as JSON. A new field needs a default, and any other change needs a migration. */
export type StoredReport = z.infer<typeof storedFieldsSchema>;

const INVARIANTS: Record<string, (report: StoredReport) => boolean> = {
  'pending needs exactly one of server and pending.initialRecord': ({ pending, server }) =>
    !pending || (server === null) !== (pending.initialRecord === null),
  'server and pending need baseForm': ({ baseForm, pending, server }) =>
    baseForm !== null || !(server ?? pending),
  'server and deleted need ownerId': ({ deleted, ownerId, server }) =>
    ownerId !== null || !(server || deleted),
  'pendingUpdates need server or pending': ({ pending, pendingUpdates, server }) =>
    pendingUpdates.length === 0 || Boolean(server ?? pending),
  'pendingUpdates must not be in server.entries': ({ pendingUpdates, server }) =>
    !pendingUpdates.some(({ request }) => server?.entries.some(({ id }) => id === request.id)),
  'pending.addedFileNames must be in localPhotos': ({ localPhotos, pending }) =>
    (pending?.addedFileNames ?? []).every((name) =>
      localPhotos.some(({ fileName }) => fileName === name),
    ),
  'deleted excludes server, pending, updateDraft and localPhotos': (report) =>
    !report.deleted ||
    !(report.server ?? report.pending ?? report.updateDraft ?? report.localPhotos[0]),
};

export const storedReportSchema = storedFieldsSchema.superRefine((report, context) => {
  for (const [message, holds] of Object.entries(INVARIANTS)) {
    if (!holds(report)) context.addIssue({ code: 'custom', message });
  }
});
