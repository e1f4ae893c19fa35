import type { Permission } from 'react-native-permissions';
import type { BluetoothPermissionKind, PermissionName, Permissions, PermissionStatus } from '@/services/permissions';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { ignoreError } from './promises';

const ANDROID_12_API_LEVEL = 31;

function getBluetoothPermissionKind(): BluetoothPermissionKind {
  if (Platform.OS !== 'android') {
    return 'bluetooth';
  }
  return Platform.Version >= ANDROID_12_API_LEVEL ? 'nearbyDevices' : 'location';
}

function getSystemPermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (name === 'microphone') {
    return Platform.OS === 'android' ? [ANDROID.RECORD_AUDIO] : [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION];
  }
  switch (getBluetoothPermissionKind()) {
    case 'bluetooth':
      return [IOS.BLUETOOTH];
    case 'nearbyDevices':
      return [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT];
    case 'location':
      return [ANDROID.ACCESS_FINE_LOCATION];
  }
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  try {
    const results = Object.values(await checkMultiple(getSystemPermissions(name)));
    if (results.every(result => result === RESULTS.GRANTED)) {
      return 'granted';
    }
    // The library's DENIED means that a prompt is still possible.
    return results.includes(RESULTS.BLOCKED) || results.includes(RESULTS.UNAVAILABLE) ? 'denied' : 'requestable';
  }
  catch {
    // The status is unknown, and a request can still determine it.
    return 'requestable';
  }
}

async function requestPermission(name: PermissionName): Promise<'granted' | 'denied'> {
  // The outcome is read with a check, because iOS answers a granted request with UNAVAILABLE while Bluetooth is off.
  await requestMultiple(getSystemPermissions(name)).catch(ignoreError);
  return await checkPermission(name) === 'granted' ? 'granted' : 'denied';
}

export function createPermissions(): Permissions {
  return {
    bluetoothPermissionKind: getBluetoothPermissionKind(),
    check: checkPermission,
    request: requestPermission,
    // If a settings page fails to open, the screen that explains the setting stays visible.
    openAppSettings: () => void openSettings().catch(ignoreError),
    openLocationSettings: () => void startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS).catch(ignoreError),
  };
}
