import * as v from 'valibot';
import { expect, test } from 'vitest';
import { parseLeniently } from './parse-leniently';

const schema = v.object({ items: v.array(v.object({ id: v.string() })) });

test('an array in place of the root object is unreadable', () => {
  expect(parseLeniently(schema, [])).toBeNull();
});

test('an array in place of an item is dropped', () => {
  expect(parseLeniently(schema, { items: [[], { id: 'a' }] })).toEqual({
    value: { items: [{ id: 'a' }] },
    isPartial: true,
  });
});
