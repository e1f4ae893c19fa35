import type { PermissionStatus } from 'react-native-permissions';
import { Platform } from 'react-native';

const { PERMISSIONS, RESULTS } = jest.requireActual<typeof import('react-native-permissions')>('react-native-permissions/mock');

const ANDROID_12_PERMISSIONS: string[] = [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];

function createState() {
  return {
    /** The user's answers so far; `true` is a grant. */
    answers: new Map<string, boolean>(),
    /** The prompts that the user will decline. */
    declinedPermissions: [] as string[],
    isBluetoothOn: true,
    nativeError: null as Error | null,
  };
}

/** The simulated system and its user. */
export const permissionState = createState();

export function resetPermissions(): void {
  Object.assign(permissionState, createState());
}

function checkPermission(permission: string): PermissionStatus {
  const isOlderAndroid = Platform.OS === 'android' && Platform.Version < 31;
  if (!permission.startsWith(Platform.OS) || (isOlderAndroid && ANDROID_12_PERMISSIONS.includes(permission))) {
    return RESULTS.UNAVAILABLE;
  }
  if (permissionState.answers.get(permission)) {
    return RESULTS.GRANTED;
  }
  return Platform.OS === 'ios' && permissionState.answers.has(permission) ? RESULTS.BLOCKED : RESULTS.DENIED;
}

function requestPermission(permission: string): PermissionStatus {
  if (checkPermission(permission) === RESULTS.DENIED) {
    permissionState.answers.set(permission, !permissionState.declinedPermissions.includes(permission));
  }
  if (permission === PERMISSIONS.IOS.BLUETOOTH && !permissionState.isBluetoothOn) {
    return RESULTS.UNAVAILABLE;
  }
  const status = checkPermission(permission);
  return status === RESULTS.DENIED ? RESULTS.BLOCKED : status;
}

async function collectStatuses(permissions: string[], getStatus: (permission: string) => PermissionStatus) {
  if (permissionState.nativeError) {
    throw permissionState.nativeError;
  }
  return Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)]));
}

/** The module for `jest.mock`. */
export const permissionsModule = {
  PERMISSIONS,
  RESULTS,
  checkMultiple: (permissions: string[]) => collectStatuses(permissions, checkPermission),
  requestMultiple: (permissions: string[]) => collectStatuses(permissions, requestPermission),
};
