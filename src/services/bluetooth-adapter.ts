import type { Subscribe } from './emitter';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unsupported';

export type BluetoothAdapter = {
  /** Emits the current state, then each change. On iOS, subscribing opens the permission prompt if it was never shown. */
  onStateChange: Subscribe<BluetoothState>;
  /** Opens the system dialog and resolves when it closes; it never rejects. `null` on iOS, which has no such dialog. */
  requestEnable: (() => Promise<void>) | null;
};
