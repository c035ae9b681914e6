import type { Report } from '@tidecall/core/reports/answer-schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTimeWords } from '../report-view/use-time-words';

/** The team's latest message or state note. */
export function findLatestMessage(report: Pick<Report, 'entries' | 'history'> | null) {
  if (!report) return undefined;
  const notes = report.history.flatMap(({ id, at, note }) => (note ? { id, at, text: note } : []));
  const messages = report.entries.filter((entry) => entry.kind === 'message');
  return [...notes, ...messages].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).at(-1);
}

export function LatestMessage({ report }: { report: Report | null }) {
  const { t } = useTranslation();
  const formatTime = useTimeWords();
  const message = findLatestMessage(report);
  const title = t('update.teamMessage');
  useAnnouncement(message && `${title}: ${message.text}`);
  if (!message) return null;
  return (
    <View
      role="status"
      aria-label={title}
      className="gap-1.5 rounded-3xl rounded-tl-[6px] bg-accent px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="chatbubble" size={18} colour="on-accent" />
        <Text variant="label" colour="on-accent" className="shrink grow">
          {title}
        </Text>
        <Text variant="caption" colour="on-accent">
          {formatTime(message.at)}
        </Text>
      </View>
      <Text selectable colour="on-accent" className="text-lg">
        {message.text}
      </Text>
    </View>
  );
}
