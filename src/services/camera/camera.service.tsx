import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionState } from '../permission';
import type { CameraPermission, CameraPreviewProps } from './camera.types';

export function createCameraPermission(): CameraPermission {
  return {
    getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  };
}

export function RearCameraPreview({ onUnavailable }: CameraPreviewProps): ReactElement {
  return <CameraView facing="back" onMountError={onUnavailable} style={StyleSheet.absoluteFill} />;
}
