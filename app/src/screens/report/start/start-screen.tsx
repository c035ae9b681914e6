import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../components/screen';
import { Heading } from '../../../components/text';
import { startReport } from '../../../features/draft/open-report';
import { LanguageButton } from '../../../features/language/language-button';
import { EngineBoundary } from '../../../providers/engine-boundary';
import { useOpenIncidents, useUnfinishedReports } from '../../../queries/own-reports';
import { StatusButtons } from '../status-buttons';
import { StorageFailureCard } from '../storage-failure-card';
import { OpenIncidentCard } from './open-incident-card';
import { ReadyCard } from './ready-card';
import { UnfinishedCard } from './unfinished-card';

// Of each kind. The rest are in My Reports.
const MAX_CARDS = 3;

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

/** The statuses come first, so nothing stands between a person and a new emergency. */
export function StartScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} action={<LanguageButton />}>
      <ScrollView contentContainerClassName="grow gap-2 px-4 pb-2.5">
        <Heading variant="strong" colour="muted">
          {t('start.question')}
        </Heading>
        <StatusButtons onChoose={startReport} />
        {/* The first card's height is reserved, so that its arrival does not move the statuses. */}
        <View className="min-h-[58px] gap-2">
          <EngineBoundary fallback={<StorageFailureCard />}>
            <StartCards />
          </EngineBoundary>
        </View>
      </ScrollView>
    </Screen>
  );
}
