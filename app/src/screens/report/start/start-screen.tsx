import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/screen';
import { Heading } from '../../../components/text';
import { startReport } from '../../../features/draft/open-report';
import { LanguageButton } from '../../../features/language/language-button';
import { useLatestDraft } from '../../../queries/own-reports';
import { StatusButtons } from '../status-buttons';
import { ReadyCard } from './ready-card';
import { UnfinishedDraft } from './unfinished-draft';

/** The statuses come first, so nothing stands between a person and a new emergency. */
export function StartScreen() {
  const { t } = useTranslation();
  const draft = useLatestDraft();
  return (
    <Screen title={t('common.appName')} action={<LanguageButton />}>
      <ScrollView contentContainerClassName="grow gap-2 px-4 pb-2.5">
        <Heading variant="strong" colour="muted">
          {t('start.question')}
        </Heading>
        <StatusButtons onChoose={startReport} />
        {draft && <UnfinishedDraft key={draft.id} draft={draft} />}
        <ReadyCard />
      </ScrollView>
    </Screen>
  );
}
