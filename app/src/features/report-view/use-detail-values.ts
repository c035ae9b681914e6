import { formatPhone } from '@tidecall/core/phone';
import type { Findings } from '@tidecall/core/reports/findings';
import type { ReportFieldName } from '@tidecall/core/reports/report-fields';
import { useTranslation } from 'react-i18next';
import type { ReportFacts } from './report-facts';
import { useReportWords, useSpeciesName } from './use-report-words';
import { useTimeWords } from './use-time-words';

/** The labelled row that shows each report field. Labels are `reportView.<name>`. */
export const DETAIL_NAME_BY_FIELD = {
  status: 'status',
  group: 'animal',
  speciesId: 'animal',
  speciesHint: 'animal',
  gear: 'gear',
  count: 'howMany',
  setting: 'setting',
  activity: 'activity',
  lat: 'position',
  lng: 'position',
  accuracyM: 'position',
  locationEstimated: 'position',
  observedAt: 'seen',
  timeEstimated: 'seen',
  notes: 'notes',
  contactName: 'contactName',
  contactPhone: 'contactPhone',
} as const satisfies Record<ReportFieldName, string>;
export type DetailName = (typeof DETAIL_NAME_BY_FIELD)[ReportFieldName];

/** Returns a formatter of each row's value. A value is null or empty where the report has none. */
export function useDetailValues() {
  const { t } = useTranslation();
  const formatReport = useReportWords();
  const formatTime = useTimeWords();
  return (facts: ReportFacts): Record<DetailName, string | null> => {
    const { gear, setting, activity } = facts;
    const { status, animal, place } = formatReport({ ...facts, count: '1' });
    const time = formatTime(facts.observedAt);
    return {
      status,
      animal,
      gear: gear && t(`reportView.gears.${gear}`),
      howMany: facts.count,
      setting: setting && t(`setting.${setting}`),
      activity: activity && t(`activity.${activity}`),
      position: place,
      seen: facts.timeEstimated ? t('reportView.estimatedTime', { time }) : time,
      notes: facts.notes,
      contactName: facts.contactName,
      contactPhone: formatPhone(facts.contactPhone),
    };
  };
}

/** Returns a formatter of the findings present in its argument. A cleared finding has a null value. */
export function useFindingRows() {
  const { t } = useTranslation();
  const getSpeciesName = useSpeciesName();
  return (findings: Partial<Findings>) => {
    const { outcome, speciesId, count, condition, humanInteraction, caseNumber } = findings;
    const values: Record<keyof Findings, string | null | undefined> = {
      outcome: outcome && t(`findings.outcomes.${outcome}`),
      speciesId: speciesId && (getSpeciesName(speciesId) ?? speciesId),
      count: count?.toString(),
      condition: condition && t(`findings.conditions.${condition}`),
      humanInteraction: humanInteraction && t(`findings.interactions.${humanInteraction}`),
      caseNumber,
    };
    return (Object.keys(values) as (keyof Findings)[])
      .filter((name) => name in findings)
      .map((name) => ({ label: t(`findings.fields.${name}`), value: values[name] ?? null }));
  };
}
