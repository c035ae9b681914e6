import { inLanguage } from '@tidecall/core/language';
import { describePosition } from '@tidecall/core/position/describe';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { useContent } from '../../queries/content';
import type { ReportFacts } from './report-facts';

/** Words for what was seen, and where. */
export function useReportWords() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { species } = useContent();
  return useCallback(
    ({ status, group, speciesId, count, spot }: ReportFacts) => {
      const groupName = group && group !== 'unknown' ? GROUP_NAMES[group] : undefined;
      const names = species.find(({ id }) => id === speciesId)?.commonName ?? groupName;
      const name = names ? inLanguage(names, language) : t('reportView.unknownAnimal');
      return {
        status: inLanguage(STATUS_NAMES[status], language),
        animal: Number(count) > 1 ? `${name} ×\u00A0${count}` : name,
        place: spot ? describePosition(spot, language) : t('reportView.noPosition'),
      };
    },
    [t, language, species],
  );
}
