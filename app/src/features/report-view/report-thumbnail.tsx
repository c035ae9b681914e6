import type { Report, ReportPhoto } from '@tidecall/core/reports/answer-schemas';
import { listAllPhotos } from '@tidecall/core/reports/current-report';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { usePhotoSources } from '../../queries/photo-sources';

/** The first photo that the server has, or else the first that is listed. */
export function findCoverPhoto(reports: Report[]): ReportPhoto | undefined {
  const photos = reports.flatMap(listAllPhotos);
  return photos.find(({ stored }) => stored !== 'none') ?? photos[0];
}

/** Decoration inside a row or card, which carries the label and takes the press. */
export function ReportThumbnail({ photo }: { photo: ReportPhoto }) {
  const [source] = usePhotoSources([photo], 'thumb');
  return (
    <View
      aria-hidden
      className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-xl bg-sunken"
    >
      <Icon
        name={photo.stored === 'none' ? 'cloud-upload-outline' : 'image-outline'}
        colour="muted"
      />
      {source?.data && (
        <Image
          source={source.data}
          alt=""
          recyclingKey={photo.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
