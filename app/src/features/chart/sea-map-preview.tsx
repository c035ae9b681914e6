import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FullScreen } from '../../components/full-screen';
import { Icon } from '../../components/icon';
import type { Spot } from '../../models/position/pin';
import { SeaMap, type SeaMapProps } from './sea-map';

interface Props extends Pick<SeaMapProps, 'tracks'> {
  pin: Spot | null;
  /** In place of opening the map to look at. */
  onPress?: () => void;
}

/** A map for a scrolling page. A drag across it scrolls the page, and a tap opens it full screen. */
export function SeaMapPreview({ pin, tracks, onPress }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="h-52 overflow-hidden rounded-2xl border border-line">
      <SeaMap pin={pin} tracks={tracks} onPress={onPress ?? (() => setIsOpen(true))} />
      <View className="pointer-events-none absolute right-2 top-2 h-10 w-10 items-center justify-center rounded-full border border-edge bg-card">
        <Icon name="expand" size={20} />
      </View>
      {isOpen && (
        <FullScreen title={t('position.title')} onClose={() => setIsOpen(false)}>
          <SeaMap pin={pin} tracks={tracks} />
        </FullScreen>
      )}
    </View>
  );
}
