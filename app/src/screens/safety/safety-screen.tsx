import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { STATUSES, type Status } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading, Text } from '../../components/text';
import { HotlineCard } from '../../features/hotline/hotline-card';
import { StatusTile } from '../../features/report-view/status-tile';
import { useLanguage } from '../../hooks/use-language';
import { ExpandableCard } from './expandable-card';
import { StatusAdvice } from './status-advice';

function StatusTitle({ status }: { status: Status }) {
  return (
    <>
      <StatusTile status={status} />
      <Text variant="strong" className="flex-1">
        {inLanguage(STATUS_NAMES[status], useLanguage())}
      </Text>
    </>
  );
}

export function SafetyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.title')}>
      <ScreenScroll>
        <HotlineCard />
        <View className="gap-2.5">
          <Heading className="px-1">{t('safety.intro')}</Heading>
          {STATUSES.map((status) => (
            <ExpandableCard key={status} header={<StatusTitle status={status} />}>
              <StatusAdvice status={status} />
            </ExpandableCard>
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
