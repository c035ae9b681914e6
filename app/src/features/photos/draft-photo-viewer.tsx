import { formatDecimalDegrees } from '@tidecall/core/position/format';
import { hongKongClock } from '@tidecall/core/time';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { DraftPhoto } from '../../models/form/report-form';
import { PhotoViewer } from './photo-viewer';
import { usePhotoUris } from './use-photo-uri';

interface Props {
  photos: DraftPhoto[];
  startAt: number;
  onClose: () => void;
  onRemove: (fileName: string) => void;
}

/** What the server will stamp on the photo. */
function captionOf(t: TFunction, { takenAt, lat, lng, locationEstimated }: DraftPhoto): string {
  const when = t('photos.takenAt', hongKongClock(takenAt));
  if (lat === null || lng === null) return `${when}\n${t('photos.followsPin')}`;
  const position = formatDecimalDegrees({ lat, lng });
  return `${when}\n${locationEstimated ? t('photos.estimatedAt', { position }) : position}`;
}

export function DraftPhotoViewer({ photos, onRemove, ...viewer }: Props) {
  const { t } = useTranslation();
  const uris = usePhotoUris(photos.map(({ fileName }) => fileName));
  const viewed = photos.map((photo, index) => {
    const uri = uris[index];
    return { source: typeof uri === 'string' ? { uri } : uri, caption: captionOf(t, photo) };
  });

  function removeAt(index: number) {
    const photo = photos[index];
    if (photo) onRemove(photo.fileName);
  }

  return <PhotoViewer {...viewer} photos={viewed} onRemove={removeAt} />;
}
