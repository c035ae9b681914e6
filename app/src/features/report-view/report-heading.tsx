import { View } from 'react-native';
import { Heading, Text } from '../../components/text';
import type { ReportFacts } from './report-facts';
import { StateBadge, type Standing } from './state-badge';
import { StatusTile } from './status-tile';
import { useReportWords } from './use-report-words';
import { useTimeWords } from './use-time-words';

export function ReportHeading({ facts, standing }: { facts: ReportFacts; standing: Standing }) {
  const { status, animal } = useReportWords()(facts);
  const seen = useTimeWords()(facts.observedAt);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <StatusTile status={facts.status} group={facts.group} />
        <View className="flex-1">
          <Heading className="text-xl">{status}</Heading>
          <Text>{animal}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <StateBadge standing={standing} />
        <Text variant="small" colour="muted">
          {seen}
        </Text>
      </View>
    </View>
  );
}
