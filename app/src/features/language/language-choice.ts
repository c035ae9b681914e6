import type { Language } from '@tidecall/core/language';
import type { Engine } from '../../engine/create-engine';
import { i18n } from '../../locales/i18n';

export async function restoreLanguage({ languageChoice }: Engine) {
  const language = languageChoice.get();
  if (language && language !== i18n.language) await i18n.changeLanguage(language);
}

export async function matchProfileLanguage(engine: Engine) {
  await engine.languageChoice.sync().finally(() => restoreLanguage(engine));
}

export async function chooseLanguage(engine: Engine, language: Language) {
  await Promise.all([engine.languageChoice.set(language), restoreLanguage(engine)]);
  await matchProfileLanguage(engine);
}
