import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadySheet } from '../../../features/readiness/ready-sheet';
import { READY_CARD_DISMISSED, useReadiness } from '../../../features/readiness/use-readiness';
import { useEngine } from '../../../providers/services';
import { OfferCard } from './offer-card';

export function ReadyCard() {
  const { t } = useTranslation();
  const { preferences } = useEngine();
  const { steps } = useReadiness();
  const [isDismissed, setDismissed] = useState(preferences.get(READY_CARD_DISMISSED));
  const [isOpen, setOpen] = useState(false);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  // Profile can bring the card back.
  useFocusEffect(
    useCallback(() => setDismissed(preferences.get(READY_CARD_DISMISSED)), [preferences]),
  );

  function dismissCard() {
    setDismissed(true);
    // On a full disk the card merely comes back at the next launch.
    preferences.set(READY_CARD_DISMISSED, true).catch(() => undefined);
  }

  return (
    <>
      {!isDismissed && doneCount < steps.length && (
        <OfferCard
          icon="boat"
          tone={steps.some(({ problem }) => problem) ? 'warning' : 'info'}
          title={t('ready.title')}
          message={t('ready.progress', { done: doneCount, total: steps.length })}
          onPress={() => setOpen(true)}
          sideButton={{ icon: 'close', label: t('ready.dismiss'), onPress: dismissCard }}
        />
      )}
      {isOpen && <ReadySheet onClose={() => setOpen(false)} />}
    </>
  );
}
