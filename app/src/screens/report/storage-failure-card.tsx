import { useTranslation } from 'react-i18next';
import { useEngineLoader } from '../../providers/services';
import { OfferCard } from './start/offer-card';

/** Renders nothing unless the engine has failed to open. */
export function StorageFailureCard() {
  const { t } = useTranslation();
  const { state } = useEngineLoader();
  if (state.status !== 'failed') return null;
  return (
    <OfferCard
      icon="alert-circle"
      tone="danger"
      title={t('shell.storageFailedTitle')}
      message={t('shell.storageFailedMessage')}
      onPress={state.retry}
      sideButton={{ icon: 'refresh', label: t('common.tryAgain'), onPress: state.retry }}
    />
  );
}
