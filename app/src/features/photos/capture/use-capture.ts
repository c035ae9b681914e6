import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useAppActive } from '../../../hooks/use-app-active';
import type { PhotoList } from '../photo-list';
import { useCameraAccess } from '../use-camera-access';
import { usePhotoIntake } from '../use-photo-intake';
import type { OffReason } from './camera-off';
import { useShutter } from './use-shutter';

export type Capture = ReturnType<typeof useCapture>;

/** The state of a camera page that adds photos to `list`. */
export function useCapture(list: PhotoList) {
  const { permission } = useCameraAccess();
  const shutter = useShutter();
  const [isCovered, setCovered] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const hasPendingExit = useRef(false);
  const isFocused = useIsFocused();
  const isInFront = useAppActive() && isFocused && !isCovered;

  function getOffReason(): OffReason | null {
    if (list.photos.length >= MAX_PHOTOS) return 'full';
    if (permission === 'unasked' || permission === 'denied') return permission;
    return shutter.hasFailed ? 'failed' : null;
  }
  const offReason = getOffReason();
  const isCameraOn = isInFront && permission === 'granted' && !offReason;
  const intake = usePhotoIntake(list, isCameraOn);

  /** A photo still being saved must not miss a quick Submit, nor fail where nobody sees it. */
  async function leaveAfterSaves(navigate: () => void) {
    if (hasPendingExit.current) return;
    hasPendingExit.current = true;
    setLeaving(true);
    const areAllSaved = await intake.waitForSaves();
    hasPendingExit.current = false;
    setLeaving(false);
    if (areAllSaved) navigate();
  }

  return {
    list,
    intake,
    shutter,
    offReason,
    isCameraOn,
    /** Includes photos that are still being saved. */
    photoCount: MAX_PHOTOS - intake.freeSlotCount,
    /** Whether the picker or the viewer is over the page. */
    isCovered,
    setCovered,
    isLeaving,
    leaveAfterSaves: (navigate: () => void) => void leaveAfterSaves(navigate),
  };
}
