import { LANGUAGES, type Language } from '@tidecall/core/language';
import type { Engine } from '../../engine/create-engine';
import { i18n } from '../../locales/i18n';
import type { LaunchCache } from '../../services/launch-cache/launch-cache';

// The translations are bundled, so the change is complete before the promise is returned.
async function showLanguage(language: Language | undefined) {
  if (language && language !== i18n.language) await i18n.changeLanguage(language);
}

export function applyCachedLanguage(cache: LaunchCache): void {
  const cachedText = cache.read('language');
  void showLanguage(LANGUAGES.find((language) => language === cachedText));
}

export function restoreLanguage({ languageChoice }: Engine) {
  return showLanguage(languageChoice.get());
}

export async function matchProfileLanguage(engine: Engine) {
  await engine.languageChoice.sync().finally(() => restoreLanguage(engine));
}

/** Shows `language` at once, and saves it when the engine is open. */
export async function chooseLanguage(pendingEngine: Promise<Engine>, language: Language) {
  const [engine] = await Promise.all([pendingEngine, showLanguage(language)]);
  await Promise.all([engine.languageChoice.set(language), restoreLanguage(engine)]);
  await matchProfileLanguage(engine);
}
