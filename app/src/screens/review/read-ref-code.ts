import { REF_CODE_LENGTH, REF_CODE_PATTERN, tidyRefCode } from '@tidecall/core/reports/ref-code';

export type CodeReading =
  | { ok: true; refCode: string }
  | { ok: false; problem: 'too_short' | 'too_long' | 'bad_character' };

/** Null when nothing has been typed. */
export function readRefCode(text: string): CodeReading | null {
  const refCode = tidyRefCode(text);
  if (refCode === '') return null;
  if (refCode.length > REF_CODE_LENGTH) return { ok: false, problem: 'too_long' };
  if (REF_CODE_PATTERN.test(refCode)) return { ok: true, refCode };
  const couldBeFinished = REF_CODE_PATTERN.test(refCode.padEnd(REF_CODE_LENGTH, refCode));
  return { ok: false, problem: couldBeFinished ? 'too_short' : 'bad_character' };
}
