import { useRef } from 'react';
import type { ReportForm } from '../../models/form/report-form';
import { fixAtShutter } from '../../models/position/fix-rules';
import type { Fix } from '../../models/position/pin';
import { withPhotoChange, type PhotoChange } from '../../models/position/pin-changes';
import { useDevice } from '../../providers/services';
import { useFixes } from './use-fixes';
import { isLocationAllowed } from './use-location-access';

// A photo is added once it has been resized, which can be many fixes after the shutter.
const FIXES_KEPT = 60;

/** Gives the function that adds or removes a photo. GPS runs while the camera does, to place each shot. */
export function usePhotoPlacing(
  cameraIsOn: boolean,
): (form: ReportForm, change: PhotoChange) => ReportForm {
  const { random } = useDevice();
  const fixes = useRef<Fix[]>([]);
  useFixes(cameraIsOn, (fix) => {
    fixes.current = [...fixes.current, fix].slice(-FIXES_KEPT);
  });

  return (form, change) => {
    const placed =
      change.kind === 'added' && change.origin === 'camera'
        ? { ...change, gps: fixAtShutter(fixes.current, Date.parse(change.photo.takenAt)) }
        : change;
    return withPhotoChange(form, placed, { newId: random.uuid, mayLocate: isLocationAllowed() });
  };
}
