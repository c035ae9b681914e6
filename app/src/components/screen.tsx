import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../hooks/use-keyboard-shown';
import { usePalette } from '../hooks/use-palette';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action: pinned under the thumb, clear of the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The page, its header and its footer. The body is a `ScreenScroll`, a list or a camera. */
export function Screen({ children, footer, ...header }: Props) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  return (
    <View className="flex-1 bg-page-end">
      <LinearGradient
        colors={[palette.page, palette['page-end']]}
        style={StyleSheet.absoluteFill}
      />
      <ScreenHeader {...header} />
      <View className="flex-1">{children}</View>
      {footer && (
        <View
          className="gap-2 border-t border-line bg-card px-4 pt-2.5"
          style={{ paddingBottom: 10 + (keyboardShown ? 0 : bottom) }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

export function ScreenScroll({ children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: 16 + bottom,
      }}
      {...props}
    >
      {children}
    </ScrollView>
  );
}
