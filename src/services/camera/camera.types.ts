import type { ComponentType } from 'react';
import type { PermissionSource } from '../permission';

export type CameraPermission = PermissionSource;

export type CameraPreviewProps = { onUnavailable: () => void };

/** Fills its parent with the rear camera's picture for as long as it is mounted. */
export type CameraPreview = ComponentType<CameraPreviewProps>;
