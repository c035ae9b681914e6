import type { Language } from '@tidecall/core/language';
import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'expo-localization';
import { en } from './en';
import { languageOfPhone } from './language-of-phone';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// With inline requires, a language's module is evaluated only when its loader is called.
const TRANSLATION_LOADERS = {
  en: () => en,
  'zh-Hant': () => zhHant,
  'zh-Hans': () => zhHans,
};

const bundledBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language: Language, _namespace, callback) {
    callback(null, TRANSLATION_LOADERS[language]());
  },
};

export const i18n = createInstance().use(bundledBackend).use(initReactI18next);

void i18n.init({
  lng: languageOfPhone(getLocales()),
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
