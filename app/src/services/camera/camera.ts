import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'unasked' | 'denied' | 'granted';

export interface Shutter {
  /** Gives the uri of a temporary file. Only one shot may be in flight. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** From 0 to 1, the lens's own limit. */
  zoom: number;
  onReady: () => void;
  onFailure: () => void;
}

export interface Camera {
  /** Never prompts. */
  permission(): Promise<CameraPermission>;
  /** Opens the system's prompt, if the system still shows one. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The camera runs for as long as this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
