import type { BluetoothAdapter, BluetoothState } from '@/services/bluetooth-adapter';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { State } from 'react-native-ble-plx';
import { ignoreError } from '../promises';
import { getBleManager } from './ble-manager';

function toBluetoothState(state: State): BluetoothState {
  switch (state) {
    case State.PoweredOn:
      return 'on';
    case State.PoweredOff:
      return 'off';
    case State.Unsupported:
      return 'unsupported';
    // On Android the radio is turning on or off; on iOS the system service is restarting.
    case State.Resetting:
      return Platform.OS === 'android' ? 'off' : 'unknown';
    // Without the permission, iOS does not tell whether the radio is on.
    case State.Unauthorized:
    case State.Unknown:
      return 'unknown';
  }
}

/** `BleManager.enable` opens no dialog on Android 12 and later. */
async function requestEnable(): Promise<void> {
  // A dialog that fails to open leaves the state `off`, as a declined one does.
  await startActivityAsync('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(ignoreError);
}

export function createBluetoothAdapter(): BluetoothAdapter {
  return {
    onStateChange(listener) {
      const subscription = getBleManager().onStateChange(state => listener(toBluetoothState(state)), true);
      return () => subscription.remove();
    },
    requestEnable: Platform.OS === 'android' ? requestEnable : null,
  };
}
