import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useErrorWords } from '../../hooks/use-error-words';
import { useLanguage } from '../../hooks/use-language';
import { getCurrentRecord } from '../../models/report/current-record';
import type { LocalReport } from '../../models/report/stored-report';
import {
  useAdoptReports,
  useDeclineReports,
  useReportsAwaitingOwner,
} from '../../queries/own-reports';
import { useSession } from '../../queries/session';
import { StatusTile } from '../report-view/status-tile';
import { useTimeWords } from '../report-view/use-time-words';

/**
 * Asks whoever has signed in about each report that was submitted while signed out. It waits while
 * a report or a sign-in is under way. Closed without an answer, it asks again at the next launch.
 */
export function AdoptQuestion() {
  const [segment] = useSegments();
  const [deferredIds, setDeferredIds] = useState<string[]>([]);
  const waiting = useReportsAwaitingOwner()?.filter(({ id }) => !deferredIds.includes(id));
  if (!waiting?.length || segment === 'report' || segment === '(auth)') return null;
  return (
    <AdoptSheet
      reports={waiting}
      onClose={() => setDeferredIds([...deferredIds, ...waiting.map(({ id }) => id)])}
    />
  );
}

function AdoptSheet({ reports, onClose }: { reports: LocalReport[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { forError } = useErrorWords();
  const adopt = useAdoptReports();
  const decline = useDeclineReports();
  const error = adopt.error ?? decline.error;
  const ids = reports.map(({ id }) => id);
  const footer = (
    <>
      <Button icon="paper-plane" label={t('outbox.adopt.yes')} onPress={() => adopt.mutate(ids)} />
      <Button
        variant="secondary"
        label={t('outbox.adopt.no')}
        onPress={() => decline.mutate(ids)}
      />
    </>
  );
  return (
    <Sheet title={t('outbox.adopt.title')} onClose={onClose} footer={footer}>
      <Text>{t('outbox.adopt.message', { name: user?.displayName })}</Text>
      {reports.map((report) => (
        <WaitingReport key={report.id} report={report} />
      ))}
      {error && <Notice tone="danger" message={forError(error)} />}
    </Sheet>
  );
}

function WaitingReport({ report }: { report: LocalReport }) {
  const language = useLanguage();
  const timeWords = useTimeWords('device');
  const { status, observedAt, contactName } = getCurrentRecord(report) ?? report.form;
  return (
    <View accessible className="flex-row items-center gap-3 rounded-2xl bg-sunken p-3">
      <StatusTile status={status} />
      <View className="flex-1">
        <Text variant="strong">{STATUS_NAMES[status][language]}</Text>
        <Text variant="small" colour="muted">
          {[timeWords(observedAt), contactName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
