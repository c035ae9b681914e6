import type { Language } from '@tidecall/core/language';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, type Choice } from '../../components/choice-group';
import { useLanguage } from '../../hooks/use-language';
import { useEngineLoader } from '../../providers/services';
import { chooseLanguage } from './language-choice';

// Each in its own script, so that it can be found from a language one can't read.
const CHOICES: Choice<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'zh-Hant', label: '繁體中文' },
  { value: 'zh-Hans', label: '简体中文' },
];

export function LanguagePicker({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const { loadEngine } = useEngineLoader();

  function choose(language: Language) {
    // With no signal the phone changes now, and the profile hears of it on reconnection.
    chooseLanguage(loadEngine(), language).catch(() => undefined);
    onChosen?.();
  }

  return (
    <ChoiceGroup
      label={t('language.label')}
      choices={CHOICES}
      value={useLanguage()}
      onChange={choose}
    />
  );
}
