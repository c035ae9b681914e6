export const LIVE_OUTCOMES = [
  'released',
  'left_unaided',
  'rehabilitation',
  'died',
  'euthanised',
] as const;
export const DEAD_OUTCOMES = ['carcass_collected', 'examined_on_site', 'carcass_left'] as const;
/** For a live or a dead animal. `sighting_accepted` also covers a healthy one reported as in trouble. */
export const GENERAL_OUTCOMES = [
  'not_found',
  'not_attended',
  'referred',
  'sighting_accepted',
] as const;
export const NON_OCCURRENCE_OUTCOMES = ['other_animal', 'false_alarm'] as const;

export const OUTCOMES = [
  ...LIVE_OUTCOMES,
  ...DEAD_OUTCOMES,
  ...GENERAL_OUTCOMES,
  ...NON_OCCURRENCE_OUTCOMES,
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Codes 1 to 6 of NOAA's Level A form, in order. */
export const CONDITIONS = [
  'alive',
  'fresh',
  'moderate',
  'advanced',
  'skeletal',
  'unknown',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export const HUMAN_INTERACTIONS = [
  'vessel_strike',
  'fishing_gear',
  'other',
  'none',
  'undetermined',
] as const;
export type HumanInteraction = (typeof HUMAN_INTERACTIONS)[number];

/** What reviewers established. It is stored beside what the reporter sent, never over it. */
export interface Findings {
  outcome: Outcome | null;
  speciesId: string | null;
  count: number | null;
  condition: Condition | null;
  /** Null means not examined. */
  humanInteraction: HumanInteraction | null;
  caseNumber: string | null;
}

export const EMPTY_FINDINGS: Findings = {
  outcome: null,
  speciesId: null,
  count: null,
  condition: null,
  humanInteraction: null,
  caseNumber: null,
};

/** Whether the export and the summary count a report. One with no outcome yet is counted. */
export function isOccurrence(outcome: Outcome | null): boolean {
  return !NON_OCCURRENCE_OUTCOMES.some((excluded) => excluded === outcome);
}

/** The values of `patch` that differ from `current`. */
export function diffFindings(current: Findings, patch: Partial<Findings>): Partial<Findings> {
  return Object.fromEntries(
    Object.entries(patch).filter(
      ([name, value]) => value !== undefined && value !== current[name as keyof Findings],
    ),
  );
}
