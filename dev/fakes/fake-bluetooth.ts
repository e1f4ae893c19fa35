import type { BluetoothAdapter, BluetoothState } from '@/services/bluetooth-adapter';
import type { Unsubscribe } from '@/services/emitter';
import { createEmitter } from '@/services/emitter';

export class FakeBluetooth implements BluetoothAdapter {
  state: BluetoothState = 'on';
  onPowerOff: (() => void) | null = null;
  readonly changes = createEmitter<BluetoothState>();
  /** The user accepts Android's dialog. `null` models iOS. */
  requestEnable: BluetoothAdapter['requestEnable'] = async () => this.setState('on');

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.changes.subscribe(listener);
  }

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'on')
      this.onPowerOff?.();
    this.changes.emit(state);
  }
}
