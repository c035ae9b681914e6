import { formatDecimalDegrees } from '@tidecall/core/position/format';
import { hongKongClock } from '@tidecall/core/time';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftPhoto } from '../../models/form/report-form';
import { usePhotoListSources, type PhotoList } from './photo-list';
import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

interface ViewerProps {
  list: PhotoList;
  startAt: number;
  onClose: () => void;
}

interface RowProps {
  list: PhotoList;
  onViewing?: (isViewing: boolean) => void;
  /** More tiles. */
  children?: ReactNode;
}

/** What the server will stamp on the photo. */
function formatCaption(t: TFunction, photo: DraftPhoto): string {
  const { takenAt, timeEstimated, lat, lng, locationEstimated } = photo;
  const time = t('photos.takenAt', hongKongClock(takenAt));
  const timeLine = timeEstimated ? t('photos.estimatedTime', { time }) : time;
  if (lat === null || lng === null) return `${timeLine}\n${t('photos.followsPin')}`;
  const position = formatDecimalDegrees({ lat, lng });
  return `${timeLine}\n${locationEstimated ? t('photos.estimatedAt', { position }) : position}`;
}

function PhotoListViewer({ list, startAt, onClose }: ViewerProps) {
  const { t } = useTranslation();
  const sources = usePhotoListSources(list);
  const photos = list.photos.map((photo, index) => ({
    source: sources[index],
    caption: formatCaption(t, photo),
  }));

  function removePhoto(index: number) {
    const photo = list.photos[index];
    onClose();
    if (photo) list.dispatch({ kind: 'photo_removed', fileName: photo.fileName });
  }

  return <PhotoViewer photos={photos} startAt={startAt} onClose={onClose} onRemove={removePhoto} />;
}

/** The photos being edited. Each opens at full screen, where it can be removed. */
export function PhotoRow({ list, onViewing, children }: RowProps) {
  const sources = usePhotoListSources(list, 'thumb');
  const [viewedIndex, setViewedIndex] = useState<number>();

  function viewPhoto(index: number | undefined) {
    setViewedIndex(index);
    onViewing?.(index !== undefined);
  }

  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {list.photos.map(({ fileName }, index) => (
        <PhotoTile
          key={fileName}
          source={sources[index]}
          number={index + 1}
          onPress={() => viewPhoto(index)}
        />
      ))}
      {children}
      {viewedIndex !== undefined && (
        <PhotoListViewer list={list} startAt={viewedIndex} onClose={() => viewPhoto(undefined)} />
      )}
    </View>
  );
}
