import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'expo-localization';
import en from './en';
import { languageOfPhone } from './language-of-phone';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: languageOfPhone(getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: en },
    'zh-Hant': { translation: zhHant },
    'zh-Hans': { translation: zhHans },
  },
});
