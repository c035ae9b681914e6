import isEqual from 'fast-deep-equal';
import { fieldProblems, type FieldProblem, type FieldProblems } from '@tidecall/core/errors';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { checkObservedAt } from '@tidecall/core/reports/observed-at';
import type { ReportFieldName } from '@tidecall/core/reports/report-fields';
import { submissionSchema, type Submission } from '@tidecall/core/reports/request-schemas';
import * as v from 'valibot';
import { getPlaceQuestion, getTimeQuestion } from '../position/questions';
import { isGearAsked, type DraftPhoto, type ReportForm } from './report-form';

export type FormProblems = Partial<Record<keyof ReportForm, FieldProblem>>;

type SubmissionReading =
  { ok: true; submission: Submission } | { ok: false; problems: FormProblems };

interface Context extends Pick<Submission, 'id' | 'refCode' | 'revision'> {
  now: Date;
  /** A time that the server already holds does not grow too old. */
  acceptedObservedAt?: string;
}

/** The record that a form stands for, or the problem of each field that needs another look. */
export function toSubmission(form: ReportForm, context: Context): SubmissionReading {
  const { now, acceptedObservedAt, ...identity } = context;
  const { pin } = form;
  const parsed = v.safeParse(submissionSchema, {
    ...form,
    ...identity,
    gear: isGearAsked(form) ? form.gear : null,
    count: readCount(form.count),
    lat: pin?.lat,
    lng: pin?.lng,
    accuracyM: pin?.accuracyM,
    locationEstimated: pin?.estimated,
    photos: form.photos.map((photo) => withFallbackPosition(photo, pin)),
  } satisfies Record<ReportFieldName | 'photos', unknown>);
  const problems = parsed.success ? {} : toFormProblems(fieldProblems(parsed.issues));
  if (getPlaceQuestion(form)) problems.pin ??= 'required';
  if (getTimeQuestion(form)) problems.observedAt = 'required';
  const time = checkObservedAt(form.observedAt, now);
  if (!time.ok && form.observedAt !== acceptedObservedAt) {
    return { ok: false, problems: { observedAt: time.reason, ...problems } };
  }
  if (!parsed.success || problems.pin || problems.observedAt) return { ok: false, problems };
  return { ok: true, submission: parsed.output };
}

/** The form has one pin where the record has four fields. */
export function toFormProblems(fields: FieldProblems): FormProblems {
  const { lat, lng, accuracyM, locationEstimated, ...rest } = fields;
  const pin = lat ?? lng ?? accuracyM ?? locationEstimated;
  return pin ? { ...rest, pin } : rest;
}

export interface FailedSubmit {
  form: ReportForm;
  /** From `toSubmission`, or from the server. */
  problems: FormProblems;
}

/**
 * The problems of `failed` that still apply to `form`. One clears when its field changes, or when a
 * change to another field, such as the status, makes its field valid.
 */
export function getUnresolvedProblems(
  failed: FailedSubmit,
  form: ReportForm,
  context: Context,
): FormProblems {
  const fields = Object.keys(failed.problems) as (keyof ReportForm)[];
  if (fields.length === 0) return {};
  const before = toSubmission(failed.form, context);
  const after = toSubmission(form, context);
  const unresolvedFields = fields.filter((field) => {
    const wasInvalid = !before.ok && field in before.problems;
    const isInvalid = !after.ok && field in after.problems;
    return isEqual(form[field], failed.form[field]) && (isInvalid || !wasInvalid);
  });
  return Object.fromEntries(unresolvedFields.map((field) => [field, failed.problems[field]]));
}

/** Undefined when nothing is typed, and NaN for anything but a whole number. */
export function readCount(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A photo that never got a position of its own is stamped with `position`, as an estimate. */
export function withFallbackPosition(photo: DraftPhoto, position: Coordinates | null): DraftPhoto {
  if (photo.lat !== null || !position) return photo;
  return { ...photo, lat: position.lat, lng: position.lng, locationEstimated: true };
}
