import { SECOND_MS } from '@tidecall/core/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { Retry } from '../../models/report/job';
import { useDevice, useEngine } from '../../providers/services';

function Countdown({ retry: { trouble, dueAt } }: { retry: Retry }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(SECOND_MS, () => setNow(clock.now())), [clock, now]);
  const seconds = Math.max(0, Math.ceil((dueAt - now) / SECOND_MS));
  const why = t(`delivery.trouble.${trouble}`);
  if (seconds === 0) return why;
  return seconds < 60
    ? t('delivery.nextTrySeconds', { why, number: seconds })
    : t('delivery.nextTryMinutes', { why, number: Math.round(seconds / 60) });
}

/** Why a report is waiting and until when, with the way to end the wait. */
export function NextTry({ reportId, retry }: { reportId: string; retry: Retry }) {
  const { t } = useTranslation();
  const { outbox } = useEngine();
  const isSending = useStore(outbox, ({ transfers }) =>
    transfers.some((transfer) => transfer.reportId === reportId),
  );
  return (
    <View className="gap-2">
      <Text variant="small" colour="muted">
        {isSending ? t('delivery.tryingNow') : <Countdown retry={retry} />}
      </Text>
      <Button
        variant="secondary"
        icon="paper-plane"
        label={t('delivery.sendNow')}
        onPress={() => outbox.wake()}
      />
    </View>
  );
}
