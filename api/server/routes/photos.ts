import {
  photoPathSchema,
  photoQuerySchema,
  photoUploadSchema,
  reportPathSchema,
} from '@tidecall/core/reports/request-schemas';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parse } from '../http/api-error';
import { receiveFile } from '../http/receive-file';
import { authenticate } from '../middleware/authenticate';
import { readPhoto } from '../photos/read-photo';
import { renderThumb } from '../photos/render-photo';
import { storePhoto } from '../photos/store-photo';

export function photosRouter(context: ServerContext): Router {
  return Router()
    .post('/reports/:id/photos', async (request, response) => {
      const { userId } = await authenticate(context, request);
      const reportId = parse(reportPathSchema, request.params).id;
      await context.rates.spend('photosByUser', userId);
      const storageKey = await receiveFile(request, response, (readFile) => {
        const fields = parse(photoUploadSchema, request.body);
        return storePhoto(context, { ...fields, userId, reportId, readFile });
      });
      response.json({ storageKey });
    })
    .get('/reports/:id/photos/:photoId', async (request, response) => {
      const caller = await authenticate(context, request);
      const path = parse(photoPathSchema, request.params);
      const { size } = parse(photoQuerySchema, request.query);
      const { jpeg, stored } = await readPhoto(context, caller, path);

      // One address serves the preview and later the full photo, so a phone asks before reusing it.
      response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${stored}"` });
      if (request.fresh) response.status(304).end();
      else response.type('jpeg').send(size === 'thumb' ? await renderThumb(jpeg) : jpeg);
    });
}
