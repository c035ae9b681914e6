import { startBackgroundSending } from '@tidecall/app/src/engine/background/background-sending';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { createUpdateDraft } from '@tidecall/app/src/models/form/update-form';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { hangs, isLost, scriptedLink } from '../link/scripted-link';
import { createWorld, registrationOf } from '../queue/world';
import { createFakeOperatingSystem, toHttpRequest } from '../support/fake-background';
import { modelAdapter } from '../support/model-adapter';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto, sampleForm } from '../support/sample-forms';

const PHOTO_BYTE_COUNT = 200_000;
const PAST_EVERY_LIMIT_MS = 5 * MINUTE_MS;

async function startApp(platform: 'ios' | 'android', { holdsRunTime = true } = {}) {
  const { clock, model } = createWorld();
  const link = scriptedLink(clock, modelAdapter(model));
  const system = createFakeOperatingSystem(platform, clock);
  const device = {
    ...createNodeDevice({ clock: system.clock, httpAdapter: system.wrapAdapter(link.adapter) }),
    background: system.background,
  };
  const engine = await openEngine(device);
  let warningDueAt = Infinity;
  engine.queue.start();
  if (holdsRunTime) {
    startBackgroundSending(engine, device, {
      schedule: (delayMs) => (warningDueAt = clock.now() + delayMs),
      cancel: () => (warningDueAt = Infinity),
    });
  }
  await engine.session.register(registrationOf('mei'));

  return {
    clock,
    engine,
    link,
    model,
    system,
    isWarningShown: () => clock.now() >= warningDueAt,
    listServerStates: () => model.inspect.reports().map(({ state }) => state),
    async submit(status = 'injured') {
      const identity = engine.reports.newIdentity();
      const photos = [keptPhoto(device, { full: randomBytes(PHOTO_BYTE_COUNT) })];
      await engine.reports.submit(identity, sampleForm({ status, photos }, clock.now()));
      await clock.advance();
      return identity;
    },
    sendUpdate: (reportId: string, change: string) =>
      engine.reports.sendUpdate(reportId, { ...createUpdateDraft(randomUUID()), change }),
    async leaveFor(durationMs: number) {
      system.setForeground(false);
      await clock.advance(durationMs);
    },
    async reopen() {
      system.setForeground(true);
      await clock.advance();
    },
    /** The system sends what it holds. With `wakesApp` false, the app hears nothing of it. */
    async sendHeldUploads({ wakesApp = true } = {}) {
      for (const { request, finish } of system.listHeldUploads()) {
        const { status } = await modelAdapter(model)(await toHttpRequest(request, device.files));
        if (wakesApp) finish(status);
      }
      await clock.advance();
    },
  };
}

async function submitOffline(platform: 'ios' | 'android', options = {}, status?: string) {
  const app = await startApp(platform, options);
  app.link.set(isLost);
  await app.submit(status);
  return app;
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('the test device stops the retries of an app with no run time', async () => {
    const app = await submitOffline(platform, { holdsRunTime: false });
    app.link.heal();
    await app.leaveFor(HOUR_MS);
    expect(app.listServerStates()).toEqual([]);
  });

  test('a failed incident is retried, photos and all, during the call', async () => {
    const app = await submitOffline(platform);
    app.link.heal();
    await app.leaveFor(10 * SECOND_MS);
    expect(app.listServerStates()).toEqual(['submitted']);
  });

  test('the run time is released once the backlog is empty', async () => {
    const app = await submitOffline(platform);
    expect(app.system.hasRunTime()).toBe(true);
    app.link.heal();
    await app.leaveFor(10 * SECOND_MS);
    expect(app.system.hasRunTime()).toBe(false);
  });

  test('a long wait in the foreground does not use up the run time', async () => {
    const app = await submitOffline(platform);
    await app.clock.advance(HOUR_MS);
    await app.leaveFor(15 * SECOND_MS);
    expect(app.system.hasRunTime()).toBe(true);
  });

  test('each return with a backlog acquires run time again', async () => {
    const app = await submitOffline(platform);
    await app.leaveFor(PAST_EVERY_LIMIT_MS);
    expect(app.system.hasRunTime()).toBe(false);
    await app.reopen();
    await app.leaveFor(15 * SECOND_MS);
    expect(app.system.hasRunTime()).toBe(true);
  });

  test('a notification shows when the run time ends with an incident unsent', async () => {
    const app = await submitOffline(platform);
    await app.leaveFor(15 * SECOND_MS);
    expect(app.isWarningShown()).toBe(false);
    await app.clock.advance(PAST_EVERY_LIMIT_MS);
    expect(app.isWarningShown()).toBe(true);
  });

  test("a notification shows for an incident's unsent update", async () => {
    const app = await startApp(platform);
    const { id } = await app.submit();
    app.link.set(isLost);
    await app.sendUpdate(id, 'weaker');
    await app.leaveFor(PAST_EVERY_LIMIT_MS);
    expect(app.isWarningShown()).toBe(true);
  });

  test('no notification shows for an incident that is sent in time', async () => {
    const app = await submitOffline(platform);
    app.link.heal();
    await app.leaveFor(PAST_EVERY_LIMIT_MS);
    expect(app.isWarningShown()).toBe(false);
  });

  test('no notification shows for an unsent sighting', async () => {
    const app = await submitOffline(platform, {}, 'sighting');
    await app.leaveFor(PAST_EVERY_LIMIT_MS);
    expect(app.isWarningShown()).toBe(false);
  });

  test('a return to the app sends the backlog', async () => {
    const app = await submitOffline(platform);
    await app.leaveFor(PAST_EVERY_LIMIT_MS);
    app.link.heal();
    await app.reopen();
    expect(app.listServerStates()).toEqual(['submitted']);
  });
});

describe("iOS's upload session", () => {
  test('delivers a record hours later, with its true time, while the app stays suspended', async () => {
    const app = await submitOffline('ios');
    const [{ form }] = await app.engine.reports.list({ limit: 1 });
    await app.leaveFor(6 * HOUR_MS);
    await app.sendHeldUploads({ wakesApp: false });
    expect(app.model.inspect.reports()).toMatchObject([{ observedAt: form.observedAt }]);
  });

  test('wakes the app, which sends the photos and alerts no second time', async () => {
    const app = await submitOffline('ios');
    await app.leaveFor(6 * HOUR_MS);
    app.link.heal();
    await app.sendHeldUploads();
    expect(app.listServerStates()).toEqual(['submitted']);
    expect(app.model.inspect.alerts()).toHaveLength(1);
    expect(app.isWarningShown()).toBe(false);
  });

  test('gets only the remainder of a partly sent photo', async () => {
    const app = await startApp('ios');
    app.link.set(hangs, ({ request }) => Number(request.headers['Upload-Offset']) > 0);
    await app.submit();
    await app.leaveFor(MINUTE_MS);

    const [{ request }] = app.system.listHeldUploads();
    expect(request.body.bytes.length).toBeLessThan(PHOTO_BYTE_COUNT);
    await app.sendHeldUploads({ wakesApp: false });
    expect(app.listServerStates()).toEqual(['submitted']);
  });

  test('gets whole photos when the server cannot be asked for their offsets', async () => {
    const app = await startApp('ios');
    app.link.set(hangs, ({ what }) => what !== 'record');
    await app.submit();
    await app.leaveFor(MINUTE_MS);
    await app.sendHeldUploads({ wakesApp: false });
    expect(app.listServerStates()).toEqual(['submitted']);
  });

  test("gets only a report's first update, so that their order holds", async () => {
    const app = await startApp('ios');
    const { id } = await app.submit();
    app.link.set(isLost);
    await app.sendUpdate(id, 'weaker');
    await app.sendUpdate(id, 'seems_dead');
    await app.leaveFor(MINUTE_MS);
    await app.sendHeldUploads({ wakesApp: false });
    expect(app.model.inspect.reports()[0].entries).toMatchObject([{ change: 'weaker' }]);
  });

  test('gets the backlog when the system ends the run time early', async () => {
    const app = await submitOffline('ios');
    await app.leaveFor(2 * SECOND_MS);
    app.system.expireLease();
    await app.clock.advance();
    expect(app.system.listHeldUploads()).toHaveLength(1);
  });

  test('has time to start its tasks before the run time is released', async () => {
    const app = await submitOffline('ios');
    await app.leaveFor(app.system.background.runTimeLimit.durationMs + SECOND_MS);
    expect(app.system.listHeldUploads()).toHaveLength(1);
    expect(app.system.hasRunTime()).toBe(true);
  });

  test('is cancelled on a return to the app', async () => {
    const app = await submitOffline('ios');
    await app.leaveFor(MINUTE_MS);
    await app.reopen();
    expect(app.system.listHeldUploads()).toEqual([]);
  });

  test('does not restart the app after a server error', async () => {
    const app = await submitOffline('ios');
    await app.leaveFor(MINUTE_MS);
    app.system.listHeldUploads()[0].finish(502);
    await app.clock.advance();
    expect(app.system.hasRunTime()).toBe(false);
  });
});
