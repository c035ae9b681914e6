import {
  createUpdateDraft,
  listUpdateChoices,
  toUpdateRequest,
} from '@tidecall/app/src/models/form/update-form';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { keptPhoto } from '../support/sample-forms';

describe('listUpdateChoices', () => {
  it.each([
    [
      'entangled',
      'sea',
      true,
      'no_change weaker seems_dead swam_off moved lost_sight must_leave help_arrived',
    ],
    [
      'live_stranded',
      'shore',
      true,
      'no_change weaker seems_dead swam_off moved must_leave help_arrived',
    ],
    ['dead', 'sea', true, 'no_change moved lost_sight must_leave help_arrived'],
    ['dead', 'shore', true, 'no_change moved must_leave help_arrived'],
    ['sighting', 'sea', false, 'no_change seems_dead swam_off moved lost_sight'],
  ])('fits %s, %s', (status, setting, needsResponse, expected) => {
    expect(listUpdateChoices({ status, setting, needsResponse, hasMoved: false })).toEqual(
      expected.split(' '),
    );
  });

  it('offers "Lost sight of it" on shore once the animal has moved', () => {
    const situation = { status: 'dead', setting: 'shore', needsResponse: true, hasMoved: true };
    expect(listUpdateChoices(situation)).toContain('lost_sight');
  });
});

describe('toUpdateRequest', () => {
  const context = { now: new Date(), reportPosition: { lat: 22.2, lng: 114.1 } };
  const draft = { ...createUpdateDraft(randomUUID()), change: 'weaker' };
  const photo = { ...keptPhoto({ files: { kept: new Map() } }), lat: null, lng: null };

  it('needs only a change', () => {
    expect(toUpdateRequest(draft, context).request).toMatchObject({
      id: draft.id,
      change: 'weaker',
      observedAt: context.now.toISOString(),
      text: null,
      lat: null,
    });
  });

  it.each([
    ['change', { change: null }],
    ['text', { text: '豚'.repeat(1001) }],
  ])('names the invalid field: %s', (field, changes) => {
    expect(Object.keys(toUpdateRequest({ ...draft, ...changes }, context).problems)).toEqual([
      field,
    ]);
  });

  it.each([
    ['the update', { lat: 22.3, lng: 114.2, accuracyM: 8 }, 22.3],
    ['the report', null, 22.2],
  ])('stamps a photo without GPS with the position of %s, as an estimate', (_, position, lat) => {
    const { request } = toUpdateRequest({ ...draft, position, photos: [photo] }, context);
    expect(request.photos).toMatchObject([{ lat, locationEstimated: true }]);
  });
});
