import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { useDevice, useOptionalEngine } from '../../providers/services';

const LOCALES = { en: 'en-GB', 'zh-Hant': 'zh-HK', 'zh-Hans': 'zh-CN' };
const DAY_STYLE = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;

/**
 * "Today 14:05", in Hong Kong time like the stamp and the alerts, whatever the phone is set to.
 * `clockName` is the clock that the instants are on. A form's are on the device's, which can be wrong.
 */
export function useTimeWords(clockName: 'server' | 'device' = 'server') {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useDevice();
  const engine = useOptionalEngine();

  function dayWords(date: string) {
    const now = engine && clockName === 'server' ? engine.serverClock.getTime() : clock.now();
    if (date === hongKongClock(now).date) return t('reportView.today');
    if (date === hongKongClock(now - DAY_MS).date) return t('reportView.yesterday');
    return new Date(date).toLocaleDateString(LOCALES[language], DAY_STYLE);
  }

  return (instant: string) => {
    const { date, time } = hongKongClock(instant);
    return `${dayWords(date)} ${time.slice(0, 'HH:MM'.length)}`;
  };
}
