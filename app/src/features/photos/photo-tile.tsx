import { clsx } from 'clsx';
import { Image, type ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { usePalette } from '../../hooks/use-palette';

const TILE = 'h-15 w-14 max-w-15 grow items-center justify-center overflow-hidden rounded-xl';

interface Props {
  source: ImageSource | null | undefined;
  number: number;
  onPress: () => void;
}

export function PhotoTile({ source, number, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.view', { number })}
      className={clsx(TILE, 'bg-line active:opacity-70')}
      onPress={onPress}
    >
      <Icon name="image-outline" colour="muted" />
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}

export function SavingTile() {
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
