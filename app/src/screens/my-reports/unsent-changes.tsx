import { formatPhone } from '@tidecall/core/phone';
import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Heading } from '../../components/text';
import { Detail } from '../../features/report-view/report-details';
import type { ReportFacts } from '../../features/report-view/report-facts';
import { useReportWords } from '../../features/report-view/use-report-words';
import { useTimeWords } from '../../features/report-view/use-time-words';

const FIELDS = [
  'status',
  'animal',
  'position',
  'setting',
  'seen',
  'contactName',
  'contactPhone',
  'notes',
] as const;

/** What an edit that came too late says differently, to be read out on the hotline. */
export function UnsentChanges({ sent, edited }: { sent: ReportFacts; edited: ReportFacts }) {
  const { t } = useTranslation();
  const reportWords = useReportWords();
  const timeWords = useTimeWords();

  function wordsOf(facts: ReportFacts) {
    const words = reportWords(facts);
    return {
      ...facts,
      ...words,
      position: facts.spot && `${words.place}\n${formatDegreesMinutes(facts.spot)}`,
      setting: facts.setting && t(`setting.${facts.setting}`),
      seen: timeWords(facts.observedAt),
      contactPhone: formatPhone(facts.contactPhone),
    };
  }

  const [before, after] = [wordsOf(sent), wordsOf(edited)];
  const changed = FIELDS.filter((field) => after[field] && after[field] !== before[field]);
  if (changed.length === 0) return null;
  return (
    <Card>
      <Heading>{t('myReports.unsentChanges')}</Heading>
      {changed.map((field) => (
        <Detail key={field} label={t(`reportView.${field}`)} value={after[field]} />
      ))}
    </Card>
  );
}
