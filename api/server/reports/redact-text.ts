import { parsePhone } from '@tidecall/core/phone';

const REDACTION_MARK = '[…]';

export interface PersonalDetails {
  names: string[];
  /** In E.164. These are removed however their digits are grouped. */
  phones: string[];
}

interface TextRange {
  start: number;
  end: number;
}

const EMAIL = /[\p{sc=Latin}\d][\p{sc=Latin}\d_.+'-]{0,63}@(?:[\p{sc=Latin}\d-]+\.)+[a-z]{2,}/giu;

const SEPARATOR = String.raw`[ ().\-/·・\u200B-\u2015\u2212]{0,3}`;
// Neither end of a phone number touches another digit or the other half of a decimal.
const NUMBER_START = String.raw`(?<!\d\.?)`;
const NUMBER_END = String.raw`(?!\.?\d)`;
const INTERNATIONAL_PREFIX = String.raw`(?:\+ ?|001? ?)`;
const OPEN_BRACKET = String.raw`(?:\((?=[+\d]{1,6}\)))?`;
const REGIONAL_PREFIX = `(?:${OPEN_BRACKET}${INTERNATIONAL_PREFIX}?(?:85[23]|86)${SEPARATOR})?`;

const INTERNATIONAL_PHONE = new RegExp(
  String.raw`${NUMBER_START}${OPEN_BRACKET}(?:\+ ?|00)[1-9](?:${SEPARATOR}\d){6,15}`,
  'g',
);
/** Eight digits for Hong Kong and Macau, or a mainland mobile's eleven. */
const REGIONAL_PHONE = new RegExp(
  String.raw`${NUMBER_START}${REGIONAL_PREFIX}(?:1[3-9]\d${SEPARATOR}\d|[2-9])\d{3}${SEPARATOR}\d{4}${NUMBER_END}`,
  'g',
);
const TRUNK_PREFIXED = String.raw`0[1-9](?:\d{1,2}[ -]\d{3,4}[ -]?\d{4}|\d{2,3} \d{3} ?\d{3})`;
const NORTH_AMERICAN = String.raw`(?:\([2-9]\d\d\) ?|[2-9]\d\d-)[2-9]\d\d[ -]\d{4}`;
/** A number from elsewhere, with no country code. Only its grouping tells it from a tag number. */
const NATIONAL_PHONE = new RegExp(
  `${NUMBER_START}(?:${TRUNK_PREFIXED}|${NORTH_AMERICAN})${NUMBER_END}`,
  'g',
);
/** As in "0730 0800 0915", which is grouped like a mainland landline number. */
const TIME_LIST = /^(?:[0-2]\d[0-5]\d[ -]?){3}$/;
/** Eight digits that could be dialled, but that a note means as something else. */
const NON_PHONE_PATTERNS = {
  date: /^(?:20\d\d[ -]?[01]\d[0-3]\d|[0-3]\d[01]\d20\d\d)/,
  yearRange: /^20\d\d ?[-–/] ?20\d\d/,
  timeRange: /^2[0-3][0-5]\d ?[-–] ?[0-2]\d[0-5][05]/,
  roundRange: /^\d[05]00 ?[-–] ?\d[05]00/,
  measurement: /^\d{4} ?[-–/.] ?\d{4} ?(?:(?:[kcm]?m|k?g|hrs?|N)\b|[毫厘釐]?米|公[斤里分]|克)/,
};
const SUBSCRIBER_DIGIT_COUNT = 8;

/** Folds full-width forms to ASCII. Every index stays valid in the original `text`. */
function foldWidth(text: string): string {
  return text.replace(/[\u00A0\u3000\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'));
}

function findMatches(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map(({ index, 0: match }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** A match may run on into the next number of the sentence, so its longest valid prefix counts. */
function findInternationalPhones(text: string): TextRange[] {
  return findMatches(text, INTERNATIONAL_PHONE).flatMap(({ start, end }) => {
    const candidate = text.slice(start, end);
    const lastGroup = findMatches(candidate, /\d+/g).findLast(
      (group) => parsePhone(candidate.slice(0, group.end)).ok,
    );
    return lastGroup ? { start, end: start + lastGroup.end } : [];
  });
}

function findRegionalPhones(text: string): TextRange[] {
  return findMatches(text, REGIONAL_PHONE).filter(
    ({ start, end }) =>
      parsePhone(text.slice(start, end)).ok &&
      !Object.values(NON_PHONE_PATTERNS).some((pattern) => pattern.test(text.slice(start))),
  );
}

function findNationalPhones(text: string): TextRange[] {
  return findMatches(text, NATIONAL_PHONE).filter(
    ({ start, end }) => !TIME_LIST.test(text.slice(start, end)),
  );
}

function findKnownPhone(text: string, phone: string): TextRange[] {
  const digits = [...phone.replace('+', '')];
  const subscriberDigits = digits.splice(-SUBSCRIBER_DIGIT_COUNT).join(SEPARATOR);
  const leadingDigits = digits.map((digit) => `(?:0?${digit}${SEPARATOR})?`).join('');
  const pattern = `\\+?(?<!\\d)${leadingDigits}${subscriberDigits}(?!\\d)`;
  return findMatches(text, new RegExp(pattern, 'g'));
}

function findNameParts(text: string, parts: string[]): TextRange[] {
  const separator = String.raw`[\s,.·・'’_-]{0,2}`;
  const latinBoundary = String.raw`(?:(?<!\p{sc=Latin})|(?!\p{sc=Latin}))`;
  const pattern = `${latinBoundary}${parts.join(separator)}${latinBoundary}`;
  return findMatches(text, new RegExp(pattern, 'giu'));
}

function findWholeName(text: string, name: string): TextRange[] {
  const parts = foldWidth(name).match(/\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{M}\d])+/gu) ?? [];
  // One character identifies nobody, and is part of many words.
  if (parts.join('').length < 2) return [];

  const isCapitalised = ({ start }: TextRange) => /\p{Lu}/u.test(text.charAt(start));
  if (parts.length === 1) {
    // In lower case, a one-word name such as "May" or "Sandy" is an ordinary word.
    return findNameParts(text, parts).filter(
      (range) => isCapitalised(range) || text.slice(range.start, range.end) === parts[0],
    );
  }

  // In Latin letters the surname is written first or last: Chan Tai Man is also Tai Man Chan.
  const rotations = [1, -1].map((offset) => [...parts.slice(offset), ...parts.slice(0, offset)]);
  return [
    ...findNameParts(text, parts),
    ...rotations.flatMap((rotation) => findNameParts(text, rotation)).filter(isCapitalised),
  ];
}

function findPersonalDetails(text: string, { names, phones }: PersonalDetails): TextRange[] {
  return [
    ...[...new Set(phones)].filter(Boolean).flatMap((phone) => findKnownPhone(text, phone)),
    ...[...new Set(names)].flatMap((name) => findWholeName(text, name)),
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
  const foldedText = foldWidth(text);
  return redactRanges(text, [
    ...findMatches(foldedText, EMAIL),
    ...findInternationalPhones(foldedText),
    ...findRegionalPhones(foldedText),
    ...findNationalPhones(foldedText),
    ...findPersonalDetails(foldedText, details),
  ]);
}

/** Replaces only `details` and `email`. Other people's numbers and addresses stay. */
export function redactPerson(text: string, details: PersonalDetails, email: string | null): string {
  const foldedText = foldWidth(text);
  const emailRanges = findMatches(foldedText, EMAIL).filter(
    ({ start, end }) => foldedText.slice(start, end).toLowerCase() === email,
  );
  return redactRanges(text, [...emailRanges, ...findPersonalDetails(foldedText, details)]);
}
