import type { SpeciesGroup } from '../reports/vocabulary';
import type { Species } from './schemas';

// Accents, spaces, and Latin and Chinese punctuation.
const IGNORED = /[\s!-/:-@[-`{-~\u00B7\u02BC\u0300-\u036F\u200B-\u206F\u3001-\u3011\u30FB]/g;

// Not every turtle's name says that it is one.
const GROUP_NAMES: Record<SpeciesGroup, string[]> = {
  cetacean: [],
  turtle: ['sea turtles', '海龜', '海龟', '烏龜', '乌龟'],
};

function fold(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED, '');
}

/** Drops an English plural "s", and the 魚 of the everyday word 鯨魚, which names lack. */
function stemWord(word: string): string {
  return word.replace(/(...)s$/, '$1').replace(/([鯨鲸])[魚鱼]$/, '$1');
}

function namesOf({ commonName, scientificName, otherNames = [], group }: Species): string {
  return [...Object.values(commonName), scientificName, ...otherNames, ...GROUP_NAMES[group]]
    .map(fold)
    .join(' ');
}

/** The species, in their given order, whose names in any language hold every word of the query. */
export function searchSpecies(species: readonly Species[], query: string): Species[] {
  const words = query.split(/\s+/).map(fold).map(stemWord);
  return species.filter((each) => {
    const names = namesOf(each);
    return words.every((word) => names.includes(word));
  });
}
