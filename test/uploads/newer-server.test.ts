import { randomUUID } from 'node:crypto';
import { parseLeniently } from '@tidecall/app/src/services/api/parse-leniently';
import { reportSchema } from '@tidecall/core/reports/answer-schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAnswered } from '../link/scripted-link';
import { sightingBody } from '../support/samples';
import { createScriptedClient } from './scripted-client';

const { api, link } = createScriptedClient();
const report = await api.submitReport(sightingBody());
const [content, profile] = await Promise.all([api.getContent(), api.getProfile()]);
const message = {
  id: randomUUID(),
  kind: 'message',
  text: 'Stay back',
  byName: null,
  at: report.receivedAt,
};

const respondWith = (body: object) => link.set(isAnswered(200, body));

function getChangedReport(changes: object) {
  respondWith({ ...report, ...changes });
  return api.getReport(report.id);
}

test('an unknown field is ignored', async () => {
  expect(await getChangedReport({ tide: 'ebb' })).toEqual(report);
});

test('an unknown value takes its fallback, and is kept for an edit to send back', async () => {
  expect(await getChangedReport({ activity: 'kayaking', gear: 'rope' })).toEqual({
    ...report,
    activity: 'other',
    isPartial: true,
    unknownValues: { activity: 'kayaking', gear: 'rope' },
  });
});

test('an entry of an unknown kind is dropped alone', async () => {
  const entries = [{ ...message, kind: 'poll' }, message];
  expect(await getChangedReport({ entries })).toMatchObject({
    entries: [message],
    isPartial: true,
  });
});

test('an unknown state reads as the last known one, and its history row is dropped', async () => {
  const history = [...report.history, { ...report.history[0], from: 'submitted', to: 'archived' }];
  expect(await getChangedReport({ state: 'archived', history })).toMatchObject({
    state: 'submitted',
    history: report.history,
  });
});

test('a report with an unknown status asks for a newer app', async () => {
  await expect(getChangedReport({ status: 'oiled' })).rejects.toMatchObject({
    code: 'app_outdated',
  });
});

test('a page names such a report and keeps the others', async () => {
  const identity = { id: randomUUID(), refCode: 'YBWNNMZP' };
  respondWith({ items: [{ ...report, ...identity, status: 'oiled' }, report], nextCursor: 'next' });
  expect(await api.listReports({ mine: true })).toEqual({
    items: [report],
    unreadable: [identity],
    nextCursor: 'next',
  });
});

test('an unknown role or language falls back', async () => {
  respondWith({ ...profile, role: 'vet', language: 'fil' });
  expect(await api.getProfile()).toEqual({ ...profile, role: 'reporter', language: 'en' });
});

test('an unreadable content record is dropped alone, with the references to it', async () => {
  const [first, ...others] = content.species;
  const seal = { ...first, id: 'seal', group: 'pinniped' };
  const referrer = { ...first, lookAlikeIds: [...first.lookAlikeIds, 'seal'] };
  respondWith({ ...content, species: [seal, referrer, ...others] });
  expect(await api.getContent()).toEqual({ ...content, unreadableIds: ['seal'] });
});

test('a hotline that also applies to an unknown status is kept', async () => {
  const contacts = content.contacts.map((contact) => ({
    ...contact,
    appliesTo: ['oiled', ...contact.appliesTo],
  }));
  respondWith({ ...content, contacts });
  expect((await api.getContent()).contacts).toEqual(content.contacts);
});

test('whatever surrounds the readable entries, exactly those are kept', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.jsonValue(), fc.constant(message))), (entries) => {
      const parsed = parseLeniently(reportSchema, { ...report, entries });
      expect(parsed?.value.entries).toEqual(entries.filter((entry) => entry === message));
    }),
    { seed: 1, numRuns: 50 },
  );
});
