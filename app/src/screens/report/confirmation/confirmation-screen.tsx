import { isIncident } from '@tidecall/core/reports/vocabulary';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { Screen, ScreenScroll } from '../../../components/screen';
import { Text } from '../../../components/text';
import { TopTips } from '../../../features/content/top-tips';
import { DeliveryCard } from '../../../features/delivery/delivery-card';
import { useDraft } from '../../../features/draft/use-draft';
import { CallFooter } from '../../../features/hotline/call-footer';
import { HotlineDetails } from '../../../features/hotline/hotline-card';
import { factsOfLocal } from '../../../features/report-view/report-facts';
import {
  hasUnsubmittedEdits,
  isEditable,
  type LocalReport,
} from '../../../models/report/stored-report';
import { useLiveReport } from '../../../queries/own-reports';
import { ReportTicket } from './report-ticket';

function Confirmation({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const facts = factsOfLocal(report);
  const kind = isIncident(facts.status) ? 'incident' : 'sighting';
  const need = { status: facts.status, pin: facts.spot };
  const done = { label: t('common.done'), onPress: () => router.dismissTo('/') };
  // The form counts too: it may have been edited into an incident, and not submitted.
  const hotlineKind = isIncident(report.form.status) ? 'incident' : kind;
  const offersCall = hotlineKind === 'incident' || report.lateEdit !== null;
  const hasPendingEdit = !report.refusal && hasUnsubmittedEdits(report);
  const edit = isEditable(report) && (
    <Button
      variant={report.refusal ? 'primary' : 'secondary'}
      icon="create"
      label={t('confirmation.edit')}
      onPress={() => router.navigate('/report/details')}
    />
  );

  return (
    <Screen
      title={t(`confirmation.title.${kind}`)}
      footer={offersCall ? <CallFooter {...need} onward={done} /> : <Button {...done} />}
    >
      <ScreenScroll>
        {hasPendingEdit && (
          <Notice tone="warning" icon="create" title={t('myReports.pendingEdit.title')}>
            {edit}
          </Notice>
        )}
        <DeliveryCard report={report} />
        {report.refusal && edit}
        <ReportTicket report={report} />
        <Card>
          <Text variant="label">{t(`confirmation.hotline.${hotlineKind}`)}</Text>
          <HotlineDetails {...need} />
        </Card>
        {kind === 'incident' && <TopTips situation={{ ...facts, gear: report.form.gear }} />}
        {!report.refusal && !hasPendingEdit && edit}
      </ScreenScroll>
    </Screen>
  );
}

export function ConfirmationScreen() {
  const report = useLiveReport(useDraft().identity.id);
  if (report === null) return <Redirect href="/" />;
  return report && <Confirmation report={report} />;
}
