import {
  summaryQuerySchema,
  type ReportQuery,
  type SummaryQuery,
} from '@tidecall/core/reports/request-schemas';
import { MAX_PAGE_SIZE } from '@tidecall/core/reports/limits';
import type { AnimalGroup, State, Status } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';

export type ListQuery = Partial<Omit<ReportQuery, 'cursor' | 'mine'>>;

/** Hong Kong days as `YYYY-MM-DD`, both inclusive. With no `to`, the range includes new reports. */
export interface DayRange {
  from: string;
  to?: string;
}

/** An empty list or a null matches every report. */
export interface ReviewFilter {
  state: State[];
  status: Status[];
  group: AnimalGroup[];
  speciesId: string | null;
  days: DayRange | null;
}

export const EMPTY_FILTER: ReviewFilter = {
  state: [],
  status: [],
  group: [],
  speciesId: null,
  days: null,
};

const UNACKNOWLEDGED: ListQuery = { state: ['queued', 'submitted'], limit: MAX_PAGE_SIZE };

export const PRESET_NAMES = ['unanswered', 'underWay', 'all'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

export const PRESET_QUERIES: Record<PresetName, ListQuery> = {
  unanswered: { ...UNACKNOWLEDGED, needsResponse: true, order: 'urgency' },
  underWay: { state: ['acknowledged', 'responded'], order: 'urgency' },
  all: {},
};

/** Excludes the sightings that need a response, so that "Select all" can't close one. */
export const UNCHECKED_SIGHTINGS_QUERY: ListQuery = {
  ...UNACKNOWLEDGED,
  status: ['sighting'],
  needsResponse: false,
};

export type ReviewView = PresetName | ReviewFilter;

export function convertDaysToInstants(days: DayRange | null): SummaryQuery {
  return v.parse(summaryQuerySchema, days ?? {});
}

export function buildListQuery(view: ReviewView): ListQuery {
  if (typeof view === 'string') return PRESET_QUERIES[view];
  const { days, speciesId, ...lists } = view;
  return { ...lists, ...convertDaysToInstants(days), speciesId: speciesId ?? undefined };
}
