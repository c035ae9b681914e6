import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { ErrorCode, FieldProblems } from '@tidecall/core/errors';
import express from 'express';
import { createFakeModel, type FakeModelOptions } from './fake-model';
import { answerRefusals, fakeRoutes } from './fake-routes';
import { Refusal } from './refusal';

interface Switches {
  /** Drops each connection without an answer. */
  offline: boolean;
  /** Holds each request this long before handling it. */
  slowMs: number;
  /** Answers each request with this refusal, and changes nothing. */
  refusing?: { code: ErrorCode; fields?: FieldProblems; retryAfterSeconds?: number };
}

/** Serves the fake model on loopback. Set its `switches` at any time. */
export async function startFakeApi(options?: FakeModelOptions) {
  const model = createFakeModel(options);
  const switches: Switches = { offline: false, slowMs: 0 };

  const server = express()
    .use(async (request, response, next) => {
      if (switches.offline) return void request.socket.destroy();
      if (switches.slowMs > 0) await delay(switches.slowMs, undefined, { ref: false });
      if (!switches.refusing) return next();
      const { code, fields, retryAfterSeconds } = switches.refusing;
      if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
      throw new Refusal(code, fields);
    })
    .use(fakeRoutes(model), answerRefusals)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    model,
    switches,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
