import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { goBack } from '../../components/go-back';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { TopTips } from '../../features/content/top-tips';
import { DeliveryCard } from '../../features/delivery/delivery-card';
import { useResponseReason } from '../../features/delivery/use-response-reason';
import { editReport, startUpdate } from '../../features/draft/open-report';
import { CallFooter } from '../../features/hotline/call-footer';
import { HotlineDetails } from '../../features/hotline/hotline-card';
import { ReportDetails } from '../../features/report-view/report-details';
import { getLocalFacts } from '../../features/report-view/report-facts';
import { ReportHeading } from '../../features/report-view/report-heading';
import { ReportPhotos } from '../../features/report-view/report-photos';
import { ReportPlace } from '../../features/report-view/report-place';
import { ReportTimeline } from '../../features/report-view/report-timeline';
import { ReportScroll } from '../../features/updates/report-scroll';
import { UnfinishedNotices } from '../../features/updates/unfinished-notices';
import { isClosed, isEditable, type LocalReport } from '../../models/report/stored-report';
import {
  getBadgeState,
  getState,
  listPhotoStatuses,
  listUpdateStatuses,
} from '../../models/report/sync-status';
import { canSendUpdate } from '../../models/report/updates';
import { useSession } from '../../queries/session';
import { DeleteSheet } from './delete-sheet';

export function OwnReport({ report, onDeleted }: { report: LocalReport; onDeleted: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const facts = getLocalFacts(report);
  const hotlineNeed = { status: facts.status, pin: facts.spot };
  const isOpenCase = useResponseReason(report) !== undefined && !isClosed(report);
  const isDraft = getState(report) === 'draft';
  const updates = listUpdateStatuses(report).filter(({ stage }) => stage !== 'refused');
  const photos = listPhotoStatuses(report).map(({ id, stored, local }) => ({
    id,
    reportId: report.id,
    stored,
    fileName: local?.fileName,
  }));

  const edit = () => editReport(report.id);
  const updateAction = canSendUpdate(report)
    ? { label: t('update.open'), onPress: () => startUpdate(report.id) }
    : undefined;
  const mainAction = isDraft ? { label: t('myReports.finish'), onPress: edit } : updateAction;
  const editButton = !isDraft && isEditable(report) && (
    <IconButton icon="create-outline" label={t('myReports.edit')} onPress={edit} />
  );
  return (
    <Screen
      title={t('reportView.titled', { code: report.refCode })}
      onBack={goBack}
      action={editButton}
      footer={
        isOpenCase ? (
          <CallFooter {...hotlineNeed} onward={mainAction} />
        ) : (
          mainAction && <Button {...mainAction} />
        )
      }
    >
      <ReportScroll report={report}>
        <ReportHeading
          facts={facts}
          standing={getBadgeState(report, session)}
          record={report.server}
        />
        <UnfinishedNotices report={report} onEdit={edit} />
        <DeliveryCard report={report} />
        {isOpenCase && <TopTips situation={facts} />}
        <ReportTimeline reportId={report.id} report={report.server} localUpdates={updates} />
        {isOpenCase && (
          <Card>
            <HotlineDetails {...hotlineNeed} />
          </Card>
        )}
        <ReportPhotos photos={photos} />
        <ReportPlace facts={facts} />
        <ReportDetails facts={facts} withContact />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('myReports.delete.open')}
          onPress={() => setIsDeleting(true)}
        />
      </ReportScroll>
      {isDeleting && (
        <DeleteSheet report={report} onDeleted={onDeleted} onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
