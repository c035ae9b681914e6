import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusDrawing } from '../../../art/status-drawing';
import { Card } from '../../../components/card';
import { goBack } from '../../../components/go-back';
import { Screen, ScreenScroll } from '../../../components/screen';
import { STATUS_COLOURS } from '../../../config/theme';
import { TopTips } from '../../../features/content/top-tips';
import { returnToDetails } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { CallFooter } from '../../../features/hotline/call-footer';
import { HotlineDetails } from '../../../features/hotline/hotline-card';
import { useFormScroll } from '../../../hooks/use-form-scroll';
import { useLanguage } from '../../../hooks/use-language';
import { EngineBoundary } from '../../../providers/engine-boundary';
import { SaveFailure } from '../save-failure';
import { GearChoice, GroupChoice, SettingChoice } from '../situation-choices';
import { StorageFailureCard } from '../storage-failure-card';
import { CallScript } from './call-script';
import { MoreBelow } from './more-below';
import { QuietLines } from './quiet-lines';
import { ResumeOffer } from './resume-offer';

const SCROLL_THRESHOLD = 24;
// "More advice" scrolls by a page, less the part that it covers and a line.
const PAGE_OVERLAP = 104;

// Memoised, since the report's id is added to the route's parameters before the first frame.
const EmergencyPanel = memo(function EmergencyPanel({ isFromDetails }: { isFromDetails: boolean }) {
  const { t } = useTranslation();
  const { form, save } = useDraft();
  const { scrollRef, contentRef, anchor, showFirstOf, scrollToOffset } = useFormScroll();
  const [isAtTop, setAtTop] = useState(true);
  const pageHeight = useRef(0);
  const { status, pin } = form;
  const call = {
    status,
    pin,
    onCall() {
      void save();
      // The caller comes back from the dialer to read the script out.
      showFirstOf(['script']);
    },
  };
  const onward = {
    label: t('emergency.continue'),
    onPress: isFromDetails ? returnToDetails : () => router.navigate('/report/capture'),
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
      footer={<CallFooter {...call} onward={onward} />}
    >
      <ScreenScroll
        ref={scrollRef}
        onLayout={({ nativeEvent }) => (pageHeight.current = nativeEvent.layout.height)}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < SCROLL_THRESHOLD)}
      >
        <View ref={contentRef} collapsable={false} className="gap-3">
          <Card className="gap-2 pb-3 pt-2">
            <HotlineDetails {...call} />
          </Card>
          <EngineBoundary>
            <ResumeOffer />
          </EngineBoundary>
          <TopTips situation={form} kinds={['dont']} />
          <StorageFailureCard />
          <SaveFailure />

          <SettingChoice />
          <GroupChoice />
          <GearChoice />
          <TopTips situation={form} kinds={['do']} />
          <View {...anchor('script')}>
            <CallScript />
          </View>
          <QuietLines />
        </View>
      </ScreenScroll>
      {isAtTop && <MoreBelow onPress={() => scrollToOffset(pageHeight.current - PAGE_OVERLAP)} />}
    </Screen>
  );
});

export function EmergencyScreen() {
  return <EmergencyPanel isFromDetails={useLocalSearchParams().from === 'details'} />;
}
