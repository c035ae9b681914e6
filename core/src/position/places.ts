import type { Language } from '../language';
import type { Coordinates } from './coordinates';
import { HONG_KONG_PLACE_TABLE, NEIGHBOURING_PLACE_TABLE } from './place-tables';

/** `village` is any named locality on the shore. `waters` includes shelters and marine parks. */
const PLACE_KINDS = ['beach', 'pier', 'village', 'island', 'headland', 'waters'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface NamedPoint extends Coordinates {
  name: Record<Language, string>;
}

export interface Place extends NamedPoint {
  kind: PlaceKind;
  /** A circle that covers the place. It covers more too, so a point inside may not be at the place. */
  radiusM: number;
  aliases: Record<Language, string[]>;
}

const COLUMN_COUNT = 7;

function parsePlaceRow(row: string): Place {
  const columns = row.split('; ');
  const kind = PLACE_KINDS.find((candidate) => candidate === columns[0]);
  if (!kind || columns.length !== COLUMN_COUNT) {
    throw new Error(`Place row "${row}" needs a known kind and ${COLUMN_COUNT} columns`);
  }
  const [, lat, lng, radiusM, english = '', traditional = '', simplified = ''] = columns;
  const [enName = '', ...enAliases] = english.split('|');
  const [hantName = '', ...hantAliases] = traditional.split('|');
  const [hansName = '', ...hansAliases] = simplified.split('|');
  return {
    kind,
    lat: Number(lat),
    lng: Number(lng),
    radiusM: Number(radiusM),
    name: { en: enName, 'zh-Hant': hantName, 'zh-Hans': hansName },
    aliases: { en: enAliases, 'zh-Hant': hantAliases, 'zh-Hans': hansAliases },
  };
}

function parsePlaceTable(table: string): Place[] {
  return table.trim().split('\n').map(parsePlaceRow);
}

export const HONG_KONG: NamedPoint = {
  name: { en: 'Hong Kong', 'zh-Hant': '香港', 'zh-Hans': '香港' },
  lat: 22.29,
  lng: 114.17,
};

export const HONG_KONG_PLACES = parsePlaceTable(HONG_KONG_PLACE_TABLE);

/** Hong Kong's places, then the landmarks of the waters around it. */
export const PLACES = [...HONG_KONG_PLACES, ...parsePlaceTable(NEIGHBOURING_PLACE_TABLE)];

/** Removes the bracketed district that tells namesakes apart: "Sham Wan (Lamma)" → "Sham Wan". */
export function removeQualifier(name: string): string {
  return name.replace(/ ?[(（].*/, '');
}
