import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lengthWords } from '../../locales/length-words';
import { getScaleBar } from '../../models/chart/projection';
import { COASTLINE_OTHER_SOURCES } from './coastline';
import { MapText } from './map-text';

/** The scale bar, the warning and the data's credit. */
export function ChartMargin({ metresPerDp }: { metresPerDp: number }) {
  const { t } = useTranslation();
  const { metres, width } = getScaleBar(metresPerDp);
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0 gap-1">
      <View
        testID="chart-scale"
        className="ml-1 flex-row items-center gap-1.5 self-start rounded bg-card px-1.5 py-0.5"
      >
        <View className="h-1.5 border-x-2 border-b-2 border-ink" style={{ width }} />
        <MapText isSmallPrint>{lengthWords(t, metres)}</MapText>
        <View className="h-3 border-l border-edge" />
        <MapText isSmallPrint>{t('chart.notForNavigation')}</MapText>
      </View>
      <View className="bg-card px-2.5 py-0.5">
        <MapText isSmallPrint colour="muted">
          {[t('chart.credit'), ...COASTLINE_OTHER_SOURCES].join(' · ')}
        </MapText>
      </View>
    </View>
  );
}
