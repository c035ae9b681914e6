import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { getCaseFacts } from '../../features/report-view/report-facts';
import { ReportThumbnail, findCoverPhoto } from '../../features/report-view/report-thumbnail';
import { StatusTile } from '../../features/report-view/status-tile';
import { useReportWords } from '../../features/report-view/use-report-words';
import { useTimeWords } from '../../features/report-view/use-time-words';
import type { AnimalCase } from '../../models/review/animal-case';

interface Props {
  animalCase: AnimalCase;
  /** In place of the position in words. */
  caption?: string;
  /** Makes the text a checkbox. Without it, the text opens the report, as the picture does. */
  checkbox?: { isChecked: boolean; onToggle: () => void };
  trailing?: ReactNode;
}

/** A compact row for the lists in which a reviewer selects reports. */
export function ReportRow({ animalCase, caption, checkbox, trailing }: Props) {
  const { t } = useTranslation();
  const facts = getCaseFacts(animalCase);
  const { animal, place } = useReportWords()(facts);
  const time = useTimeWords()(facts.observedAt);
  const photo = findCoverPhoto(animalCase.reports);
  const openReport = () => router.push(`/review/${animalCase.report.id}`);
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={t('review.openReport', { code: facts.refCode })}
        className="h-[72px] w-[72px] items-center justify-center active:opacity-70"
        onPress={openReport}
      >
        {photo ? (
          <ReportThumbnail photo={photo} />
        ) : (
          <StatusTile status={facts.status} group={facts.group} />
        )}
      </Pressable>
      <Pressable
        role={checkbox ? 'checkbox' : 'link'}
        aria-checked={checkbox?.isChecked}
        className="min-h-[72px] flex-1 flex-row items-center gap-2 active:opacity-70"
        onPress={checkbox?.onToggle ?? openReport}
      >
        <View className="flex-1">
          <Text variant="label">{animal}</Text>
          <Text variant="caption" colour="muted">
            {caption ?? place}
          </Text>
          <Text variant="caption" colour="muted">{`${time} · ${facts.refCode}`}</Text>
        </View>
        {checkbox && <Icon name={checkbox.isChecked ? 'checkbox' : 'square-outline'} size={28} />}
      </Pressable>
      {trailing}
    </View>
  );
}

export function toggleId(ids: string[], id: string) {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}
