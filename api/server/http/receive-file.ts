import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { MAX_PHOTO_BYTES } from '../limits/sizes';
import { ApiError, createValidationError } from './api-error';

const LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  parts: 8,
  fieldSize: 200,
  fieldNestingDepth: 0,
};

/** A file with no name, which the system reclaims even if the process is killed. */
async function openSpool(): Promise<FileHandle> {
  const path = join(tmpdir(), `tidecall-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  await unlink(path);
  return spool;
}

function storageIn(spool: FileHandle): StorageEngine {
  return {
    _handleFile(_request, file, done) {
      writeFile(spool, file.stream)
        .then(() => spool.stat())
        .then(({ size }) => done(null, { size }), done);
    },
    _removeFile: (_request, _file, done) => done(null),
  };
}

function refuseForm(error: NodeJS.ErrnoException): never {
  if (error.syscall === 'write') throw error;
  throw new ApiError(error.code === 'LIMIT_FILE_SIZE' ? 'too_large' : 'malformed_request');
}

/**
 * Reads a multipart form: its fields into `request.body` and its `file` onto disk, so that hundreds
 * of slow uploads take no memory. The file lasts until `handle` ends.
 */
export async function receiveFile<Result>(
  request: Request,
  response: Response,
  handle: (readFile: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  if (!request.is('multipart')) throw createValidationError({ file: 'required' });
  const spool = await openSpool();
  try {
    const readForm = multer({ storage: storageIn(spool), limits: LIMITS }).single('file');
    // Multer would wait for ever on a request that was cut while its sender was being checked.
    if (request.destroyed) throw new ApiError('malformed_request');
    await promisify(readForm)(request, response).catch(refuseForm);
    if (!request.file) throw createValidationError({ file: 'required' });
    const { size } = request.file;
    return await handle(async () => (await spool.read(Buffer.alloc(size), 0, size, 0)).buffer);
  } finally {
    await spool.close();
  }
}
