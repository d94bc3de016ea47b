import type { PermissionSource, PermissionState } from '@/services/permission';

export type FakePermission = PermissionSource & { setPermission: (state: PermissionState) => void };

export function createFakePermission(): FakePermission {
  let permission: PermissionState = 'granted';
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    setPermission(state) {
      permission = state;
    },
  };
}
