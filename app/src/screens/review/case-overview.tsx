import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { IconLine } from '../../features/report-view/report-card';
import { getCaseFacts } from '../../features/report-view/report-facts';
import { ReportHeading } from '../../features/report-view/report-heading';
import { ReportPhotos } from '../../features/report-view/report-photos';
import { useDetailValues } from '../../features/report-view/use-detail-values';
import { useTimeWords } from '../../features/report-view/use-time-words';
import {
  findLatestCaseUpdate,
  getCasePosition,
  type AnimalCase,
} from '../../models/review/animal-case';
import { CaseBadges } from './case-badges';

function LatestUpdate({ animalCase }: { animalCase: AnimalCase }) {
  const { t } = useTranslation();
  const formatTime = useTimeWords();
  const update = findLatestCaseUpdate(animalCase);
  if (!update) return null;
  return (
    <View
      role="status"
      aria-label={t('review.latestUpdate')}
      className="gap-1 rounded-2xl border-2 border-accent bg-card p-3"
    >
      <Text variant="small" colour="muted">
        {`${t('review.latestUpdate')} · ${formatTime(update.observedAt)}`}
      </Text>
      <Text variant="heading">{t(`reportView.change.${update.change}`)}</Text>
      {update.text !== null && <Text selectable>{update.text}</Text>}
      <ReportPhotos photos={update.photos} isCompact />
    </View>
  );
}

/** What a responder needs first: the title, the latest position and update, and the reporter's notes. */
export function CaseOverview({ animalCase }: { animalCase: AnimalCase }) {
  const { t } = useTranslation();
  const { report } = animalCase;
  const facts = getCaseFacts(animalCase);
  const { position, seen } = useDetailValues()(facts);
  const coordinates = formatDegreesMinutes(getCasePosition(animalCase));
  return (
    <View className="gap-2.5">
      <ReportHeading facts={facts} standing={report.state} record={report}>
        <CaseBadges report={report} />
      </ReportHeading>
      <LatestUpdate animalCase={animalCase} />
      <View className="gap-0.5">
        <IconLine icon="location-outline" text={`${position}\n${coordinates}`} />
        <IconLine icon="time-outline" text={t('review.seenThere', { time: seen })} />
      </View>
      {facts.notes !== '' && (
        <View className="border-l-4 border-line pl-3">
          <Text selectable>{facts.notes}</Text>
        </View>
      )}
    </View>
  );
}
