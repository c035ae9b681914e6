import assert from 'node:assert/strict';
import type { ReportForm } from '@tidecall/app/src/models/form/report-form';
import type { LocalReport } from '@tidecall/app/src/models/report/stored-report';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { UNKNOWN_SPECIES, wishesInView } from './report-steps';
import type { Voyage, Wish } from './voyage';

const listAll = ({ ask }: Voyage) => ask(({ reports }) => reports.list({ limit: 1000 }));
const codes = (reports: { refCode: string }[]) => reports.map(({ refCode }) => refCode).sort();
const filesOf = (forms: ReportForm[]) =>
  forms.flatMap(({ photos }) => photos.flatMap((photo) => [photo.fileName, photo.previewFileName]));

/** What must hold at every moment, whatever the link is doing. */
export async function checkAtSea(voyage: Voyage) {
  const shown = await listAll(voyage);
  assert.deepEqual(
    codes(shown),
    codes(wishesInView(voyage)),
    'lost, revived or leaked on the phone',
  );
  const held = await voyage.backend.reports();
  for (const { id, refCode, server } of shown) {
    assert.ok(
      !server || held.some((report) => report.id === id),
      `untrue: ${refCode} shows as received`,
    );
  }
}

/** What the person signed in must see once the link has healed. */
export async function checkAccount(voyage: Voyage) {
  const [shown, held] = [await listAll(voyage), await voyage.backend.reports()];
  for (const wish of wishesInView(voyage)) {
    const local = shown.find(({ id }) => id === wish.id);
    assert.equal(local?.form.notes, wish.form.notes, `lost: what was typed in ${wish.refCode}`);
    if (wish.submitted.length > 0)
      checkDelivered(
        wish,
        local!,
        held.find(({ id }) => id === wish.id),
      );
  }
}

function checkDelivered(
  { refCode, submitted }: Wish,
  local: LocalReport,
  held: Report | undefined,
) {
  const last = submitted.at(-1)!;
  const isRefused =
    last.speciesId === UNKNOWN_SPECIES && local.refusal?.speciesId === 'unknown_species';
  if (!held) return assert.ok(isRefused, `lost: ${refCode} never arrived`);

  const isTooLate = isAcknowledged(held.state) && local.lateEdit?.notes === last.notes;
  assert.equal(held.notes === last.notes, !isRefused && !isTooLate, `edit dropped: ${refCode}`);
  const applied = submitted.find(({ notes }) => notes === held.notes);
  assert.deepEqual(
    held.photos.map(({ lat, stored }) => [lat, stored]),
    applied?.photos.map(({ lat }) => [lat, 'full']),
    `lost: a photo of ${refCode}`,
  );
  assert.notEqual(held.state, 'queued', `stuck: ${refCode} is still queued`);
  assert.equal(local.server?.state, held.state, `untrue: the state of ${refCode}`);
}

export async function checkServer({ backend, wishes }: Voyage) {
  for (const report of await backend.reports()) {
    const { id, refCode, userId, state, status } = report;
    const wish = wishes.get(id);
    assert.ok(wish?.submitted.length, `doubled: nobody submitted ${refCode}`);
    if (wish.deleted) {
      assert.ok(isAcknowledged(state) && userId === null, `revived: ${refCode} was deleted`);
      continue;
    }
    assert.equal(userId, wish.ownerId, `leaked: ${refCode} went as someone else's`);
    const alerts = await backend.alertCount(report);
    assert.ok(
      alerts > 0 || !isIncident(status) || isAcknowledged(state),
      `lost: the alert for ${refCode}`,
    );
    assert.ok(alerts <= wish.submitted.length, `doubled: the alert for ${refCode}`);
  }
}

export async function checkFiles({ backend, device, wishes }: Voyage) {
  const held = await backend.reports();
  const living = [...wishes.values()].filter(({ deleted }) => !deleted);
  // Where the last edit was not applied, the server may list the photos of any earlier one.
  const mayNeed = living.flatMap(({ form, submitted }) => {
    const isApplied = held.some(({ notes }) => notes === submitted.at(-1)?.notes);
    return filesOf([form, ...submitted.slice(isApplied ? -1 : 0)]);
  });
  for (const name of filesOf(living.map(({ form }) => form))) {
    assert.ok(device.files.kept.has(name), `lost: the file ${name}`);
  }
  for (const name of device.files.kept.keys())
    assert.ok(mayNeed.includes(name), `orphan file: ${name}`);
}
