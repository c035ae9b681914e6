import { ERROR_STATUS } from '@tidecall/core/errors';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { ResumableUpload } from '../../services/api/upload-calls';
import type { Clock } from '../../services/clock/clock';
import type { PhotoFiles } from '../../services/files/photo-files';
import { MIN_CHUNK_BYTES, createChunkSizer } from './chunk-sizer';

/** Up to this size, sending a file again costs less than the round trips that resuming adds. */
export const MAX_MULTIPART_BYTES = 64_000;
/** How often one attempt asks for the offset again before it fails and the queue backs off. */
const MAX_REOPEN_COUNT = 3;

export interface PhotoUploadRequest {
  reportId: string;
  photoId: string;
  kind: PhotoKind;
  fileName: string;
  signal: AbortSignal;
  /** The fraction of the file that the server has confirmed. Called after each confirmation. */
  onProgress: (progress: number) => void;
}

export interface PhotoUploader {
  /** Resolves with null if the file is missing. Throws `ApiError`. The next call resumes. */
  upload(request: PhotoUploadRequest): Promise<{ storageKey: string } | null>;
}

interface UploaderParts {
  api: Pick<TidecallApi, 'uploadPhoto' | 'openUpload' | 'sendChunk'>;
  clock: Clock;
  files: PhotoFiles;
}

function isRejectedByProxy(error: unknown): boolean {
  return failedWith(error, 'server_error') && error.status === ERROR_STATUS.too_large;
}

export function createPhotoUploader({ api, clock, files }: UploaderParts): PhotoUploader {
  const sizer = createChunkSizer(clock);

  async function uploadWhole(request: PhotoUploadRequest, length: number) {
    const { reportId, photoId, kind, fileName, signal } = request;
    const file = await files.uploadPart(fileName);
    if (!file) return null;
    const startedAt = clock.getUptime();
    const stored = await api.uploadPhoto({ reportId, photoId, kind, file, length }, signal);
    sizer.recordTransfer(length, clock.getUptime() - startedAt);
    return stored;
  }

  async function openUpload({ reportId, photoId, signal }: PhotoUploadRequest, length: number) {
    const startedAt = clock.getUptime();
    const upload = await api.openUpload({ reportId, photoId, length }, signal);
    sizer.recordRoundTrip(clock.getUptime() - startedAt);
    return upload;
  }

  /** Resolves with null if the upload can go on once the server is asked for its offset. */
  async function sendChunk(upload: ResumableUpload, chunk: Uint8Array, signal: AbortSignal) {
    const startedAt = clock.getUptime();
    try {
      const advanced = await api.sendChunk(upload, chunk, signal);
      sizer.recordTransfer(chunk.length, clock.getUptime() - startedAt);
      return advanced.storageKey || advanced.offset > upload.offset ? advanced : null;
    } catch (error) {
      sizer.recordFailure(clock.getUptime() - startedAt);
      // Another request moved the offset, or the partial upload expired.
      if (failedWith(error, 'upload_conflict', 'not_found')) return null;
      if (!isRejectedByProxy(error) || chunk.length <= MIN_CHUNK_BYTES) throw error;
      sizer.recordRejection(chunk.length);
      return null;
    }
  }

  async function uploadInChunks(request: PhotoUploadRequest, length: number) {
    const { fileName, signal, onProgress } = request;
    let upload = await openUpload(request, length);
    let reopenCount = 0;
    while (upload.storageKey === null) {
      if (upload.offset > 0) onProgress(upload.offset / length);
      const chunkLength = sizer.getChunkLength(length - upload.offset);
      const chunk = await files.readRange(fileName, upload.offset, chunkLength);
      if (!chunk) return null;
      const advanced = await sendChunk(upload, chunk, signal);
      if (!advanced) reopenCount += 1;
      if (reopenCount > MAX_REOPEN_COUNT) throw new ApiError('server_error');
      upload = advanced ?? (await openUpload(request, length));
    }
    return { storageKey: upload.storageKey };
  }

  return {
    async upload(request) {
      const length = await files.getSize(request.fileName);
      if (length === null) return null;
      const isResumable = request.kind === 'full' && length > MAX_MULTIPART_BYTES;
      return isResumable ? uploadInChunks(request, length) : uploadWhole(request, length);
    },
  };
}
