import { formatPhone } from '@tidecall/core/phone';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusDrawing } from '../../../art/status-drawing';
import { Card } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Heading, Text } from '../../../components/text';
import { PositionReadout } from '../../../features/position/position-readout';
import { Detail } from '../../../features/report-view/report-details';
import { getLocalFacts } from '../../../features/report-view/report-facts';
import { appendGear } from '../../../features/report-view/report-heading';
import { useReportWords } from '../../../features/report-view/use-report-words';
import type { LocalReport } from '../../../models/report/stored-report';
import { showToast } from '../../../stores/toast';
import { RefCode } from '../ref-code';
import { StatusFill } from '../status-fill';

/** What was reported, with all that a caller needs to read out. */
export function ReportTicket({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const facts = getLocalFacts(report);
  const { status, animal } = useReportWords()(facts);

  async function copy() {
    if (await setStringAsync(report.refCode)) showToast(t('hotline.copied'));
  }

  return (
    <Card className="gap-0 p-2">
      <View className="flex-row items-center gap-3 overflow-hidden rounded-2xl px-3 py-2">
        <StatusFill status={facts.status} />
        <View>
          <StatusDrawing status={facts.status} group={facts.group} size={44} color="white" />
        </View>
        <View className="flex-1">
          <Heading className="text-white">{status}</Heading>
          <Text variant="small" className="text-white">
            {appendGear(animal, facts, t)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between py-2 pl-2">
        <View className="max-w-full">
          <Text variant="small" colour="muted">
            {t('reportView.refCode')}
          </Text>
          <RefCode code={report.refCode} />
        </View>
        <IconButton
          icon="copy-outline"
          label={t('confirmation.copy')}
          onPress={() => void copy()}
        />
      </View>
      {facts.spot && (
        <View className="mx-2 border-t border-line py-2">
          <PositionReadout position={facts.spot} estimated={facts.locationEstimated} />
        </View>
      )}
      {facts.contactPhone !== '' && (
        <View className="mx-2 border-t border-line pb-1 pt-2">
          <Detail label={t('confirmation.yourPhone')} value={formatPhone(facts.contactPhone)} />
        </View>
      )}
    </Card>
  );
}
