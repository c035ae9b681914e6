import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { ReportForm, DraftPhoto } from '../form/report-form';
import { newPinEvidence } from '../position/pin-evidence';

/** The form for a record as the server holds it. A photo taken on another phone has no file here. */
export function formOfRecord(record: Report, photosOnPhone: DraftPhoto[]): ReportForm {
  const { lat, lng, accuracyM, locationEstimated: estimated } = record;
  const unmeasured = estimated ? 'hand' : 'typed';
  const source = accuracyM === null ? unmeasured : 'fix';
  return {
    status: record.status,
    setting: record.setting,
    group: record.group,
    gear: null,
    speciesId: record.speciesId,
    count: String(record.count),
    activity: record.activity,
    pin: { lat, lng, accuracyM, source, estimated, confirmed: true },
    pinEvidence: newPinEvidence(new Date(record.observedAt)),
    observedAt: record.observedAt,
    notes: record.notes,
    contactName: record.contactName,
    contactPhone: record.contactPhone,
    photos: record.photos.map(
      ({ reportId, storageKey, stored, ...listed }) =>
        photosOnPhone.find(({ id }) => id === listed.id) ?? {
          ...listed,
          fileName: `${listed.id}.elsewhere`,
          previewFileName: `${listed.id}.elsewhere`,
        },
    ),
  };
}
