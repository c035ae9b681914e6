import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lengthWords } from '../../locales/length-words';
import { MapText } from './map-text';
import { scaleBar } from './scale-bar';

/** The scale bar, the warning and the data's credit. */
export function ChartMargin({ metresPerDp }: { metresPerDp: number }) {
  const { t } = useTranslation();
  const { metres, width } = scaleBar(metresPerDp);
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0 gap-1">
      <View
        testID="chart-scale"
        className="ml-2 flex-row items-center gap-1.5 self-start rounded bg-card px-1.5 py-0.5"
      >
        <View className="h-1.5 border-x-2 border-b-2 border-ink" style={{ width }} />
        <MapText isSmallPrint>{lengthWords(t, metres)}</MapText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 bg-card px-2.5 py-0.5">
        <MapText isSmallPrint>{t('chart.notForNavigation')}</MapText>
        <MapText isSmallPrint colour="muted">
          {t('chart.credit')}
        </MapText>
      </View>
    </View>
  );
}
