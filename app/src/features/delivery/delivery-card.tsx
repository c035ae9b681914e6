import { isIncident } from '@tidecall/core/reports/vocabulary';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { planJobs } from '../../models/report/job';
import { statusOf, type LocalReport } from '../../models/report/stored-report';
import { deliveryOf, photoDeliveriesOf, soonest } from '../../models/report/sync-status';
import { getSenderId } from '../../models/session-state';
import { useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { DeliveryHeadline } from './delivery-headline';
import { DeliveryNotices } from './delivery-notices';
import { NextTry } from './next-try';
import { PhotoProgress } from './photo-progress';
import { SignalReminderOffer } from './signal-reminder-offer';

/** How far a report has truly got, and what would move it on. "Call now" and "Edit" are the screen's. */
export function DeliveryCard({ report }: { report: LocalReport }) {
  const delivery = deliveryOf(report, useSession());
  const photos = photoDeliveriesOf(report);
  const hasPhotosToCome = report.server !== null && photos.some(({ stored }) => stored !== 'full');
  return (
    <Card className="p-3">
      <DeliveryHeadline
        delivery={delivery}
        kind={isIncident(statusOf(report)) ? 'incident' : 'sighting'}
      />
      <DeliveryNotices report={report} photos={photos} />
      {hasPhotosToCome &&
        photos.map((photo, index) => (
          <PhotoProgress key={photo.id} photo={photo} number={index + 1} />
        ))}
      <WayForward report={report} />
    </Card>
  );
}

function WayForward({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { reports } = useEngine();
  const senderId = getSenderId(useSession());
  const { id, ownerId, outgoing, retries } = report;
  if (!outgoing && planJobs(report).length === 0) return null;
  if (!senderId) {
    const signIn = () => router.push({ pathname: '/sign-in', params: { reportId: id } });
    return (
      <>
        <Button icon="log-in" label={t('delivery.signInToSend')} onPress={signIn} />
        {outgoing && <SignalReminderOffer />}
      </>
    );
  }
  if (!ownerId) {
    // A full disk shows among the notices.
    const adopt = () => void reports.adopt([id]).catch(() => undefined);
    return <Button icon="paper-plane" label={t('outbox.adopt.yes')} onPress={adopt} />;
  }
  const retry = soonest(retries);
  return retry && <NextTry reportId={id} retry={retry} />;
}
