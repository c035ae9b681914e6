import { randomUUID } from 'node:crypto';
import type { Operation } from '@tidecall/api/server/http/operation';
import { OPERATIONS } from '@tidecall/api/server/routes/operations';
import { errorAnswerSchema } from '@tidecall/core/error-schema';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterAll, expect, test } from 'vitest';
import { aRegistration, SMALL_JPEG } from '../contract/client';
import type { Person } from '../support/cast';
import { buildUpdateBody, incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { createTusClient } from '../uploads/tus-client';
import { anyValue, buildArbitrary } from './arbitraries';

const RUNS_PER_FIELD = 6;

const server = await startTestServer();
afterAll(server.close);
const { paths } = (await server.nobody.get('/docs/openapi.json')).body;

function listInputFields({ parameters = [], requestBody }: any) {
  const [body]: any[] = Object.values(requestBody?.content ?? {});
  const variants = body ? (body.schema.oneOf ?? [body.schema]) : [];
  const bodyFields = variants.flatMap(({ properties = {} }) => Object.entries(properties));
  return [...parameters, ...bodyFields.map(([name, schema]) => ({ name, schema, in: 'body' }))];
}

function buildValidBody(
  path: string,
  { email: login, password, refreshToken }: Person,
  photoId: string,
) {
  return {
    '/auth/register': aRegistration(),
    '/auth/login': { login, password },
    '/auth/refresh': { refreshToken },
    '/auth/logout': { refreshToken },
    '/auth/forgot-password': { login },
    '/auth/reset-password': { login, password, code: '12345678' },
    '/delete-account': { login, password: 'mistyped' },
    '/me/device': { platform: 'ios', token: 'ab12' },
    '/reports': incidentBody(),
    '/reports/{id}/state': { id: randomUUID(), from: 'queued', to: 'acknowledged' },
    '/reports/{id}/entries': buildUpdateBody({ change: 'correction' }),
    '/reports/{id}/photos': { id: photoId, file: new Blob([SMALL_JPEG]) },
  }[path];
}

function appendFields<Fields extends FormData | URLSearchParams>(fields: Fields, values: object) {
  for (const [name, value] of Object.entries(values)) {
    for (const item of [value ?? []].flat()) {
      const isPlain = typeof item === 'string' || item instanceof Blob;
      fields.append(name, isPlain ? item : JSON.stringify(item));
    }
  }
  return fields;
}
const encodeQuery = (values: object) => appendFields(new URLSearchParams(), values).toString();

/** A header can hold only ASCII. */
const encodeHeaders = (values: object) =>
  Object.fromEntries(
    [...appendFields(new URLSearchParams(), values)].map(([name, value]) => [
      name,
      value.replace(/[^ -~]/g, '?'),
    ]),
  );

function encodeBody({ json, rawBody }: Operation, body: object) {
  if (rawBody?.mediaType === 'multipart/form-data') return appendFields(new FormData(), body);
  if (rawBody?.mediaType === 'application/x-www-form-urlencoded')
    return appendFields(new URLSearchParams(), body);
  return rawBody ? 'a chunk' : json && body;
}

const OPERATIONS_WITH_INPUT = OPERATIONS.filter(
  ({ method, path }) => listInputFields(paths[path][method]).length,
);

test.for(OPERATIONS_WITH_INPUT)(
  '$method $path answers any input as documented',
  async (operation) => {
    const { method, path, responses } = operation;
    const rosa = await server.signUp('rosa');
    const { id, photos } = (await rosa.post('/reports', incidentBody())).body;
    const photoId = photos[0].id;
    await rosa.upload(id, photoId, SMALL_JPEG, 'preview');
    const tus = createTusClient(server.url, rosa.accessToken);
    const isTus = path.startsWith('/uploads');
    const uploadId =
      isTus && (await tus.create({ id }, photos[0], SMALL_JPEG.length)).path.split('/')[1];
    const validHeaders = isTus && {
      ...tus.buildChunkHeaders(0),
      'Upload-Length': SMALL_JPEG.length,
      'Upload-Metadata': `reportId ${btoa(id)},photoId ${btoa(photoId)}`,
    };

    // Only 1 to 3 fields of a valid request are mutated, so that many requests pass validation.
    const fields = listInputFields(paths[path][method]);
    const fieldMutations = fields.map((field) => {
      const conforming = { arbitrary: buildArbitrary(field.schema), weight: 3 };
      const value = fc.option(fc.oneof(conforming, { arbitrary: anyValue, weight: 2 }), {
        nil: undefined,
      });
      return fc.record({ field: fc.constant(field), value });
    });

    const respondsAsDocumented = fc.asyncProperty(
      fc.array(fc.oneof(...fieldMutations), { minLength: 1, maxLength: 3 }),
      async (mutations) => {
        const request = {
          path: { id, photoId, uploadId },
          header: { ...validHeaders },
          query: {},
          body: buildValidBody(path, rosa, photoId) ?? {},
        };
        for (const { field, value } of mutations) request[field.in][field.name] = value;
        const requestPath = path.replace(/{(\w+)}/g, (_, name) => {
          return encodeQuery({ '': request.path[name] }).slice(1) || '-';
        });
        const { status, body } = await rosa.send(
          method.toUpperCase(),
          `${requestPath}?${encodeQuery(request.query)}`,
          encodeBody(operation, request.body),
          encodeHeaders(request.header),
        );

        expect(Object.keys(paths[path][method].responses)).toContain(String(status));
        if (method === 'head') return;
        const schema = status in responses ? responses[status] : errorAnswerSchema;
        if (schema && typeof schema !== 'string') expect(v.parse(schema, body)).toEqual(body);
        if (status === 422 && schema === errorAnswerSchema)
          expect(Object.keys(body.error.fields)).not.toEqual([]);
      },
    );
    await fc.assert(respondsAsDocumented, { seed: 1, numRuns: fields.length * RUNS_PER_FIELD });
  },
);

test('whatever was stored can be alerted and exported', async () => {
  const rosa = await server.signUp('rosa');
  expect((await rosa.get('/export/reports.csv')).status).toBe(200);
  await server.jobsSettled();
  const failed = 'select last_error from graphile_worker.jobs where last_error is not null';
  expect(await server.database.query(failed)).toEqual([]);
});
