import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '../../components/text';
import type { ReportFacts } from './report-facts';
import { StateBadge, type Standing } from './state-badge';
import { StatusTile } from './status-tile';
import { useReportWords } from './use-report-words';
import { useTimeWords } from './use-time-words';

export function appendGear(animal: string, { gear }: ReportFacts, t: TFunction): string {
  return gear ? `${animal} · ${t(`reportView.gears.${gear}`)}` : animal;
}

interface Props {
  facts: ReportFacts;
  standing: Standing;
  /** The server's record, which says when the state was reached. */
  record?: Report | null;
  /** More badges. */
  children?: ReactNode;
}

export function ReportHeading({ facts, standing, record, children }: Props) {
  const { t } = useTranslation();
  const { status, animal } = useReportWords()(facts);
  const formatTime = useTimeWords();
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <StatusTile status={facts.status} group={facts.group} />
        <View className="flex-1">
          <Heading className="text-xl">{status}</Heading>
          <Text>{appendGear(animal, facts, t)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <StateBadge standing={standing} />
        {record?.state === standing && (
          <Text variant="small" colour="muted">
            {formatTime(record.history.at(-1)?.at ?? record.receivedAt)}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
