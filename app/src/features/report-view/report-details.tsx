import { formatPhone } from '@tidecall/core/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Heading, Text } from '../../components/text';
import type { ReportFacts } from './report-facts';
import { useTimeWords } from './use-time-words';

export function Detail({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant="small" colour="muted" className="shrink">
        {label}
      </Text>
      <Text selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

interface Props {
  facts: ReportFacts;
  withContact?: boolean;
}

export function ReportDetails({ facts, withContact }: Props) {
  const { t } = useTranslation();
  const timeWords = useTimeWords();
  const { setting, activity } = facts;
  return (
    <Card>
      <Heading>{t('reportView.details')}</Heading>
      <Detail label={t('reportView.refCode')} value={facts.refCode} />
      <Detail label={t('reportView.seen')} value={timeWords(facts.observedAt)} />
      <Detail label={t('reportView.howMany')} value={facts.count} />
      <Detail label={t('reportView.setting')} value={setting && t(`setting.${setting}`)} />
      <Detail label={t('reportView.activity')} value={activity && t(`activity.${activity}`)} />
      {withContact && (
        <>
          <Detail label={t('reportView.contactName')} value={facts.contactName} />
          <Detail label={t('reportView.contactPhone')} value={formatPhone(facts.contactPhone)} />
        </>
      )}
      <Detail label={t('reportView.notes')} value={facts.notes} />
    </Card>
  );
}
