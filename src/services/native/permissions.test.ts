import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { PERMISSIONS } from 'react-native-permissions';
import { permissionState, resetPermissions } from '../../../test/library-mocks/permissions';
import { setPlatform } from '../../../test/library-mocks/platform';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('../../../test/library-mocks/permissions').permissionsModule);
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));

const { ANDROID, IOS } = PERMISSIONS;

beforeEach(resetPermissions);

describe.each([
  {
    system: 'Android 12',
    selectPlatform: () => setPlatform('android', 31),
    kind: 'nearbyDevices',
    expected: { bluetooth: [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT], microphone: [ANDROID.RECORD_AUDIO] },
    statusAfterRefusal: 'requestable',
  },
  {
    system: 'Android 11',
    selectPlatform: () => setPlatform('android', 30),
    kind: 'location',
    expected: { bluetooth: [ANDROID.ACCESS_FINE_LOCATION], microphone: [ANDROID.RECORD_AUDIO] },
    statusAfterRefusal: 'requestable',
  },
  {
    system: 'iOS',
    selectPlatform: () => setPlatform('ios'),
    kind: 'bluetooth',
    expected: { bluetooth: [IOS.BLUETOOTH], microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION] },
    statusAfterRefusal: 'denied',
  },
])('permissions on $system', ({ selectPlatform, kind, expected, statusAfterRefusal }) => {
  beforeEach(selectPlatform);

  it(`has the Bluetooth permission kind ${kind}`, () => {
    expect(createPermissions().bluetoothPermissionKind).toBe(kind);
  });

  describe.each(['bluetooth', 'microphone'] as const)('%s', (name) => {
    it('is requestable before the first prompt', async () => {
      await expect(createPermissions().check(name)).resolves.toBe('requestable');
    });

    it('prompts for exactly the system permissions that it needs', async () => {
      await createPermissions().request(name);

      expect([...permissionState.answers.keys()]).toEqual(expected[name]);
    });

    it('is granted when every prompt is accepted', async () => {
      await expect(createPermissions().request(name)).resolves.toBe('granted');
    });

    it.each<string>(expected[name])('is denied when %s is declined', async (permission) => {
      permissionState.declinedPermissions = [permission];

      await expect(createPermissions().request(name)).resolves.toBe('denied');
    });

    it(`checks as ${statusAfterRefusal} after a refusal`, async () => {
      const permissions = createPermissions();
      permissionState.declinedPermissions = expected[name];

      await permissions.request(name);

      await expect(permissions.check(name)).resolves.toBe(statusAfterRefusal);
    });
  });
});

it('reports a grant on iOS while Bluetooth is off', async () => {
  setPlatform('ios');
  permissionState.isBluetoothOn = false;

  await expect(createPermissions().request('bluetooth')).resolves.toBe('granted');
});

it.each([['check', 'requestable'], ['request', 'denied']] as const)('resolves a failed %s as %s', async (method, status) => {
  permissionState.nativeError = new Error('E_INVALID_ACTIVITY');

  await expect(createPermissions()[method]('bluetooth')).resolves.toBe(status);
});

it('opens the app settings', () => {
  createPermissions().openAppSettings();

  expect(openSettings).toHaveBeenCalled();
});

it('opens the location settings', () => {
  createPermissions().openLocationSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
