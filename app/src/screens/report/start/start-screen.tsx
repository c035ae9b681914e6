import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Swells } from '../../../art/swells';
import { Screen } from '../../../components/screen';
import { Heading } from '../../../components/text';
import { startReport } from '../../../features/draft/open-report';
import { LanguageButton } from '../../../features/language/language-button';
import { usePalette } from '../../../hooks/use-palette';
import { EngineBoundary } from '../../../providers/engine-boundary';
import { useOpenIncidents, useUnfinishedReports } from '../../../queries/own-reports';
import { StatusButtons } from '../status-buttons';
import { StorageFailureCard } from '../storage-failure-card';
import { OpenIncidentCard } from './open-incident-card';
import { ReadyCard } from './ready-card';
import { UnfinishedCard } from './unfinished-card';

// Of each kind. The rest are in My Reports.
const MAX_CARDS = 3;
// One card, and the top edge of the next.
const CARD_AREA_HEIGHT = 92;

function StartCards() {
  const openIncidents = useOpenIncidents()?.slice(0, MAX_CARDS);
  const unfinishedReports = useUnfinishedReports()?.slice(0, MAX_CARDS);
  return (
    <>
      {openIncidents?.map((report) => (
        <OpenIncidentCard key={report.id} report={report} />
      ))}
      {unfinishedReports?.map((report) => (
        <UnfinishedCard key={report.id} report={report} />
      ))}
      <ReadyCard />
    </>
  );
}

/**
 * The statuses come first, so nothing stands between a person and a new emergency. The cards load
 * later, and scroll when they don't fit, so that they never move a status from under a finger.
 */
export function StartScreen() {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const [viewportHeight, setViewportHeight] = useState(0);
  const statusAreaHeight = Math.max(0, viewportHeight - CARD_AREA_HEIGHT);
  return (
    <Screen title={t('common.appName')} action={<LanguageButton />}>
      <View aria-hidden className="absolute bottom-0 w-full" style={{ height: CARD_AREA_HEIGHT }}>
        <Swells color={accent} />
      </View>
      <ScrollView
        contentContainerClassName="grow px-4"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View className="grow gap-2" style={{ minHeight: statusAreaHeight }}>
          <Heading variant="strong" colour="muted">
            {t('start.question')}
          </Heading>
          <StatusButtons onChoose={startReport} />
        </View>
        <View className="gap-2 py-2" style={{ minHeight: CARD_AREA_HEIGHT }}>
          <EngineBoundary fallback={<StorageFailureCard />}>
            <StartCards />
          </EngineBoundary>
        </View>
      </ScrollView>
    </Screen>
  );
}
