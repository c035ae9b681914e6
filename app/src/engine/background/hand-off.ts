import { APP_VERSION_HEADER } from '@tidecall/core/app-version';
import { ERROR_STATUS } from '@tidecall/core/errors';
import { SECOND_MS } from '@tidecall/core/time';
import type { BackgroundRequest, UploadSession } from '../../services/background/background';
import type { EngineDevice } from '../../services/device-services';
import type { Engine } from '../create-engine';
import { classifyError } from '../queue/job-attempt';
import type { PendingRequest } from '../queue/pending-requests';

// The last seconds of run time cannot wait for a slow link.
const OFFSET_TIMEOUT_MS = 4 * SECOND_MS;

type PendingPhoto = Extract<PendingRequest, { photoId: string }>;

interface HandOff {
  engine: Engine;
  device: EngineDevice;
  uploadSession: UploadSession;
  /** Aborting it cancels every request that was handed off. */
  signal: AbortSignal;
  /** The system has woken the app with a response, and the queue could now go on. */
  onServerReached: () => void;
}

/** Resolves to null if the server does not give the offset within OFFSET_TIMEOUT_MS. */
async function buildRemainderRequest(
  { engine: { api, files }, device, signal }: HandOff,
  { reportId, photoId, fileName }: PendingPhoto,
): Promise<BackgroundRequest | null> {
  const length = await files.getSize(fileName);
  if (length === null) return null;
  const upload = await Promise.race([
    api.openUpload({ reportId, photoId, length }, signal).catch(() => null),
    new Promise<null>((resolve) => device.clock.after(OFFSET_TIMEOUT_MS, () => resolve(null))),
  ]);
  if (!upload) return null;
  const bytes = await files.readRange(fileName, upload.offset, length - upload.offset);
  return (
    bytes && { method: 'PATCH', ...api.getChunkTarget(upload), body: { type: 'bytes', bytes } }
  );
}

async function buildMultipartRequest(
  { engine, device }: HandOff,
  { reportId, photoId, kind, fileName }: PendingPhoto,
): Promise<BackgroundRequest | null> {
  const jpegUri = await engine.files.uriOf(fileName);
  if (jpegUri === null) return null;
  return {
    method: 'POST',
    url: `${device.apiUrl}/reports/${reportId}/photos`,
    headers: {},
    body: { type: 'multipart', fields: { id: photoId, kind }, jpegUri },
  };
}

function buildJsonRequest({ device }: HandOff, path: string, value: unknown): BackgroundRequest {
  const headers = { 'Content-Type': 'application/json' };
  return { method: 'POST', url: device.apiUrl + path, headers, body: { type: 'json', value } };
}

async function buildRequest(handOff: HandOff, pending: PendingRequest) {
  switch (pending.kind) {
    case 'record':
      return buildJsonRequest(handOff, '/reports', pending.body);
    case 'update':
      return buildJsonRequest(handOff, `/reports/${pending.reportId}/entries`, pending.body);
    case 'preview':
      return buildMultipartRequest(handOff, pending);
    case 'full':
      return (
        (await buildRemainderRequest(handOff, pending)) ?? buildMultipartRequest(handOff, pending)
      );
    case 'delete':
      // An upload session has no DELETE.
      return null;
  }
}

/**
 * Gives the system each request that the paused queue could send now. The results are not stored:
 * every request is idempotent, so the queue repeats it when it next runs.
 */
export async function handOffBacklog(handOff: HandOff): Promise<void> {
  const { engine, device, uploadSession, signal, onServerReached } = handOff;

  async function handOffRequest(pending: PendingRequest, token: string) {
    const request = await buildRequest(handOff, pending);
    if (!request || signal.aborted) return;
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${token}`,
      [APP_VERSION_HEADER]: device.appVersion,
    };
    uploadSession.upload({ ...request, headers }, signal).then(
      (status) => {
        // After any other status, running again would only repeat the same failure.
        const canContinue = status < 300 || status === ERROR_STATUS.not_signed_in;
        if (canContinue && !signal.aborted) onServerReached();
      },
      // Cancelled, or given up by the system. The job is still queued.
      () => undefined,
    );
  }

  try {
    const token = await engine.session.getBackgroundToken();
    if (!token) return;
    const pendingRequests = await engine.queue.listPendingRequests();
    await Promise.all(pendingRequests.map((pending) => handOffRequest(pending, token)));
  } catch (error) {
    classifyError(error, 'handOffBacklog');
  }
}
