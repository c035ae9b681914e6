import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import { inLanguage } from '@tidecall/core/language';
import { describePosition } from '@tidecall/core/position/describe';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { useContent } from '../../queries/content';
import type { ReportFacts } from './report-facts';

/** Returns a look-up of common names, which gives undefined for an id that the guide never had. */
export function useSpeciesName() {
  const language = useLanguage();
  const content = useContent();
  return useCallback(
    (speciesId: string | null) => {
      const commonName = findReportedSpecies(content, speciesId)?.commonName;
      return commonName && inLanguage(commonName, language);
    },
    [language, content],
  );
}

/** Words for what was seen, and where. */
export function useReportWords() {
  const { t } = useTranslation();
  const language = useLanguage();
  const getSpeciesName = useSpeciesName();
  return useCallback(
    ({ status, group, speciesId, speciesHint, count, spot }: ReportFacts) => {
      const groupName =
        group && group !== 'unknown'
          ? inLanguage(GROUP_NAMES[group], language)
          : t('reportView.unknownAnimal');
      const hintName = speciesHint && t(`reportView.hint.${speciesHint}`, { group: groupName });
      const name = getSpeciesName(speciesId) ?? hintName ?? groupName;
      return {
        status: inLanguage(STATUS_NAMES[status], language),
        animal: Number(count) > 1 ? `${name} ×\u00A0${count}` : name,
        place: spot ? describePosition(spot, language) : t('reportView.noPosition'),
      };
    },
    [t, language, getSpeciesName],
  );
}
