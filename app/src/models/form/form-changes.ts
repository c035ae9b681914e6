import type { Species } from '@tidecall/core/content/schemas';
import { MAX_COUNT, MIN_COUNT } from '@tidecall/core/reports/limits';
import type { AnimalGroup, Setting, Status } from '@tidecall/core/reports/vocabulary';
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
    count: '1',
    activity: null,
    pin: null,
    pinEvidence: newPinEvidence(now),
    observedAt: now.toISOString(),
    notes: '',
    contactName: '',
    contactPhone: '',
    photos: [],
  };
}

/** Keeps all that was entered. Only a setting that the old status implied follows the new one. */
export function withStatus(form: ReportForm, status: Status): ReportForm {
  const setting = form.isSettingImplied ? (IMPLIED_SETTINGS[status] ?? null) : form.setting;
  return { ...form, status, setting };
}

export function withSetting(form: ReportForm, setting: Setting): ReportForm {
  return { ...form, setting, isSettingImplied: false };
}

export function withGroup(form: ReportForm, group: AnimalGroup): ReportForm {
  return group === form.group ? form : { ...form, group, speciesId: null };
}

/** Null is "Not sure", which leaves the group as it is. */
export function withSpecies(
  form: ReportForm,
  species: Pick<Species, 'id' | 'group'> | null,
): ReportForm {
  return { ...form, speciesId: species?.id ?? null, group: species?.group ?? form.group };
}

/** A step from anything out of range, or unreadable, lands on the nearest valid count. */
export function withCountStep(form: ReportForm, by: number): ReportForm {
  const stepped = (readCount(form.count) || 0) + by;
  return { ...form, count: String(Math.min(MAX_COUNT, Math.max(MIN_COUNT, stepped))) };
}

/** Moves "When seen", but never into the future. */
export function withTimeSeen(form: ReportForm, time: number, now: number): ReportForm {
  return { ...form, observedAt: new Date(Math.min(time, now)).toISOString() };
}
