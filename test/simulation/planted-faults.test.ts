import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { httpAnswer, routeOf } from '../support/model-adapter';
import { createFakeBackend } from './backend';
import { simulate } from './simulate';
import type { PlantedFault } from './simulated-phone';

const MAX_RUN_COUNT = 200;
const UPDATE_ROUTE = 'post /reports/:id/entries';

/** `route` is null for every route. */
function interceptRoute(route: string | null, intercept): PlantedFault {
  return {
    wrapDevice: (device) => ({
      ...device,
      httpAdapter: (request) =>
        route === null || routeOf(request).route === route
          ? intercept(request, device.httpAdapter)
          : device.httpAdapter(request),
    }),
  };
}

const changeBody = (message, changes) => ({
  ...message,
  data: JSON.stringify({ ...JSON.parse(message.data), ...changes }),
});

const resendUnderNewId = (request, send) =>
  send(request).catch((error) => {
    send(changeBody(request, { id: randomUUID() })).catch(() => undefined);
    throw error;
  });

/** The search for a failing run starts at `seed`, which failed when it was written. */
const FAULTS: { name: string; seed: number; error: RegExp; fault: PlantedFault }[] = [
  {
    name: 'a failed upload counts as sent',
    seed: 25,
    error: /untrue: a photo/,
    fault: interceptRoute('post /reports/:id/photos', (request, send) =>
      send(request).catch(() => httpAnswer(request, 200, { storageKey: 'assumed' })),
    ),
  },
  {
    name: 'a record is resent under a new id',
    seed: 1,
    error: /doubled|revived or leaked/,
    fault: interceptRoute('post /reports', resendUnderNewId),
  },
  {
    name: 'an update is resent under a new id',
    seed: 1,
    error: /doubled or reordered: an update/,
    fault: interceptRoute(UPDATE_ROUTE, resendUnderNewId),
  },
  {
    name: 'a correction loses its fields',
    seed: 1,
    error: /edit dropped|edit undone|lost/,
    fault: interceptRoute(UPDATE_ROUTE, (request, send) =>
      send(changeBody(request, { correctedFields: null })),
    ),
  },
  {
    name: 'a deletion is attempted only once',
    seed: 1,
    error: /revived/,
    fault: interceptRoute('delete /reports/:id', (request, send) =>
      Promise.allSettled([send(request)]).then(() => httpAnswer(request, 204)),
    ),
  },
  {
    name: 'an edit overwrites any revision',
    seed: 30,
    error: /edit undone|edit dropped|what was typed/,
    fault: interceptRoute('post /reports', async (request, send) => {
      const response = await send(request);
      if (response.status !== 200 || !response.data.startsWith('{')) return response;
      const { revision: baseRevision, submissionId } = JSON.parse(response.data);
      const sent = JSON.parse(request.data);
      const isStaleEdit = sent.baseRevision > 0 && submissionId !== sent.submissionId;
      return isStaleEdit ? send(changeBody(request, { baseRevision })) : response;
    }),
  },
  {
    name: 'a resumed upload sends the wrong bytes',
    seed: 1,
    error: /corrupt: a photo/,
    fault: {
      patchEngine({ api }) {
        const { openUpload, sendChunk } = api;
        api.openUpload = async (...inputs) => {
          const upload = await openUpload(...inputs);
          if (upload.offset === 0 || upload.storageKey) return upload;
          return sendChunk(upload, new Uint8Array(1));
        };
      },
    },
  },
  {
    name: 'a superseded refresh token is kept',
    seed: 1,
    error: /signed out/,
    fault: interceptRoute('post /auth/refresh', async (request, send) => {
      const response = await send(request);
      if (!response.data.includes('refreshToken')) return response;
      await send(changeBody(request, { refreshToken: JSON.parse(response.data).refreshToken }));
      return changeBody(response, JSON.parse(request.data));
    }),
  },
  {
    name: 'the Date header is ignored',
    seed: 6,
    error: /misdated|never arrived/,
    fault: interceptRoute(null, async (request, send) => {
      const response = await send(request);
      return { ...response, headers: { ...response.headers, date: undefined } };
    }),
  },
  {
    name: 'a lost report is read as deleted',
    seed: 2,
    error: /lost|stuck/,
    fault: interceptRoute('get /reports/:id', async (request, send) => {
      const response = await send(request);
      if (response.status !== 404) return response;
      return httpAnswer(request, 410, { error: { code: 'report_deleted', message: '' } });
    }),
  },
  {
    name: 'the queue stays paused after suspension',
    seed: 15,
    error: /stuck/,
    fault: { patchEngine: ({ queue }) => void (queue.resume = () => undefined) },
  },
  {
    name: 'writes use no transaction',
    seed: 36,
    error: /stuck|lost|edit dropped|revived/,
    fault: {
      wrapDevice: (device) => ({
        ...device,
        async openDatabase() {
          const connection = await device.openDatabase();
          const exec = async (script: string) =>
            /^(BEGIN|COMMIT|ROLLBACK)$/.test(script) ? undefined : connection.exec(script);
          return { ...connection, exec };
        },
      }),
    },
  },
  {
    name: 'files are never removed',
    seed: 1,
    error: /orphan file/,
    fault: {
      wrapDevice: (device) => ({
        ...device,
        files: { ...device.files, remove: async () => undefined },
      }),
    },
  },
];

test.each(FAULTS)('the simulation fails when $name', async ({ seed, error, fault }) => {
  async function runUntilFailure() {
    for (let index = 0; index < MAX_RUN_COUNT; index += 1) {
      await simulate(seed + index, createFakeBackend(), fault);
    }
  }
  await expect(runUntilFailure()).rejects.toThrow(error);
});
