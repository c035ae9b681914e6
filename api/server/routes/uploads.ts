import { CHUNK_CONTENT_TYPE, TUS_VERSION } from '@tidecall/core/uploads';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { defineOperation } from '../http/operation';
import { MAX_PHOTO_BYTES } from '../limits/sizes';
import { handleUploadRequest } from '../uploads/handle-upload';

const uploadPathSchema = z.object({ uploadId: z.string() });
const tusHeadersSchema = z.object({ 'Tus-Resumable': z.literal(TUS_VERSION) });
const COMMON_ERRORS = ['photo_not_listed', 'report_deleted', 'unsupported_version'] as const;

/** tus 1.0 lets a client that cannot send PATCH send a POST with `X-HTTP-Method-Override`. */
export const applyMethodOverride: RequestHandler = (request, _response, next) => {
  if (request.method === 'POST' && request.get('X-HTTP-Method-Override') === 'PATCH') {
    request.method = 'PATCH';
  }
  next();
};

export const UPLOAD_OPERATIONS = [
  defineOperation({
    method: 'options',
    path: '/uploads',
    summary: 'Get the tus version, extensions and size limit',
    access: 'anyone',
    responses: { 204: null },
    handle({ response }) {
      response.set({
        'Tus-Version': TUS_VERSION,
        'Tus-Extension': 'creation',
        'Tus-Max-Size': MAX_PHOTO_BYTES,
      });
      response.status(204).end();
    },
  }),
  defineOperation({
    method: 'post',
    path: '/uploads',
    summary: "Create a listed photo's tus upload, or get the offset of the one that exists",
    access: 'signed in',
    acceptsBackgroundToken: true,
    headers: tusHeadersSchema.extend({
      'Upload-Length': z.int().max(MAX_PHOTO_BYTES),
      'Upload-Metadata': z.string().describe('reportId <base64>,photoId <base64>'),
    }),
    responses: { 201: null },
    errors: [
      ...COMMON_ERRORS,
      'malformed_request',
      'not_found',
      'too_large',
      'validation_failed',
      'rate_limited',
    ],
    async handle({ context, caller, request, response }) {
      await context.rates.spend('photosByUser', caller.userId);
      await handleUploadRequest(context, caller.userId, request, response);
    },
  }),
  defineOperation({
    method: 'head',
    path: '/uploads/{uploadId}',
    summary: "Get an upload's offset",
    access: 'signed in',
    params: uploadPathSchema,
    headers: tusHeadersSchema,
    responses: { 200: null },
    errors: [...COMMON_ERRORS],
    handle: ({ context, caller, request, response }) =>
      handleUploadRequest(context, caller.userId, request, response),
  }),
  defineOperation({
    method: 'patch',
    path: '/uploads/{uploadId}',
    summary: 'Append bytes to an upload. The last is answered once the photo is stamped and stored',
    access: 'signed in',
    acceptsBackgroundToken: true,
    params: uploadPathSchema,
    headers: tusHeadersSchema.extend({ 'Upload-Offset': z.int().min(0) }),
    rawBody: { mediaType: CHUNK_CONTENT_TYPE, schema: z.string().meta({ format: 'binary' }) },
    responses: { 204: null },
    errors: [...COMMON_ERRORS, 'upload_conflict'],
    handle: ({ context, caller, request, response }) =>
      handleUploadRequest(context, caller.userId, request, response),
  }),
];
