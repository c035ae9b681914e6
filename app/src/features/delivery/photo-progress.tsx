import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/text';
import type { PhotoDelivery } from '../../models/report/sync-status';
import { useEngine } from '../../providers/services';

// Progress counts what the system has taken, which runs ahead of what has arrived.
const MOST_BEFORE_ANSWER = 0.9;
const PREVIEW_SHARE = 0.1;

function stepOf({ stored, fault, retry }: PhotoDelivery, isSending: boolean) {
  if (stored === 'full') return 'sent';
  if (fault) return fault;
  if (isSending) return 'sending';
  if (stored === 'preview') return 'previewSent';
  return retry ? 'willRetry' : 'waiting';
}

interface Props {
  photo: PhotoDelivery;
  /** From 1. */
  number: number;
}

export function PhotoProgress({ photo, number }: Props) {
  const { t } = useTranslation();
  const share = useStore(useEngine().outbox, ({ transfers }) => {
    const transfer = transfers.find(({ subject }) => subject === photo.id);
    return transfer && (transfer.kind === 'full' ? transfer.share : 0);
  });
  const step = stepOf(photo, share !== undefined);
  const arrived = { none: 0, preview: PREVIEW_SHARE, full: 1 }[photo.stored];
  const filled = Math.max(arrived, (share ?? 0) * MOST_BEFORE_ANSWER);
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{t('delivery.photoNumber', { number })}</Text>
        <Text variant="small" colour={photo.fault ? 'danger' : 'muted'}>
          {t(`delivery.photo.${step}`)}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View
          className={clsx('h-full rounded-full', step === 'sent' ? 'bg-success' : 'bg-accent')}
          style={{ width: `${Math.round(filled * 100)}%` }}
        />
      </View>
    </View>
  );
}
