import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useErrorWords } from '../../hooks/use-error-words';
import { isClosed, type LocalReport } from '../../models/report/stored-report';
import { hasUnsentEdit, listUpdateStatuses } from '../../models/report/sync-status';
import { useDiscardUpdate } from '../../queries/own-reports';
import { useQueueSummary } from '../../queries/queue';
import { useTimeWords } from '../report-view/use-time-words';

/** Each update that the server refused, and whether the latest of the others has been sent. */
function UpdateNotices({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const formatTime = useTimeWords();
  const discard = useDiscardUpdate(report.id);
  const statuses = listUpdateStatuses(report);
  const refused = statuses.filter(({ stage }) => stage === 'refused');
  const latest = statuses.findLast(({ stage }) => stage !== 'refused');
  const isSent = latest?.stage === 'sent';
  // A queued correction has the notice of an unsent edit.
  const showsLatest = isSent ? !isClosed(report) : latest?.update.change !== 'correction';
  return (
    <>
      {refused.map(({ update, refusal }) => (
        <Notice
          key={update.id}
          tone="danger"
          title={t('delivery.update.refused', { change: t(`reportView.change.${update.change}`) })}
          message={
            Object.values(refusal ?? {})
              .map(forProblem)
              .join('\n') || undefined
          }
        >
          {update.text !== null && <Text selectable>{update.text}</Text>}
          <Button
            variant="secondary"
            label={t('unfinished.update.discard')}
            onPress={() => discard.mutate(update.id)}
          />
        </Notice>
      ))}
      {latest && showsLatest && (
        <Notice
          tone={isSent ? 'neutral' : 'warning'}
          icon={isSent ? 'checkmark-done' : 'cloud-upload'}
          title={t(isSent ? 'delivery.update.sent' : 'delivery.update.queued')}
          message={`${t(`reportView.change.${latest.update.change}`)} · ${formatTime(latest.update.observedAt)}`}
        />
      )}
    </>
  );
}

/** What the headline leaves out: the status of an edit or an update, a full disk, an old app. */
export function DeliveryNotices({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const storageFull = useQueueSummary((summary) => summary.storageFull);
  const { server, refusal, mayHaveArrived } = report;
  const editKey = mayHaveArrived ? 'editUnconfirmed' : 'editUnsent';
  return (
    <>
      {refusal && (
        <Notice
          tone="warning"
          title={t(server ? 'delivery.editRefused' : 'errors.validation_failed')}
          message={Object.values(refusal).map(forProblem).join('\n') || undefined}
        />
      )}
      {hasUnsentEdit(report) && (
        <Notice
          tone="warning"
          title={t(`delivery.${editKey}`)}
          message={t(`delivery.${editKey}Note`)}
        />
      )}
      <UpdateNotices report={report} />
      {storageFull && (
        <Notice
          tone="danger"
          title={t('outbox.storageFull')}
          message={t('delivery.storageFullNote')}
        />
      )}
      {server?.isPartial && <Notice icon="arrow-up-circle" message={t('delivery.partial')} />}
    </>
  );
}
