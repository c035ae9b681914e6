import { MINUTE_MS } from '@tidecall/core/time';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TONES } from '../../components/tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import { isClosed, type LocalReport } from '../../models/report/stored-report';
import { getNextAction, getSyncStatus } from '../../models/report/sync-status';
import { useDevice } from '../../providers/services';
import { useNotificationPermission } from '../../queries/notification-permission';
import { useAdoptReports, useLastCheckFailed } from '../../queries/own-reports';
import { useQueueSummary } from '../../queries/queue';
import { useSession } from '../../queries/session';
import { useTimeWords } from '../report-view/use-time-words';
import { DeliveryNotices } from './delivery-notices';
import { getHeadline } from './headline';
import { NextTry } from './next-try';
import { PhotoProgressList } from './photo-progress';
import { useResponseReason } from './use-response-reason';

// Covers a check that hangs, and so has not failed yet.
const MAX_CHECK_AGE_MS = 2 * MINUTE_MS;

interface Props {
  report: LocalReport;
}

function DeliveryHeadline({ report }: Props) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const formatTime = useTimeWords('device');
  const needsResponse = useResponseReason(report) !== undefined;
  const { server, serverCheckedAt } = report;
  const isCheckOverdue = needsResponse && clock.now() - (serverCheckedAt ?? 0) > MAX_CHECK_AGE_MS;
  const isStale =
    (useLastCheckFailed(report.id) || isCheckOverdue) && server !== null && !isClosed(report);
  const status = getSyncStatus(report, useSession());
  const { tone, icon, title, message } = getHeadline(status, { needsResponse, isStale, t });
  const { fill, colour } = TONES[tone];
  useAnnouncement(title);
  return (
    <View role="status" className={clsx('flex-row gap-3 rounded-2xl p-3', fill)}>
      <Icon name={icon} size={28} colour={colour} />
      <View className="flex-1 gap-1">
        <Text variant="heading" colour={colour}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
        {isStale && (
          <Text variant="label">
            {serverCheckedAt === null
              ? t('delivery.notChecked')
              : t('delivery.lastChecked', {
                  time: formatTime(new Date(serverCheckedAt).toISOString()),
                })}
          </Text>
        )}
      </View>
    </View>
  );
}

function NextStep({ report }: Props) {
  const { t } = useTranslation();
  const adopt = useAdoptReports();
  const next = getNextAction(report, useSession());
  switch (next?.action) {
    case 'sign_in':
      return (
        <Button
          icon="log-in"
          label={t('delivery.signInToSend')}
          onPress={() => router.push({ pathname: '/sign-in', params: { reportId: report.id } })}
        />
      );
    case 'adopt':
      // A full disk, the only cause of failure, shows among the notices.
      return (
        <Button
          icon="paper-plane"
          label={t('outbox.adopt.yes')}
          onPress={() => adopt.mutate([report.id])}
        />
      );
    case 'wait':
      return <NextTry reportId={report.id} retry={next.retry} />;
    default:
      return null;
  }
}

/** Notifications bring the team's messages, and the reminders about an unsent report. */
function NotificationOffer({ report }: Props) {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  const hasSignal = useQueueSummary((summary) => summary.hasSignal);
  const { stage } = getSyncStatus(report, useSession());
  const isOpenCase = useResponseReason(report) && report.baseForm && !isClosed(report);
  const awaitsSignal = stage === 'needs_sign_in' && !hasSignal;
  if (permission !== 'unasked' || !(awaitsSignal || isOpenCase)) return null;
  return (
    <Button
      variant="quiet"
      icon="notifications"
      label={t(awaitsSignal ? 'outbox.reminder.offer' : 'delivery.notifyMe')}
      onPress={ask}
    />
  );
}

/** How far a report has got, and what would move it on. "Call now" and "Edit" are the screen's. */
export function DeliveryCard({ report }: Props) {
  return (
    <Card className="p-3">
      <DeliveryHeadline report={report} />
      <DeliveryNotices report={report} />
      <NextStep report={report} />
      <PhotoProgressList report={report} />
      <NotificationOffer report={report} />
    </Card>
  );
}
