import { isIncident } from '@tidecall/core/reports/vocabulary';
import { Redirect, router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { TopTips } from '../../../features/content/top-tips';
import { DeliveryCard } from '../../../features/delivery/delivery-card';
import { useResponseReason } from '../../../features/delivery/use-response-reason';
import { beginNextSighting, openStoredDraft } from '../../../features/draft/load-draft';
import { startUpdate } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { CallFooter } from '../../../features/hotline/call-footer';
import { HotlineDetails } from '../../../features/hotline/hotline-card';
import { getLocalFacts } from '../../../features/report-view/report-facts';
import { ReportScroll } from '../../../features/updates/report-scroll';
import { UnfinishedNotices } from '../../../features/updates/unfinished-notices';
import { isClosed, isEditable, type LocalReport } from '../../../models/report/stored-report';
import { canSendUpdate } from '../../../models/report/updates';
import { useDevice, useEngine } from '../../../providers/services';
import { useLiveReport } from '../../../queries/own-reports';
import { ReportTicket } from './report-ticket';

function useConfirmationActions(report: LocalReport) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { clock } = useDevice();
  const navigation = useNavigation();
  const { replace } = useDraft();
  return {
    done: { label: t('common.done'), onPress: () => router.dismissTo('/') },
    update: { label: t('update.open'), onPress: () => startUpdate(report.id) },
    edit: {
      label: t('myReports.edit'),
      onPress() {
        // Registration, or another phone, may have changed the stored form since Submit.
        replace(openStoredDraft(engine, report));
        router.navigate('/report/details');
      },
    },
    logAnother: {
      label: t('confirmation.logAnother'),
      onPress() {
        replace(beginNextSighting(engine, getLocalFacts(report), new Date(clock.now())));
        navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'capture' }] } });
      },
    },
  };
}

function Confirmation({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { done, update, edit, logAnother } = useConfirmationActions(report);
  const facts = getLocalFacts(report);
  const reason = useResponseReason(report);
  const hotlineNeed = { status: facts.status, pin: facts.spot };
  const isSighting = !isIncident(facts.status);
  const isOpen = !isClosed(report);
  const canUpdate = canSendUpdate(report);
  // The form counts too: it may have been edited into an incident, and not submitted.
  const suggestsCall = isOpen && (reason !== undefined || isIncident(report.form.status));

  const footer = suggestsCall ? (
    <CallFooter {...hotlineNeed} onward={canUpdate ? update : undefined} />
  ) : (
    <View className="flex-row flex-wrap gap-2">
      {isSighting && (
        <Button variant="secondary" icon="add" className="max-w-full grow" {...logAnother} />
      )}
      <Button className="min-w-32 grow" {...done} />
    </View>
  );
  return (
    <Screen
      title={t(`confirmation.title.${isSighting ? 'sighting' : 'incident'}`)}
      action={suggestsCall && <Button variant="quiet" {...done} />}
      footer={footer}
    >
      <ReportScroll report={report}>
        <UnfinishedNotices report={report} onEdit={edit.onPress} />
        {isOpen && reason && reason !== 'incident' && (
          <Notice
            tone="warning"
            icon="call"
            title={t('confirmation.pleaseCall')}
            message={t(`confirmation.reason.${reason}`)}
          />
        )}
        <DeliveryCard report={report} />
        {report.refusal && <Button icon="create" {...edit} />}
        <ReportTicket report={report} />
        {(isOpen || isSighting) && <TopTips situation={facts} />}
        <Card>
          <Text variant="label">
            {t(`confirmation.hotline.${suggestsCall ? 'incident' : 'sighting'}`)}
          </Text>
          <HotlineDetails {...hotlineNeed} />
        </Card>
        <View className="gap-2">
          {!suggestsCall && canUpdate && (
            <Button variant="secondary" icon="megaphone" {...update} />
          )}
          {suggestsCall && isSighting && <Button variant="secondary" icon="add" {...logAnother} />}
          {!report.refusal && isEditable(report) && (
            <Button variant="secondary" icon="create" {...edit} />
          )}
        </View>
      </ReportScroll>
    </Screen>
  );
}

export function ConfirmationScreen() {
  const report = useLiveReport(useDraft().identity.id);
  if (report === null) return <Redirect href="/" />;
  return report && <Confirmation report={report} />;
}
