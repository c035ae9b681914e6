import type { Species } from '@tidecall/core/content/schemas';
import type { AnimalGroup, Setting, Status } from '@tidecall/core/reports/vocabulary';
import { newPinEvidence } from '../position/pin-evidence';
import type { ReportForm } from './report-form';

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
