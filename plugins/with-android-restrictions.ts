import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const ANDROID_11_API_LEVEL = '30';

/** From Android 12 on, BLUETOOTH_SCAN and BLUETOOTH_CONNECT replace these. */
const LEGACY_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];

function limitLegacyPermissions(androidManifest: AndroidConfig.Manifest.AndroidManifest): void {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(androidManifest);
  for (const { $: attributes } of [...manifest['uses-permission'] ?? [], ...manifest['uses-permission-sdk-23'] ?? []]) {
    if (LEGACY_PERMISSIONS.includes(attributes['android:name'])) {
      // `replace` overrides RxAndroidBle, which declares location for every Android version.
      Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_11_API_LEVEL, 'tools:node': 'replace' });
    }
  }
}

/** Android 8 and older allow it by default. The debug manifest overrides this, so that Metro stays reachable. */
function forbidCleartextTraffic(androidManifest: AndroidConfig.Manifest.AndroidManifest): void {
  AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$['android:usesCleartextTraffic'] = 'false';
}

/** Apply it before the other plugins: manifest mods run in reverse order, and this one edits their output. */
export function withAndroidRestrictions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    limitLegacyPermissions(manifestConfig.modResults);
    forbidCleartextTraffic(manifestConfig.modResults);
    return manifestConfig;
  });
}
