import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { usePalette } from '../../hooks/use-palette';
import type { DraftPhoto } from '../../models/form/report-form';
import { usePhotoUri } from './use-photo-uri';

const TILE = 'h-15 w-14 max-w-15 grow items-center justify-center overflow-hidden rounded-xl';

interface Props {
  photo: DraftPhoto;
  number: number;
  onPress: () => void;
}

export function PhotoTile({ photo, number, onPress }: Props) {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo.previewFileName);
  return (
    <Pressable
      role="button"
      aria-label={t('photos.view', { number })}
      className={clsx(TILE, 'bg-line active:opacity-70')}
      onPress={onPress}
    >
      <Icon name="image-outline" colour="muted" />
      {uri && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}

export function ArrivingTile() {
  const { t } = useTranslation();
  return (
    <View className={clsx(TILE, 'bg-line')}>
      <ActivityIndicator aria-label={t('photos.saving')} color={usePalette().accent} />
    </View>
  );
}

export function AddTile({ onPress }: Pick<Props, 'onPress'>) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.add')}
      className={clsx(TILE, 'border border-dashed border-edge bg-card active:opacity-70')}
      onPress={onPress}
    >
      <Icon name="add" size={30} />
    </Pressable>
  );
}
