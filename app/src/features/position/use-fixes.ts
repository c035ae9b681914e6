import { SECOND_MS } from '@tidecall/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { findFixAtShutter, isCurrent } from '../../models/position/fix-rules';
import { pinAt, type Fix, type Pin } from '../../models/position/pin';
import { useDevice } from '../../providers/services';
import { followFixes } from './follow-fixes';
import { noteLocatorFailed, refreshLocationAccess, useLocationAccess } from './use-location-access';

const RECHECK_SWITCH_MS = 2 * SECOND_MS;
// A photo is added once it has been resized, which can be many fixes after the shutter.
const FIX_HISTORY_LENGTH = 60;

let activeWatchCount = 0;

/** Runs GPS only while it is enabled, allowed, and the app is in front. */
export function useFixes(isEnabled: boolean, onFix: (fix: Fix) => void): void {
  const { locator } = useDevice();
  const { permission, isAllowed, isSwitchedOn } = useLocationAccess();
  const shouldRun = useAppActive() && isEnabled && isAllowed;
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
    // A failure stands for as long as the watch that reported it.
    if (activeWatchCount === 0) noteLocatorFailed(false);
    activeWatchCount += 1;
    const stopWatch = followFixes(
      locator,
      (fix) => report(fix),
      () => {
        noteLocatorFailed(true);
        void refreshLocationAccess(locator);
      },
    );
    return () => {
      activeWatchCount -= 1;
      stopWatch();
    };
  }, [shouldRun, isSwitchedOn, permission, locator]);
}

/** Where the phone is now. Undefined until the first fix. */
export function useCurrentPosition(isEnabled: boolean): Pin | undefined {
  const [pin, setPin] = useState<Pin>();
  useFixes(isEnabled, (fix) => setPin(pinAt(fix, 'fix')));
  return pin;
}

/** Returns a lookup of the fix at a shot's time, among those received while the camera was on. */
export function useFixAtShutter(isCameraOn: boolean): (takenAt: number) => Fix | null {
  const fixes = useRef<Fix[]>([]);
  useFixes(isCameraOn, (fix) => {
    fixes.current = [...fixes.current, fix].slice(-FIX_HISTORY_LENGTH);
  });
  return (takenAt) => findFixAtShutter(fixes.current, takenAt);
}
