import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '../../../components/text';
import { useDraft } from '../../../features/draft/use-draft';
import { DraftPosition } from '../../../features/position/draft-position';
import { useLanguage } from '../../../hooks/use-language';
import { RefCode } from '../ref-code';

/** The hotline is a general call centre, so the caller has to lead. */
export function CallScript() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, identity } = useDraft();
  const { status, group, setting } = form;
  const what = [
    inLanguage(STATUS_NAMES[status], language),
    group && group !== 'unknown' && inLanguage(GROUP_NAMES[group], language),
    setting && t(`setting.${setting}`),
  ];
  return (
    <View className="gap-1 rounded-2xl bg-sunken p-3">
      <Heading variant="label" colour="accent">
        {t('emergency.tell')}
      </Heading>
      <Text variant="strong">{what.filter(Boolean).join(' · ')}</Text>
      <DraftPosition form={form} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" colour="muted">
          {t('reportView.refCode')}
        </Text>
        <RefCode code={identity.refCode} />
      </View>
    </View>
  );
}
