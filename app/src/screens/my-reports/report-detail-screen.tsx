import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Spinner } from '../../components/spinner';
import { BlankReportPage } from '../../features/report-view/blank-report-page';
import { useLiveReport } from '../../queries/own-reports';
import { showToast } from '../../stores/toast';
import { OwnReport } from './own-report';

const toList = () => router.dismissTo('/my-reports');

export function ReportDetailScreen() {
  const { t } = useTranslation();
  const report = useLiveReport(useLocalSearchParams<{ id: string }>().id);
  const [isLeaving, setIsLeaving] = useState(false);

  function leave() {
    setIsLeaving(true);
    showToast(t('myReports.delete.done'));
    toList();
  }

  if (report) return <OwnReport report={report} onDeleted={leave} />;
  return (
    <BlankReportPage>
      {report === undefined && <Spinner />}
      {report === null && !isLeaving && (
        <EmptyState
          scene="no-results"
          title={t('reportView.gone')}
          message={t('myReports.goneMessage')}
        >
          <Button label={t('myReports.toList')} onPress={toList} />
        </EmptyState>
      )}
    </BlankReportPage>
  );
}
