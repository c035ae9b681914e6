import fc from 'fast-check';
import { expect, test } from 'vitest';
import { REF_CODE_PATTERN, makeRefCode, tidyRefCode } from './ref-code';

test('any bytes make eight characters that cannot be mistaken for others', () => {
  const readable = fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
    const code = makeRefCode(() => bytes);
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    expect(code).not.toMatch(/[OIL]/);
    expect(code).toMatch(REF_CODE_PATTERN);
  });
  fc.assert(readable, { seed: 1823 });
});

test.each(['k7m2 x9pq', ' K7M2-X9PQ\n', 'Ｋ７Ｍ２　Ｘ９ＰＱ', 'K7M2–X9PQ'])(
  '%j is tidied',
  (typed) => {
    expect(tidyRefCode(typed)).toBe('K7M2X9PQ');
  },
);
