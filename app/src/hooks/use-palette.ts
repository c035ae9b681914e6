import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../config/theme';

export function useThemeName(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour rather than a class. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
