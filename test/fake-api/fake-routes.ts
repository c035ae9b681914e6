import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from '@tidecall/api/server/limits/sizes';
import { CHUNK_CONTENT_TYPE } from '@tidecall/core/uploads';
import { stringify } from 'csv-stringify/sync';
import {
  json,
  raw,
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
} from 'express';
import multer from 'multer';
import type { FakeModel } from './fake-model';
import { Refusal } from './refusal';

const tokenOf = (request: Request) => request.headers.authorization?.replace(/^Bearer /, '');

const isWholeJpeg = (bytes: Buffer) =>
  bytes.subarray(0, 2).toString('hex') === 'ffd8' && bytes.includes('ffd9', -1024, 'hex');

function validateJpeg(bytes: Buffer) {
  if (!isWholeJpeg(bytes)) throw new Refusal('validation_failed', { file: 'not_a_jpeg' });
}

/** Answers with what `call` returns, or with 204 if it returns nothing. */
function answer(call: (request: Request<any>, token?: string) => unknown, status = 200) {
  const handler: RequestHandler = (request, response) => {
    const body = call(request, tokenOf(request));
    response.status(body === undefined ? 204 : status).json(body);
  };
  return handler;
}

export function fakeRoutes(model: FakeModel): Router {
  const upload = multer({ limits: { fileSize: MAX_PHOTO_BYTES } }).single('file');
  const router = Router().use(json({ limit: MAX_JSON_BYTES }));

  const jsonRoutes: Record<string, RequestHandler> = {
    'get /health': answer(() => ({ ok: true })),
    'get /content': answer(({ query }) => model.getContent(query.since)),
    'post /auth/register': answer(({ body }) => model.register(body), 201),
    'post /auth/login': answer(({ body }) => model.login(body)),
    'post /auth/refresh': answer(({ body }) => model.refresh(body)),
    'post /auth/logout': answer(({ body }) => model.logout(body)),
    'post /auth/forgot-password': answer(({ body }) => model.forgotPassword(body)),
    'post /auth/reset-password': answer(({ body }) => model.resetPassword(body)),
    'get /me': answer((_, token) => model.getProfile(token)),
    'put /me': answer(({ body }, token) => model.changeProfile(token, body)),
    'delete /me': answer((_, token) => model.deleteAccount(token)),
    'put /me/device': answer(({ body }, token) => model.registerDevice(token, body)),
    'get /reports': answer(({ query }, token) => model.listReports(token, query)),
    'get /reports/:id': answer(({ params, query }, token) =>
      model.getReport(token, params.id, query),
    ),
    'get /reports/:id/nearby': answer(({ params }, token) =>
      model.listNearbyReports(token, params.id),
    ),
    'put /reports/:id/findings': answer(({ params, body }, token) =>
      model.updateFindings(token, params.id, body),
    ),
    'put /reports/:id/lead': answer(({ params, body }, token) =>
      model.setLead(token, params.id, body),
    ),
    'get /summary': answer(({ query }, token) => model.getSummary(token, query)),
    'delete /reports/:id': answer(({ params }, token) => model.deleteReport(token, params.id)),
    'post /reports/:id/state': answer(({ params, body }, token) =>
      model.moveState(token, params.id, body),
    ),
  };
  for (const [route, handler] of Object.entries(jsonRoutes)) {
    const [method, path] = route.split(' ') as ['get' | 'post' | 'put' | 'delete', string];
    router[method](path, handler);
  }

  router.post('/reports', (request, response) => {
    const { created, report } = model.submitReport(tokenOf(request), request.body);
    response.status(created ? 201 : 200).json(report);
  });

  router.post('/reports/:id/entries', (request, response) => {
    const { created, report } = model.addEntry(tokenOf(request), request.params.id, request.body);
    response.status(created ? 201 : 200).json(report);
  });

  router.post('/reports/:id/photos', upload, (request: Request<{ id: string }>, response) => {
    const { params, body, file } = request;
    model.authenticateSender(tokenOf(request));
    if (!file) throw new Refusal('validation_failed', { file: 'required' });
    validateJpeg(file.buffer);
    response.json(model.uploadPhoto(tokenOf(request), params.id, body, file.buffer));
  });

  router.post('/uploads', (request, response) => {
    response.set(model.createUpload(tokenOf(request), request.headers));
    response.status(201).end();
  });

  router.head('/uploads/:id', (request, response) => {
    response.set(model.describeUpload(tokenOf(request), request.params.id, request.headers)).end();
  });

  const readChunk = raw({ type: CHUNK_CONTENT_TYPE, limit: MAX_PHOTO_BYTES });
  router.patch('/uploads/:id', readChunk, (request: Request<{ id: string }>, response) => {
    const { params, headers, body } = request;
    response.set(model.appendToUpload(tokenOf(request), params.id, headers, body, validateJpeg));
    response.status(204).end();
  });

  router.get('/reports/:id/photos/:photoId', (request, response) => {
    const bytes = model.getPhoto(tokenOf(request), request.params.id, request.params.photoId);
    response.type('jpeg').send(bytes);
  });

  router.get('/export/reports.csv', (request, response) => {
    const reports = model.exportReports(tokenOf(request), request.query);
    const rows = reports.map(({ id }) => [id]);
    response.type('csv').send(stringify([['occurrenceID'], ...rows], { bom: true }));
  });

  return router.use(() => {
    throw new Refusal('not_found');
  });
}

function asRefusal(error: any): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') return new Refusal('too_large');
  const cutShort = error.status === 400 || /^Request (aborted|closed)/.test(error.message);
  return cutShort ? new Refusal('malformed_request') : undefined;
}

export const answerRefusals: ErrorRequestHandler = (error, _request, response, next) => {
  const refusal = asRefusal(error);
  if (!refusal) return next(error);
  const { status, code, message, fields } = refusal;
  response.status(status).json({ error: { code, message, fields } });
};
