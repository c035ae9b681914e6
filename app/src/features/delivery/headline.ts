import type { TFunction } from 'i18next';
import type { IconName } from '../../components/icon';
import type { Tone } from '../../components/tones';
import type { SyncStatus } from '../../models/report/sync-status';

export interface Headline {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

interface HeadlineContext {
  needsResponse: boolean;
  /** The server could not be asked recently, so nothing may be claimed about the present. */
  isStale: boolean;
  t: TFunction;
}

export function getHeadline(status: SyncStatus, context: HeadlineContext): Headline {
  const { needsResponse, isStale, t } = context;
  const kind = needsResponse ? 'incident' : 'sighting';
  const mayHaveArrived = 'mayHaveArrived' in status && status.mayHaveArrived;
  const unsent = {
    tone: needsResponse ? 'danger' : 'info',
    title: t(`delivery.${mayHaveArrived ? 'notConfirmed' : 'notSent'}.${kind}`),
  } as const;

  switch (status.stage) {
    case 'draft':
    case 'refused':
      return { ...unsent, icon: 'create', message: t(`delivery.${status.stage}`) };
    case 'needs_sign_in':
      return { ...unsent, icon: 'person-circle', message: t('delivery.needsSignIn') };
    case 'not_sent':
      if (!status.retry) return { ...unsent, icon: 'cloud-upload', message: t('delivery.sending') };
      return {
        ...unsent,
        icon: 'cloud-offline',
        message: t(mayHaveArrived ? 'delivery.mayHaveArrived' : 'delivery.queued'),
      };
    case 'received': {
      const { photosSent, photosLost, photoCount } = status;
      const note = t(`delivery.receivedNote.${kind}`);
      return {
        tone: photosLost > 0 ? 'warning' : 'info',
        icon: photosLost > 0 ? 'warning' : 'cloud-upload',
        title: t('delivery.received', { sent: photosSent, of: photoCount }),
        message: needsResponse && !isStale ? t('delivery.noneConfirmed', { note }) : note,
      };
    }
    case 'submitted': {
      const variant = needsResponse && isStale ? 'stale' : kind;
      return {
        tone: needsResponse ? 'warning' : 'success',
        icon: needsResponse ? 'time' : 'checkmark-circle',
        title: t(`delivery.submitted.${variant}`),
        message: t(`delivery.submittedNote.${variant}`),
      };
    }
    case 'acknowledged': {
      const { state } = status;
      const step = state === 'responded' || state === 'closed' ? state : 'acknowledged';
      const mayBeCalled = needsResponse && step === 'acknowledged';
      return {
        tone: 'success',
        icon: 'checkmark-circle',
        title: t(`delivery.${step}.${kind}`),
        message: t(mayBeCalled ? 'delivery.stayReachable' : 'delivery.thanks'),
      };
    }
  }
}
