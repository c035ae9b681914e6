import { SECOND_MS } from '@tidecall/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useDevice } from '../../providers/services';
import { useHasPassed } from './use-has-passed';
import { useLocationAccess } from './use-location-access';

const SLOW_AFTER_MS = 20 * SECOND_MS;

function searchStateOf(access: ReturnType<typeof useLocationAccess>, isSlow: boolean) {
  if (!access.isSwitchedOn) return 'switchedOff';
  if (access.permission === 'unasked' || access.permission === 'denied') return access.permission;
  if (access.hasFailed) return 'failed';
  return isSlow ? 'slow' : 'looking';
}

/** Why the phone has given no position yet, and the way forward. `otherwise` says what to do without one. */
export function SearchNotice({ otherwise }: { otherwise: string }) {
  const { t } = useTranslation();
  const { locator } = useDevice();
  const access = useLocationAccess();
  const [shownAt] = useState(Date.now);
  const state = searchStateOf(access, useHasPassed(shownAt + SLOW_AFTER_MS));
  const isHeldUp = state !== 'looking' && state !== 'unasked';
  const explanation = state === 'unasked' ? t('permissions.location') : undefined;

  // Android may say "denied" and still be willing to ask, so Settings opens only if asking fails.
  async function askAgain() {
    if ((await access.request()) === 'denied') await locator.openSettings('app');
  }

  return (
    <Notice
      tone={isHeldUp ? 'warning' : 'info'}
      icon="locate"
      title={t(`position.search.${state}`)}
      message={isHeldUp ? otherwise : explanation}
    >
      {state === 'unasked' && (
        <Button
          variant="secondary"
          label={t('position.findPosition')}
          onPress={() => void access.request()}
        />
      )}
      {(state === 'denied' || state === 'switchedOff') && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => void (state === 'denied' ? askAgain() : locator.openSettings('phone'))}
        />
      )}
    </Notice>
  );
}
