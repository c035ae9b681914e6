import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusDrawing } from '../../../art/status-drawing';
import { Card } from '../../../components/card';
import { goBack } from '../../../components/go-back';
import { Screen, ScreenScroll } from '../../../components/screen';
import { STATUS_COLOURS } from '../../../config/theme';
import { returnToDetails } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { HotlineDetails } from '../../../features/hotline/hotline-card';
import { useLanguage } from '../../../hooks/use-language';
import { CallFooter } from '../../../features/hotline/call-footer';
import { SaveFailure } from '../save-failure';
import { GearChoice, GroupChoice, SettingChoice } from '../situation-choices';
import { TopTips } from '../top-tips';
import { CallScript } from './call-script';
import { QuietLines } from './quiet-lines';

export function EmergencyScreen() {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const { form, save } = useDraft();
  const { status, pin } = form;
  const onward = {
    label: t('emergency.continue'),
    onPress: from === 'details' ? returnToDetails : () => router.navigate('/report/capture'),
  };
  const emblem = (
    <View className="mr-2 rounded-xl p-1" style={{ backgroundColor: STATUS_COLOURS[status] }}>
      <StatusDrawing status={status} group={form.group} size={32} color="white" />
    </View>
  );

  return (
    <Screen
      title={inLanguage(STATUS_NAMES[status], useLanguage())}
      onBack={goBack}
      action={emblem}
      footer={<CallFooter status={status} pin={pin} onCall={() => void save()} onward={onward} />}
    >
      <ScreenScroll>
        <Card className="gap-2.5 p-2">
          <View className="gap-2 px-3 pt-1">
            <HotlineDetails status={status} pin={pin} />
          </View>
          <CallScript />
        </Card>
        <SaveFailure />
        <SettingChoice />
        <GroupChoice />
        <GearChoice />
        <TopTips situation={form} />
        <QuietLines />
      </ScreenScroll>
    </Screen>
  );
}
