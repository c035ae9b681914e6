import type { Species } from '@tidecall/core/content/schemas';
import { MAX_COUNT, MIN_COUNT } from '@tidecall/core/reports/limits';
import type { AnimalGroup, Setting, SpeciesHint, Status } from '@tidecall/core/reports/vocabulary';
import { newPinEvidence } from '../position/pin-evidence';
import type { ReportForm } from './report-form';
import { readCount } from './to-submission';

/** The other statuses happen on shore and at sea alike, so they assume neither. */
const IMPLIED_SETTINGS: Partial<Record<Status, Setting>> = {
  sighting: 'sea',
  live_stranded: 'shore',
};

export function newForm(status: Status, now: Date): ReportForm {
  return {
    status,
    setting: IMPLIED_SETTINGS[status] ?? null,
    isSettingImplied: true,
    group: null,
    gear: null,
    speciesId: null,
    speciesHint: null,
    count: '1',
    activity: null,
    pin: null,
    pinEvidence: newPinEvidence(now),
    observedAt: now.toISOString(),
    timeEstimated: false,
    notes: '',
    contactName: '',
    contactPhone: '',
    photos: [],
  };
}

/** Clears nothing. A setting that the reporter did not choose follows one that `status` implies. */
export function withStatus(form: ReportForm, status: Status): ReportForm {
  const impliedSetting = form.isSettingImplied ? IMPLIED_SETTINGS[status] : undefined;
  return { ...form, status, setting: impliedSetting ?? form.setting };
}

export function withSetting(form: ReportForm, setting: Setting): ReportForm {
  return { ...form, setting, isSettingImplied: false };
}

export function withGroup(form: ReportForm, group: AnimalGroup): ReportForm {
  return group === form.group ? form : { ...form, group, speciesId: null, speciesHint: null };
}

/** Null is "Not sure", which leaves the group as it is. */
export function withSpecies(
  form: ReportForm,
  species: Pick<Species, 'id' | 'group'> | null,
): ReportForm {
  const group = species?.group ?? form.group;
  return { ...form, group, speciesId: species?.id ?? null, speciesHint: null };
}

export function withSpeciesHint(form: ReportForm, speciesHint: SpeciesHint): ReportForm {
  const group = speciesHint === 'whale' ? 'cetacean' : form.group;
  return { ...form, group, speciesId: null, speciesHint };
}

/** `form` with the status of `panel` and each choice that the reporter made there. */
export function withPanelChoices(form: ReportForm, panel: ReportForm): ReportForm {
  let merged = withStatus(form, panel.status);
  if (panel.setting && !panel.isSettingImplied) merged = withSetting(merged, panel.setting);
  if (panel.group) merged = withGroup(merged, panel.group);
  return { ...merged, gear: panel.gear ?? form.gear };
}

/** A step from anything out of range, or unreadable, lands on the nearest valid count. */
export function withCountStep(form: ReportForm, by: number): ReportForm {
  const stepped = (readCount(form.count) || 0) + by;
  return { ...form, count: String(Math.min(MAX_COUNT, Math.max(MIN_COUNT, stepped))) };
}
