import type { DraftPhoto } from '../../models/form/report-form';
import {
  applyEvidenceEvent,
  confirmSubmitted,
  type PhotoEvent,
} from '../../models/position/evidence-events';
import type { PhotoEvidence } from '../../models/position/pin-evidence';
import type { LocalReport } from '../../models/report/stored-report';
import { useLocalReport } from '../../queries/own-reports';
import { usePhotoSources, type ShownPhoto } from '../../queries/photo-sources';
import { useDraft } from '../draft/use-draft';

/** The photos being edited: a report's or an update's. */
export interface PhotoList {
  photos: DraftPhoto[];
  evidence: PhotoEvidence[];
  /** The stored report, if the server may hold copies of these photos. */
  report?: LocalReport | null;
  dispatch: (event: PhotoEvent) => void;
}

export function useDraftPhotoList(): PhotoList {
  const { identity, form, stage, updateForm } = useDraft();
  return {
    photos: form.photos,
    evidence: form.pinEvidence.photos,
    report: useLocalReport(identity.id),
    dispatch: (event) =>
      updateForm((current) =>
        applyEvidenceEvent(stage === 'submitted' ? confirmSubmitted(current) : current, event),
      ),
  };
}

/** A photo that was stamped again has another id on the server than in the form. */
function findServerCopy(photo: DraftPhoto, report: PhotoList['report']): ShownPhoto {
  const submitted = report?.localPhotos.filter(({ fileName }) => fileName === photo.fileName);
  const ids = [photo, ...(submitted ?? [])].map(({ id }) => id);
  const copy = report?.server?.photos.find(({ id }) => ids.includes(id));
  return { id: copy?.id ?? photo.id, reportId: report?.id ?? '', stored: copy?.stored ?? 'none' };
}

/** Each photo's file, or else the server's copy. Undefined while loading, and null if neither exists. */
export function usePhotoListSources({ photos, report }: PhotoList, size?: 'thumb') {
  const shownPhotos = photos.map((photo) => ({
    ...findServerCopy(photo, report),
    fileName: size === 'thumb' ? photo.previewFileName : photo.fileName,
  }));
  return usePhotoSources(shownPhotos, size).map(({ data, isError }) => (isError ? null : data));
}
