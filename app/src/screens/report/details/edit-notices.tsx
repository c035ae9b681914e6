import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import { CallNowButton } from '../../../features/hotline/hotline-card';
import { isEditable, type LocalReport } from '../../../models/report/stored-report';

/** What someone changing a report that was submitted before needs to know. */
export function EditNotices({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { form, refusal, snapshot } = report;
  if (!isEditable(report)) {
    return (
      <Notice tone="warning" title={t('errors.already_acknowledged')}>
        <CallNowButton status={form.status} pin={form.pin} />
      </Notice>
    );
  }
  if (refusal) {
    return (
      <Notice tone="danger" title={t('details.refused')} message={t('details.refusedAdvice')} />
    );
  }
  return snapshot && <Notice icon="create" message={t('details.editing')} />;
}
