import { findNames } from './find-names';
import { findKnownPhone, findPhones } from './find-phones';
import { findMatches, type TextRange } from './text-ranges';

const REDACTION_MARK = '[…]';

export interface PersonalDetails {
  names: string[];
  /** In E.164. These are removed however their digits are grouped. */
  phones: string[];
}

const LOCAL_PART = String.raw`[\p{sc=Latin}\d][\p{sc=Latin}\d_.+'-]{0,63}`;
const DOMAIN = String.raw`@(?:[\p{sc=Latin}\d-]+\.)+[a-z]{2,}`;
// With a stray space or a Chinese full stop, only a common top-level domain tells it from prose.
const MISTYPED_DOMAIN = String.raw` ?@ ?(?:[a-z\d-]+[.。])+(?:com|net|org|edu|gov|hk|cn|mo)\b`;
const EMAIL_PATTERNS = [DOMAIN, MISTYPED_DOMAIN].map(
  (domain) => new RegExp(LOCAL_PART + domain, 'giu'),
);

const CHINESE_DIGITS = '零一二三四五六七八九';

/** Folds spaces, full-width forms and runs of Chinese digits to ASCII. No index changes. */
function foldText(text: string): string {
  return text
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000\uFF01-\uFF5E]/g, (character) =>
      character.normalize('NFKC'),
    )
    .replace(new RegExp(`[${CHINESE_DIGITS}]{4,}`, 'g'), (run) =>
      [...run].map((digit) => CHINESE_DIGITS.indexOf(digit)).join(''),
    );
}

function findEmails(text: string): TextRange[] {
  return EMAIL_PATTERNS.flatMap((pattern) => findMatches(text, pattern));
}

function findPersonalDetails(text: string, { names, phones }: PersonalDetails): TextRange[] {
  return [
    ...[...new Set(phones)].filter(Boolean).flatMap((phone) => findKnownPhone(text, phone)),
    ...[...new Set(names)].flatMap((name) => findNames(text, foldText(name))),
  ];
}

function redactRanges(text: string, ranges: TextRange[]): string {
  let redactedText = '';
  let index = 0;
  for (const { start, end } of ranges.toSorted((first, second) => first.start - second.start)) {
    if (start >= index) redactedText += text.slice(index, start) + REDACTION_MARK;
    index = Math.max(index, end);
  }
  return redactedText + text.slice(index);
}

/** Replaces phone numbers, e-mail addresses and each of `details.names` as a whole. */
export function redactText(text: string, details: PersonalDetails): string {
  if (text === '') return text;
  const foldedText = foldText(text);
  return redactRanges(text, [
    ...findEmails(foldedText),
    ...findPhones(foldedText),
    ...findPersonalDetails(foldedText, details),
  ]);
}

/** Replaces only `details` and `email`. Other people's numbers and addresses stay. */
export function redactPerson(text: string, details: PersonalDetails, email: string | null): string {
  const foldedText = foldText(text);
  const emailRanges = findEmails(foldedText).filter(
    ({ start, end }) => foldedText.slice(start, end).toLowerCase() === email,
  );
  return redactRanges(text, [...emailRanges, ...findPersonalDetails(foldedText, details)]);
}
