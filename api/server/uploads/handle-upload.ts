import type { ErrorCode } from '@tidecall/core/errors';
import { uuid } from '@tidecall/core/field-schemas';
import { STORAGE_KEY_HEADER, TUS_VERSION } from '@tidecall/core/uploads';
import { Metadata, Server } from '@tus/server';
import type { Request as ExpressRequest, Response as ExpressResponse } from 'express';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../http/api-error';
import { MAX_PHOTO_BYTES } from '../limits/sizes';
import { formatUploadId } from './partial-files';
import { UploadStore, requireUploadTarget } from './upload-store';

/** The library refuses in plain text. Any status not listed means a missing or invalid header. */
const TUS_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  409: 'upload_conflict',
  412: 'unsupported_version',
  413: 'too_large',
};
const TUS_HEADER_PATTERN = /^(tus|upload|content)-/;

const metadataSchema = v.object({ reportId: uuid, photoId: uuid });

/** Ends without an error when the connection is cut, so that every byte received is written. */
async function* readBody(request: ExpressRequest): AsyncGenerator<Uint8Array, void> {
  try {
    yield* request;
  } catch {
    return;
  }
}

function createWebRequest(request: ExpressRequest, chunks: AsyncIterator<Uint8Array, void>) {
  const headers = Object.entries(request.headers)
    .filter(([name]) => TUS_HEADER_PATTERN.test(name))
    .map(([name, value]): [string, string] => [name, String(value)]);
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
  const init = { method: request.method, headers, duplex: 'half' } as const;
  // The library reads only the path.
  const url = `http://localhost${request.path}`;
  return new Request(url, request.method === 'HEAD' ? init : { ...init, body });
}

/**
 * Serves a tus POST, HEAD or PATCH for `userId`. The response is written here and not by the
 * library, so that errors are the API's JSON and no wildcard CORS header is sent.
 */
export async function handleUploadRequest(
  context: ServerContext,
  userId: string,
  request: ExpressRequest,
  response: ExpressResponse,
): Promise<void> {
  const store = new UploadStore(context, userId);
  let uploadId = '';
  const server = new Server({
    path: '/uploads',
    datastore: store,
    maxSize: MAX_PHOTO_BYTES,
    namingFunction(_request, metadata = {}) {
      const length = Number(request.headers['upload-length']);
      return formatUploadId({ ...parseInput(metadataSchema, metadata), length });
    },
    async onIncomingRequest(_request, id) {
      uploadId = id;
      await store.checkUpload(id);
    },
    onResponseError(_request, error) {
      if (!('status_code' in error)) throw error;
      return undefined;
    },
  });

  response.setHeader('Tus-Resumable', TUS_VERSION);
  const chunks = readBody(request);
  const { ok, status, headers } = await server
    .handleWeb(createWebRequest(request, chunks))
    .finally(async () => {
      // A phone that is refused in mid-upload sees a network failure instead of the status.
      while (!(await chunks.next()).done);
    });
  if (!ok) {
    response.setHeader('Tus-Version', TUS_VERSION);
    throw new ApiError(TUS_ERROR_CODES[status] ?? 'malformed_request');
  }

  const { length, ...metadata } = requireUploadTarget(uploadId);
  const offset = Number(headers.get('Upload-Offset') ?? (await store.getUpload(uploadId)).offset);
  // For every method, so that no response says "complete" of a photo that failed to be stored.
  if (offset === length) await store.finishUpload(uploadId);

  response.setHeader('Upload-Offset', offset);
  if (request.method === 'POST') {
    // Relative, so that it keeps the scheme and the path prefix of a proxy.
    response.setHeader('Location', request.path.endsWith('/') ? uploadId : `uploads/${uploadId}`);
  }
  if (request.method === 'HEAD') {
    response.set({ 'Upload-Length': length, 'Upload-Metadata': Metadata.stringify(metadata) });
  }
  if (store.storageKey) response.setHeader(STORAGE_KEY_HEADER, store.storageKey);
  response.status(status).end();
}
