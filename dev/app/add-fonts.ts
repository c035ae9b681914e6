import regular from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf';
import bold from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf';
import extraBold from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold/AtkinsonHyperlegibleNext_800ExtraBold.ttf';
// The whole font: its web subset lacks Hong Kong characters such as 鈎.
import traditional from '@expo-google-fonts/noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf';
import traditionalBold from '@expo-google-fonts/noto-sans-hk/700Bold/NotoSansHK_700Bold.ttf';
import simplified from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2';
import simplifiedBold from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff2';
import { FONT_FAMILY } from '@tidecall/app/src/config/theme';
import { i18n } from '@tidecall/app/src/locales/i18n';

const FONTS = {
  [FONT_FAMILY]: { 400: regular, 700: bold, 800: extraBold },
  'Noto Sans HK': { 400: traditional, 700: traditionalBold },
  'Noto Sans SC': { 400: simplified, 700: simplifiedBold },
};

/** A phone build embeds the Latin font and has its own for Chinese. The browser fetches each on first use. */
export function addFonts() {
  for (const [family, weights] of Object.entries(FONTS)) {
    for (const [weight, url] of Object.entries(weights)) {
      document.fonts.add(new FontFace(family, `url("${url}")`, { weight, display: 'swap' }));
    }
  }
  const markLanguage = () => (document.documentElement.lang = i18n.language);
  markLanguage();
  i18n.on('languageChanged', markLanguage);
}
