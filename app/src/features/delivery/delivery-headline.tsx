import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { TONES, type Tone } from '../../components/tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import type { Delivery } from '../../models/report/sync-status';

type Kind = 'incident' | 'sighting';
type Headline = [tone: Tone, icon: IconName, title: string, message: string];

function headlineOf(delivery: Delivery, kind: Kind, t: TFunction): Headline {
  const unsent = (icon: IconName, message: string): Headline => [
    kind === 'incident' ? 'danger' : 'info',
    icon,
    t(`delivery.notSent.${kind}`),
    message,
  ];
  switch (delivery.stage) {
    case 'draft':
      return unsent('create', t('delivery.draft'));
    case 'refused':
      return unsent('create', t('delivery.refused'));
    case 'needs_sign_in':
      return unsent('person-circle', t('delivery.needsSignIn'));
    case 'not_sent':
      return unsent(delivery.retry ? 'cloud-offline' : 'cloud-upload', t('delivery.queued'));
    case 'received': {
      const title = t('delivery.received', { sent: delivery.photosSent, of: delivery.photoCount });
      return ['info', 'cloud-upload', title, t(`delivery.receivedNote.${kind}`)];
    }
    case 'submitted':
      return [
        kind === 'incident' ? 'warning' : 'success',
        kind === 'incident' ? 'time' : 'checkmark-circle',
        t(`delivery.submitted.${kind}`),
        t(`delivery.submittedNote.${kind}`),
      ];
    case 'acknowledged': {
      const { state } = delivery;
      const step = state === 'responded' || state === 'closed' ? state : 'acknowledged';
      return [
        'success',
        'checkmark-circle',
        t(`delivery.${step}.${kind}`),
        t(
          `delivery.${step === 'acknowledged' && kind === 'incident' ? 'stayReachable' : 'thanks'}`,
        ),
      ];
    }
  }
}

export function DeliveryHeadline({ delivery, kind }: { delivery: Delivery; kind: Kind }) {
  const { t } = useTranslation();
  const [tone, icon, title, message] = headlineOf(delivery, kind, t);
  const { fill, colour } = TONES[tone];
  useAnnouncement(title);
  return (
    <View role="status" className={clsx('flex-row gap-3 rounded-2xl p-3', fill)}>
      <Icon name={icon} size={28} colour={colour} />
      <View className="flex-1 gap-1">
        <Text variant="heading" colour={colour}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
      </View>
    </View>
  );
}
