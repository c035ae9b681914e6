import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';

interface Props {
  onZoom: (factor: number) => void;
  canZoomIn?: boolean;
  canZoomOut?: boolean;
}

export function ZoomButtons({ onZoom, canZoomIn = true, canZoomOut = true }: Props) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-7 right-2 rounded-2xl border border-edge bg-card">
      <IconButton
        icon="add"
        label={t('common.zoomIn')}
        disabled={!canZoomIn}
        onPress={() => onZoom(2)}
      />
      <View className="mx-2 border-t border-line" />
      <IconButton
        icon="remove"
        label={t('common.zoomOut')}
        disabled={!canZoomOut}
        onPress={() => onZoom(0.5)}
      />
    </View>
  );
}
