import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import { isEditACorrection, type LocalReport } from '../../../models/report/stored-report';

/** What someone changing a report that was submitted before needs to know. */
export function EditNotices({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  if (report.refusal) {
    return (
      <Notice tone="danger" title={t('details.refused')} message={t('details.refusedAdvice')} />
    );
  }
  const message = t(isEditACorrection(report) ? 'details.correcting' : 'details.editing');
  return report.baseForm && <Notice icon="create" message={message} />;
}
