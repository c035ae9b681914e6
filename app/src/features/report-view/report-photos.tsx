import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoSources, type ShownPhoto } from '../../queries/photo-sources';
import { PhotoViewer } from '../photos/photo-viewer';
import { ReportPhoto } from './report-photo';

interface ViewerProps {
  photos: ShownPhoto[];
  startAt: number;
  onClose: () => void;
}

function Viewer({ photos, ...viewer }: ViewerProps) {
  const viewed = usePhotoSources(photos).map(({ data, isPending }) => ({
    source: isPending ? undefined : (data ?? null),
  }));
  return <PhotoViewer photos={viewed} {...viewer} />;
}

interface Props {
  photos: ShownPhoto[];
  /** Shows the first photo as a thumbnail too. */
  isCompact?: boolean;
}

export function ReportPhotos({ photos, isCompact }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <ReportPhoto
          key={photo.id}
          photo={photo}
          label={t('reportView.photo.label', { number: index + 1, of: photos.length })}
          isLarge={index === 0 && !isCompact}
          onOpen={() => setOpened(index)}
        />
      ))}
      {opened !== null && (
        <Viewer photos={photos} startAt={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}
