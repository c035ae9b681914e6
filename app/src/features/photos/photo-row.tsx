import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import { usePhotoPlacing } from '../position/use-photo-placing';
import { DraftPhotoViewer } from './draft-photo-viewer';
import { PhotoTile } from './photo-tile';

interface Props {
  form: ReportForm;
  updateForm: UpdateForm;
  onViewing?: (isViewing: boolean) => void;
  /** More tiles. */
  children?: ReactNode;
}

/** A draft's photos. Each opens at full screen, where it can be removed. */
export function PhotoRow({ form: { photos }, updateForm, onViewing, children }: Props) {
  const place = usePhotoPlacing(false);
  const [opened, setOpened] = useState<number>();

  function open(index: number | undefined) {
    setOpened(index);
    onViewing?.(index !== undefined);
  }

  function remove(fileName: string) {
    open(undefined);
    updateForm((form) => place(form, { kind: 'removed', fileName }));
  }

  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.fileName}
          photo={photo}
          number={index + 1}
          onPress={() => open(index)}
        />
      ))}
      {children}
      {opened !== undefined && (
        <DraftPhotoViewer
          photos={photos}
          startAt={opened}
          onClose={() => open(undefined)}
          onRemove={remove}
        />
      )}
    </View>
  );
}
