import { SECOND_MS } from '@tidecall/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { isCurrent } from '../../models/position/fix-rules';
import type { Fix } from '../../models/position/pin';
import { useDevice } from '../../providers/services';
import { followFixes } from './follow-fixes';
import { noteLocatorFailed, refreshLocationAccess, useLocationAccess } from './use-location-access';

const RECHECK_SWITCH_MS = 2 * SECOND_MS;

/** Runs GPS only while it is wanted, allowed, and the app is in front. */
export function useFixes(isWanted: boolean, onFix: (fix: Fix) => void): void {
  const { locator } = useDevice();
  const { permission, isAllowed, isSwitchedOn } = useLocationAccess();
  const shouldRun = useAppActive() && isWanted && isAllowed;
  const report = useEffectEvent((fix: Fix) => {
    noteLocatorFailed(false);
    if (isCurrent(fix, Date.now())) onFix(fix);
  });

  // A change of permission restarts the watch, since one begun as approximate stays so.
  useEffect(() => {
    if (!shouldRun) return;
    if (!isSwitchedOn) {
      // Android's quick settings switch location on with the app still in front.
      const timer = setInterval(() => void refreshLocationAccess(locator), RECHECK_SWITCH_MS);
      return () => clearInterval(timer);
    }
    noteLocatorFailed(false);
    return followFixes(
      locator,
      (fix) => report(fix),
      () => {
        noteLocatorFailed(true);
        void refreshLocationAccess(locator);
      },
    );
  }, [shouldRun, isSwitchedOn, permission, locator]);
}
