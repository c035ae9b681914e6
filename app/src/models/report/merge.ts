import isEqual from 'fast-deep-equal';
import {
  pickReportFields,
  type ReportFieldName,
  type ReportFields,
} from '@tidecall/core/reports/report-fields';
import type { DraftPhoto, ReportForm } from '../form/report-form';

type FieldName = ReportFieldName | Exclude<keyof ReportForm, 'photos'>;

/**
 * The fields of one group are merged as one value, so that no merge pairs one phone's latitude with
 * another's longitude. A field of the record or the form that is missing here is a compile error.
 */
const MERGE_GROUPS: Record<FieldName, string> = {
  status: 'status',
  group: 'animal',
  speciesId: 'animal',
  speciesHint: 'animal',
  gear: 'gear',
  count: 'count',
  setting: 'setting',
  isSettingImplied: 'setting',
  activity: 'activity',
  pin: 'position',
  lat: 'position',
  lng: 'position',
  accuracyM: 'position',
  locationEstimated: 'position',
  pinEvidence: 'pinEvidence',
  observedAt: 'time',
  timeEstimated: 'time',
  notes: 'notes',
  contactName: 'contactName',
  contactPhone: 'contactPhone',
};
const FIELD_NAMES = Object.keys(MERGE_GROUPS) as FieldName[];

function pickChangedGroups<Fields extends Partial<Record<FieldName, unknown>>>(
  base: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedNames = FIELD_NAMES.filter((name) => !isEqual(base[name], edited[name]));
  const changedGroups = changedNames.map((name) => MERGE_GROUPS[name]);
  const names = FIELD_NAMES.filter(
    (name) => name in edited && changedGroups.includes(MERGE_GROUPS[name]),
  );
  return Object.fromEntries(names.map((name) => [name, edited[name]])) as Partial<Fields>;
}

/** The fields of `edited` in each merge group that differs from `base`. */
export function diffFields(base: ReportFields, edited: ReportFields): Partial<ReportFields> {
  return pickChangedGroups(pickReportFields(base), pickReportFields(edited));
}

export function findByFileName(photos: DraftPhoto[], fileName: string): DraftPhoto | undefined {
  return photos.find((photo) => photo.fileName === fileName);
}

/** The photos of `photos` whose file is not in `others`. */
export function subtractPhotos(photos: DraftPhoto[], others: DraftPhoto[]): DraftPhoto[] {
  return photos.filter(({ fileName }) => !findByFileName(others, fileName));
}

interface MergeInputs<Value> {
  base: Value;
  edited: Value;
  target: Value;
}

function mergePhotos({ base, edited, target }: MergeInputs<DraftPhoto[]>): DraftPhoto[] {
  const keptPhotos = target.flatMap((photo) => {
    const basePhoto = findByFileName(base, photo.fileName);
    const editedPhoto = findByFileName(edited, photo.fileName);
    if (!basePhoto) return editedPhoto ?? photo;
    if (!editedPhoto) return [];
    const changes = Object.entries(editedPhoto).filter(
      ([name, value]) => value !== basePhoto[name as keyof DraftPhoto],
    );
    return { ...photo, ...Object.fromEntries(changes) };
  });
  return [...keptPhotos, ...subtractPhotos(edited, [...base, ...target])];
}

/** Three-way merge: applies to `target` the changes from `base` to `edited`, which wins a conflict. */
export function mergeForms({ base, edited, target }: MergeInputs<ReportForm>): ReportForm {
  if (isEqual(base, target)) return edited;
  return {
    ...target,
    ...pickChangedGroups(base, edited),
    photos: mergePhotos({ base: base.photos, edited: edited.photos, target: target.photos }),
  };
}
