import path from 'node:path';
import nativewind from 'nativewind/preset';
import { FONT_FAMILY, PALETTES } from './src/config/theme';

const SPACING_STEPS = Array.from({ length: 193 }, (_, half) => half / 2);

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#ffffff',
      black: '#000000',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    // Only type is sized in rem, so the preview's text grows alone, as a phone's does.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: {
      xs: ['0.8125rem', '1.125rem'],
      sm: ['0.9375rem', '1.25rem'],
      base: ['1.0625rem', '1.5rem'],
      lg: ['1.1875rem', '1.5rem'],
      xl: ['1.375rem', '1.75rem'],
      '2xl': ['1.625rem', '2rem'],
      '4xl': ['2.25rem', '2.625rem'],
    },
    extend: {
      // NativeWind's native preset sets `sans` under `extend`, which overrides `theme.fontFamily`.
      fontFamily: { sans: [FONT_FAMILY] },
      borderRadius: { xl: '12px', '2xl': '16px', '3xl': '24px' },
    },
  },
};
