import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPermission, ViewfinderProps } from './camera';

function permissionOf({ status }: PermissionResponse): CameraPermission {
  return status === 'undetermined' ? 'unasked' : status;
}

function Viewfinder({ ref, zoom, onReady, onFailure }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Android turns the pixels upright only when no metadata is asked for.
      const picture = await view.current?.takePictureAsync({ exif: false, quality: 0.9 });
      if (!picture) throw new Error('The camera has closed');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      // A flash distresses a stranded animal and turns a nesting turtle back.
      flash="off"
      zoom={zoom}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const phoneCamera: Camera = {
  permission: async () => permissionOf(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => permissionOf(await ExpoCamera.requestCameraPermissionsAsync()),
  openSettings: () => openSettings(),
  Viewfinder,
};
