import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { DRAFT_PHOTO_FORMAT } from '@/domain/image';
import { UserError } from '@/domain/errors/user-error';
import type { Camera, ViewfinderProps } from '@/services/photos';

// Android would use the whole sensor, 50 MP or more. iOS takes only its own presets.
const PICTURE_SIZE = Platform.select({ android: '3264x2448' });

function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await view.current?.takePictureAsync({ quality: DRAFT_PHOTO_FORMAT.quality });
      if (!photo) throw new UserError('camera_closed');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCamera(): Camera {
  const hasPermission = async () => (await ExpoCamera.getCameraPermissionsAsync()).granted;
  return {
    hasPermission,
    // Android pauses the app for a request even when it has nothing to ask.
    requestPermission: async () =>
      (await hasPermission()) || (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Viewfinder,
  };
}
