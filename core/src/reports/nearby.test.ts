import { expect, test } from 'vitest';
import { selectNearbyIds } from './nearby';

const buildIds = (prefix: string, length: number) =>
  Array.from({ length }, (_, index) => `${prefix}-${index}`);

test.each([
  [49, 30, 49, 1],
  [50, 3, 47, 3],
  [80, 80, 25, 25],
  [80, 0, 50, 0],
])(
  'of %i linked and %i unlinked reports, %i and %i are listed',
  (linkedCount, unlinkedCount, expectedLinkedCount, expectedUnlinkedCount) => {
    const linkedIds = ['subject', ...buildIds('linked', linkedCount)];
    const rankedIds = [...linkedIds, ...buildIds('unlinked', unlinkedCount)];
    expect(selectNearbyIds('subject', linkedIds, rankedIds)).toEqual([
      ...Array.from({ length: expectedLinkedCount }, () => expect.stringMatching(/^linked/)),
      ...buildIds('unlinked', expectedUnlinkedCount),
    ]);
  },
);

test('a truncated list keeps the lead and the newest linked reports', () => {
  const linkedIds = buildIds('linked', 80);
  expect(selectNearbyIds('linked-5', linkedIds, [])).toEqual(['linked-0', ...linkedIds.slice(-49)]);
});
