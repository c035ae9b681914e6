import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { STATUS_COLOURS } from '../../config/theme';
import { createCase } from '../../models/review/animal-case';
import { findUnhandledUpdate } from '../../models/review/banner-alerts';
import { getCaseFacts } from '../report-view/report-facts';
import { StatusTile } from '../report-view/status-tile';
import { useReportWords } from '../report-view/use-report-words';
import { useTimeWords } from '../report-view/use-time-words';

interface Props {
  report: ReviewerReport;
  /** How many more are waiting behind this one. */
  others: number;
  onDismiss: () => void;
}

/** Sits above the screen rather than over it, so it hides no button while it waits for a tap. */
export function AlertBanner({ report, others, onDismiss }: Props) {
  const { t } = useTranslation();
  const facts = getCaseFacts(createCase(report));
  const update = findUnhandledUpdate(report);
  const { status, animal, place } = useReportWords()(facts);
  const subject = t('alerts.banner.title', { status, animal });
  const title = update ? `${t(`reportView.change.${update.change}`)} · ${subject}` : subject;
  const reportKind = isIncident(facts.status) ? 'incident' : 'sighting';
  const label = t(`alerts.banner.${isAcknowledged(report.state) ? 'update' : reportKind}`);
  const lead = [label, useTimeWords()((update ?? facts).observedAt)];
  if (others > 0) lead.push(t('alerts.banner.others', { number: others }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void notificationAsync(NotificationFeedbackType.Warning);
  }, [report.id, update?.id, title]);

  return (
    <View
      role="alert"
      aria-label={label}
      className="mx-2 mt-1 flex-row items-center rounded-2xl"
      style={{ backgroundColor: STATUS_COLOURS[facts.status] }}
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-1 py-2 pl-1 active:opacity-70"
        onPress={() => router.navigate(`/review/${report.id}`)}
      >
        <StatusTile status={facts.status} group={facts.group} />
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
