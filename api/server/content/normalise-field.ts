import { stripVTControlCharacters } from 'node:util';

type Normaliser = (text: string) => unknown;

// Variation selectors and the joiner inside an emoji change what is drawn, so they stay.
const INVISIBLE_CHARACTER =
  /(?!\p{Variation_Selector}|\u200D\p{Extended_Pictographic})\p{Default_Ignorable_Code_Point}/gu;

const foldWidth = (text: string) => text.normalize('NFKC').trim();

const normaliseName: Normaliser = (text) =>
  stripVTControlCharacters(text)
    .replace(/(?!\s)\p{Cc}/gu, '')
    .replace(/\s+/g, ' ');

const parseNumber: Normaliser = (text) =>
  /^-?\d+(\.\d+)?$/.test(foldWidth(text)) ? Number(foldWidth(text)) : text;

const NORMALISERS: [fields: string[], Normaliser][] = [
  [
    ['appliesTo', 'gears', 'group', 'groups', 'kind', 'presence', 'region', 'settings', 'status'],
    (text) => foldWidth(text).toLowerCase(),
  ],
  [['conservationStatus'], (text) => foldWidth(text).toUpperCase()],
  [['email'], foldWidth],
  [['commonName', 'name', 'otherNames', 'scientificName'], normaliseName],
  [['lengthMaxM', 'lengthMinM', 'order', 'taxonId'], parseNumber],
];

/** Applies `normalise` to a string, or to each string of a list or a translated text. */
function mapStrings(value: unknown, normalise: Normaliser): unknown {
  const mapItem = (item: unknown) => (typeof item === 'string' ? normalise(item) : item);
  if (Array.isArray(value)) return value.map(mapItem);
  if (!(value instanceof Object)) return mapItem(value);
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapItem(item)]));
}

/**
 * A reviver for content files. It removes invisible characters, and reads keywords in any case or
 * width and numbers in quotes.
 */
export function normaliseField(field: string, value: unknown): unknown {
  const visibleValue = typeof value === 'string' ? value.replace(INVISIBLE_CHARACTER, '') : value;
  const normalise = NORMALISERS.find(([fields]) => fields.includes(field))?.[1];
  return normalise ? mapStrings(visibleValue, normalise) : visibleValue;
}
