import type { Report } from '@tidecall/core/reports/answer-schemas';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Heading, Text } from '../../components/text';
import { useTimeWords } from './use-time-words';

interface EntryProps {
  title: string;
  at: string;
  byName?: string | null;
  note?: string | null;
  isLatest: boolean;
}

function Entry({ title, at, byName, note, isLatest }: EntryProps) {
  const time = useTimeWords()(at);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <View
          className={clsx(
            'h-4 w-4 rounded-full border-2 border-accent',
            isLatest ? 'bg-accent' : 'bg-card',
          )}
        />
        {!isLatest && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={clsx('flex-1', !isLatest && 'pb-3')}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" colour="muted">
          {byName ? `${time} · ${byName}` : time}
        </Text>
        {Boolean(note) && (
          <View className="mt-1.5 rounded-2xl bg-sunken px-3 py-2">
            <Text selectable>{note}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function ReportHistory({ report: { receivedAt, history } }: { report: Report }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading>{t('reportView.history')}</Heading>
      <View role="list" aria-label={t('reportView.history')}>
        <Entry title={t('reportView.received')} at={receivedAt} isLatest={history.length === 0} />
        {history.map(({ id, to, at, byName, note }, index) => (
          <Entry
            key={id}
            title={t(`reportView.state.${to}`)}
            at={at}
            byName={byName}
            note={note}
            isLatest={index === history.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
