import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { httpAnswer, routeOf } from '../support/model-adapter';
import { fakeBackend } from './backend';
import { simulate } from './simulate';
import type { Sabotage } from './voyage';

const MOST_RUNS = 100;

const onRoute =
  (route: string, meddle): Sabotage =>
  (device) => {
    const send = device.httpAdapter as (request) => Promise<never>;
    return {
      ...device,
      httpAdapter: (request) =>
        routeOf(request).route === route ? meddle(request, send) : send(request),
    };
  };

const FAULTS: [fault: string, verdict: RegExp, sabotage: Sabotage][] = [
  [
    'a failed upload counts as sent',
    /lost: a photo/,
    onRoute('post /reports/:id/photos', (request, send) =>
      send(request).catch(() => httpAnswer(request, 200, { storageKey: 'assumed' })),
    ),
  ],
  [
    'a record is repeated under a new id',
    /doubled|revived or leaked/,
    onRoute('post /reports', (request, send) =>
      send(request).catch((error) => {
        const data = JSON.stringify({ ...JSON.parse(request.data), id: randomUUID() });
        send({ ...request, data }).catch(() => undefined);
        throw error;
      }),
    ),
  ],
  [
    'a deletion is tried only once',
    /revived/,
    onRoute('delete /reports/:id', (request, send) =>
      Promise.allSettled([send(request)]).then(() => httpAnswer(request, 204)),
    ),
  ],
  [
    'a report and its jobs are written without a transaction',
    /stuck|lost|edit dropped/,
    (device) => ({
      ...device,
      async openDatabase() {
        const connection = await device.openDatabase();
        const exec = async (script: string) =>
          /^(BEGIN|COMMIT|ROLLBACK)$/.test(script) ? undefined : connection.exec(script);
        return { ...connection, exec };
      },
    }),
  ],
  [
    'files are never removed',
    /orphan file/,
    (device) => ({ ...device, files: { ...device.files, remove: async () => undefined } }),
  ],
];

test.each(FAULTS)('the simulation notices when %s', async (_, verdict, sabotage) => {
  async function runAll() {
    for (let seed = 1; seed <= MOST_RUNS; seed += 1) await simulate(seed, fakeBackend(), sabotage);
  }
  await expect(runAll()).rejects.toThrow(verdict);
});
