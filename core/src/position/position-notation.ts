// Rewrites every spelling of a position in one notation: digits, ° ' " for the units, N S E W, and
// Y and X for the labels "latitude" and "longitude".

/** Stands for words that are no part of a position. */
const BREAK = '|';
/** Stands for a slip inside a number. No notation accepts it, so a number is never read in part. */
const SLIP = '!';

const VOCABULARY: [symbol: string, words: RegExp][] = [
  ['N', /^(n|north|北)$/],
  ['S', /^(s|south|南)$/],
  ['E', /^(e|east|東|东)$/],
  ['W', /^(w|west|西)$/],
  ['Y', /^(lat|latitude)$/],
  ['X', /^(lon|lng|long|longitude)$/],
];

// These go before Unicode normalisation, which would turn º into a letter and ⁰ into a digit.
const LOOK_ALIKES: [RegExp, string][] = [
  [/[º˚⁰]/g, '°'],
  [/[″“”〃〞]/g, '"'],
  [/[′‘’´`ʹʼ]/g, "'"],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''],
];

const SPELLINGS: [RegExp, string][] = [
  [/''/g, '"'],
  [/\s*[\r\n;、|]\s*/g, ', '],
  [/\s+/g, ' '],
  [/(\d)[。·・點点](?=\d)/g, '$1.'],
  [/\bwgs[ -]?(?:19)?84\b/g, ' datum '],
  [/(?<![\d.])(?:\d{1,2}\/\d{1,2}\/20\d\d|20\d\d[-/]\d{1,2}[-/]\d{1,2}t?)(?!\.?\d)/g, ' date '],
  [/北[緯纬]/g, ' n '],
  [/南[緯纬]/g, ' s '],
  [/[東东][經经]/g, ' e '],
  [/西[經经]/g, ' w '],
  [/[經经][緯纬]度|\blat\w* ?[/,&]? ?l(?:on|ng)[a-z]*/g, ' position '],
  [/[緯纬]度/g, ' lat '],
  [/[經经]度/g, ' lon '],
  [/(\d) ?(?:度|deg(?:ree)?s?\.?|d(?= ?\d))/g, '$1°'],
  [/(\d)\*(?= ?\d)/g, '$1°'],
  // 分流 is Fan Lau.
  [/(\d) ?(?:分(?![流鐘钟])|min(?:ute)?s?(?![a-z]| ago))/g, "$1'"],
  [/(\d) ?(?:秒|sec(?:ond)?s?)/g, '$1"'],
  [/(° ?[\d.]+) ?m(?=[nsew]?(?![a-z]))/g, "$1'"],
  // Only where both halves have one is "s" for seconds and not for south.
  [/(' ?[\d.]+)s(.*' ?[\d.]+)s/, '$1"$2"'],
  // Charts put the unit over the decimal point: 22°10'.5N.
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  [/\(([nsew])\)|"([a-z]+)"(?= ?:)/g, ' $1$2 '],
  [/\b(lat|long?)\./g, '$1 '],
  // Keypads lack the degree sign: 22.10.500 and 22'10.500. In 22.10.30, the 30 could be seconds.
  [/(?<![\d.])(\d{1,3})\.(?=\d{1,2}\.\d{3})/g, '$1°'],
  [/(?<![\d°][ -]?)(\d{1,3})'( ?\d{1,2}\.\d+\D{1,8}\d{1,3})'(?= ?\d{1,2}\.\d)/, '$1°$2°'],
  // "And" joins the two halves only after a complete one.
  [/([\d°'"] ?[ns]|\.\d+[°'"]?),? ?(?:and|&|和|及) ?(?= ?(?:l(?:at|on|ng)|e ?\d|\d))/g, '$1, '],
  [/\b(?:(?:north|south|east|west)[ -]?)+of\b/g, 'near'],
];

const COLON_GROUP = /(?<![\d.])\d+(?::\d+)+(?:\.\d+)?(?: ?[ap]m\b|[nsew](?![a-z]))?/g;
const CLOCK_TIME = /^(?:[01]?\d|2[0-3])(?::[0-5]\d){1,2}(?: ?[ap]m)?$/;
/** In notation: a whole number between a complete angle and a word, as in "114.125 2 turtles". */
const TRAILING_COUNT = /(\.\d+[°'"]?|"|[\d°'"] ?[NSEW])[ ,.]+\d{1,3} ?(?=\|)/g;

/** Keeps them all if one is no clock time, since 22:10:30 114:07:30 is a position. */
function removeClockTimes(text: string): string {
  const groups: string[] = text.match(COLON_GROUP) ?? [];
  return groups.every((group) => CLOCK_TIME.test(group))
    ? text.replace(COLON_GROUP, ' time ')
    : text;
}

function rewrite(text: string, rules: [RegExp, string][]): string {
  return rules.reduce((result, [pattern, symbol]) => result.replace(pattern, symbol), text);
}

function symbolFor(word: string, start: number, text: string): string {
  const known = VOCABULARY.find(([, words]) => words.test(word));
  if (known) return known[0];
  const before = text.slice(Math.max(0, start - 2), start);
  const followsNumber = /\d\.?$/.test(before);
  const leadsNumber = /^[-.]?\d/.test(text.slice(start + word.length));
  // Chinese is written without spaces, so its words may touch a number. Its numerals may not.
  const isSlip =
    (followsNumber && leadsNumber && word.length === 1) ||
    (followsNumber && /^[a-z]/.test(word)) ||
    (leadsNumber && /[a-z負负]$/.test(word)) ||
    (/[\d.°']$/.test(before) && /^[半零一二三四五六七八九十]/.test(word));
  return isSlip ? SLIP : BREAK;
}

function withDecimalPoints(passage: string): string {
  if (passage.includes('.')) return passage;
  return passage
    .replace(/^(-?\d+),(\d{3,}),(-?\d+),(\d{3,})$/, '$1.$2 $3.$4')
    .replace(/(\d),(?=\d)/g, '$1.');
}

/** The stretches of a text that could each be a position, and whether other words surround them. */
export function passagesOf(text: string): { passages: string[]; hasOtherWords: boolean } {
  const spelled = rewrite(rewrite(text, LOOK_ALIKES).normalize('NFKC').toLowerCase(), SPELLINGS);
  const notation = removeClockTimes(spelled)
    .replace(/[a-z]+(?:'[a-z]+)*|[^a-z\d °'".,:=/+-]+/g, symbolFor)
    .replace(TRAILING_COUNT, '$1');
  const passages = notation
    .split(BREAK)
    .filter((passage) => /\d/.test(passage))
    .map((passage) => passage.replace(/^(?:[ ,:=/]|\.(?!\d))+|[ ,:=/.-]+$/g, ''))
    .map((passage) => withDecimalPoints(passage.replace(/^(["'])(.*)\1$/, '$2')));
  return { passages, hasOtherWords: notation.includes(BREAK) };
}
