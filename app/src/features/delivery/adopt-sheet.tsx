import { useMutation } from '@tanstack/react-query';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useErrorWords } from '../../hooks/use-error-words';
import { useLanguage } from '../../hooks/use-language';
import { statusOf, type LocalReport } from '../../models/report/stored-report';
import { useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { StatusTile } from '../report-view/status-tile';
import { useTimeWords } from '../report-view/use-time-words';

export function AdoptSheet({ reports, onClose }: { reports: LocalReport[]; onClose: () => void }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { user } = useSession();
  const { forError } = useErrorWords();
  const { mutate: answer, error } = useMutation({
    mutationFn: (choice: 'adopt' | 'decline') =>
      engine.reports[choice](reports.map(({ id }) => id)),
  });
  const footer = (
    <>
      <Button icon="paper-plane" label={t('outbox.adopt.yes')} onPress={() => answer('adopt')} />
      <Button variant="secondary" label={t('outbox.adopt.no')} onPress={() => answer('decline')} />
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
  const timeWords = useTimeWords();
  const status = statusOf(report);
  const { observedAt, contactName } = report.outgoing ?? report.form;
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
