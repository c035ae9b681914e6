import { MAX_PHOTO_BYTES } from '@tidecall/api/server/limits/sizes';
import { uuidString } from '@tidecall/core/base-schemas';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { listAllPhotos } from '@tidecall/core/reports/current-report';
import { STORAGE_KEY_HEADER, TUS_VERSION } from '@tidecall/core/uploads';
import * as v from 'valibot';
import { parse, Refusal } from './refusal';

type Token = string | undefined;
/** With names in lower case. */
type Headers = Record<string, any>;

interface ReportRoutes {
  getProfile(token: Token): { id: string };
  getReport(token: Token, id: string): Pick<Report, 'userId' | 'photos' | 'entries'>;
  uploadPhoto(token: Token, reportId: string, fields: unknown, bytes: Uint8Array): unknown;
}

const metadataSchema = v.object({ reportId: uuidString, photoId: uuidString });

export function parseUploadMetadata(header = ''): Record<string, any> {
  const pairs = header.split(',').map((pair) => pair.split(' '));
  return Object.fromEntries(pairs.map(([name, value = '']) => [name, atob(value)]));
}

/** The tus routes. Each takes the request's headers and returns the response's. */
export function createFakeUploads(routes: ReportRoutes) {
  const partialFiles = new Map<string, Buffer>();

  function findUpload(token: Token, id: string, headers: Headers) {
    const user = routes.getProfile(token);
    if (headers['tus-resumable'] !== TUS_VERSION) throw new Refusal('unsupported_version');
    const [reportId = '', photoId, length] = id.split('_');
    if (!length) throw new Refusal('not_found');
    const report = routes.getReport(token, reportId);
    if (report.userId !== user.id) throw new Refusal('not_found');
    const photo = listAllPhotos(report).find((listed) => listed.id === photoId);
    if (!photo) throw new Refusal('photo_not_listed');
    const storageKey = photo.stored === 'full' ? photo.storageKey : null;
    return { reportId, photoId, length: Number(length), storageKey };
  }

  function describeUpload(token: Token, id: string, headers: Headers): Headers {
    const { length, storageKey } = findUpload(token, id, headers);
    const offset = storageKey ? length : partialFiles.get(id)?.length;
    if (offset === undefined) throw new Refusal('not_found');
    return {
      'tus-resumable': TUS_VERSION,
      'upload-length': String(length),
      'upload-offset': String(offset),
      ...(storageKey && { [STORAGE_KEY_HEADER.toLowerCase()]: storageKey }),
    };
  }

  return {
    describeUpload,

    createUpload(token: Token, headers: Headers): Headers {
      routes.getProfile(token);
      const metadata = parse(metadataSchema, parseUploadMetadata(headers['upload-metadata']));
      const id = [metadata.reportId, metadata.photoId, headers['upload-length']].join('_');
      if (findUpload(token, id, headers).length > MAX_PHOTO_BYTES) throw new Refusal('too_large');
      if (!partialFiles.has(id)) partialFiles.set(id, Buffer.alloc(0));
      return { ...describeUpload(token, id, headers), location: `uploads/${id}` };
    },

    /** `validateFile` throws a `Refusal` if the completed file is not acceptable. */
    appendToUpload(
      token: Token,
      id: string,
      headers: Headers,
      chunk: Uint8Array,
      validateFile?: (bytes: Buffer) => void,
    ): Headers {
      if (headers['upload-offset'] !== describeUpload(token, id, headers)['upload-offset']) {
        throw new Refusal('upload_conflict');
      }
      const { reportId, photoId, length } = findUpload(token, id, headers);
      const bytes = Buffer.concat([partialFiles.get(id) ?? Buffer.alloc(0), chunk]);
      if (bytes.length > length) throw new Refusal('too_large');
      partialFiles.set(id, bytes);
      if (bytes.length === length) {
        partialFiles.delete(id);
        validateFile?.(bytes);
        routes.uploadPhoto(token, reportId, { id: photoId, kind: 'full' }, new Uint8Array(bytes));
      }
      return describeUpload(token, id, headers);
    },

    /** As after expiry, or a restore from a backup. */
    losePartialUploads: () => partialFiles.clear(),
  };
}
