import { LANGUAGES, type Language } from '@tidecall/core/language';
import * as v from 'valibot';
import { coalesce } from '../../lib/coalesce';
import { getSenderId } from '../../models/session-state';
import type { Preferences } from '../../services/database/preferences';
import type { LaunchCache } from '../../services/launch-cache/launch-cache';
import type { Session } from './session';

const NEXT_USER = 'next';
const CHOICE = {
  key: 'language',
  // `owedTo` is the id of the account whose profile lacks this choice, `NEXT_USER`, or null.
  schema: v.object({ language: v.picklist(LANGUAGES), owedTo: v.nullable(v.string()) }),
};

/** The language of the phone, kept in step with that of the profile. */
export interface LanguageChoice {
  /** Undefined until someone has chosen one or signed in. */
  get(): Language | undefined;
  /** `get` sees it at once. While signed out, it is a choice for whoever signs in next. */
  set(language: Language): Promise<void>;
  /** Sends a choice that the profile lacks. With no such choice, takes the profile's language. */
  sync(): Promise<void>;
}

export function createLanguageChoice(
  preferences: Preferences,
  session: Session,
  cache: LaunchCache,
): LanguageChoice {
  const getLanguage = () => preferences.get(CHOICE)?.language;

  function saveChoice(language: Language, owedTo: string | null) {
    cache.write('language', language);
    return preferences.set(CHOICE, { language, owedTo });
  }

  async function syncLanguage() {
    const { user, expired } = session.getState();
    if (!user || expired) return;
    const choice = preferences.get(CHOICE);
    if (choice?.owedTo !== user.id && choice?.owedTo !== NEXT_USER)
      return saveChoice(user.language, null);

    // Sent even if the stored profile agrees: a request whose response was lost may have changed it.
    const { language } = choice;
    await session.updateProfile({ language });
    if (getLanguage() === language) await saveChoice(language, null);
  }

  cache.write('language', getLanguage() ?? '');
  return {
    get: getLanguage,
    set: (language) => saveChoice(language, getSenderId(session.getState()) ?? NEXT_USER),
    sync: coalesce(syncLanguage),
  };
}
