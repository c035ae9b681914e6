import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/notice';
import { useErrorWords } from '../../hooks/use-error-words';
import { isEditable, type LocalReport } from '../../models/report/stored-report';
import type { PhotoDelivery } from '../../models/report/sync-status';
import { useEngine } from '../../providers/services';

/** Whatever the headline leaves unsaid: the fate of an edit, a lost photo, a full disk. */
export function DeliveryNotices({
  report,
  photos,
}: {
  report: LocalReport;
  photos: PhotoDelivery[];
}) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const storageFull = useStore(useEngine().outbox, (summary) => summary.storageFull);
  const { server, outgoing, refusal, lateEdit } = report;
  return (
    <>
      {refusal && (
        <Notice
          tone="warning"
          title={t(server ? 'delivery.editRefused' : 'errors.validation_failed')}
          message={Object.values(refusal).map(forProblem).join('\n') || undefined}
        />
      )}
      {server && outgoing && (
        <Notice
          tone="warning"
          title={t('delivery.editUnsent')}
          message={t('delivery.editUnsentNote')}
        />
      )}
      {lateEdit && (
        <Notice
          tone="danger"
          title={t('delivery.editTooLate')}
          message={t('delivery.editTooLateNote')}
        />
      )}
      {photos.map(
        ({ id, fault }, index) =>
          fault && (
            <Notice
              key={id}
              tone="warning"
              title={t(`delivery.photoFault.${fault}`, { number: index + 1 })}
              message={t(isEditable(report) ? 'delivery.restKeptEditable' : 'delivery.restKept')}
            />
          ),
      )}
      {storageFull && (
        <Notice
          tone="danger"
          title={t('outbox.storageFull')}
          message={t('delivery.storageFullNote')}
        />
      )}
    </>
  );
}
