export const STATUSES = ['sighting', 'live_stranded', 'injured', 'entangled', 'dead'] as const;
export type Status = (typeof STATUSES)[number];

export const SPECIES_GROUPS = ['cetacean', 'turtle'] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

export const ANIMAL_GROUPS = [...SPECIES_GROUPS, 'unknown'] as const;
export type AnimalGroup = (typeof ANIMAL_GROUPS)[number];

/** Where the animal is, not where the reporter stands. */
export const SETTINGS = ['shore', 'sea'] as const;
export type Setting = (typeof SETTINGS)[number];

/** What holds an entangled turtle; the advice differs. */
export const GEARS = ['hook', 'net'] as const;
export type Gear = (typeof GEARS)[number];

/** What a reporter can say in place of a species: a whale of unknown species, or not in the guide. */
export const SPECIES_HINTS = ['whale', 'unlisted'] as const;
export type SpeciesHint = (typeof SPECIES_HINTS)[number];

export const ACTIVITIES = ['fishing', 'diving', 'sailing', 'swimming', 'beach', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** In the order that a report passes through them. */
export const STATES = [
  'draft',
  'queued',
  'submitted',
  'acknowledged',
  'responded',
  'closed',
] as const;
export type State = (typeof STATES)[number];

export const PHOTO_KINDS = ['preview', 'full'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

/** The best copy of a photo that the server holds, worst first. */
export const STORED_LEVELS = ['none', ...PHOTO_KINDS] as const;
export type StoredLevel = (typeof STORED_LEVELS)[number];

/** What an update says. A `correction` is an edit that came after acknowledgement. */
export const UPDATE_CHANGES = [
  'no_change',
  'weaker',
  'seems_dead',
  'swam_off',
  'moved',
  'lost_sight',
  'must_leave',
  'help_arrived',
  'correction',
] as const;
export type UpdateChange = (typeof UPDATE_CHANGES)[number];

export function isIncident(status: Status): boolean {
  return status !== 'sighting';
}

export function isLiveIncident(status: Status): boolean {
  return isIncident(status) && status !== 'dead';
}
