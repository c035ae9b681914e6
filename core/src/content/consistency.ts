import { DEFAULT_REGION } from '../position/regions';
import { STATUSES, isIncident } from '../reports/vocabulary';
import { idsOf } from './delta';
import type { RecordLists } from './schemas';

function repeatedIds(content: RecordLists): string[] {
  const seen = new Set<string>();
  const repeated = new Set<string>();
  for (const id of idsOf(content)) (seen.has(id) ? repeated : seen).add(id);
  return [...repeated].map((id) => `"${id}" is the id of more than one record`);
}

function speciesProblems({ species }: RecordLists): string[] {
  const listed = new Set(species.map(({ id }) => id));
  return species.flatMap(({ id, lookAlikeIds, lengthMinM, lengthMaxM }) => [
    ...lookAlikeIds
      .filter((other) => other === id || !listed.has(other))
      .map((other) => `species "${id}", lookAlikeIds: "${other}" is not another listed species`),
    ...(lengthMinM > lengthMaxM ? [`species "${id}", lengthMinM: is above lengthMaxM`] : []),
  ]);
}

function misplacedGears({ tips }: RecordLists): string[] {
  return tips
    .filter(
      ({ gears, status, groups }) =>
        gears && !(status === 'entangled' && groups.includes('turtle')),
    )
    .map(({ id }) => `tips "${id}", gears: only a tip for entangled turtles can have them`);
}

function missingHotlines({ contacts }: RecordLists): string[] {
  const covered = contacts
    .filter(({ region }) => region === DEFAULT_REGION)
    .flatMap(({ appliesTo }) => appliesTo);
  const uncovered = STATUSES.filter((status) => isIncident(status) && !covered.includes(status));
  return uncovered.length > 0
    ? [`contacts: none with region "${DEFAULT_REGION}" applies to ${uncovered.join(', ')}`]
    : [];
}

function findEmptySections({ species, tips }: RecordLists): string[] {
  const statusesWithoutTips = STATUSES.filter(
    (status) => !tips.some((tip) => tip.status === status),
  );
  const problems = statusesWithoutTips.map((status) => `tips: none has the status ${status}`);
  return species.length === 0 ? [...problems, 'species: the list is empty'] : problems;
}

/** What is wrong across records that are each well formed, in words for the operator. */
export function inconsistenciesOf(content: RecordLists): string[] {
  return [repeatedIds, speciesProblems, misplacedGears, missingHotlines, findEmptySections].flatMap(
    (check) => check(content),
  );
}
