import assert from 'node:assert/strict';
import type { DraftPhoto } from '@tidecall/app/src/models/form/report-form';
import { getStoredLevel } from '@tidecall/app/src/models/report/local-photos';
import type { LocalReport } from '@tidecall/app/src/models/report/stored-report';
import { getSyncStatus } from '@tidecall/app/src/models/report/sync-status';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import {
  applyCorrections,
  listAllPhotos,
  listUpdates,
} from '@tidecall/core/reports/current-report';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS } from '@tidecall/core/time';
import { UNKNOWN_SPECIES } from './report-steps';
import type { SimulatedPhone } from './simulated-phone';
import { listVisibleReports, type ExpectedReport, type SimulationRun } from './simulation-run';

const MAX_TIME_ERROR_MS = 3 * MINUTE_MS;

const listRefCodes = (reports: { refCode: string }[]) =>
  reports.map(({ refCode }) => refCode).sort();
const listFileNames = (sources: { photos: DraftPhoto[] }[]) =>
  sources.flatMap(({ photos }) =>
    photos.flatMap((photo) => [photo.fileName, photo.previewFileName]),
  );

async function listLocalReports(run: SimulationRun, phone: SimulatedPhone) {
  const reports = await phone.runAction((engine) => engine.reports.list({}));
  return reports.filter(({ id }) => !run.untrackedIds.has(id));
}

/** What must hold after every step, whatever the link is doing. */
export async function checkInvariants(run: SimulationRun) {
  const { backend, counts, phone } = run;
  const earlierServerIds = (await backend.listReports()).map(({ id }) => id);
  const localReports = await listLocalReports(run, phone);
  assert.deepEqual(
    listRefCodes(localReports),
    listRefCodes(listVisibleReports(run)),
    'lost, revived or leaked on the phone',
  );
  if (counts.restores > 0) return;

  assert.ok(counts.endedSessions > 0 || !phone.getSession().expired, 'signed out for no reason');
  const serverReports = await backend.listReports();
  for (const report of localReports) {
    const { id, refCode, server } = report;
    const serverReport = serverReports.find((each) => each.id === id);
    assert.ok(!server || serverReport, `untrue: ${refCode} shows as received`);
    for (const photo of serverReport?.photos ?? []) {
      const isTrue = photo.stored === 'full' || getStoredLevel(report, photo.id) !== 'full';
      assert.ok(isTrue, `untrue: a photo of ${refCode} shows as sent`);
    }
    const showsAsUnsent = getSyncStatus(report, phone.getSession()).mayHaveArrived === false;
    assert.ok(
      server || !showsAsUnsent || !earlierServerIds.includes(id),
      `untrue: ${refCode} has arrived and shows as never sent`,
    );
  }
}

/** What the signed-in user must see once the queues are empty. */
export async function checkAccount(run: SimulationRun) {
  const localReports = await listLocalReports(run, run.phone);
  const serverReports = await run.backend.listReports();
  for (const expected of listVisibleReports(run)) {
    const { id, refCode, submittedForms } = expected;
    const local = localReports.find((report) => report.id === id)!;
    assert.equal(local.form.notes, expected.form.notes, `lost: what was typed in ${refCode}`);
    if (submittedForms.length === 0) continue;

    const serverReport = serverReports.find((report) => report.id === id);
    const isRefused = submittedForms.at(-1)!.speciesId === UNKNOWN_SPECIES;
    if (!serverReport) {
      assert.ok(isRefused && local.refusal, `lost: ${refCode} never arrived`);
      continue;
    }
    checkRecord(expected, local, serverReport, isRefused);
    checkUpdates(run, expected, serverReport);
    checkPhotos(run, expected, serverReport, isRefused);
  }
}

function checkRecord(expected: ExpectedReport, local: LocalReport, report: Report, isRefused) {
  const { refCode, submittedForms } = expected;
  const { count, notes, state, ...storedFields } = applyCorrections(report);
  // A time correction is part of the pending edit, so it waits for as long as that is refused.
  const { observedAt, timeEstimated } = {
    ...storedFields,
    ...(isRefused && local.pending?.changedFields),
  };
  assert.equal(notes === submittedForms.at(-1)!.notes, !isRefused, `edit dropped: ${refCode}`);
  assert.equal(count, expected.counts.at(-1) ?? 1, `edit undone: the count of ${refCode}`);
  const timeErrorMs = Math.abs(Date.parse(observedAt) - expected.observedAt);
  assert.ok(timeEstimated || timeErrorMs < MAX_TIME_ERROR_MS, `misdated: ${refCode}`);
  assert.equal(local.server?.state, state, `untrue: the state of ${refCode}`);
}

function checkUpdates({ phones }: SimulationRun, expected: ExpectedReport, report: Report) {
  const updates = listUpdates(report).filter(({ change }) => change !== 'correction');
  const message = `lost, doubled or reordered: an update of ${expected.refCode}`;
  assert.equal(updates.length, expected.updates.length, message);
  for (const phone of phones) {
    const expectedIds = expected.updates.filter((each) => each.phone === phone).map(({ id }) => id);
    const ids = updates.map(({ id }) => id).filter((id) => expectedIds.includes(id));
    assert.deepEqual(ids, expectedIds, message);
  }
}

function checkPhotos(run: SimulationRun, expected: ExpectedReport, report: Report, isRefused) {
  const { refCode, submittedForms, updates } = expected;
  const appliedIndex = submittedForms.findIndex(
    ({ notes }) => notes === applyCorrections(report).notes,
  );
  const [appliedForm, ...refusedForms] = submittedForms.slice(appliedIndex);
  // A photo that a refused edit removed or re-stamped may be withheld until that edit is fixed.
  const keptPhotos = appliedForm.photos.filter((photo) =>
    refusedForms.every(({ photos }) => photos.includes(photo)),
  );
  for (const { lng } of [...keptPhotos, ...updates.flatMap(({ photos }) => photos)]) {
    const photo = listAllPhotos(report).find((each) => each.lng === lng && each.stored === 'full');
    assert.ok(photo, `lost: a photo of ${refCode}`);
    const [bytes, expectedBytes] = [run.backend.readFullPhoto?.(photo), run.photoBytes.get(lng)!];
    assert.ok(
      !bytes || Buffer.compare(bytes, expectedBytes) === 0,
      `corrupt: a photo of ${refCode}`,
    );
  }
  if (isRefused) return;

  // A restore can undo an acknowledgement. A photo that a correction withdrew then stays listed.
  const hasCorrection = listUpdates(report).some(({ change }) => change === 'correction');
  assert.ok(report.state !== 'queued' || hasCorrection, `stuck: ${refCode} is still queued`);
  // A correction neither removes nor re-stamps a photo that the team has.
  if (isAcknowledged(report.state) || run.counts.restores > 0) return;
  const listStamps = (photos) => photos.map(({ lng, lat }) => `${lng} ${lat}`).sort();
  assert.deepEqual(listStamps(report.photos), listStamps(keptPhotos), `wrong photos: ${refCode}`);
}

export async function checkSecondPhone(run: SimulationRun) {
  if (!run.secondPhone) return;
  const ownerId = run.secondPhone.getSenderId();
  const summarise = (report) => [report.id, report.revision, report.entries.length].join();
  const localReports = await listLocalReports(run, run.secondPhone);
  const serverReports = (await run.backend.listReports()).filter(
    ({ id, userId }) => userId === ownerId && !run.untrackedIds.has(id),
  );
  assert.deepEqual(
    localReports.map(({ server }) => server && summarise(server)).sort(),
    serverReports.map(summarise).sort(),
    'untrue: the second phone differs from the server',
  );
}

export async function checkServer({
  backend,
  counts,
  expectedReports,
  untrackedIds,
}: SimulationRun) {
  for (const report of await backend.listReports()) {
    const { id, refCode, userId, state, status } = report;
    if (untrackedIds.has(id)) continue;
    const expected = expectedReports.get(id);
    assert.ok(expected?.submittedForms.length, `doubled: nobody submitted ${refCode}`);
    if (expected.deleted) {
      assert.ok(isAcknowledged(state) && userId === null, `revived: ${refCode} was deleted`);
      continue;
    }
    assert.equal(userId, expected.ownerId, `leaked: ${refCode} was sent as someone else's`);
    const alertCount = await backend.countAlerts(report);
    const needsAlert = isIncident(status) && !isAcknowledged(state);
    assert.ok(alertCount > 0 || !needsAlert, `lost: the alert for ${refCode}`);
    // The extra one is a correction of the time.
    const maxAlertCount =
      expected.submittedForms.length + expected.counts.length + expected.updates.length + 1;
    assert.ok(
      alertCount <= maxAlertCount || counts.restores > 0,
      `doubled: an alert for ${refCode}`,
    );
  }
}

export async function checkFiles({ backend, expectedReports, phone }: SimulationRun) {
  const appliedNotes = (await backend.listReports()).map((each) => applyCorrections(each).notes);
  const requiredNames: string[] = [];
  const allowedNames: string[] = [];
  for (const { deleted, form, submittedForms, updates } of expectedReports.values()) {
    if (deleted) continue;
    requiredNames.push(...listFileNames([form, ...updates.filter((each) => each.phone === phone)]));
    // If the last edit was refused, the server may list the photos of any earlier one.
    const isApplied = appliedNotes.includes(submittedForms.at(-1)?.notes);
    allowedNames.push(...listFileNames(submittedForms.slice(isApplied ? -1 : 0)));
  }
  const keptNames = [...phone.device.files.kept.keys()];
  for (const name of requiredNames) assert.ok(keptNames.includes(name), `lost: the file ${name}`);
  for (const name of keptNames) {
    assert.ok([...requiredNames, ...allowedNames].includes(name), `orphan file: ${name}`);
  }
}
