import assert from 'node:assert/strict';
import { MAX_MULTIPART_BYTES } from '@tidecall/app/src/engine/uploads/photo-uploader';
import type { DraftPhoto, ReportForm } from '@tidecall/app/src/models/form/report-form';
import { createUpdateDraft } from '@tidecall/app/src/models/form/update-form';
import { canSendUpdate } from '@tidecall/app/src/models/report/updates';
import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { STATUSES, isIncident } from '@tidecall/core/reports/vocabulary';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import type { SimulatedPhone } from './simulated-phone';
import { listVisibleReports, type ExpectedReport, type SimulationRun } from './simulation-run';

/** Passes the phone's own validation, and the server refuses it. */
export const UNKNOWN_SPECIES = 'loch-ness-monster';

const pickRecentReport = (run: SimulationRun) =>
  run.random.pickItem(listVisibleReports(run).slice(-3));

/** Stores a photo as the camera screen does. Undefined if the app is killed meanwhile. */
async function takePhoto(run: SimulationRun, phone: SimulatedPhone) {
  const { backend, photoBytes, random } = run;
  const { device } = phone;
  const [id, lng] = [random.uuid(), 114 + photoBytes.size / 1024];
  const preview = backend.jpegs?.small ?? Buffer.from(id);
  const full = random.isOneIn(4)
    ? (backend.jpegs?.large ?? Buffer.alloc(2 * MAX_MULTIPART_BYTES, id))
    : preview;
  photoBytes.set(lng, full);
  const photo = keptPhoto({ files: { kept: device.files.cache } }, { id, full, preview });
  const stored = await phone.tryAction(({ files }) =>
    Promise.all([photo.fileName, photo.previewFileName].map((name) => files.keep(name, name))),
  );
  return stored && { ...photo, lng, takenAt: new Date(device.clock.now()).toISOString() };
}

async function changeForm(run: SimulationRun, form: ReportForm): Promise<ReportForm | undefined> {
  const { random } = run;
  const status = random.isOneIn(3) ? random.pickItem(STATUSES) : form.status;
  const photos: DraftPhoto[] = form.photos
    .filter(() => !random.isOneIn(4))
    .map((photo) =>
      random.isOneIn(6) ? { ...photo, lat: 22 + random.nextInt(1000) / 2000 } : photo,
    );
  const needsPhoto = () => isIncident(status) && photos.length === 0;
  while (photos.length < MAX_PHOTOS && (needsPhoto() || random.isOneIn(3))) {
    const photo = await takePhoto(run, run.phone);
    if (!photo) return undefined;
    photos.push(photo);
  }
  const speciesId = random.isOneIn(12) ? UNKNOWN_SPECIES : null;
  return { ...form, status, photos, speciesId, notes: random.uuid() };
}

async function saveOrSubmit(run: SimulationRun, expected: ExpectedReport) {
  const { expectedReports, phone, random } = run;
  const form = await changeForm(run, expected.form);
  if (!form) return;

  const method = random.isOneIn(4) ? 'saveDraft' : 'submit';
  const viewerId = phone.getSession().user?.id ?? null;
  const taps = random.isOneIn(5) ? [1, 2] : [1];
  const outcome = await phone.tryAction(({ reports }) =>
    Promise.all(taps.map(() => reports[method](expected, form, expected.form))),
  );
  // After a kill, the user opens the app to see whether it was saved.
  const local = await phone.runAction(({ reports }) => reports.get(expected.id));
  const isSaved = local?.form.notes === form.notes;
  assert.ok(isSaved || !outcome, `lost: ${expected.refCode} was saved and is not on the phone`);
  if (!isSaved) return;

  expected.form = form;
  if (method === 'submit' || expected.submittedForms.length === 0) expected.ownerId ??= viewerId;
  if (method === 'submit') expected.submittedForms.push(form);
  expectedReports.set(expected.id, expected);
}

export async function createReport(run: SimulationRun) {
  const { clock, phone, random } = run;
  await saveOrSubmit(run, {
    ...(await phone.runAction(async ({ reports }) => reports.newIdentity())),
    ownerId: null,
    observedAt: clock.now(),
    form: sampleForm({ status: random.pickItem(STATUSES) }, phone.device.clock.now()),
    submittedForms: [],
    counts: [],
    updates: [],
    deleted: false,
  });
}

export async function editReport(run: SimulationRun) {
  const expected = pickRecentReport(run);
  if (expected) await saveOrSubmit(run, expected);
}

export async function editOnBothPhones(run: SimulationRun) {
  const { expectedReports, random, secondPhone } = run;
  if (!secondPhone || run.restoreBackup) return;
  if (!random.isOneIn(4)) await secondPhone.tryAction(({ reports }) => reports.refresh('all'));
  const local = random.pickItem(await secondPhone.runAction(({ reports }) => reports.list({})));
  const expected = expectedReports.get(local?.id);
  if (!expected) return;

  const count = String(expected.counts.length + 2);
  await secondPhone.tryAction(({ reports }) =>
    reports.submit(local, { ...local.form, count }, local.form),
  );
  const edited = await secondPhone.runAction(({ reports }) => reports.get(local.id));
  if (edited?.baseForm?.count === count) expected.counts.push(Number(count));
  // The first phone is now stale, and its edit must not undo this one.
  if (listVisibleReports(run).includes(expected)) await saveOrSubmit(run, expected);
}

export async function sendUpdate(run: SimulationRun) {
  const { random } = run;
  const [expected, phone] = [pickRecentReport(run), random.pickItem(run.phones)];
  if (!expected) return;
  const readReport = () => phone.runAction(({ reports }) => reports.get(expected.id));
  const local = await readReport();
  if (!local || !canSendUpdate(local)) return;

  const photo = random.isOneIn(3) && (await takePhoto(run, phone));
  const draft = {
    ...createUpdateDraft(random.uuid()),
    change: 'weaker' as const,
    photos: photo ? [photo] : [],
  };
  const outcome = await phone.tryAction(({ reports }) => reports.sendUpdate(expected.id, draft));
  const isSaved = JSON.stringify(await readReport()).includes(draft.id);
  assert.ok(isSaved || !outcome, `lost: an update of ${expected.refCode} is not on the phone`);
  if (isSaved) expected.updates.push({ ...draft, phone });
}

export async function deleteReport(run: SimulationRun) {
  const { phone } = run;
  const expected = pickRecentReport(run);
  if (!expected) return;
  const outcome = await phone.tryAction(({ reports }) => reports.remove(expected.id));
  expected.deleted =
    Boolean(outcome) || !(await phone.runAction(({ reports }) => reports.get(expected.id)));
}

export async function adoptReports({ expectedReports, phone }: SimulationRun) {
  const ownerless = await phone.runAction(({ reports }) => reports.listAwaitingOwner());
  const senderId = phone.getSenderId();
  await phone.tryAction(({ reports }) => reports.adopt(ownerless.map(({ id }) => id)));
  for (const { id } of ownerless) {
    const local = await phone.runAction(({ reports }) => reports.get(id));
    if (local?.ownerId) expectedReports.get(id)!.ownerId = senderId;
  }
}
