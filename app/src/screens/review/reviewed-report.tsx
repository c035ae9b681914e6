import type { Report } from '@tidecall/core/reports/answer-schemas';
import { nextReviewerState } from '@tidecall/core/reports/state-machine';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';
import { markNoticed } from '../../features/alerts/noticed-alerts';
import { ReportDetails } from '../../features/report-view/report-details';
import { factsOfRecord } from '../../features/report-view/report-facts';
import { ReportHeading } from '../../features/report-view/report-heading';
import { ReportTimeline } from '../../features/report-view/report-timeline';
import { ReportPhotos } from '../../features/report-view/report-photos';
import { ReportPlace } from '../../features/report-view/report-place';
import { StaleNotice } from '../../features/report-view/stale-notice';
import { MoveSheet } from './move-sheet';
import { ReporterCard } from './reporter-card';
import { stepName } from './step-name';
import { useStateMove } from './use-state-move';

interface Props {
  report: Report;
  refreshError: Error | null;
}

export function ReviewedReport({ report, refreshError }: Props) {
  const { t } = useTranslation();
  const move = useStateMove(report);
  useEffect(() => markNoticed([report]), [report]);

  const facts = factsOfRecord(report);
  const to = nextReviewerState(report.state);
  const step = to && { from: report.state, to };
  const footer = step && (
    <Button label={t(`review.move.${stepName(step)}`)} onPress={() => move.begin(step)} />
  );
  return (
    <Screen
      title={t('reportView.titled', { code: report.refCode })}
      onBack={goBack}
      footer={footer}
    >
      <ScreenScroll>
        <StaleNotice error={refreshError} />
        <ReportHeading facts={facts} standing={report.state} />
        <ReportPhotos photos={report.photos} />
        <ReporterCard report={report} />
        <ReportPlace facts={facts} />
        <ReportDetails facts={facts} />
        <ReportTimeline reportId={report.id} report={report} />
      </ScreenScroll>
      <MoveSheet move={move} />
    </Screen>
  );
}
