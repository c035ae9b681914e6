import type { Camera, ViewfinderProps } from '@tidecall/app/src/services/camera/camera';
import { phoneCamera } from '@tidecall/app/src/services/camera/phone-camera';
import { showToast } from '@tidecall/app/src/stores/toast';
import { PretendViewfinder } from './pretend-viewfinder';

let hasCamera = true;
// A browser that was refused once, or can show no prompt, still says that it has not asked.
let wasRefused = false;

/** In a browser the camera says that it is ready before it has a picture. */
function Viewfinder(props: ViewfinderProps) {
  if (!hasCamera) return <PretendViewfinder {...props} />;
  return (
    <div onCanPlayThroughCapture={props.onReady}>
      <phoneCamera.Viewfinder {...props} onReady={() => undefined} />
    </div>
  );
}

export const browserCamera: Camera = {
  async permission() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    hasCamera = devices.some(({ kind }) => kind === 'videoinput');
    if (!hasCamera) return 'granted';
    const permission = await phoneCamera.permission();
    return permission === 'unasked' && wasRefused ? 'denied' : permission;
  },
  async requestPermission() {
    wasRefused = (await phoneCamera.requestPermission()) !== 'granted';
    return browserCamera.permission();
  },
  openSettings: async () => showToast('Preview: allow the camera in the browser’s site settings.'),
  Viewfinder,
};
