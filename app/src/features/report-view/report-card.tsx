import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { PressableCard } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import type { ReportFacts } from './report-facts';
import { StatusTile } from './status-tile';
import { useReportWords } from './use-report-words';
import { useTimeWords } from './use-time-words';

// With large text, the thumbnail wraps below the title rather than breaking its words.
const TITLE_MIN_WIDTH = 100;

interface IconLineProps {
  icon: IconName;
  text: string;
  numberOfLines?: number;
}

export function IconLine({ icon, text, numberOfLines }: IconLineProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} colour="muted" />
      <Text variant="small" colour="muted" className="flex-1" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  facts: ReportFacts;
  badges: ReactNode;
  thumbnail?: ReactNode;
  /** Lines under the time. */
  children?: ReactNode;
  onPress: () => void;
}

/** One row of a list of reports. */
export function ReportCard({ facts, badges, thumbnail, children, onPress }: Props) {
  const { status, animal, place } = useReportWords()(facts);
  const { fontScale } = useWindowDimensions();
  const seen = useTimeWords()(facts.observedAt);
  return (
    <View className="px-4 pb-3">
      <PressableCard className="gap-2.5 p-3.5" onPress={onPress}>
        <View className="flex-row flex-wrap items-center gap-3">
          <StatusTile status={facts.status} group={facts.group} />
          <View
            className="shrink grow basis-[6.25rem]"
            style={{ minWidth: TITLE_MIN_WIDTH * fontScale }}
          >
            <Text variant="heading">{status}</Text>
            <Text variant="small">{animal}</Text>
          </View>
          {thumbnail}
        </View>
        <View className="gap-0.5">
          <IconLine icon="location-outline" text={place} />
          <IconLine icon="time-outline" text={`${seen} · ${facts.refCode}`} />
          {children}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">{badges}</View>
          <Icon name="chevron-forward" size={18} colour="muted" />
        </View>
      </PressableCard>
    </View>
  );
}
