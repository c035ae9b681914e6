import type { Report } from '@tidecall/core/reports/answer-schemas';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { STATUS_COLOURS } from '../../config/theme';
import { getRecordFacts } from '../report-view/report-facts';
import { StatusTile } from '../report-view/status-tile';
import { useReportWords } from '../report-view/use-report-words';
import { useTimeWords } from '../report-view/use-time-words';

interface Props {
  report: Report;
  /** How many more are waiting behind this one. */
  others: number;
  onDismiss: () => void;
}

/** Sits above the screen rather than over it, so it hides no button while it waits for a tap. */
export function AlertBanner({ report, others, onDismiss }: Props) {
  const { t } = useTranslation();
  const { status, animal, place } = useReportWords()(getRecordFacts(report));
  const title = t('alerts.banner.title', { status, animal });
  const label = t(`alerts.banner.${isIncident(report.status) ? 'incident' : 'sighting'}`);
  const lead = [label, useTimeWords()(report.observedAt)];
  if (others > 0) lead.push(t('alerts.banner.others', { number: others }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void notificationAsync(NotificationFeedbackType.Warning);
  }, [report.id, title]);

  return (
    <View
      role="alert"
      aria-label={label}
      className="mx-2 mt-1 flex-row items-center rounded-2xl"
      style={{ backgroundColor: STATUS_COLOURS[report.status] }}
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-1 py-2 pl-1 active:opacity-70"
        onPress={() => router.navigate(`/review/${report.id}`)}
      >
        <StatusTile status={report.status} group={report.group} />
        <View className="flex-1">
          <Text variant="caption" colour="on-alarm" numberOfLines={1}>
            {lead.join(' · ')}
          </Text>
          <Text variant="label" colour="on-alarm" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" colour="on-alarm" numberOfLines={1}>
            {place}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        colour="on-alarm"
        label={t('alerts.banner.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}
