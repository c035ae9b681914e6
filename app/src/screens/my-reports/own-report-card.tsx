import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { ReportCard } from '../../features/report-view/report-card';
import { factsOfLocal } from '../../features/report-view/report-facts';
import { StateBadge } from '../../features/report-view/state-badge';
import { hasUnsubmittedEdits, type LocalReport } from '../../models/report/stored-report';
import { useSession } from '../../queries/session';
import { standingOf } from './standing-of';

export function OwnReportCard({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { server, outgoing, lateEdit, unseenChange, unseenNotice } = report;
  const hasUnsentEdit = Boolean(server && (outgoing ?? lateEdit)) || hasUnsubmittedEdits(report);
  const badges = (
    <>
      <StateBadge standing={standingOf(report, useSession())} />
      {(unseenChange || unseenNotice) && (
        <Badge tone="danger" icon="notifications" label={t('myReports.unseen')} />
      )}
      {hasUnsentEdit && <Badge tone="warning" icon="create" label={t('myReports.editNotSent')} />}
    </>
  );
  return (
    <ReportCard
      facts={factsOfLocal(report)}
      badges={badges}
      onPress={() => router.navigate(`/my-reports/${report.id}`)}
    />
  );
}
