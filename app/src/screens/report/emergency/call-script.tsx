import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/card';
import { Heading, Text } from '../../../components/text';
import { useDraft } from '../../../features/draft/use-draft';
import { DraftPosition } from '../../../features/position/draft-position';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useLanguage } from '../../../hooks/use-language';
import { isGearAsked } from '../../../models/form/report-form';
import { RefCode } from '../ref-code';

/** The hotline is a general call centre, so the caller has to lead. */
export function CallScript() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeWords('device');
  const { form, identity } = useDraft();
  const { status, group, gear, setting } = form;
  const what = [
    inLanguage(STATUS_NAMES[status], language),
    group && group !== 'unknown' && inLanguage(GROUP_NAMES[group], language),
    isGearAsked(form) && gear && t(`situation.gears.${gear}`),
    setting && t(`setting.${setting}`),
  ];
  return (
    <Card className="gap-1.5 py-3">
      <Heading variant="strong" colour="accent">
        {t('emergency.tell')}
      </Heading>
      <Text variant="strong">{what.filter(Boolean).join(' · ')}</Text>
      <Text>{t('emergency.seen', { time: formatTime(form.observedAt) })}</Text>
      <DraftPosition form={form} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" colour="muted">
          {t('reportView.refCode')}
        </Text>
        <RefCode code={identity.refCode} />
      </View>
    </Card>
  );
}
