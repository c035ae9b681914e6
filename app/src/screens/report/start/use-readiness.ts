import { router } from 'expo-router';
import { useCameraAccess } from '../../../features/photos/use-camera-access';
import { useLocationAccess } from '../../../features/position/use-location-access';
import { getSenderId } from '../../../models/session-state';
import { useSession } from '../../../queries/session';

export interface ReadyStep {
  name: 'location' | 'camera' | 'account';
  state: 'open' | 'done' | 'refused';
  take: () => void;
}

function stateOf(permission: string): ReadyStep['state'] {
  if (permission === 'unasked') return 'open';
  return permission === 'denied' ? 'refused' : 'done';
}

/** What is best settled ashore. Empty until the phone has said what it allows. */
export function useReadiness(): ReadyStep[] {
  const location = useLocationAccess();
  const camera = useCameraAccess();
  const isSignedIn = getSenderId(useSession()) !== null;
  if (!location.permission || !camera.permission) return [];
  return [
    { name: 'location', state: stateOf(location.permission), take: () => void location.request() },
    { name: 'camera', state: stateOf(camera.permission), take: () => void camera.request() },
    { name: 'account', state: isSignedIn ? 'done' : 'open', take: () => router.push('/sign-in') },
  ];
}
