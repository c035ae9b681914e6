import type { PhotoKind } from '@tidecall/core/reports/vocabulary';

/** A lower value is sent first. Updates and deletions count as records. */
export const PRIORITY = {
  urgentRecord: 0,
  record: 1,
  urgentPreview: 2,
  preview: 3,
  urgentPhoto: 4,
  photo: 5,
} as const;

export type JobKind = 'record' | 'update' | 'delete' | PhotoKind;

export const LINK_RETRY_REASONS = ['no_link', 'no_response', 'wrong_date'] as const;

/** Why an attempt failed. `storage` is the phone's disk, and `fault` an unexpected exception. */
export type RetryReason =
  (typeof LINK_RETRY_REASONS)[number] | 'server' | 'busy' | 'storage' | 'fault';

export interface PlannedJob {
  kind: JobKind;
  /** The id of a submission, an update or a photo. A new subject is a new job, with no backoff. */
  subject: string;
  priority: number;
}

export interface Job extends PlannedJob {
  id: number;
  reportId: string;
}

export interface Retry extends Pick<PlannedJob, 'kind' | 'subject'> {
  reason: RetryReason;
  dueAt: number;
}

export function isUpload({ priority }: PlannedJob): boolean {
  return priority > PRIORITY.record;
}

export function isLinkReason(reason: RetryReason): boolean {
  return LINK_RETRY_REASONS.some((linkReason) => linkReason === reason);
}

export function findNextRetry(retries: Retry[]): Retry | null {
  return [...retries].sort((first, second) => first.dueAt - second.dueAt)[0] ?? null;
}
