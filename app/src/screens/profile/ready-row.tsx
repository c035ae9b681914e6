import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-row';
import { ReadySheet } from '../../features/readiness/ready-sheet';
import { READY_CARD_DISMISSED } from '../../features/readiness/use-readiness';
import { useEngine } from '../../providers/services';

/** Opens "Get ready for sea", and restores its card on Start if that was dismissed. */
export function ReadyRow() {
  const { t } = useTranslation();
  const { preferences } = useEngine();
  const [isOpen, setOpen] = useState(false);

  function openSheet() {
    setOpen(true);
    // On a full disk the card is merely hidden again at the next launch.
    preferences.set(READY_CARD_DISMISSED, undefined).catch(() => undefined);
  }

  return (
    <>
      <ListRow icon="boat-outline" label={t('ready.title')} onPress={openSheet} />
      {isOpen && <ReadySheet onClose={() => setOpen(false)} />}
    </>
  );
}
