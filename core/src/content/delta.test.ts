import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CONTENT } from './bundled';
import { contentCursor } from './cursor';
import {
  EMPTY_DELTA,
  applyDelta,
  carryOver,
  deltaBetween,
  inReadingOrder,
  touchedIds,
} from './delta';

const someOf = (records) =>
  fc
    .tuple(fc.shuffledSubarray(records.slice(0, 3)), fc.nat(1))
    .map(([chosen, order]) => chosen.map((record) => ({ ...record, order })));
const contents = fc.record({
  species: someOf(BUNDLED_CONTENT.species),
  tips: someOf(BUNDLED_CONTENT.tips),
  contacts: fc.subarray(BUNDLED_CONTENT.contacts),
  operator: fc.constantFrom(null, { email: 'a@example.org' }, { email: 'b@example.org' }),
  retiredSpecies: fc.shuffledSubarray(BUNDLED_CONTENT.species.slice(3, 5)),
});

describe('a delta', () => {
  it('turns any content into any other, and is empty just when their cursors agree', () => {
    fc.assert(
      fc.property(contents, contents, (before, after) => {
        const delta = deltaBetween(before, after);
        expect(applyDelta(before, delta)).toEqual(inReadingOrder(after));
        expect(applyDelta(after, delta)).toEqual(inReadingOrder(after));
        const isEmpty = JSON.stringify(delta) === JSON.stringify(EMPTY_DELTA);
        expect(contentCursor(before) === contentCursor(after)).toBe(isEmpty);
      }),
      { seed: 1823 },
    );
  });

  it('sees no change in the order of records or of their fields', () => {
    const tips = BUNDLED_CONTENT.tips.map((tip) =>
      Object.fromEntries(Object.entries(tip).reverse()),
    );
    const shuffled = { ...BUNDLED_CONTENT, tips: tips.reverse() };
    expect(touchedIds(deltaBetween(BUNDLED_CONTENT, shuffled))).toEqual([]);
    expect(contentCursor(shuffled)).toBe(contentCursor(BUNDLED_CONTENT));
  });

  it('leaves no link to a species that it removes from a later bundle', () => {
    const { species } = carryOver({ ...EMPTY_DELTA, removed: ['chelonia-mydas'] }, BUNDLED_CONTENT);
    expect(JSON.stringify(species)).not.toContain('chelonia-mydas');
  });
});
