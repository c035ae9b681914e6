import type { Species } from '@tidecall/core/content/schemas';
import { describePosition } from '@tidecall/core/position/describe';
import { DEFAULT_REGION, regionOf } from '@tidecall/core/position/regions';
import { DEAD_OUTCOMES, LIVE_OUTCOMES } from '@tidecall/core/reports/findings';
import type { AnimalGroup } from '@tidecall/core/reports/vocabulary';
import { HONG_KONG_OFFSET, hongKongClock } from '@tidecall/core/time';
import type { StoredReport } from '../reports/sql/reports';

/** What is still known of an animal whose species is not. */
const GROUP_TAXA: Record<AnimalGroup, { name: string; rank: string }> = {
  cetacean: { name: 'Cetacea', rank: 'infraorder' },
  turtle: { name: 'Chelonioidea', rank: 'superfamily' },
  unknown: { name: 'Animalia', rank: 'kingdom' },
};

function formatHongKongTime(instant: Date): string {
  const { date, time } = hongKongClock(instant);
  return `${date}T${time}${HONG_KONG_OFFSET}`;
}

/** Follows the condition found, else the outcome, else the reported status. */
function isAlive({ status, outcome, findings: { condition } }: StoredReport): boolean {
  if (condition && condition !== 'unknown') return condition === 'alive';
  if (DEAD_OUTCOMES.some((value) => value === outcome)) return false;
  // Linked reports share the outcome, and a report of the carcass was made after the death.
  if (outcome === 'died' || outcome === 'euthanised') return status !== 'dead';
  if (LIVE_OUTCOMES.some((value) => value === outcome)) return true;
  return outcome === 'sighting_accepted' || status !== 'dead';
}

function describeReportedTaxon({ group, speciesHint }: StoredReport, species?: Species): string {
  if (species) return species.scientificName;
  if (speciesHint === 'whale') return 'whale, species unknown';
  const { name } = GROUP_TAXA[group];
  return speciesHint === 'unlisted' ? `${name}, not in the guide` : name;
}

/** A property with no value is left out. */
function formatDynamicProperties({ state, photos, findings, gear, timeEstimated }: StoredReport) {
  const properties = {
    state,
    photos: photos.filter(({ stored }) => stored !== 'none').length,
    outcome: findings.outcome,
    condition: findings.condition,
    humanInteraction: findings.humanInteraction,
    gear,
    timeEstimated: timeEstimated || null,
  };
  return JSON.stringify(properties, (_, value: unknown) => value ?? undefined);
}

/** `species` is the finding, else as reported. */
type Cell = (
  report: StoredReport,
  species?: Species,
  reportedSpecies?: Species,
) => string | number | null | undefined;

/** The export's columns, in order. */
export const DARWIN_CORE_TERMS: Record<string, Cell> = {
  occurrenceID: ({ id }) => id,
  catalogNumber: ({ refCode }) => refCode,
  basisOfRecord: () => 'HumanObservation',
  occurrenceStatus: () => 'present',
  eventDate: ({ observedAt }) => formatHongKongTime(observedAt),
  eventType: ({ status, outcome }) => (outcome === 'sighting_accepted' ? 'sighting' : status),
  decimalLatitude: ({ lat }) => lat,
  decimalLongitude: ({ lng }) => lng,
  geodeticDatum: () => 'EPSG:4326',
  // The standard forbids 0.
  coordinateUncertaintyInMeters: ({ accuracyM }) => (accuracyM ? Math.ceil(accuracyM) : null),
  georeferenceRemarks: ({ locationEstimated }) => (locationEstimated ? 'estimated' : null),
  countryCode: (report) => (regionOf(report) === DEFAULT_REGION ? 'HK' : null),
  habitat: ({ setting }) => setting,
  scientificName: ({ effectiveGroup }, species) =>
    species?.scientificName ?? GROUP_TAXA[effectiveGroup].name,
  scientificNameID: (_, species) =>
    species?.taxonId && `urn:lsid:marinespecies.org:taxname:${species.taxonId}`,
  taxonRank: ({ effectiveGroup }, species) =>
    species ? 'species' : GROUP_TAXA[effectiveGroup].rank,
  kingdom: () => 'Animalia',
  vernacularName: (_, species) => species?.commonName.en,
  identificationVerificationStatus: ({ findings }) =>
    findings.speciesId ? 'verified' : 'unverified',
  individualCount: ({ count, findings }) => findings.count ?? count,
  vitality: (report) => (isAlive(report) ? 'alive' : 'dead'),
  eventRemarks: ({ activity }) => activity,
  occurrenceRemarks: ({ notes }) => notes,
  dynamicProperties: formatDynamicProperties,
  informationWithheld: () => "the reporter's name and contact details",
  modified: ({ updatedAt }) => formatHongKongTime(updatedAt),
  organismID: ({ id, leadId }) => leadId ?? id,
  verbatimIdentification: (report, _, reportedSpecies) =>
    describeReportedTaxon(report, reportedSpecies),
  locality: (report) => describePosition(report, 'en'),
};
