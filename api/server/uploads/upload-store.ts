import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { DataStore, Upload } from '@tus/server';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { checkPhotoTarget, storePhoto } from '../photos/store-photo';
import { parseUploadId, type PartialFiles, type UploadTarget } from './partial-files';

export function requireUploadTarget(id: string): UploadTarget {
  const target = parseUploadId(id);
  if (!target) throw new ApiError('not_found');
  return target;
}

/**
 * The tus data store for one request. It is used instead of `@tus/file-store`, which truncates on
 * a second creation, forgets a finished upload, and has no timeout or exclusion across processes.
 */
export class UploadStore extends DataStore {
  override extensions = ['creation'];
  /** Set once the photo is known to be stamped and stored. */
  storageKey: string | null = null;
  private readonly writerId = randomUUID();
  private readonly files: PartialFiles;

  constructor(
    private readonly context: ServerContext,
    private readonly userId: string,
  ) {
    super();
    this.files = context.photoStore.partialFiles;
  }

  private getPhotoTarget(id: string) {
    const { reportId, photoId } = requireUploadTarget(id);
    return { userId: this.userId, reportId, id: photoId, kind: 'full' as const };
  }

  /** Throws unless the user owns the upload's photo and the disk can take it. */
  async checkUpload(id: string): Promise<void> {
    this.storageKey = (await checkPhotoTarget(this.context, this.getPhotoTarget(id))).existingKey;
    if (!this.storageKey) await this.context.photoStore.assertWritable();
  }

  override async create(upload: Upload): Promise<Upload> {
    if (this.storageKey) return upload;
    const { reportId, photoId, length } = requireUploadTarget(upload.id);
    for (const otherId of await this.files.listIds()) {
      const other = parseUploadId(otherId);
      const isSamePhoto = other?.reportId === reportId && other.photoId === photoId;
      if (isSamePhoto && other.length !== length) await this.files.remove(otherId);
    }
    await this.files.create(upload.id);
    await this.files.setWriter(upload.id, this.writerId);
    return upload;
  }

  /** Displaces any request that is writing, so that the offset stays true. */
  override async getUpload(id: string): Promise<Upload> {
    const size = requireUploadTarget(id).length;
    if (!this.storageKey && (await this.files.getStats(id))) {
      await this.files.setWriter(id, this.writerId);
      const stats = await this.files.getStats(id);
      if (stats) return new Upload({ id, size, offset: stats.size });
    }
    await this.requireStored(id);
    return new Upload({ id, size, offset: size });
  }

  override async write(stream: Readable, id: string, startOffset: number): Promise<number> {
    let offset = startOffset;
    // If the stream were destroyed, the library would replace the error with its own 400.
    const chunks: AsyncIterable<Buffer> = stream.iterator({ destroyOnReturn: false });
    for await (const bytes of chunks) {
      const isWritten = await this.files.write(id, this.writerId, offset, bytes);
      if (!isWritten) throw new ApiError('upload_conflict');
      offset += bytes.length;
    }
    return offset;
  }

  /** Stamps and stores a complete upload. Its bytes are kept after a failure that can pass. */
  async finishUpload(id: string): Promise<void> {
    const readFile = async () => {
      const bytes = await this.files.read(id);
      if (!bytes) throw new ApiError('not_found');
      return bytes;
    };
    try {
      this.storageKey ??= await storePhoto(this.context, { ...this.getPhotoTarget(id), readFile });
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'not_found') return this.requireStored(id);
      if (code === 'validation_failed') await this.files.remove(id);
      throw error;
    }
  }

  /** For an upload with no partial file, which a concurrent request may just have finished. */
  private async requireStored(id: string): Promise<void> {
    if (!this.storageKey) await this.checkUpload(id);
    if (!this.storageKey) throw new ApiError('not_found');
  }
}
