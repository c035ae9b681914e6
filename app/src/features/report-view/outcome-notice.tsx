import type { Report } from '@tidecall/core/reports/answer-schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { useSpeciesName } from './use-report-words';

/** Tells the reporter how the case ended. It renders nothing until the report has an outcome. */
export function OutcomeNotice({ report }: { report: Report | null }) {
  const { t } = useTranslation();
  const species = useSpeciesName()(report?.confirmedSpeciesId ?? null);
  if (!report?.outcome) return null;
  return (
    <Notice
      icon="heart"
      title={t(`reportView.outcome.${report.outcome}`)}
      message={species && t('reportView.confirmedSpecies', { species })}
    />
  );
}
