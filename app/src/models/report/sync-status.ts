import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident, type State, type StoredLevel } from '@tidecall/core/reports/vocabulary';
import type { DraftPhoto } from '../form/report-form';
import type { SessionState } from '../session-state';
import type { Retry } from './job';
import type { LocalReport, PhotoFault } from './stored-report';

/** How far a report has truly got. Only the server's own answer takes it past `not_sent`. */
export type Delivery =
  | { stage: 'draft' | 'refused' | 'needs_sign_in' }
  /** `retry` says why and until when. It is null until the first try has failed. */
  | { stage: 'not_sent'; retry: Retry | null }
  | { stage: 'received'; photosSent: number; photoCount: number }
  | { stage: 'submitted' }
  /** Acknowledged or later: `state` says which. */
  | { stage: 'acknowledged'; state: State };

export function deliveryOf(
  report: LocalReport,
  { expired }: Pick<SessionState, 'expired'>,
): Delivery {
  const { server, outgoing, refusal, ownerId, retries } = report;
  // A sighting alerts nobody, so an incident is unsent while the server holds only the sighting.
  const isUnsentIncident = outgoing && isIncident(outgoing.status) && server?.status === 'sighting';
  if (!server || isUnsentIncident) {
    if (!outgoing) return { stage: refusal ? 'refused' : 'draft' };
    if (ownerId === null || expired) return { stage: 'needs_sign_in' };
    return { stage: 'not_sent', retry: soonest(retries) };
  }
  if (isAcknowledged(server.state)) return { stage: 'acknowledged', state: server.state };
  if (server.state === 'submitted') return { stage: 'submitted' };
  const photosSent = server.photos.filter(({ stored }) => stored === 'full').length;
  return { stage: 'received', photosSent, photoCount: server.photos.length };
}

/** The state for a badge. `queued` covers both "not sent" and "received, photos on their way". */
export function stateOf({ server, outgoing }: LocalReport): State {
  return server?.state ?? (outgoing ? 'queued' : 'draft');
}

export interface PhotoDelivery {
  id: string;
  /** Undefined for a photo that was taken on another phone. */
  local: DraftPhoto | undefined;
  stored: StoredLevel;
  uploadState: 'pending' | 'uploaded' | 'failed';
  /** Set when it has failed for good. */
  fault: PhotoFault['reason'] | undefined;
  retry: Retry | null;
}

/** The photos of the report as submitted, or of the draft, each with how far it has got. */
export function photoDeliveriesOf(report: LocalReport): PhotoDelivery[] {
  const { outgoing, server, form, submittedPhotos, photoFaults, retries } = report;
  const record = outgoing ?? server;
  return (record ?? form).photos.map(({ id }) => {
    const local = (record ? submittedPhotos : form.photos).find((photo) => photo.id === id);
    const stored = server?.photos.find((photo) => photo.id === id)?.stored ?? 'none';
    if (stored === 'full') {
      return { id, local, stored, uploadState: 'uploaded', fault: undefined, retry: null };
    }
    const fault = photoFaults.find(
      ({ photoId, kind }) => photoId === id && kind === 'full',
    )?.reason;
    const retry = soonest(retries.filter(({ subject }) => subject === id));
    return { id, local, stored, uploadState: fault || retry ? 'failed' : 'pending', fault, retry };
  });
}

export function soonest(retries: Retry[]): Retry | null {
  return [...retries].sort((a, b) => a.dueAt - b.dueAt)[0] ?? null;
}
