import { MAX_PHOTOS, MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import { useDraft } from '../../../features/draft/use-draft';
import type { usePhotoIntake } from '../../../features/photos/use-photo-intake';
import { WithheldGpsNotice } from '../../../features/photos/withheld-gps-notice';
import { SearchNotice } from '../../../features/position/search-notice';
import { useLocationAccess } from '../../../features/position/use-location-access';
import { SaveFailure } from '../save-failure';

interface Props {
  intake: ReturnType<typeof usePhotoIntake>;
  hasViewfinder: boolean;
}

export function CaptureNotices({ intake: { problem, withheld }, hasViewfinder }: Props) {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  const location = useLocationAccess();
  const oldPhoto = form.photos.findIndex(
    ({ takenAt }) => form.pinEvidence.begunAt - Date.parse(takenAt) > MAX_REPORT_AGE_MS,
  );
  return (
    <>
      <SaveFailure />
      {problem && (
        <Notice
          tone="danger"
          title={t(`capture.problem.${problem}.title`, { number: MAX_PHOTOS })}
          message={t(`capture.problem.${problem}.message`)}
        />
      )}
      {oldPhoto >= 0 && (
        <Notice tone="warning" message={t('capture.oldPhoto', { number: oldPhoto + 1 })} />
      )}
      <WithheldGpsNotice withheld={withheld} form={form} updateForm={updateForm} />
      {hasViewfinder && !form.pin && location.permission === 'unasked' && (
        <SearchNotice otherwise={t('position.placeOrType')} />
      )}
    </>
  );
}
