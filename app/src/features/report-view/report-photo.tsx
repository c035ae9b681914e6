import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { usePhotoSources, type ShownPhoto } from '../../queries/photo-sources';

const ICONS = {
  shown: 'image-outline',
  coming: 'cloud-upload-outline',
  failed: 'refresh',
} as const;

interface Props {
  photo: ShownPhoto;
  label: string;
  isLarge?: boolean;
  onOpen: () => void;
}

export function ReportPhoto({ photo, label, isLarge, onOpen }: Props) {
  const { t } = useTranslation();
  const [source] = usePhotoSources([photo], isLarge ? undefined : 'thumb');
  const [failedAt, setFailedAt] = useState<number>();
  const hasFailed = source?.isError || failedAt === source?.dataUpdatedAt;
  const arrival = source?.data === null ? 'coming' : 'shown';
  const state = hasFailed ? 'failed' : arrival;
  const note = state === 'shown' ? undefined : t(`reportView.photo.${state}`);

  return (
    <Pressable
      role="button"
      aria-label={note ? `${label}: ${note}` : label}
      disabled={state === 'coming'}
      onPress={hasFailed ? () => void source?.refetch() : onOpen}
      className={clsx(
        'items-center justify-center gap-1 overflow-hidden rounded-xl border border-line bg-sunken active:opacity-70',
        isLarge ? 'min-h-24 w-full p-3' : 'h-[72px] w-[72px]',
        isLarge && state === 'shown' && 'aspect-[4/3]',
      )}
    >
      <Icon name={ICONS[state]} size={28} colour="muted" />
      {isLarge && note && (
        <Text variant="small" colour="muted" className="text-center">
          {note}
        </Text>
      )}
      {state === 'shown' && (
        <Image
          source={source?.data}
          accessibilityLabel={label}
          // The stamp is in a corner, which cropping would cut off.
          contentFit={isLarge ? 'contain' : 'cover'}
          // Nothing of a deleted report or account may stay on disk.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAt(source?.dataUpdatedAt)}
        />
      )}
      {isLarge && state === 'shown' && photo.stored === 'preview' && !photo.fileName && (
        <View className="absolute left-2 right-2 top-2">
          <Badge tone="info" label={t('reportView.photo.preview')} />
        </View>
      )}
    </Pressable>
  );
}
