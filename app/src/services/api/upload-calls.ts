import { storedPhotoSchema } from '@tidecall/core/reports/answer-schemas';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { SECOND_MS } from '@tidecall/core/time';
import { CHUNK_CONTENT_TYPE, STORAGE_KEY_HEADER, TUS_VERSION } from '@tidecall/core/uploads';
import * as v from 'valibot';
import type { UploadPart } from '../files/photo-files';
import { createBodyParser } from './parse-responses';
import { IDLE_TIMEOUT_MS } from './request-timeout';
import type { HttpResponse } from './response-error';
import type { Call } from './transport';

const SLOWEST_BYTES_PER_SECOND = 2000;

export interface MultipartUpload {
  reportId: string;
  photoId: string;
  kind: PhotoKind;
  file: UploadPart;
  /** The file's size in bytes. */
  length: number;
}

export type UploadDescription = Pick<MultipartUpload, 'reportId' | 'photoId' | 'length'>;

/** A tus upload, as the server last described it. */
export interface ResumableUpload {
  path: string;
  /** How many bytes the server holds. */
  offset: number;
  /** Null until the photo is stamped and stored. */
  storageKey: string | null;
}

// Only a relative address is accepted, so the access token never goes to another host.
const locationSchema = v.pipe(v.string(), v.regex(/^uploads\/[\w-]+$/));
const offsetSchema = v.pipe(v.string(), v.regex(/^\d+$/), v.transform(Number));
const storageKeySchema = v.nullish(v.string(), null);

function parseUploadHeaders(path: string, { headers }: HttpResponse): ResumableUpload {
  return {
    path,
    offset: v.parse(offsetSchema, headers['upload-offset']),
    storageKey: v.parse(storageKeySchema, headers[STORAGE_KEY_HEADER.toLowerCase()]),
  };
}

export function buildMultipartCall(upload: MultipartUpload): Call<{ storageKey: string }> {
  const data: { append(name: string, value: string | UploadPart): void } = new FormData();
  data.append('id', upload.photoId);
  data.append('kind', upload.kind);
  data.append('file', upload.file);
  return {
    method: 'post',
    url: `/reports/${encodeURIComponent(upload.reportId)}/photos`,
    headers: { 'Content-Type': 'multipart/form-data' },
    data,
    // The socket's buffer takes the whole file at once, so no event shows it draining.
    timeoutMs: IDLE_TIMEOUT_MS + Math.floor(upload.length / SLOWEST_BYTES_PER_SECOND) * SECOND_MS,
    parse: createBodyParser(storedPhotoSchema),
  };
}

export function buildCreationCall(upload: UploadDescription): Call<ResumableUpload> {
  return {
    method: 'post',
    url: '/uploads',
    headers: {
      'Tus-Resumable': TUS_VERSION,
      'Upload-Length': String(upload.length),
      'Upload-Metadata': `reportId ${btoa(upload.reportId)},photoId ${btoa(upload.photoId)}`,
    },
    parse: (response) =>
      parseUploadHeaders(`/${v.parse(locationSchema, response.headers.location)}`, response),
  };
}

export function buildChunkHeaders({ offset }: ResumableUpload): Record<string, string> {
  return {
    'Tus-Resumable': TUS_VERSION,
    'Upload-Offset': String(offset),
    'Content-Type': CHUNK_CONTENT_TYPE,
  };
}

export function buildChunkCall(upload: ResumableUpload, chunk: Uint8Array): Call<ResumableUpload> {
  return {
    method: 'patch',
    url: upload.path,
    headers: buildChunkHeaders(upload),
    // Copied, because axios sends the whole buffer behind a view.
    data: new Uint8Array(chunk).buffer,
    parse: (response) => parseUploadHeaders(upload.path, response),
  };
}
