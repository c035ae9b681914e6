import { integer } from '@tidecall/core/base-schemas';
import { CHUNK_CONTENT_TYPE, TUS_VERSION } from '@tidecall/core/uploads';
import type { RequestHandler } from 'express';
import * as v from 'valibot';
import { defineOperation } from '../http/operation';
import { MAX_PHOTO_BYTES } from '../limits/sizes';
import { handleUploadRequest } from '../uploads/handle-upload';

const uploadPathSchema = v.object({ uploadId: v.string() });
const tusHeadersSchema = v.object({ 'Tus-Resumable': v.literal(TUS_VERSION) });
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
    headers: v.object({
      ...tusHeadersSchema.entries,
      'Upload-Length': v.pipe(integer, v.maxValue(MAX_PHOTO_BYTES)),
      'Upload-Metadata': v.pipe(v.string(), v.description('reportId <base64>,photoId <base64>')),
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
    headers: v.object({
      ...tusHeadersSchema.entries,
      'Upload-Offset': v.pipe(integer, v.minValue(0)),
    }),
    rawBody: {
      mediaType: CHUNK_CONTENT_TYPE,
      schema: v.pipe(v.string(), v.metadata({ format: 'binary' })),
    },
    responses: { 204: null },
    errors: [...COMMON_ERRORS, 'upload_conflict'],
    handle: ({ context, caller, request, response }) =>
      handleUploadRequest(context, caller.userId, request, response),
  }),
];
