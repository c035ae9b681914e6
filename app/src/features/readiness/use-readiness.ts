import { router } from 'expo-router';
import * as v from 'valibot';
import { getSenderId } from '../../models/session-state';
import { useDevice } from '../../providers/services';
import { useSession } from '../../queries/session';
import { useCameraAccess } from '../photos/use-camera-access';
import { useLocationAccess } from '../position/use-location-access';

export const READY_CARD_DISMISSED = { key: 'ready-card-dismissed', schema: v.boolean() };

export interface ReadyStep {
  name: 'location' | 'camera' | 'account';
  isDone: boolean;
  /** Set when only the phone's settings can complete the step. */
  problem?: 'locationDenied' | 'locationApproximate' | 'locationOff' | 'cameraDenied';
  /** Opens the prompt, settings page or screen that completes the step. */
  start: () => void;
}

const LOCATION_PROBLEMS = { denied: 'locationDenied', approximate: 'locationApproximate' } as const;

/** What is best settled ashore. `steps` is empty until the phone has said what it allows. */
export function useReadiness() {
  const device = useDevice();
  const location = useLocationAccess();
  const camera = useCameraAccess();
  const isSignedIn = getSenderId(useSession()) !== null;

  function getLocationStep(): Omit<ReadyStep, 'name'> {
    const { permission, isSwitchedOn, request } = location;
    if (!isSwitchedOn) {
      const start = () => void device.locator.openSettings('phone');
      return { isDone: false, problem: 'locationOff', start };
    }
    if (permission === 'denied' || permission === 'approximate') {
      const start = () => void device.locator.openSettings('app');
      return { isDone: false, problem: LOCATION_PROBLEMS[permission], start };
    }
    return { isDone: permission === 'precise', start: () => void request() };
  }

  function getCameraStep(): Omit<ReadyStep, 'name'> {
    return camera.permission === 'denied'
      ? { isDone: false, problem: 'cameraDenied', start: () => void device.camera.openSettings() }
      : { isDone: camera.permission === 'granted', start: () => void camera.request() };
  }

  const steps: ReadyStep[] = [
    { name: 'location', ...getLocationStep() },
    { name: 'camera', ...getCameraStep() },
    { name: 'account', isDone: isSignedIn, start: () => router.push('/sign-in') },
  ];
  return {
    steps: location.permission && camera.permission ? steps : [],
    /** Shows, in turn, the system prompts that have never been answered. */
    async requestPermissions() {
      if (location.permission === 'unasked') await location.request();
      if (camera.permission === 'unasked') await camera.request();
    },
  };
}
