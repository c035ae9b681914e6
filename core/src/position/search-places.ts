import { distance as getEditDistance } from 'fastest-levenshtein';
import { PLACES, removeQualifier, type Place } from './places';

/** A name or a query, normalised. */
interface Phrase {
  /** Latin words and single Chinese characters. */
  tokens: string[];
  /** The tokens joined, so that "Clearwater" equals "Clear Water". */
  text: string;
}

interface IndexEntry {
  place: Place;
  names: Phrase[];
}

const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 12;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;
const LETTERS_PER_TYPO = 5;
const CHINESE_CHARACTERS_PER_TYPO = 3;
const MAX_TYPO_COUNT = 2;

// Applied to lower-case Simplified Chinese text.
const SYNONYMS: [RegExp, string][] = [
  [/['’‘`\u0300-\u036f]/g, ''],
  [/\bsaint\b/g, 'st'],
  [/\bharbor\b/g, 'harbour'],
  [/\b1st\b/g, 'first'],
  [/\b2nd\b/g, 'second'],
  // In 长沙滩, 沙 belongs to the name Cheung Sha.
  [/(?:泳|海|(?<!长)沙)滩/g, '滩'],
  [/嘴/g, '咀'],
  [/湧/g, '涌'],
];

const SIMPLIFIED_CHARACTERS = new Map(
  PLACES.flatMap(({ name, aliases }) => {
    const traditional = [name['zh-Hant'], ...aliases['zh-Hant']].join('');
    const simplified = [name['zh-Hans'], ...aliases['zh-Hans']].join('');
    return Array.from(traditional, (character, index) => [character, simplified[index]] as const);
  }),
);

function normalisePhrase(input: string): Phrase {
  const simplified = Array.from(
    input.normalize('NFKD').toLowerCase(),
    (character) => SIMPLIFIED_CHARACTERS.get(character) ?? character,
  ).join('');
  const canonical = SYNONYMS.reduce((text, rule) => text.replace(...rule), simplified);
  const tokens = canonical.match(/[a-z]+|\d+|[\u4e00-\u9fff]/g) ?? [];
  return { tokens, text: tokens.join('') };
}

const SEARCH_INDEX: IndexEntry[] = PLACES.map((place) => {
  const names = [place.name.en, place.name['zh-Hant']];
  const aliases = [...place.aliases.en, ...place.aliases['zh-Hant']];
  const shortNames = names.map((name) => removeQualifier(name).replace(/ Beach$|泳灘$/, ''));
  const spellings = new Set([...names, ...shortNames, ...aliases]);
  return { place, names: Array.from(spellings, normalisePhrase) };
});

/** The districts that names carry in brackets, such as "saikung". */
const DISTRICTS = new Set(
  PLACES.flatMap(({ name }) => [name.en, name['zh-Hant']]).map(
    (name) => normalisePhrase(name.slice(removeQualifier(name).length)).text,
  ),
);

/** True if `text` occurs in `phrase`, starting at a token boundary. */
function hasPartStartingWith({ tokens }: Phrase, text: string): boolean {
  return tokens.some((_, start) => tokens.slice(start).join('').startsWith(text));
}

/** True if `text` is a run of whole tokens of `phrase`: "near Tai O" has "taio", "Tai On" has not. */
function hasWholePart({ tokens }: Phrase, text: string): boolean {
  return tokens.some((_, start) => {
    let part = '';
    for (const token of tokens.slice(start)) {
      part += token;
      if (part.length >= text.length) break;
    }
    return part === text;
  });
}

function isMisspelling(query: Phrase, name: Phrase): boolean {
  const lengthPerTypo = CHINESE_CHARACTER.test(query.text)
    ? CHINESE_CHARACTERS_PER_TYPO
    : LETTERS_PER_TYPO;
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(query.text.length / lengthPerTypo));
  return getEditDistance(query.text, name.text) <= maxTypoCount;
}

function findPlaces(isMatch: (name: Phrase) => boolean): Place[] {
  return SEARCH_INDEX.filter(({ names }) => names.some(isMatch)).map(({ place }) => place);
}

/** Returns the places that `query` names among other words: longer names first, districts last. */
function findMentionedPlaces(query: Phrase): Place[] {
  return SEARCH_INDEX.map(({ place, names }) => {
    const mentioned = names.filter(
      ({ text }) => query.text.includes(text) && hasWholePart(query, text),
    );
    const scores = mentioned.map(({ text }) => (DISTRICTS.has(text) ? 1 : text.length));
    return { place, score: Math.max(0, ...scores) };
  })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);
}

/**
 * Finds places by name or alias in English or either Chinese script, best match first. Case, width,
 * spacing and punctuation are ignored.
 */
export function searchPlaces(input: string): Place[] {
  if (input.length > MAX_QUERY_LENGTH) return [];
  const query = normalisePhrase(input);
  if (query.text === '') return [];

  const matches = [
    ...findPlaces((name) => name.text === query.text),
    ...findPlaces((name) => name.text.startsWith(query.text)),
    ...findPlaces((name) => hasPartStartingWith(name, query.text)),
  ];
  if (matches.length === 0) {
    matches.push(
      ...findPlaces((name) => query.tokens.every((token) => hasPartStartingWith(name, token))),
      ...findPlaces((name) => isMisspelling(query, name)),
      ...findMentionedPlaces(query),
    );
  }
  return [...new Set(matches)].slice(0, MAX_RESULT_COUNT);
}
