import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '../../../components/icon-button';
import { useEngine } from '../../../providers/services';
import { OfferCard } from './offer-card';
import { ReadySheet } from './ready-sheet';
import { useReadiness } from './use-readiness';

const DISMISSED = { key: 'ready-card-dismissed', schema: z.boolean() };

export function ReadyCard() {
  const { t } = useTranslation();
  const { preferences } = useEngine();
  const steps = useReadiness();
  const [isDismissed, setDismissed] = useState(preferences.get(DISMISSED));
  const [isOpen, setOpen] = useState(false);
  const settled = steps.filter(({ state }) => state !== 'open').length;

  function dismiss() {
    setDismissed(true);
    // On a full disk the card merely comes back at the next launch.
    preferences.set(DISMISSED, true).catch(() => undefined);
  }

  return (
    <>
      {!isDismissed && settled < steps.length && (
        <OfferCard
          icon="boat"
          tone="info"
          title={t('ready.title')}
          message={t('ready.progress', { done: settled, total: steps.length })}
          onPress={() => setOpen(true)}
        >
          <IconButton icon="close" colour="muted" label={t('ready.dismiss')} onPress={dismiss} />
        </OfferCard>
      )}
      {isOpen && <ReadySheet steps={steps} onClose={() => setOpen(false)} />}
    </>
  );
}
