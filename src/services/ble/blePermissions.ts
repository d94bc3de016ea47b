import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS needs none here: it prompts when the manager is created, and reports an adapter state. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasBlePermissions(): Promise<boolean> {
  const checks = listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

export async function requestBlePermissions(): Promise<void> {
  if (await hasBlePermissions()) return;
  await PermissionsAndroid.requestMultiple(listRuntimePermissions());
}
