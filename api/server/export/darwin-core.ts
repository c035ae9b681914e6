import type { Species } from '@tidecall/core/content/schemas';
import { DEFAULT_REGION, regionOf } from '@tidecall/core/position/regions';
import type { AnimalGroup } from '@tidecall/core/reports/vocabulary';
import { HONG_KONG_OFFSET, hongKongClock } from '@tidecall/core/time';
import type { StoredReport } from '../reports/read-report';

/** What is still known of an animal whose species is not. */
const GROUP_TAXA: Record<AnimalGroup, { name: string; rank: string }> = {
  cetacean: { name: 'Cetacea', rank: 'infraorder' },
  turtle: { name: 'Chelonioidea', rank: 'superfamily' },
  unknown: { name: 'Animalia', rank: 'kingdom' },
};

function inHongKongTime(instant: Date): string {
  const { date, time } = hongKongClock(instant);
  return `${date}T${time}${HONG_KONG_OFFSET}`;
}

type Cell = (report: StoredReport, species?: Species) => string | number | null | undefined;

/** The export's columns, in order. */
export const DARWIN_CORE_TERMS: Record<string, Cell> = {
  occurrenceID: ({ id }) => id,
  catalogNumber: ({ refCode }) => refCode,
  basisOfRecord: () => 'HumanObservation',
  occurrenceStatus: () => 'present',
  eventDate: ({ observedAt }) => inHongKongTime(observedAt),
  eventType: ({ status }) => status,
  decimalLatitude: ({ lat }) => lat,
  decimalLongitude: ({ lng }) => lng,
  geodeticDatum: () => 'EPSG:4326',
  // The standard forbids 0.
  coordinateUncertaintyInMeters: ({ accuracyM }) => (accuracyM ? Math.ceil(accuracyM) : null),
  georeferenceRemarks: ({ locationEstimated }) => (locationEstimated ? 'estimated' : null),
  countryCode: (report) => (regionOf(report) === DEFAULT_REGION ? 'HK' : null),
  habitat: ({ setting }) => setting,
  scientificName: ({ group }, species) => species?.scientificName ?? GROUP_TAXA[group].name,
  scientificNameID: (_, species) =>
    species?.taxonId && `urn:lsid:marinespecies.org:taxname:${species.taxonId}`,
  taxonRank: ({ group }, species) => (species ? 'species' : GROUP_TAXA[group].rank),
  kingdom: () => 'Animalia',
  vernacularName: (_, species) => species?.commonName.en,
  identificationVerificationStatus: () => 'unverified',
  individualCount: ({ count }) => count,
  vitality: ({ status }) => (status === 'dead' ? 'dead' : 'alive'),
  eventRemarks: ({ activity }) => activity,
  occurrenceRemarks: ({ notes }) => notes,
  dynamicProperties: ({ state, photos }) =>
    JSON.stringify({ state, photos: photos.filter(({ stored }) => stored !== 'none').length }),
  informationWithheld: () => "the reporter's name and contact details",
  modified: ({ updatedAt }) => inHongKongTime(updatedAt),
};
