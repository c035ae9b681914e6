import isEqual from 'fast-deep-equal';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import type { PhotoKind, Status } from '@tidecall/core/reports/vocabulary';
import type { ReportForm, DraftPhoto } from '../form/report-form';
import type { FormProblems } from '../form/to-submission';
import type { Retry } from './job';

export interface ReportIdentity {
  id: string;
  /** Made on the phone. The server's answer replaces it, should it be taken. */
  refCode: string;
}

/** An upload that repeating would not help. */
export interface PhotoFault {
  photoId: string;
  kind: PhotoKind;
  reason: 'missing' | 'refused';
}

/** Stored as JSON. A later release may add optional fields; any other change takes a migration. */
export interface StoredReport extends ReportIdentity {
  /** Null on a report made while signed out, until someone sends it as theirs. */
  ownerId: string | null;
  createdAt: string;
  /** What the form shows. Changing it sends nothing. */
  form: ReportForm;
  /** The form as it was last submitted. Null on a draft. */
  snapshot: ReportForm | null;
  /** The highest revision submitted or seen; 0 until the first Submit. */
  revision: number;
  /** The record that the server has yet to confirm. */
  outgoing: Submission | null;
  /** The revision last made to outbid another phone's edit. It is not outbid in turn. */
  outbid?: number;
  /** The server's last answer. */
  server: Report | null;
  /** The files behind the photos that `outgoing` lists or that the server may list. */
  submittedPhotos: DraftPhoto[];
  photoFaults: PhotoFault[];
  /** Why the server refused the last Submit. Empty if it named no field. */
  refusal: FormProblems | null;
  /** An edit that arrived after a responder had acknowledged the report. */
  lateEdit: Submission | null;
  /** A reviewer has moved the report on since the reporter last looked. */
  unseenChange: boolean;
  /** The reporter has yet to see that an edit came too late or that a photo could not go. */
  unseenNotice: boolean;
  /** Accounts that were asked about this ownerless report and said that it is not theirs. */
  declinedBy: string[];
  /** Deleted here, and kept out of sight until the server has been told. */
  deleted: boolean;
}

export interface LocalReport extends StoredReport {
  /** The requests that have failed and will be repeated. */
  retries: Retry[];
}

export function newReport(
  { id, refCode }: ReportIdentity,
  form: ReportForm,
  createdAt: string,
): StoredReport {
  return {
    id,
    refCode,
    ownerId: null,
    createdAt,
    form,
    snapshot: null,
    revision: 0,
    outgoing: null,
    server: null,
    submittedPhotos: [],
    photoFaults: [],
    refusal: null,
    lateEdit: null,
    unseenChange: false,
    unseenNotice: false,
    declinedBy: [],
    deleted: false,
  };
}

/** The status that was submitted, whatever an edit in progress says. */
export function statusOf({ outgoing, server, form }: StoredReport): Status {
  return (outgoing ?? server ?? form).status;
}

/** Evidence gathers by itself while the form is open, and is no edit unless it moves the pin. */
export function saysTheSame(form: ReportForm, other: ReportForm): boolean {
  return isEqual(form, { ...other, pinEvidence: form.pinEvidence });
}

export function hasUnsubmittedEdits({ form, snapshot }: StoredReport): boolean {
  return snapshot !== null && !saysTheSame(form, snapshot);
}

export function isEditable({ server }: StoredReport): boolean {
  return !server || !isAcknowledged(server.state);
}

export function fileNamesOf({ form, snapshot, submittedPhotos }: StoredReport): string[] {
  const photos = [...form.photos, ...(snapshot?.photos ?? []), ...submittedPhotos];
  return [...new Set(photos.flatMap((photo) => [photo.fileName, photo.previewFileName]))];
}
