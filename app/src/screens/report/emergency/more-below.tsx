import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { usePalette } from '../../../hooks/use-palette';

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72, pointerEvents: 'none' },
});

/** Floats over the bottom edge of the panel, to show that it scrolls. */
export function MoreBelow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const pageColour = usePalette()['page-end'];
  return (
    <>
      <LinearGradient
        colors={[`${pageColour}00`, pageColour]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <Pressable
        role="button"
        onPress={onPress}
        className="absolute bottom-1.5 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-accent px-4 active:opacity-70"
      >
        {/* Fixed size, so that large text does not cover the advice. */}
        <Text
          colour="on-accent"
          allowFontScaling={false}
          className="text-[15px] font-bold leading-[20px]"
        >
          {t('emergency.more')}
        </Text>
        <Icon name="arrow-down" size={18} colour="on-accent" />
      </Pressable>
    </>
  );
}
