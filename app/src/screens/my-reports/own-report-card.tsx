import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { ReportCard } from '../../features/report-view/report-card';
import { getLocalFacts } from '../../features/report-view/report-facts';
import { StateBadge } from '../../features/report-view/state-badge';
import { hasUnsubmittedEdits, type LocalReport } from '../../models/report/stored-report';
import { getBadgeState, hasUnsentEdit } from '../../models/report/sync-status';
import { useSession } from '../../queries/session';

export function OwnReportCard({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { pendingUpdates, updateDraft, unseenChange, unseenNotice } = report;
  const isEditUnsent = hasUnsentEdit(report) || hasUnsubmittedEdits(report);
  const isUpdateUnsent =
    updateDraft !== null || pendingUpdates.some(({ request }) => request.change !== 'correction');
  const badges = (
    <>
      <StateBadge standing={getBadgeState(report, useSession())} />
      {(unseenChange || unseenNotice) && (
        <Badge tone="danger" icon="notifications" label={t('myReports.unseen')} />
      )}
      {isEditUnsent && <Badge tone="warning" icon="create" label={t('myReports.editNotSent')} />}
      {isUpdateUnsent && (
        <Badge tone="warning" icon="megaphone" label={t('myReports.updateNotSent')} />
      )}
    </>
  );
  return (
    <ReportCard
      facts={getLocalFacts(report)}
      badges={badges}
      onPress={() => router.navigate(`/my-reports/${report.id}`)}
    />
  );
}
