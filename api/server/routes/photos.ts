import { storedPhotoSchema } from '@tidecall/core/reports/answer-schemas';
import {
  photoPathSchema,
  photoQuerySchema,
  photoUploadSchema,
  reportPathSchema,
} from '@tidecall/core/reports/request-schemas';
import * as v from 'valibot';
import { parseInput } from '../http/api-error';
import { defineOperation } from '../http/operation';
import { receiveFile } from '../http/receive-file';
import { readPhoto } from '../photos/read-photo';
import { renderThumb } from '../photos/render-photo';
import { storePhoto } from '../photos/store-photo';

export const PHOTO_OPERATIONS = [
  defineOperation({
    method: 'post',
    path: '/reports/{id}/photos',
    summary: 'Upload a listed photo, or its preview, as a JPEG',
    access: 'signed in',
    acceptsBackgroundToken: true,
    params: reportPathSchema,
    rawBody: {
      mediaType: 'multipart/form-data',
      schema: v.object({
        ...photoUploadSchema.entries,
        file: v.pipe(v.string(), v.metadata({ format: 'binary' })),
      }),
    },
    responses: { 200: storedPhotoSchema },
    errors: ['photo_not_listed', 'report_deleted', 'rate_limited'],
    async handle({ context, caller: { userId }, params, request, response }) {
      await context.rates.spend('photosByUser', userId);
      const storageKey = await receiveFile(request, response, (readFile) => {
        const fields = parseInput(photoUploadSchema, request.body);
        return storePhoto(context, { ...fields, userId, reportId: params.id, readFile });
      });
      response.json({ storageKey });
    },
  }),
  defineOperation({
    method: 'get',
    path: '/reports/{id}/photos/{photoId}',
    summary: 'Get the best stamped copy so far',
    access: 'signed in',
    params: photoPathSchema,
    query: photoQuerySchema,
    responses: { 200: 'image/jpeg', 304: null },
    errors: ['report_deleted'],
    async handle({ context, caller, params, query, request, response }) {
      const { jpeg, stored } = await readPhoto(context, caller, params);

      // One URL serves the preview and later the full photo, so a phone revalidates its copy.
      response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${stored}"` });
      if (request.fresh) response.status(304).end();
      else response.type('jpeg').send(query.size === 'thumb' ? await renderThumb(jpeg) : jpeg);
    },
  }),
];
