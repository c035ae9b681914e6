import stableStringify from 'fast-json-stable-stringify';
import { STATUSES } from '../reports/vocabulary';
import type { Content, ContentDelta, RecordLists } from './schemas';
import { TIP_KINDS } from './vocabulary';

interface Identified {
  id: string;
}

const NO_RECORDS: RecordLists = { species: [], tips: [], contacts: [] };
export const NO_CONTENT: Content = { ...NO_RECORDS, operator: null, retiredSpecies: [] };
export const EMPTY_DELTA: ContentDelta = { ...NO_RECORDS, removed: [] };

export function recordsOf({ species, tips, contacts }: RecordLists): Identified[] {
  return [...species, ...tips, ...contacts];
}

export function idsOf(content: RecordLists): string[] {
  return recordsOf(content).map(({ id }) => id);
}

/** The ids that a delta adds, changes or removes. */
export function touchedIds(delta: ContentDelta): string[] {
  return [...idsOf(delta), ...delta.removed];
}

export function filterRecords(
  content: RecordLists,
  keep: (record: Identified) => boolean,
): RecordLists {
  return {
    species: content.species.filter(keep),
    tips: content.tips.filter(keep),
    contacts: content.contacts.filter(keep),
  };
}

// Not localeCompare: the server and every phone must agree.
const byId = (a: Identified, b: Identified) => (a.id < b.id ? -1 : 1);

/** The same records come out in the same order, however they were gathered. */
export function inReadingOrder(content: Content): Content {
  const { species, tips, contacts, operator, retiredSpecies } = content;
  return {
    species: [...species].sort((a, b) => a.order - b.order || byId(a, b)),
    tips: [...tips].sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        TIP_KINDS.indexOf(a.kind) - TIP_KINDS.indexOf(b.kind) ||
        a.order - b.order ||
        byId(a, b),
    ),
    contacts: [...contacts].sort(byId),
    operator,
    retiredSpecies: [...retiredSpecies].sort(byId),
  };
}

/** What turns `before` into `after`. */
export function deltaBetween(before: Content, after: Content): ContentDelta {
  const earlier = new Set(recordsOf(before).map((record) => stableStringify(record)));
  const remaining = new Set(idsOf(after));
  const hasChanged = (key: keyof Content) =>
    stableStringify(before[key]) !== stableStringify(after[key]);
  return {
    ...filterRecords(after, (record) => !earlier.has(stableStringify(record))),
    ...(hasChanged('operator') && { operator: after.operator }),
    ...(hasChanged('retiredSpecies') && { retiredSpecies: after.retiredSpecies }),
    removed: idsOf(before).filter((id) => !remaining.has(id)),
  };
}

export function applyDelta(content: Content, delta: ContentDelta): Content {
  const touched = new Set(touchedIds(delta));
  const kept = filterRecords(content, ({ id }) => !touched.has(id));
  const { operator = content.operator, retiredSpecies = content.retiredSpecies } = delta;
  return inReadingOrder({
    operator,
    retiredSpecies,
    species: [...kept.species, ...delta.species],
    tips: [...kept.tips, ...delta.tips],
    contacts: [...kept.contacts, ...delta.contacts],
  });
}

/** Lays changes made to an earlier bundle over a later one, where a look-alike may have gone. */
export function carryOver(delta: ContentDelta, bundle: Content): Content {
  const content = applyDelta(bundle, delta);
  const listed = new Set(content.species.map(({ id }) => id));
  return {
    ...content,
    species: content.species.map((species) => ({
      ...species,
      lookAlikeIds: species.lookAlikeIds.filter((id) => listed.has(id)),
    })),
  };
}
