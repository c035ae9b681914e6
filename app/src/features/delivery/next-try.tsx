import { SECOND_MS } from '@tidecall/core/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import type { Retry } from '../../models/report/job';
import { useDevice } from '../../providers/services';
import { useQueueSummary, useSendNow } from '../../queries/queue';

function Countdown({ retry: { reason, dueAt } }: { retry: Retry }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(SECOND_MS, () => setNow(clock.now())), [clock, now]);
  const seconds = Math.max(0, Math.ceil((dueAt - now) / SECOND_MS));
  const why = t(`delivery.retryReason.${reason}`);
  if (seconds === 0) return why;
  return seconds < 60
    ? t('delivery.nextTrySeconds', { why, number: seconds })
    : t('delivery.nextTryMinutes', { why, number: Math.round(seconds / 60) });
}

/** Why a report is waiting and until when, with "Send now". Renders nothing while all goes well. */
export function NextTry({ reportId, retry }: { reportId: string; retry: Retry | null }) {
  const { t } = useTranslation();
  const sendNow = useSendNow();
  const activity = useQueueSummary(({ transfers }) => {
    const ownTransfers = transfers.filter((transfer) => transfer.reportId === reportId);
    if (ownTransfers.length === 0) return null;
    return ownTransfers.some(({ isStalled }) => isStalled) ? 'stalled' : 'sending';
  });
  if (!retry && activity !== 'stalled') return null;
  const activityText = retry
    ? t('delivery.tryingAgain', { why: t(`delivery.retryReason.${retry.reason}`) })
    : t('delivery.stalled');
  return (
    <View className="gap-2">
      {retry?.reason === 'wrong_date' && (
        <Notice
          tone="warning"
          icon="calendar"
          title={t('delivery.wrongDate.title')}
          message={t('delivery.wrongDate.message')}
        />
      )}
      <Text variant="small" colour="muted">
        {retry && !activity ? <Countdown retry={retry} /> : activityText}
      </Text>
      <Button
        variant="secondary"
        icon="paper-plane"
        label={t('delivery.sendNow')}
        onPress={() => sendNow()}
      />
    </View>
  );
}
