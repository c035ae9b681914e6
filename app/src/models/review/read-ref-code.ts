import { REF_CODE_LENGTH, REF_CODE_PATTERN, tidyRefCode } from '@tidecall/core/reports/ref-code';

export type CodeReading =
  | { ok: true; refCode: string }
  | { ok: false; problem: 'too_short' | 'too_long' | 'bad_character' | 'several' };

// Strictest first, because a word such as "stranded" is also a valid code in lower case.
const EMBEDDED_CODE_PATTERNS = [
  /\b([A-Z\d]{8})\b/g,
  /\b(?=([A-Z\d]{4}[ -][A-Z\d]{4})\b)/g,
  /\b([a-z\d]{8})\b/gi,
  /\b(?=([a-z\d]{4}[ -][a-z\d]{4})\b)/gi,
];

/** Returns the distinct codes inside longer text, such as a pasted line of an alert. */
function findEmbeddedCodes(text: string): string[] {
  for (const pattern of EMBEDDED_CODE_PATTERNS) {
    const codes = [...text.normalize('NFKC').matchAll(pattern)]
      .map(([, match = '']) => tidyRefCode(match))
      .filter((code) => REF_CODE_PATTERN.test(code));
    if (codes.length > 0) return [...new Set(codes)];
  }
  return [];
}

/** Returns null for blank `text`. */
export function readRefCode(text: string): CodeReading | null {
  const typedCode = tidyRefCode(text);
  if (typedCode === '') return null;
  if (REF_CODE_PATTERN.test(typedCode)) return { ok: true, refCode: typedCode };

  const [refCode, ...otherCodes] = findEmbeddedCodes(text);
  if (otherCodes.length > 0) return { ok: false, problem: 'several' };
  if (refCode) return { ok: true, refCode };

  if (typedCode.length > REF_CODE_LENGTH) return { ok: false, problem: 'too_long' };
  const isValidPrefix = REF_CODE_PATTERN.test(typedCode.padEnd(REF_CODE_LENGTH, typedCode));
  return { ok: false, problem: isValidPrefix ? 'too_short' : 'bad_character' };
}
