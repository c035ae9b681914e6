import { formatPhone } from '@tidecall/core/phone';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { CallButton } from '../../features/hotline/call-button';

export function ReporterCard({ report, onMessage }: { report: Report; onMessage: () => void }) {
  const { t } = useTranslation();
  const { userId, contactName, contactPhone } = applyCorrections(report);
  if (userId === null) return <Notice tone="neutral" message={t('review.anonymised')} />;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1">
        <Text variant="strong" className="shrink">
          {contactName || t('review.noName')}
        </Text>
        <Text selectable colour="muted" className="shrink">
          {contactPhone ? formatPhone(contactPhone) : t('review.noPhone')}
        </Text>
      </View>
      {contactPhone !== '' && (
        <CallButton variant="secondary" phone={contactPhone} label={t('review.callReporter')} />
      )}
      <Button
        variant="secondary"
        icon="chatbubble"
        label={t('review.entry.message.open')}
        onPress={onMessage}
      />
    </Card>
  );
}
