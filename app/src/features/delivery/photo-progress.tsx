import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { isEditable, type LocalReport } from '../../models/report/stored-report';
import {
  listPhotoStatuses,
  listUpdateStatuses,
  type PhotoStatus,
} from '../../models/report/sync-status';
import { useQueueSummary } from '../../queries/queue';

const STORED_PROGRESS = { none: 0, preview: 0.1, full: 1 };

function getUploadStep({ stored, retry }: PhotoStatus, isSending: boolean) {
  if (stored === 'full') return 'sent';
  if (isSending) return 'sending';
  if (stored === 'preview') return 'previewSent';
  return retry ? 'willRetry' : 'waiting';
}

function PhotoProgress({ photo, number }: { photo: PhotoStatus; number: number }) {
  const { t } = useTranslation();
  const progress = useQueueSummary(({ transfers }) => {
    const ownTransfers = transfers.filter(({ subject }) => subject === photo.id);
    // The full photo starts beside a stalled preview, and counts only once it makes progress.
    const transfer = ownTransfers.find((each) => each.progress > 0) ?? ownTransfers[0];
    if (!transfer || transfer.isStalled) return undefined;
    return transfer.kind === 'full' ? transfer.progress : 0;
  });
  const step = getUploadStep(photo, progress !== undefined);
  const percent = Math.round(100 * Math.max(STORED_PROGRESS[photo.stored], progress ?? 0));
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{t('delivery.photoNumber', { number })}</Text>
        <Text variant="small" colour="muted">
          {t(`delivery.photo.${step}`)}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View
          className={clsx('h-full rounded-full', step === 'sent' ? 'bg-success' : 'bg-accent')}
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  );
}

/** The photos of the record, and of each update, until all of that set are sent. */
export function PhotoProgressList({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  if (!report.server) return null;

  const recordPhotos = listPhotoStatuses(report);
  // A correction's photos are among the record's.
  const updatePhotoSets = listUpdateStatuses(report)
    .filter(({ stage, update }) => stage === 'sent' && update.change !== 'correction')
    .map(({ photos }) => photos);
  const photoSets = [recordPhotos, ...updatePhotoSets];
  const allPhotos = photoSets.flat();

  return photoSets
    .filter((photos) => photos.some(({ stored }) => stored !== 'full'))
    .flat()
    .map((photo) => {
      const number = allPhotos.indexOf(photo) + 1;
      if (!photo.fault) return <PhotoProgress key={photo.id} photo={photo} number={number} />;
      const canReplace = isEditable(report) && recordPhotos.includes(photo);
      return (
        <Notice
          key={photo.id}
          tone="warning"
          title={t(`delivery.photoFault.${photo.fault}`, { number })}
          message={t(canReplace ? 'delivery.restKeptEditable' : 'delivery.restKept')}
        />
      );
    });
}
