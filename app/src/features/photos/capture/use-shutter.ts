import { useCallback, useRef, useState } from 'react';
import type { Shutter } from '../../../services/camera/camera';

/** Follows a viewfinder from starting to ready, and lets one shot be in flight at a time. */
export function useShutter() {
  const shutter = useRef<Shutter>(null);
  const [isReady, setReady] = useState(false);
  const [isShooting, setShooting] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const onClosed = useCallback(() => setReady(false), []);

  return {
    hasFailed,
    isShooting,
    canShoot: isReady && !isShooting,
    retry: () => setFailed(false),
    viewfinder: {
      ref: shutter,
      onReady: () => setReady(true),
      onFailure: () => setFailed(true),
      onClosed,
    },
    async shoot(): Promise<string> {
      if (!shutter.current) throw new Error('The camera has closed');
      setShooting(true);
      return shutter.current.takePhoto().finally(() => setShooting(false));
    },
  };
}
