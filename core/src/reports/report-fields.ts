import type { Activity, AnimalGroup, Gear, Setting, SpeciesHint, Status } from './vocabulary';

/** What a reporter enters and can edit or correct, apart from photos. */
export interface ReportFields {
  status: Status;
  group: AnimalGroup;
  speciesId: string | null;
  speciesHint: SpeciesHint | null;
  gear: Gear | null;
  count: number;
  setting: Setting;
  activity: Activity;
  lat: number;
  lng: number;
  accuracyM: number | null;
  locationEstimated: boolean;
  observedAt: string;
  timeEstimated: boolean;
  notes: string;
  contactName: string;
  contactPhone: string;
}
export type ReportFieldName = keyof ReportFields;

// A record rather than an array, so that a missing name is a compile error.
export const REPORT_FIELD_NAMES = Object.keys({
  status: true,
  group: true,
  speciesId: true,
  speciesHint: true,
  gear: true,
  count: true,
  setting: true,
  activity: true,
  lat: true,
  lng: true,
  accuracyM: true,
  locationEstimated: true,
  observedAt: true,
  timeEstimated: true,
  notes: true,
  contactName: true,
  contactPhone: true,
} satisfies Record<ReportFieldName, true>) as ReportFieldName[];

/** The fields `names` of `source`, and no other property. By default, all of them. */
export function pickReportFields<Name extends ReportFieldName = ReportFieldName>(
  source: ReportFields,
  names = REPORT_FIELD_NAMES as Name[],
): Pick<ReportFields, Name> {
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Pick<ReportFields, Name>;
}

export function listChangedFields(before: ReportFields, after: ReportFields): ReportFieldName[] {
  return REPORT_FIELD_NAMES.filter((name) => before[name] !== after[name]);
}

/** The values of `after` that differ from `before`: the `correctedFields` of a correction. */
export function diffReportFields(before: ReportFields, after: ReportFields): Partial<ReportFields> {
  return pickReportFields(after, listChangedFields(before, after));
}
