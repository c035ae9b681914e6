import type { Coordinates } from '@tidecall/core/position/coordinates';
import { listCorrectedPhotos } from '@tidecall/core/reports/current-report';
import type { Findings } from '@tidecall/core/reports/findings';
import { nextReviewerState, type Step } from '@tidecall/core/reports/state-machine';
import type { State } from '@tidecall/core/reports/vocabulary';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { goBack } from '../../components/go-back';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading } from '../../components/text';
import { Detail, ReportDetails } from '../../features/report-view/report-details';
import { getRecordFacts, getCaseFacts } from '../../features/report-view/report-facts';
import { ReportPhotos } from '../../features/report-view/report-photos';
import { ReportPlace } from '../../features/report-view/report-place';
import { ReportTimeline } from '../../features/report-view/report-timeline';
import { StaleNotice } from '../../features/report-view/stale-notice';
import { useFindingRows } from '../../features/report-view/use-detail-values';
import { createCase, listTracks } from '../../models/review/animal-case';
import { useDevice } from '../../providers/services';
import { useNearbyReports } from '../../queries/review';
import { useNoticedAlerts } from '../../queries/review-alerts';
import type { ReceivedReviewerReport } from '../../services/api/parse-responses';
import { showToast } from '../../stores/toast';
import { CaseOverview } from './case-overview';
import { EntrySheet } from './entry-sheet';
import { FindingsSheet } from './findings-sheet';
import { MoveSheet, getStepName } from './move-sheet';
import { ReporterCard } from './reporter-card';
import { SameAnimalCard } from './same-animal-card';
import { ShareSheet } from './share-sheet';

function StepButtons({ from, onPress }: { from: State; onPress: (step: Step) => void }) {
  const { t } = useTranslation();
  const nextStep = { from, to: nextReviewerState(from) ?? 'closed' };
  return (
    <View className="flex-row flex-wrap gap-2">
      {nextStep.to !== 'closed' && (
        <Button
          variant="secondary"
          className="grow px-3"
          label={t('review.move.closed')}
          onPress={() => onPress({ from, to: 'closed' })}
        />
      )}
      <Button
        className="shrink grow-[99] basis-[11rem] px-2"
        label={t(`review.move.${getStepName(nextStep)}`)}
        onPress={() => onPress(nextStep)}
      />
    </View>
  );
}

function MapsAppButton({ position, name }: { position: Coordinates; name: string }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  function openMapsApp() {
    sharing.openMapsApp(position, name).catch(() => showToast(t('review.maps.missing'), 'danger'));
  }
  return (
    <Button
      variant="secondary"
      icon="navigate"
      label={t('review.maps.open')}
      onPress={openMapsApp}
    />
  );
}

function FindingsCard({ findings, onEdit }: { findings: Findings; onEdit: () => void }) {
  const { t } = useTranslation();
  const rows = useFindingRows()(findings).filter(({ value }) => value !== null);
  return (
    <Card>
      <Heading>{t('reportView.timeline.findings')}</Heading>
      {rows.map((row) => (
        <Detail key={row.label} {...row} />
      ))}
      <Button
        variant="secondary"
        icon="clipboard"
        label={rows.length > 0 ? t('findings.edit') : t('findings.add')}
        onPress={onEdit}
      />
    </Card>
  );
}

interface Props {
  report: ReceivedReviewerReport;
  refreshError: Error | null;
}

export function ReviewedReport({ report, refreshError }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<Step | 'message' | 'note' | 'findings' | 'share'>();
  const closeSheet = () => setSheet(undefined);
  const { markNoticed } = useNoticedAlerts();
  useEffect(() => markNoticed([report]), [markNoticed, report]);

  const nearby = useNearbyReports(report.id);
  const nearbyReports = nearby.data?.items;
  const animalCase = useMemo(() => createCase(report, nearbyReports), [report, nearbyReports]);
  const tracks = useMemo(() => listTracks([animalCase]), [animalCase]);
  const facts = getCaseFacts(animalCase);

  return (
    <Screen
      title={t('reportView.titled', { code: report.refCode })}
      onBack={goBack}
      action={
        <IconButton
          icon="share-outline"
          label={t('review.share.title')}
          onPress={() => setSheet('share')}
        />
      }
      footer={report.state !== 'closed' && <StepButtons from={report.state} onPress={setSheet} />}
    >
      <ScreenScroll>
        <StaleNotice error={refreshError} />
        {report.isPartial && <Notice tone="warning" message={t('review.unreadable.partial')} />}
        {report.lastKnownState && (
          <Notice
            message={t('review.resent', { state: t(`reportView.state.${report.lastKnownState}`) })}
          />
        )}
        <CaseOverview animalCase={animalCase} />
        <ReportPhotos photos={listCorrectedPhotos(report)} />
        <ReporterCard report={report} onMessage={() => setSheet('message')} />
        <ReportPlace facts={facts} tracks={tracks}>
          {facts.spot && <MapsAppButton position={facts.spot} name={report.refCode} />}
        </ReportPlace>
        <SameAnimalCard animalCase={animalCase} nearby={nearby} />
        <ReportTimeline reportId={report.id} report={report}>
          <Button
            variant="secondary"
            icon="lock-closed"
            label={t('review.entry.note.open')}
            onPress={() => setSheet('note')}
          />
        </ReportTimeline>
        <FindingsCard findings={report.findings} onEdit={() => setSheet('findings')} />
        <ReportDetails facts={getRecordFacts(report)} title={t('review.asReported')} />
      </ScreenScroll>
      {typeof sheet === 'object' && <MoveSheet report={report} step={sheet} onClose={closeSheet} />}
      {(sheet === 'message' || sheet === 'note') && (
        <EntrySheet report={report} kind={sheet} onClose={closeSheet} />
      )}
      {sheet === 'findings' && <FindingsSheet report={report} onClose={closeSheet} />}
      {sheet === 'share' && <ShareSheet animalCase={animalCase} onClose={closeSheet} />}
    </Screen>
  );
}
