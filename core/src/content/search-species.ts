import { GROUP_NAMES } from '../reports/status-names';
import type { SpeciesGroup } from '../reports/vocabulary';
import type { Species } from './schemas';

// Spaces, and Latin and Chinese punctuation.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00B7\u200B-\u206F\u3001-\u3011\u30FB]+/;
const ACCENTS_AND_APOSTROPHES = /['`\u02BC\u2018\u2019]| ?[\u0300-\u036F]/g;

const SYNONYMS: [variants: RegExp, replacement: string][] = [
  [/\bwithout\b/g, 'no'],
  [/gray/g, 'grey'],
  [/[沒没]有?|[冇无]/g, '無'],
  [/([鯨鲸])[魚鱼]/g, '$1'],
  [/[烏乌]([龜龟])/g, '海$1'],
  [/的/g, ' '],
  [/([紅红白黑灰綠绿])色/g, '$1'],
];
const STOP_WORDS = new Set(['a', 'an', 'and', 'has', 'or', 'the', 'with']);

/** Words that count as part of each member's name. Not every turtle's name says that it is one. */
const GROUP_WORDS: Record<SpeciesGroup, string> = {
  cetacean: 'cetaceans, marine mammals',
  turtle: 'sea turtles, 海龜, 海龟',
};

/** Matched only as a whole query, so that "whale" or 鯨 does not list the dolphins. */
const CETACEAN_LABELS = [
  ...Object.values(GROUP_NAMES.cetacean),
  ...['whales and dolphins', '鯨豚', '鲸豚', '鯨豚類', '鲸豚类', '鯨類', '鲸类'],
];

function splitWords(text: string): string[] {
  const folded = text.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '');
  return SYNONYMS.reduce((result, synonym) => result.replace(...synonym), folded)
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

const dropPlural = (word: string) => word.replace(/(...)s$/, '$1');

/** A negation joins the word after it, so that "no beak" and "beak" are different terms. */
function splitTerms(text: string): string[] {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(dropPlural)
    .join(' ')
    .replace(/(\bno|無) /g, '$1')
    .split(' ');
}

/** A Latin term must start a word of `text`. Chinese has no spaces, so it may match anywhere. */
function containsTerm(text: string, term: string): boolean {
  const isLatin = /^\w/.test(term);
  return splitTerms(text).some((word) => (isLatin ? word.startsWith(term) : word.includes(term)));
}

function listNames({ commonName, scientificName, otherNames = [] }: Species): string[] {
  return [...Object.values(commonName), scientificName, ...otherNames];
}

function matchesName(species: Species, query: string): boolean {
  const names = listNames(species).map((name) => splitWords(name).join(''));
  return splitWords(query)
    .map(dropPlural)
    .every((word) => names.some((name) => name.includes(word)));
}

/** The terms of `query` that neither the species' names nor its group account for. */
function listDescriptiveTerms(species: Species, query: string): string[] {
  const terms = splitTerms(query);
  const isQuery = (label: string) => splitTerms(label).join('') === terms.join('');
  if (species.group === 'cetacean' && CETACEAN_LABELS.some(isQuery)) return [];
  // Most people describe a porpoise as a dolphin.
  const names = [...listNames(species), GROUP_WORDS[species.group]]
    .join(' ')
    .replace(/porpoise/i, '$& dolphin 海豚');
  return terms.filter((term) => !containsTerm(names, term));
}

/**
 * The field mark by which `query` finds `species`, in the query's language. Undefined if it finds
 * the species by name or group, or not at all. One mark must hold all the descriptive terms, so
 * that "long beak" does not match long flippers and a short beak.
 */
export function findFieldMark(species: Species, query: string): string | undefined {
  const terms = listDescriptiveTerms(species, query);
  if (terms.length === 0 || matchesName(species, query)) return undefined;
  return Object.values(species.idFeatures)
    .flatMap((lines) => lines.split('\n'))
    .find((mark) => terms.every((term) => containsTerm(mark, term)));
}

/** Species found by a name in any language, then those found by group or field mark. */
export function searchSpecies(allSpecies: readonly Species[], query: string): Species[] {
  const nameMatches = allSpecies.filter((species) => matchesName(species, query));
  const otherMatches = allSpecies.filter(
    (species) =>
      !nameMatches.includes(species) &&
      (listDescriptiveTerms(species, query).length === 0 || findFieldMark(species, query)),
  );
  return [...nameMatches, ...otherMatches];
}
