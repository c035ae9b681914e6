import { PLACES, removeQualifier } from '@tidecall/core/position/places';
import { findMatches, type TextRange } from './text-ranges';

const NAME_PART = /\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{M}\d])+/gu;
const PART_SEPARATOR = String.raw`(?:[\s,.·・'’_-]{0,2}| ?[-–/|()[\]] ?)`;
const LATIN_BOUNDARY = String.raw`(?:(?<!\p{sc=Latin})|(?!\p{sc=Latin}))`;
/** What divides two names in one field: "陳大文 Chan Tai Man", "Chan Tai Man (Peter)". */
const NAME_DIVIDER =
  /[/|()[\]]| [-–] |(?<=\p{sc=Han}) *(?=\p{sc=Latin})|(?<=\p{sc=Latin}) *(?=\p{sc=Han})/u;
const TITLE = /^\s*(?:mrs?|ms|miss|dr|prof)\b|(?:先生|小姐|女士|太太|博士)\s*$/gi;
const COMMON_SURNAMES =
  '陳陈黃黄李張张梁林王吳吴劉刘何鄭郑周楊杨葉叶郭蔡鄧邓羅罗許许馮冯曾謝谢朱譚谭胡蘇苏潘盧卢黎鍾钟趙赵徐余馬马廖孫孙';
const CHINESE_NAME = new RegExp(String.raw`^[${COMMON_SURNAMES}]\p{sc=Han}{1,3}$`, 'u');
const CAPITALISED_WORDS = /^\p{Lu}\S* \p{Lu}/u;
const ROMANISED_NAME_PART_COUNT = 3;
const SYLLABLE = /^(?=[a-z]+$)[^aeiou]*[aeiou]*[^aeiou]*$/i;

const PLACE_NAMES = new Set(
  PLACES.flatMap(({ name, aliases }) => [
    ...Object.values(name),
    ...Object.values(aliases).flat(),
  ]).map((name) => removeQualifier(name).toLowerCase()),
);

const splitParts = (name: string): string[] => name.match(NAME_PART) ?? [];

function isRomanisedName(parts: string[]): boolean {
  return parts.length === ROMANISED_NAME_PART_COUNT && parts.every((part) => SYLLABLE.test(part));
}

function isFullName(parts: string[]): boolean {
  const spellings = [parts.join(' ').toLowerCase(), parts.join('')];
  return parts.length > 1 && !spellings.some((spelling) => PLACE_NAMES.has(spelling));
}

/** After the first name in a field may come another, or else a trade, an employer or a hobby. */
function isPersonalName(segment: string): boolean {
  return (
    CHINESE_NAME.test(segment) ||
    CAPITALISED_WORDS.test(segment) ||
    isRomanisedName(splitParts(segment))
  );
}

/** The parts of `field`, and of each full name that it contains. */
function listWholeNames(field: string): string[][] {
  const containedNames = [...new Set(field.split(NAME_DIVIDER))]
    .map((segment) => segment.replace(TITLE, '').trim())
    .filter((segment, index) => index === 0 || isPersonalName(segment))
    .map(splitParts)
    // An English name may stand before or after a romanised one: "Peter Chan Tai Man".
    .flatMap((parts) => [parts, [parts.slice(1), parts.slice(0, -1)].find(isRomanisedName) ?? []]);
  return [splitParts(field), ...containedNames.filter(isFullName)];
}

function findParts(text: string, parts: string[]): TextRange[] {
  const pattern = `${LATIN_BOUNDARY}${parts.join(PART_SEPARATOR)}${LATIN_BOUNDARY}`;
  return findMatches(text, new RegExp(pattern, 'giu'));
}

function findWholeName(text: string, parts: string[]): TextRange[] {
  // One character identifies nobody, and is part of many words.
  if (parts.join('').length < 2) return [];

  const isCapitalised = ({ start }: TextRange) => /\p{Lu}/u.test(text.charAt(start));
  // As one lower-case word, a short name such as "Sandy" or "To Wing" is an ordinary word.
  function isOrdinaryWord({ start, end }: TextRange) {
    const match = text.slice(start, end);
    return (
      parts.length < ROMANISED_NAME_PART_COUNT && /^\p{Ll}+$/u.test(match) && match !== parts[0]
    );
  }
  // In Latin letters the surname is written first or last: Chan Tai Man is also Tai Man Chan.
  const rotations = [1, -1].map((offset) => [...parts.slice(offset), ...parts.slice(0, offset)]);
  return [
    ...findParts(text, parts).filter((range) => !isOrdinaryWord(range)),
    ...rotations.flatMap((rotation) => findParts(text, rotation)).filter(isCapitalised),
  ];
}

/** True of "Cheung" in "Cheung Chau". */
function isPartOfPlaceName(text: string, { start, end }: TextRange): boolean {
  const match = text.slice(start, end).toLowerCase();
  return [...PLACE_NAMES]
    .filter((name) => name !== match && name.includes(match))
    .some((name) => {
      const nameStart = start - name.indexOf(match);
      return text.slice(nameStart, nameStart + name.length).toLowerCase() === name;
    });
}

/** Extends a match that ends inside brackets, as in "Chan Tai Man (Peter". */
function includeClosingBracket(text: string, { start, end }: TextRange): TextRange {
  return { start, end: /\([^)]*\)$/.test(text.slice(start, end + 1)) ? end + 1 : end };
}

/** `field` is what a person typed as their name. No single word of a longer name is matched. */
export function findNames(text: string, field: string): TextRange[] {
  const lowerCaseText = text.toLowerCase();
  // Compiling a name's patterns is slow, and most texts need none.
  const mayOccur = (parts: string[]) =>
    parts.every((part) => lowerCaseText.includes(part.toLowerCase()));
  return listWholeNames(field)
    .filter(mayOccur)
    .flatMap((parts) => findWholeName(text, parts))
    .filter((range) => !isPartOfPlaceName(text, range))
    .map((range) => includeClosingBracket(text, range));
}
