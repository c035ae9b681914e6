import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/badge';
import { PressableCard } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { TONES } from '../../../components/tones';
import { getHeadline } from '../../../features/delivery/headline';
import { getLocalFacts } from '../../../features/report-view/report-facts';
import { useReportWords } from '../../../features/report-view/use-report-words';
import { findLatestMessage } from '../../../features/updates/latest-message';
import type { LocalReport } from '../../../models/report/stored-report';
import { getSyncStatus } from '../../../models/report/sync-status';
import { useSession } from '../../../queries/session';

export function OpenIncidentCard({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { status } = useReportWords()(getLocalFacts(report));
  const message = findLatestMessage(report.server);
  // The card has no room for "last checked", so it takes the wording that is true without it.
  const context = { needsResponse: true, isStale: true, t };
  const headline = getHeadline(getSyncStatus(report, useSession()), context);
  const { fill, colour } = TONES[message ? 'info' : headline.tone];
  return (
    <PressableCard
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border-accent px-3 py-1.5"
      onPress={() => router.navigate(`/my-reports/${report.id}`)}
    >
      <View className={`rounded-full p-2 ${fill}`}>
        <Icon name={message ? 'chatbubble' : headline.icon} colour={colour} />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {t('start.openIncident', { status })}
        </Text>
        <Text variant="caption" colour={colour} numberOfLines={2}>
          {message?.text ?? headline.title}
        </Text>
      </View>
      {report.unseenChange ? (
        <View>
          <Badge tone="danger" label={t('start.new')} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} colour="muted" />
      )}
    </PressableCard>
  );
}
