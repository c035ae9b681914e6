import { parsePhone } from '@tidecall/core/phone';
import { findMatches, type TextRange } from './text-ranges';

const SEPARATOR = String.raw`[ ().\-/·・\u200B-\u2015\u2212]{0,3}`;
// Neither end of a phone number touches another digit or the other half of a decimal. One digit and
// a dot may come before it, as in a numbered list.
const NUMBER_START = String.raw`(?<!\d|\d\d\.|0\.)`;
const NUMBER_END = String.raw`(?!\.?\d)`;
const INTERNATIONAL_PREFIX = String.raw`(?:\+ ?|001? ?)`;
const OPEN_BRACKET = String.raw`(?:\((?=[+\d]{1,6}\)))?`;
const REGIONAL_PREFIX = `(?:${OPEN_BRACKET}${INTERNATIONAL_PREFIX}?(?:85[23]|86)${SEPARATOR})?`;

const INTERNATIONAL_PHONE = new RegExp(
  String.raw`${NUMBER_START}${OPEN_BRACKET}(?:\+ ?|00)[1-9](?:${SEPARATOR}\d){6,15}`,
  'g',
);
const PHONE_LABEL = String.raw`(?:\b(?:call|ring|tel|phone|mobile|whatsapp)|電話|电话|致電|致电|手機|手机)`;
/** After a word such as "call", any grouping by spaces or commas counts. */
const LABELLED_PHONE = new RegExp(
  String.raw`(?<=${PHONE_LABEL}[ .:]{0,3})\d(?:[ ,]?\d){7,14}`,
  'gi',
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
  date: /^(?:20\d\d[ -]?[01]\d ?[0-3]\d|[0-3]\d ?[01]\d ?20\d\d)/,
  yearRange: /^20\d\d ?[-–/] ?20\d\d/,
  yearAndTime: /^20[2-4]\d [0-2]\d[0-5]\d/,
  timeRange: /^2[0-3][0-5]\d ?[-–] ?(?:2[0-3]|0\d)[0-5]\d/,
  roundRange: /^\d[05]00 ?[-–] ?\d[05]00/,
  measurement: /^\d{4} ?[-–/.] ?\d{4} ?(?:(?:[kcm]?m|k?g|hrs?|N)\b|[毫厘釐]?米|公[斤里分]|克)/,
};
/** As in "tags 3051/3052". */
const SERIAL_PAIR =
  /(?<=(?:\b(?:tags?|photos?|frames?)|標籤|标签|相片|照片)[ :#]{0,3})\d{4} ?[-–/] ?\d{4}/gi;
const SUBSCRIBER_DIGIT_COUNT = 8;

/** A match may run on into the next number of the sentence, so its longest valid prefix counts. */
function findValidPrefixes(text: string, pattern: RegExp): TextRange[] {
  return findMatches(text, pattern).flatMap(({ start, end }) => {
    const candidate = text.slice(start, end);
    const lastGroup = findMatches(candidate, /\d+/g).findLast(
      (group) => parsePhone(candidate.slice(0, group.end).replaceAll(',', '')).ok,
    );
    return lastGroup ? { start, end: start + lastGroup.end } : [];
  });
}

function hasOtherMeaning(text: string, { start }: TextRange): boolean {
  return (
    Object.values(NON_PHONE_PATTERNS).some((pattern) => pattern.test(text.slice(start))) ||
    findMatches(text, SERIAL_PAIR).some((pair) => pair.start === start)
  );
}

function findRegionalPhones(text: string): TextRange[] {
  return findMatches(text, REGIONAL_PHONE).filter(
    ({ start, end }) =>
      parsePhone(text.slice(start, end)).ok && !hasOtherMeaning(text, { start, end }),
  );
}

function findNationalPhones(text: string): TextRange[] {
  return findMatches(text, NATIONAL_PHONE).filter(
    ({ start, end }) => !TIME_LIST.test(text.slice(start, end)),
  );
}

export function findPhones(text: string): TextRange[] {
  return [
    ...findValidPrefixes(text, INTERNATIONAL_PHONE),
    ...findValidPrefixes(text, LABELLED_PHONE).filter((range) => !hasOtherMeaning(text, range)),
    ...findRegionalPhones(text),
    ...findNationalPhones(text),
  ];
}

/** `phone` is in E.164. It is found however its digits are grouped. */
export function findKnownPhone(text: string, phone: string): TextRange[] {
  // Compiling the pattern is slow, and most texts do not need it.
  if (!text.replace(/\D/g, '').includes(phone.slice(-SUBSCRIBER_DIGIT_COUNT))) return [];
  const digits = [...phone.replace('+', '')];
  const subscriberDigits = digits
    .splice(-SUBSCRIBER_DIGIT_COUNT)
    .join(String.raw`[,、\r\n]{0,2}${SEPARATOR}`);
  const leadingDigits = digits.map((digit) => `(?:0?${digit}${SEPARATOR})?`).join('');
  const pattern = `\\+?(?<!\\d)${leadingDigits}${subscriberDigits}(?!\\d)`;
  return findMatches(text, new RegExp(pattern, 'g'));
}
