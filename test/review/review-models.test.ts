import {
  createCase,
  findLatestComment,
  getCasePosition,
  groupIntoCases,
  listTracks,
  planLinks,
} from '@tidecall/app/src/models/review/animal-case';
import { getAlertKey, listBannerReports } from '@tidecall/app/src/models/review/banner-alerts';
import { summariseBySpecies } from '@tidecall/app/src/models/review/species-summary';
import { buildTimeline } from '@tidecall/app/src/models/review/timeline';
import { EMPTY_FINDINGS } from '@tidecall/core/reports/findings';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildUpdateBody, incidentBody } from '../support/samples';

const atMinute = (minute: number) => new Date(Date.UTC(2027, 0, 7, 6, minute)).toISOString();

const buildReport = (changes = {}) => ({
  ...incidentBody({ observedAt: atMinute(0) }),
  state: 'submitted',
  receivedAt: atMinute(1),
  history: [],
  edits: [],
  entries: [],
  findings: EMPTY_FINDINGS,
  leadId: null,
  linkedCount: 0,
  needsResponse: true,
  ...changes,
});
const buildUpdate = (minute: number, changes = {}) => ({
  ...buildUpdateBody({ observedAt: atMinute(minute) }),
  at: atMinute(minute),
  ...changes,
});
const buildMessage = (minute: number, text: string) => ({
  id: text,
  kind: 'message',
  at: atMinute(minute),
  text,
});
const buildStep = (minute: number, to: string, skipped = false) => ({
  id: to,
  to,
  skipped,
  at: atMinute(minute),
  note: null,
});
const listIds = (items) => items.map(({ id }) => id);

describe('buildTimeline', () => {
  test('merges states, edits, updates and messages by time', () => {
    const report = buildReport({
      history: [buildStep(3, 'acknowledged'), buildStep(6, 'responded')],
      edits: [{ revision: 2, at: atMinute(2) }],
      entries: [buildUpdate(4), buildMessage(5, 'On our way')],
    });
    expect(
      buildTimeline(report)
        .map(({ kind }) => kind)
        .join(),
    ).toBe('received,edit,state,update,message,state');
  });

  test('omits skipped steps', () => {
    const history = [
      buildStep(2, 'acknowledged', true),
      buildStep(2, 'responded', true),
      buildStep(2, 'closed'),
    ];
    expect(listIds(buildTimeline(buildReport({ history })))).toEqual(['received', 'closed']);
  });

  test('puts an update that waited offline at the time it was made', () => {
    const update = buildUpdate(5, { at: atMinute(40) });
    const report = buildReport({ entries: [buildMessage(10, 'message'), update] });
    expect(listIds(buildTimeline(report))).toEqual(['received', update.id, 'message']);
  });

  test('keeps updates in their order whatever the phone clock said', () => {
    const minutes = fc.array(fc.integer({ min: -600, max: 600 }), { maxLength: 8 });
    fc.assert(
      fc.property(minutes, (observedMinutes) => {
        const entries = observedMinutes.map((minute, index) =>
          buildUpdate(minute, { at: atMinute(2 + index) }),
        );
        const updates = buildTimeline(buildReport({ entries })).filter(
          ({ kind }) => kind === 'update',
        );
        expect(listIds(updates)).toEqual(listIds(entries));
      }),
      { seed: 1 },
    );
  });

  test('shows a local update as unsent only while the server lacks it', () => {
    const [sent, unsent] = [buildUpdate(2), buildUpdate(3)];
    const localUpdates = [sent, unsent].map((update) => ({ update, photos: [] }));
    expect(buildTimeline(buildReport({ entries: [sent] }), localUpdates).slice(1)).toMatchObject([
      { id: sent.id, receivedAt: sent.at },
      { id: unsent.id, receivedAt: null },
    ]);
  });
});

describe('a case', () => {
  const lead = buildReport({
    status: 'dead',
    lat: 22.1,
    entries: [buildUpdate(30, { lat: 22.3, lng: 114 })],
  });
  const follower = buildReport({
    status: 'dead',
    lat: 22.2,
    observedAt: atMinute(20),
    leadId: lead.id,
  });

  test('groups linked reports at the index of the first, represented by the lead', () => {
    const unlinked = buildReport();
    expect(groupIntoCases([follower, unlinked, lead]).map(({ report }) => report)).toEqual([
      lead,
      unlinked,
    ]);
  });

  test('is represented by a linked report that was corrected to a live animal', () => {
    const correction = buildUpdate(25, {
      change: 'correction',
      correctedFields: { status: 'injured' },
    });
    const corrected = { ...follower, entries: [correction] };
    expect(groupIntoCases([lead, corrected])[0].report).toBe(corrected);
  });

  test('has one track through its reports and updates', () => {
    expect(listTracks(groupIntoCases([follower, lead, buildReport()]))).toMatchObject([
      { points: [{ lat: 22.1 }, { lat: 22.2 }, { lat: 22.3 }] },
    ]);
  });

  test('is at the position that any of its reporters gave last', () => {
    expect(getCasePosition(createCase(follower, [lead])).lat).toBe(22.3);
  });

  test('ignores a correction when finding the latest comment', () => {
    const entries = [buildMessage(2, 'On our way'), buildUpdate(3, { change: 'correction' })];
    expect(findLatestComment(createCase(buildReport({ entries })))).toEqual({
      kind: 'message',
      text: 'On our way',
    });
  });
});

test.each([
  ['has findings', { findings: { ...EMPTY_FINDINGS, count: 1 } }],
  ['is further on', { state: 'responded' }],
  ['has linked reports', { linkedCount: 3 }],
  ['arrived first', { receivedAt: atMinute(0) }],
])('planLinks makes the case that %s the lead', (_reason, changes) => {
  const [current, selected] = [buildReport(), buildReport(changes)];
  expect(planLinks(createCase(current), [createCase(selected)])).toEqual([
    { reportId: current.id, leadId: selected.id },
  ]);
});

describe('summariseBySpecies', () => {
  const summaries = summariseBySpecies([
    { month: '2027-01', group: 'cetacean', speciesId: null, sightings: 50, incidents: 0 },
    { month: '2027-01', group: 'turtle', speciesId: 'chelonia-mydas', sightings: 1, incidents: 0 },
    {
      month: '2027-01',
      group: 'cetacean',
      speciesId: 'sousa-chinensis',
      sightings: 4,
      incidents: 1,
    },
    {
      month: '2027-12',
      group: 'cetacean',
      speciesId: 'sousa-chinensis',
      sightings: 2,
      incidents: 0,
    },
  ]);

  test('puts the most reported species first, and unidentified animals last', () => {
    expect(listIds(summaries)).toEqual(['sousa-chinensis', 'chelonia-mydas', 'cetacean']);
  });

  test('gives all twelve months', () => {
    expect(summaries[0].months.map(({ sightings }) => sightings)).toEqual([
      4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
    ]);
  });
});

describe('the banner', () => {
  const buildUpdatedReport = (updateMinute: number) =>
    buildReport({
      state: 'acknowledged',
      history: [buildStep(5, 'acknowledged')],
      entries: [buildUpdate(updateMinute)],
    });

  test('puts an update on a live animal ahead of a new carcass', () => {
    const [carcass, updated] = [buildReport({ status: 'dead' }), buildUpdatedReport(6)];
    expect(listBannerReports([carcass], [updated])).toEqual([updated, carcass]);
  });

  test('omits an update that arrived before the latest step', () => {
    expect(listBannerReports([], [buildUpdatedReport(4)])).toEqual([]);
  });

  test('has a new key after an update', () => {
    const report = buildReport();
    expect(getAlertKey({ ...report, entries: [buildUpdate(2)] })).not.toBe(getAlertKey(report));
  });

  test('keeps its key after a message', () => {
    const report = buildReport();
    const entries = [buildMessage(2, 'On our way')];
    expect(getAlertKey({ ...report, entries })).toBe(getAlertKey(report));
  });
});
