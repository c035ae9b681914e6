import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PALETTES } from '../config/theme';
import { useThemeName } from '../hooks/use-palette';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Gives the colour classes their values. A modal is drawn outside the app's root, so it needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={VARIABLES[useThemeName()]}>
      {children}
    </View>
  );
}
