import { isIncident } from '@tidecall/core/reports/vocabulary';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';
import { DeliveryCard } from '../../features/delivery/delivery-card';
import { editReport } from '../../features/draft/open-report';
import { CallFooter } from '../../features/hotline/call-footer';
import { HotlineDetails } from '../../features/hotline/hotline-card';
import { ReportDetails } from '../../features/report-view/report-details';
import { factsOfForm, factsOfLocal, factsOfRecord } from '../../features/report-view/report-facts';
import { ReportHeading } from '../../features/report-view/report-heading';
import { ReportHistory } from '../../features/report-view/report-history';
import { ReportPhotos } from '../../features/report-view/report-photos';
import { ReportPlace } from '../../features/report-view/report-place';
import { useAppActive } from '../../hooks/use-app-active';
import {
  hasUnsubmittedEdits,
  isEditable,
  type LocalReport,
} from '../../models/report/stored-report';
import { photoDeliveriesOf } from '../../models/report/sync-status';
import { useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { DeleteSheet } from './delete-sheet';
import { PendingEdit } from './pending-edit';
import { standingOf } from './standing-of';
import { UnsentChanges } from './unsent-changes';
import { UnsentPhotos } from './unsent-photos';

function useMarkSeen({ id, unseenChange, unseenNotice }: LocalReport) {
  const { reports } = useEngine();
  const [isFocused, isActive] = [useIsFocused(), useAppActive()];
  const isSeeingNews = isFocused && isActive && (unseenChange || unseenNotice);
  useEffect(() => {
    // On a full disk, the mark just stays.
    if (isSeeingNews) reports.markSeen(id).catch(() => undefined);
  }, [reports, id, isSeeingNews]);
}

/** An edit that can no longer be sent, whether or not it was submitted. */
function strandedEditOf(report: LocalReport) {
  if (!isEditable(report) && hasUnsubmittedEdits(report))
    return factsOfForm(report.form, report.refCode);
  return report.lateEdit && factsOfRecord(report.lateEdit);
}

export function OwnReport({ report, onDeleted }: { report: LocalReport; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  useMarkSeen(report);

  const facts = factsOfLocal(report);
  const standing = standingOf(report, useSession());
  const strandedEdit = strandedEditOf(report);
  const { status, spot } = strandedEdit ?? facts;
  const shouldCall = isIncident(status) && (isEditable(report) || strandedEdit !== null);
  const photos = photoDeliveriesOf(report).map(({ id, stored, local }) => ({
    id,
    reportId: report.id,
    stored,
    fileName: local?.fileName,
  }));

  const isDraft = !report.outgoing && !report.server;
  const editAction = {
    label: isDraft ? t('myReports.finish') : t('myReports.edit'),
    onPress: () => editReport(report.id),
  };
  const editButton = isEditable(report) && (
    <Button icon="create-outline" variant={isDraft ? 'primary' : 'secondary'} {...editAction} />
  );
  const callFooter = (
    <CallFooter status={status} pin={spot} onward={isEditable(report) ? editAction : undefined} />
  );
  return (
    <Screen
      title={t('reportView.titled', { code: report.refCode })}
      onBack={goBack}
      footer={shouldCall ? callFooter : editButton}
    >
      <ScreenScroll>
        <ReportHeading facts={facts} standing={standing} />
        <DeliveryCard report={report} />
        {hasUnsubmittedEdits(report) && <PendingEdit report={report} />}
        {strandedEdit && <UnsentChanges sent={facts} edited={strandedEdit} />}
        {strandedEdit && <UnsentPhotos report={report} />}
        {shouldCall && (
          <Card>
            <HotlineDetails status={status} pin={spot} />
          </Card>
        )}
        {report.server && <ReportHistory report={report.server} />}
        <ReportPhotos photos={photos} />
        <ReportPlace facts={facts} />
        <ReportDetails facts={facts} withContact />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('myReports.delete.open')}
          onPress={() => setIsDeleting(true)}
        />
      </ScreenScroll>
      {isDeleting && (
        <DeleteSheet report={report} onDeleted={onDeleted} onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
