import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MapText } from './map-text';
import { MAP_KINDS, type MapKind } from './use-map-choice';

/** Drawn smaller than its targets, to leave the map in view. */
export function MapSwitch({
  kind,
  onChoose,
}: {
  kind: MapKind;
  onChoose: (kind: MapKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('chart.switch')}
      className="absolute left-2 top-0 flex-row px-1"
    >
      <View className="absolute inset-x-0 inset-y-2 rounded-full border border-edge bg-card" />
      {MAP_KINDS.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === kind}
          className="h-14 min-w-14 justify-center active:opacity-70"
          onPress={() => onChoose(option)}
        >
          <View
            className={clsx(
              'h-8 items-center justify-center rounded-full px-2.5',
              option === kind ? 'bg-accent' : 'bg-card',
            )}
          >
            <MapText colour={option === kind ? 'on-accent' : 'accent'}>
              {t(`chart.kind.${option}`)}
            </MapText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
