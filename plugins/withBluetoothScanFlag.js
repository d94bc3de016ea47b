const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Declares that Bluetooth scans are not used for location. The option of react-native-ble-plx would
 * also limit the location permissions to Android 11. List this plugin before that library's.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBluetoothScanFlag(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const scanPermission = manifestConfig.modResults.manifest['uses-permission']?.find(
      (permission) => permission.$['android:name'] === 'android.permission.BLUETOOTH_SCAN',
    );
    if (!scanPermission) throw new Error('AndroidManifest.xml has no BLUETOOTH_SCAN permission');
    scanPermission.$['android:usesPermissionFlags'] = 'neverForLocation';
    return manifestConfig;
  });
};
