import { startActivityAsync } from 'expo-intent-launcher';
import { bleState, resetBlePlx, setAdapterState } from '../../../../test/library-mocks/ble-plx';
import { setPlatform } from '../../../../test/library-mocks/platform';
import { createBluetoothAdapter } from './bluetooth-adapter';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../../../test/library-mocks/ble-plx').loadBlePlx());
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.useFakeTimers();

async function subscribeToState() {
  const listener = jest.fn();
  const unsubscribe = createBluetoothAdapter().onStateChange(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(resetBlePlx);

it('does not create the native client, which prompts on iOS, before the first subscription', () => {
  createBluetoothAdapter();

  expect(bleState.clientCount).toBe(0);
});

it.each([
  ['android', 'PoweredOn', 'on'],
  ['android', 'PoweredOff', 'off'],
  ['android', 'Resetting', 'off'],
  ['android', 'Unsupported', 'unsupported'],
  ['ios', 'Unknown', 'unknown'],
  ['ios', 'Resetting', 'unknown'],
  ['ios', 'Unauthorized', 'unknown'],
] as const)('emits the current %s state %s as %s', async (platform, nativeState, expectedState) => {
  setPlatform(platform);
  setAdapterState(nativeState);

  const { listener } = await subscribeToState();

  expect(listener.mock.calls).toEqual([[expectedState]]);
});

it('emits changes until unsubscribed', async () => {
  const { listener, unsubscribe } = await subscribeToState();

  setAdapterState('PoweredOff');
  unsubscribe();
  setAdapterState('PoweredOn');

  expect(listener.mock.calls).toEqual([['on'], ['off']]);
});

it('opens the enable dialog on Android', async () => {
  setPlatform('android');

  await createBluetoothAdapter().requestEnable?.();

  expect(startActivityAsync).toHaveBeenCalledWith('android.bluetooth.adapter.action.REQUEST_ENABLE');
});

it('resolves when the enable dialog fails to open', async () => {
  setPlatform('android');
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('SecurityException'));

  await expect(createBluetoothAdapter().requestEnable?.()).resolves.toBeUndefined();
});

it('has no enable dialog on iOS', () => {
  setPlatform('ios');

  expect(createBluetoothAdapter().requestEnable).toBeNull();
});
