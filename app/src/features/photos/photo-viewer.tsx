import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/button';
import { FullScreen } from '../../components/full-screen';
import { IconButton } from '../../components/icon-button';
import { Measured } from '../../components/measured';
import { Text } from '../../components/text';
import { RemovePhotoPrompt } from './remove-photo-prompt';
import { ZoomableImage } from './zoomable-image';

interface ViewedPhoto {
  /** Undefined while it is on its way, and null when there is none to show. */
  source: ImageSource | null | undefined;
  caption?: string;
}

interface Props {
  photos: ViewedPhoto[];
  startAt: number;
  onClose: () => void;
  onRemove?: (index: number) => void;
}

/** Photos at full screen, open for as long as it is mounted. */
export function PhotoViewer({ photos, startAt, onClose, onRemove }: Props) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(startAt);
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const [failedUri, setFailedUri] = useState<string>();
  const [loadedUri, setLoadedUri] = useState<string>();
  const index = Math.min(selectedIndex, photos.length - 1);
  const { source, caption } = photos[index] ?? { source: null };
  const title = t('photos.numbered', { number: index + 1, total: photos.length });
  const isMissing = source === null || (source !== undefined && source.uri === failedUri);

  const stepButton = (step: -1 | 1) =>
    photos.length > 1 && (
      <IconButton
        icon={step < 0 ? 'arrow-back' : 'arrow-forward'}
        label={step < 0 ? t('photos.previous') : t('photos.next')}
        className="border border-edge"
        disabled={!photos[index + step]}
        onPress={() => setSelectedIndex(index + step)}
      />
    );

  const footer = (
    <>
      {caption !== undefined && (
        <Text variant="small" colour="muted" className="text-center">
          {caption}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        {stepButton(-1)}
        {onRemove ? (
          <Button
            label={t('photos.remove')}
            variant="destructive"
            className="flex-1"
            onPress={() => setConfirmingRemoval(true)}
          />
        ) : (
          <Button
            label={t('common.close')}
            variant="secondary"
            className="flex-1"
            onPress={onClose}
          />
        )}
        {stepButton(1)}
      </View>
    </>
  );
  const removalPrompt = (
    <RemovePhotoPrompt
      onConfirm={() => onRemove?.(index)}
      onCancel={() => setConfirmingRemoval(false)}
    />
  );

  return (
    <FullScreen
      title={title}
      onClose={onClose}
      footer={isConfirmingRemoval ? removalPrompt : footer}
    >
      <View className="flex-1 justify-center bg-black">
        {isMissing && (
          <Text colour="on-alarm" className="p-6 text-center">
            {t('photos.cannotShow')}
          </Text>
        )}
        {!isMissing && (!source || source.uri !== loadedUri) && (
          <ActivityIndicator aria-hidden size="large" color="white" className="absolute inset-0" />
        )}
        {source && !isMissing && (
          <Measured>
            {(frame) => (
              <ZoomableImage
                key={index}
                source={source}
                label={title}
                frame={frame}
                onLoad={() => setLoadedUri(source.uri)}
                onError={() => setFailedUri(source.uri)}
              />
            )}
          </Measured>
        )}
      </View>
    </FullScreen>
  );
}
