import { finiteNumber, integer } from '@tidecall/core/base-schemas';
import { FIELD_PROBLEMS, type FieldProblems } from '@tidecall/core/errors';
import { reportFieldsSchema, reportSchema } from '@tidecall/core/reports/answer-schemas';
import { updateRequestSchema } from '@tidecall/core/reports/entry-schemas';
import { REPORT_FIELD_NAMES } from '@tidecall/core/reports/report-fields';
import { PHOTO_KINDS, STATES } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import { draftPhotoSchema, reportFormSchema } from '../form/report-form-schema';
import type { FormProblems } from '../form/to-submission';
import { updateDraftSchema } from '../form/update-form';

const problemsSchema = v.record(v.string(), v.optional(v.picklist(FIELD_PROBLEMS)));
const formProblemsSchema: v.GenericSchema<unknown, FormProblems> = problemsSchema;
const fieldProblemsSchema: v.GenericSchema<unknown, FieldProblems> = problemsSchema;

/** Values from a newer server that this release cannot read. An edit sends them back unchanged. */
const unknownValuesSchema = v.optional(v.record(v.picklist(REPORT_FIELD_NAMES), v.string()));

const serverCopySchema = v.object({
  ...reportSchema.entries,
  isPartial: v.optional(v.boolean()),
  unknownValues: unknownValuesSchema,
});
export type ServerCopy = v.InferOutput<typeof serverCopySchema>;

const reportRecordSchema = v.object({
  ...reportFieldsSchema.entries,
  photos: v.array(draftPhotoSchema),
});
/** What a report says, with the file names of its photos. */
export type ReportRecord = v.InferOutput<typeof reportRecordSchema>;

const pendingSubmissionSchema = v.object({
  submissionId: v.string(),
  submittedAt: v.string(),
  /** The record that the changes apply to while there is no server copy. */
  initialRecord: v.nullable(reportRecordSchema),
  changedFields: v.partial(reportFieldsSchema),
  addedFileNames: v.array(v.string()),
  removedFileNames: v.array(v.string()),
  /** The updates that were queued first. If this becomes a correction, it is sent after them. */
  precedingUpdateIds: v.array(v.string()),
  /** Set when this sends again what the server has lost: the lost copy's metadata. */
  lostCopy: v.nullable(
    v.object({
      revision: integer,
      state: v.picklist(STATES),
      unknownValues: unknownValuesSchema,
      /** The submission also holds an edit that the lost copy did not have. */
      isEdited: v.optional(v.boolean()),
    }),
  ),
});
/** A patch: every submitted change that the server has not confirmed. */
export type PendingSubmission = v.InferOutput<typeof pendingSubmissionSchema>;

const pendingUpdateSchema = v.object({
  request: updateRequestSchema,
  refusal: v.nullable(fieldProblemsSchema),
});
export type PendingUpdate = v.InferOutput<typeof pendingUpdateSchema>;

const photoFaultSchema = v.object({
  photoId: v.string(),
  kind: v.picklist(PHOTO_KINDS),
  reason: v.picklist(['missing', 'refused']),
});
/** An upload that a retry would not help. */
export type PhotoFault = v.InferOutput<typeof photoFaultSchema>;

const clockReadingSchema = v.object({
  deviceTime: finiteNumber,
  launchId: v.string(),
  /** Monotonic within one launch. It may stop while the phone sleeps. */
  uptime: finiteNumber,
  /** Server time minus device time at the last response; 0 if there has been none. */
  offsetMs: finiteNumber,
  /** That response came in the launch `launchId`. */
  isOffsetFromSameLaunch: v.optional(v.boolean()),
  /** The true time cannot be earlier than this. Null if there has been no response. */
  earliestTime: v.nullable(finiteNumber),
});
/** The state of the phone's clocks at one instant, in milliseconds. */
export type ClockReading = v.InferOutput<typeof clockReadingSchema>;

const storedFieldsSchema = v.object({
  id: v.string(),
  /** Generated on the phone. The server replaces one that is taken. */
  refCode: v.string(),
  /** Null on a report made while signed out, until someone adopts it. */
  ownerId: v.nullable(v.string()),
  createdAt: v.string(),

  /** What the form shows. Changing it sends nothing. */
  form: reportFormSchema,
  /** `form` without its unsubmitted edits. Null until the first Submit. */
  baseForm: v.nullable(reportFormSchema),
  /** The server's latest response. Null before the first, and after the server loses the report. */
  server: v.nullable(serverCopySchema),
  /** The case was closed, and `server` is open only because it was restored from a backup. */
  wasClosed: v.optional(v.boolean(), false),
  pending: v.nullable(pendingSubmissionSchema),
  /** Why the server refused `pending`, which then waits for another Submit. May name no field. */
  refusal: v.nullable(formProblemsSchema),

  updateDraft: v.nullable(updateDraftSchema),
  /** In the order of sending. */
  pendingUpdates: v.array(pendingUpdateSchema),
  /** The corrections that were made on this phone. */
  correctionIds: v.optional(v.array(v.string()), []),

  /** Every submitted photo, oldest first. A file that was re-stamped appears once for each id. */
  localPhotos: v.array(draftPhotoSchema),
  photoFaults: v.array(photoFaultSchema),
  /** Photos removed by a correction. The server may still list them. */
  withdrawnPhotoIds: v.array(v.string()),
  /** The server time at which it last stored a full-size file that is still on the phone. */
  photosStoredAt: v.nullable(finiteNumber),
  /** Full-size files that were deleted because the server has had them for long enough. */
  releasedFileNames: v.array(v.string()),

  /** For each unconfirmed time that came from the device clock, the reading when it was saved. */
  clockReadings: v.record(v.string(), clockReadingSchema),

  /** A reviewer has changed the state or sent a message since the reporter last looked. */
  unseenChange: v.boolean(),
  /** The reporter has not yet seen that a photo or an update could not be sent. */
  unseenNotice: v.boolean(),
  /** Accounts that answered that this ownerless report is not theirs. */
  declinedBy: v.array(v.string()),
  /** A tombstone, kept until the server confirms the deletion. */
  deleted: v.boolean(),
});

/** Stored as JSON. A new field needs a default, and any other change needs a migration. */
export type StoredReport = v.InferOutput<typeof storedFieldsSchema>;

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

export const storedReportSchema = v.pipe(
  storedFieldsSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const [message, holds] of Object.entries(INVARIANTS)) {
      if (!holds(dataset.value)) addIssue({ message });
    }
  }),
);
