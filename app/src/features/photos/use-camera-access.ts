import { useEffect } from 'react';
import { create } from 'zustand';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice } from '../../providers/services';
import type { CameraPermission } from '../../services/camera/camera';

const useCameraState = create<{ permission?: CameraPermission }>(() => ({}));

async function note(answer: Promise<CameraPermission>) {
  const permission = await answer.catch(() => 'denied' as const);
  useCameraState.setState({ permission });
  return permission;
}

/** Undefined until the phone has answered, and read afresh on return from Settings. Only `request` prompts. */
export function useCameraAccess() {
  const { camera } = useDevice();
  const { permission } = useCameraState();
  const isActive = useAppActive();
  useEffect(() => {
    if (isActive) void note(camera.permission());
  }, [isActive, camera]);
  return { permission, request: () => note(camera.requestPermission()) };
}
