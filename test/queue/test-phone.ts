import { randomUUID } from 'node:crypto';
import { createUpdateDraft, type UpdateDraft } from '@tidecall/app/src/models/form/update-form';
import type { ReportForm } from '@tidecall/app/src/models/form/report-form';
import { getSyncStatus } from '@tidecall/app/src/models/report/sync-status';
import type { ReportIdentity } from '@tidecall/app/src/models/report/stored-report';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { expect, vi } from 'vitest';
import { scriptedLink } from '../link/scripted-link';
import { modelAdapter } from '../support/model-adapter';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import { createWorld, registrationOf } from './world';

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

/** The real engine on a manual clock and a scripted link to the fake server, with Mei signed in. */
export async function startPhone({ world = createWorld(), signedIn = true } = {}) {
  const { clock, model } = world;
  const link = scriptedLink(clock, modelAdapter(model));
  let aheadMs = 0;
  const ownClock = {
    after: clock.after,
    getUptime: clock.getUptime,
    now: () => clock.now() + aheadMs,
  };
  const device = createNodeDevice({ clock: ownClock, httpAdapter: link.adapter });
  const remind = vi.fn();

  const phone = {
    ...world,
    link,
    device,
    remind,
    engine: await openEngine(device),
    /** Ahead of the server's. Running timers keep their delays. */
    setClockAhead: (ms: number) => void (aheadMs = ms),
    photo: () => ({ ...keptPhoto(device), takenAt: new Date(ownClock.now()).toISOString() }),
    /** Large enough to be uploaded in chunks. */
    createLargePhoto: () => keptPhoto(device, { full: new Uint8Array(1_000_000) }),
    sighting: (changes?: Partial<ReportForm>) => sampleForm(changes, ownClock.now()),
    incident: (photoCount = 1, changes?: Partial<ReportForm>): ReportForm =>
      phone.sighting({
        status: 'entangled',
        photos: Array.from({ length: photoCount }, phone.photo),
        ...changes,
      }),
    async signIn(name: string) {
      const user = await phone.engine.session.register(registrationOf(name));
      await clock.advance();
      return user;
    },
    async submit(form: ReportForm, identity?: ReportIdentity, previousForm?: ReportForm) {
      const { id, refCode } = identity ?? phone.engine.reports.newIdentity();
      const result = await phone.engine.reports.submit({ id, refCode }, form, previousForm);
      expect(result).toMatchObject({ ok: true });
      await clock.advance();
      return { id, refCode, form };
    },
    edit: (report: ReportIdentity & { form: ReportForm }, changes: Partial<ReportForm>) =>
      phone.submit({ ...report.form, ...changes }, report, report.form),
    async sendUpdate({ id }: { id: string }, fields: Partial<UpdateDraft> = {}) {
      const draft = { ...createUpdateDraft(randomUUID()), change: 'weaker' as const, ...fields };
      expect(await phone.engine.reports.sendUpdate(id, draft)).toEqual({ ok: true });
      await clock.advance();
      return draft;
    },
    async refresh() {
      await phone.engine.reports.refresh('all');
      await clock.advance();
    },
    listRequestKinds: () => link.log.map(({ what }) => what),
    local: async ({ id }: { id: string }) => (await phone.engine.reports.get(id))!,
    delivery: async (report: { id: string }) =>
      getSyncStatus(await phone.local(report), phone.engine.session.getState()),
    stage: async (report: { id: string }) => (await phone.delivery(report)).stage,
    listed: async () => (await phone.engine.reports.list({ limit: 500 })).map(({ id }) => id),
    summary: () => phone.engine.queue.getState(),
    async sendNow() {
      link.heal();
      phone.engine.queue.sendNow();
      await clock.advance();
    },
    async relaunch({ inBackground = false } = {}) {
      await phone.engine.queue.stop();
      phone.engine = await openEngine({ ...device });
      if (!inBackground) phone.engine.queue.start(remind);
      await clock.advance();
    },
  };
  phone.engine.queue.start(remind);
  await clock.advance();
  if (signedIn) await phone.signIn('mei');
  link.log.length = 0;
  return phone;
}
