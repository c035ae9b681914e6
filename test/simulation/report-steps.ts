import assert from 'node:assert/strict';
import type { ReportForm } from '@tidecall/app/src/models/form/report-form';
import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { STATUSES, isIncident } from '@tidecall/core/reports/vocabulary';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import type { Voyage, Wish } from './voyage';

/** Passes the phone's own checks, and the server refuses it. */
export const UNKNOWN_SPECIES = 'loch-ness-monster';

export function wishesInView({ wishes, viewerId }: Voyage): Wish[] {
  return [...wishes.values()].filter(
    ({ deleted, ownerId }) => !deleted && (ownerId === null || ownerId === viewerId()),
  );
}

function reworked({ backend, device, dice }: Voyage, form: ReportForm): ReportForm {
  const status = dice.oneIn(3) ? dice.pick(STATUSES)! : form.status;
  const photos = form.photos
    .filter(() => !dice.oneIn(4))
    .map((photo) => (dice.oneIn(6) ? { ...photo, lat: 22 + dice.below(1000) / 2000 } : photo));
  const needsPhoto = () => isIncident(status) && photos.length === 0;
  while (photos.length < MAX_PHOTOS && (needsPhoto() || dice.oneIn(3))) {
    photos.push(keptPhoto(device, { id: dice.uuid(), full: backend.jpeg, preview: backend.jpeg }));
  }
  const speciesId = dice.oneIn(12) ? UNKNOWN_SPECIES : null;
  return { ...form, status, photos, speciesId, notes: dice.uuid() };
}

/** Takes the photos as the camera screen does. False if the app died before they were on a form. */
async function capture({ attempt, device }: Voyage, form: ReportForm, before: ReportForm) {
  const names = form.photos
    .filter(({ fileName }) => !before.photos.some((photo) => photo.fileName === fileName))
    .flatMap(({ fileName, previewFileName }) => [fileName, previewFileName]);
  for (const name of names) {
    device.files.cache.set(name, device.files.kept.get(name)!);
    device.files.kept.delete(name);
  }
  return attempt(({ files }) => Promise.all(names.map((name) => files.keep(name, name))));
}

async function enter(voyage: Voyage, wish: Wish) {
  const { ask, attempt, dice, wishes } = voyage;
  const form = reworked(voyage, wish.form);
  if (!(await capture(voyage, form, wish.form))) return;

  const submits = !dice.oneIn(4);
  const senderId = voyage.senderId();
  const taps = dice.oneIn(5) ? [1, 2] : [1];
  const confirmed = await attempt(({ reports }) =>
    Promise.all(
      taps.map(() => (submits ? reports.submit(wish, form) : reports.saveDraft(wish, form))),
    ),
  );
  // After a kill, the person opens the app to see whether it took.
  const shown = await ask(({ reports }) => reports.get(wish.id));
  const took = shown?.form.notes === form.notes;
  assert.ok(took || !confirmed, `lost: ${wish.refCode} was saved and is not on the phone`);
  if (!took) return;
  const claims = submits || wish.submitted.length === 0;
  wishes.set(wish.id, {
    ...wish,
    form,
    ownerId: wish.ownerId ?? (claims ? senderId : null),
    submitted: submits ? [...wish.submitted, form] : wish.submitted,
  });
}

export async function beginReport(voyage: Voyage) {
  const identity = await voyage.ask(async ({ reports }) => reports.newIdentity());
  const form = sampleForm({ status: voyage.dice.pick(STATUSES) }, voyage.clock.now());
  await enter(voyage, { ...identity, ownerId: null, form, submitted: [], deleted: false });
}

export async function editReport(voyage: Voyage) {
  const wish = voyage.dice.pick(wishesInView(voyage).slice(-3));
  if (wish) await enter(voyage, wish);
}

export async function deleteReport(voyage: Voyage) {
  const wish = voyage.dice.pick(wishesInView(voyage).slice(-3));
  if (!wish) return;
  const confirmed = await voyage.attempt(({ reports }) => reports.remove(wish.id));
  wish.deleted = Boolean(confirmed) || !(await voyage.ask(({ reports }) => reports.get(wish.id)));
}

export async function adoptReports({ ask, attempt, senderId, wishes }: Voyage) {
  const ids = (await ask(({ reports }) => reports.listAwaitingOwner())).map(({ id }) => id);
  const adopterId = senderId();
  await attempt(({ reports }) => reports.adopt(ids));
  for (const id of ids) {
    const shown = await ask(({ reports }) => reports.get(id));
    if (shown?.ownerId) wishes.get(id)!.ownerId = adopterId;
  }
}
