import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDevice } from '../../providers/services';
import type { MapSurfaceProps } from '../../services/map/map-surface';
import { Chart } from './chart';
import { MapSwitch } from './map-switch';
import { MapText } from './map-text';
import { useMapChoice } from './use-map-choice';

export interface SeaMapProps extends Omit<MapSurfaceProps, 'isStill' | 'onLoaded'> {
  /** Makes the whole map one button, which takes no other gesture. */
  onPress?: () => void;
  /** A new value resets the view, so that it opens on `pin` again. */
  viewKey?: number;
}

/** The online map or the bundled chart, whichever can be shown, with a switch. It fills its parent. */
export function SeaMap({ onPress, viewKey, ...props }: SeaMapProps) {
  const { t } = useTranslation();
  const { OnlineMap } = useDevice();
  const { kind, choose, onLoaded } = useMapChoice(OnlineMap !== null);
  const Surface = kind === 'map' && OnlineMap ? OnlineMap : Chart;
  return (
    <View className="flex-1 bg-sunken">
      <View aria-hidden={onPress !== undefined} className="flex-1">
        <Surface key={viewKey} {...props} isStill={onPress !== undefined} onLoaded={onLoaded} />
      </View>
      {onPress && (
        <Pressable
          role="button"
          aria-label={t('chart.open')}
          className="absolute inset-0 active:bg-black/10"
          onPress={onPress}
        />
      )}
      <MapSwitch kind={OnlineMap ? kind : 'chart'} onChoose={choose} />
      {kind === 'map' && !OnlineMap && (
        <View
          role="status"
          className="absolute inset-x-2 top-14 rounded-xl border border-edge bg-card px-3 py-2"
        >
          <MapText>{t('chart.noOnlineMap')}</MapText>
        </View>
      )}
    </View>
  );
}
