import { LANGUAGES, type Language } from '@tidecall/core/language';
import { z } from 'zod';
import type { Engine } from '../../engine/create-engine';
import { i18n } from '../../locales/i18n';
import { getSenderId } from '../../models/session-state';

const CHOICE = {
  key: 'language',
  // `owedTo` is the account whose profile has yet to hear of a choice made with no signal.
  schema: z.object({ language: z.enum(LANGUAGES), owedTo: z.string().nullable() }),
};

export async function restoreLanguage({ preferences }: Engine) {
  const choice = preferences.get(CHOICE);
  if (choice) await i18n.changeLanguage(choice.language);
}

async function speak({ preferences }: Engine, language: Language, owedTo: string | null) {
  await Promise.all([
    preferences.set(CHOICE, { language, owedTo }),
    language === i18n.language || i18n.changeLanguage(language),
  ]);
}

/** Brings the phone and the profile to one language. The profile's wins, unless the phone's is the newer choice. */
export async function matchProfileLanguage(engine: Engine) {
  const state = engine.session.getState();
  if (!state.user || !getSenderId(state)) return;
  const choice = engine.preferences.get(CHOICE);
  if (choice?.owedTo === state.user.id && choice.language !== state.user.language) {
    await engine.session.updateProfile({ language: choice.language });
  } else {
    await speak(engine, state.user.language, null);
  }
}

export async function chooseLanguage(engine: Engine, language: Language) {
  await speak(engine, language, engine.session.getState().user?.id ?? null);
  await matchProfileLanguage(engine);
}
