import type { PermissionResponse } from 'expo';

/** `denied` can be requested again. `blocked` can be changed only in the phone's settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export type PermissionSource = {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
};

export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
