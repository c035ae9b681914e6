import type { Camera, CameraPermission } from '@tidecall/app/src/services/camera/camera';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

export function createFakeCamera() {
  const phone = {
    permission: 'granted' as CameraPermission,
    /** What the person answers at the system's prompt. */
    answer: 'granted' as CameraPermission,
    prompts: 0,
    settingsOpened: 0,
    isBroken: false,
    isRunning: false,
    shots: 0,
  };
  const camera: Camera = {
    permission: async () => phone.permission,
    async requestPermission() {
      phone.prompts += 1;
      return (phone.permission = phone.answer);
    },
    openSettings: async () => void (phone.settingsOpened += 1),
    Viewfinder({ ref, onReady, onFailure }) {
      useImperativeHandle(ref, () => ({
        takePhoto: async () => `file:///cache/Camera/${(phone.shots += 1)}.jpg`,
      }));
      const start = useEffectEvent(() => (phone.isBroken ? onFailure() : onReady()));
      useEffect(() => {
        phone.isRunning = true;
        start();
        return () => void (phone.isRunning = false);
      }, []);
      return null;
    },
  };
  return { ...camera, phone };
}
