import type { BleError, Characteristic, Subscription } from 'react-native-ble-plx';
import type { GatewayUuids } from './gatt-setup';
import type { ErrorCodeMap } from './link-error';
import { BleErrorCode, State } from 'react-native-ble-plx';
import { LinkError } from '@/services/gateway-link';
import { ignoreError, TIMED_OUT, waitWithTimeout } from '../promises';
import { decodeBase64, encodeBase64 } from './base64';
import { getBleManager, waitForKnownState } from './ble-manager';
import { negotiateMtu, requestHighPriority, verifyCharacteristics } from './gatt-setup';
import { toLinkError } from './link-error';

/** Service discovery has no native timeout on iOS. */
const GATT_SETUP_TIMEOUT_MS = 10_000;
/** A close that is never confirmed must not block the next connection. */
const CLOSE_TIMEOUT_MS = 2000;

const CONNECT_ERROR_CODES: ErrorCodeMap = {
  // Android reports an expired `timeout` option as a cancellation.
  [BleErrorCode.OperationCancelled]: 'timeout',
  [BleErrorCode.DeviceMTUChangeFailed]: 'mtuTooSmall',
  [BleErrorCode.ServiceNotFound]: 'serviceMissing',
};

const WRITE_ERROR_CODES: ErrorCodeMap = {
  [BleErrorCode.DeviceDisconnected]: 'notConnected',
  [BleErrorCode.DeviceNotConnected]: 'notConnected',
};

type ConnectionOptions = {
  bleDeviceId: string;
  uuids: GatewayUuids;
  onFrame: (frame: string) => void;
  onLoss: () => void;
};

/** Opened at most once, so that a late callback cannot affect a newer connection. */
export type Connection = {
  /** Connects after `precondition` has resolved. */
  open: (precondition: Promise<unknown>, timeoutMs: number) => Promise<void>;
  write: (frame: string) => Promise<void>;
  /** Rejects a pending `open`. It is idempotent and never rejects. */
  close: () => Promise<void>;
};

export function createConnection({ bleDeviceId, uuids, onFrame, onLoss }: ConnectionOptions): Connection {
  const manager = getBleManager();
  const subscriptions: Subscription[] = [];
  let status: 'opening' | 'open' | 'closed' = 'opening';
  let rejectOpen: ((error: LinkError) => void) | undefined;
  let nativeConnect: Promise<void> | undefined;
  let nativeClose: Promise<unknown> | undefined;

  function cancelNativeConnection(): Promise<unknown> {
    // The library rejects when the device is not connected, which is the intended state.
    return manager.cancelDeviceConnection(bleDeviceId).catch(ignoreError);
  }

  async function close(): Promise<void> {
    if (status !== 'closed') {
      status = 'closed';
      rejectOpen?.(new LinkError('failed', `Connection closed before it was ready: bleDeviceId=${bleDeviceId}`));
      subscriptions.forEach(subscription => subscription.remove());
      if (nativeConnect) {
        nativeClose = waitWithTimeout(Promise.allSettled([cancelNativeConnection(), nativeConnect]), CLOSE_TIMEOUT_MS);
      }
    }
    await nativeClose;
  }

  function handleLoss(): void {
    const wasOpen = status === 'open';
    void close();
    if (wasOpen) {
      onLoss();
    }
  }

  function handleNotification(error: BleError | null, characteristic: Characteristic | null): void {
    // An error ends the subscription, so no further frame could arrive on this connection.
    if (error) {
      handleLoss();
    }
    else if (status === 'open' && characteristic?.value) {
      onFrame(decodeBase64(characteristic.value));
    }
  }

  async function connectDevice(timeoutMs: number): Promise<void> {
    await manager.connectToDevice(bleDeviceId, { timeout: timeoutMs });
    // On Android the library awaits a state query before it connects, and misses a cancellation during that query.
    if (status === 'closed') {
      await cancelNativeConnection();
      return;
    }
    // An earlier subscription could receive the disconnection event of the previous attempt.
    subscriptions.push(manager.onDeviceDisconnected(bleDeviceId, handleLoss));
  }

  async function runUntilClosed(steps: Array<() => unknown>): Promise<void> {
    for (const step of steps) {
      if (status === 'closed') {
        return;
      }
      await step();
    }
  }

  async function setUpGatt(): Promise<void> {
    const setup = runUntilClosed([
      () => requestHighPriority(bleDeviceId),
      () => negotiateMtu(bleDeviceId),
      () => manager.discoverAllServicesAndCharacteristicsForDevice(bleDeviceId),
      () => verifyCharacteristics(bleDeviceId, uuids),
    ]);
    if (await waitWithTimeout(setup, GATT_SETUP_TIMEOUT_MS) === TIMED_OUT) {
      throw new LinkError('timeout', `GATT setup exceeded GATT_SETUP_TIMEOUT_MS (${GATT_SETUP_TIMEOUT_MS}): bleDeviceId=${bleDeviceId}`);
    }
  }

  function startNotifications(): void {
    subscriptions.push(manager.monitorCharacteristicForDevice(bleDeviceId, uuids.service, uuids.notify, handleNotification));
    status = 'open';
  }

  async function open(precondition: Promise<unknown>, timeoutMs: number): Promise<void> {
    const cancellation = new Promise<never>((_resolve, reject) => {
      rejectOpen = reject;
    });
    const steps = runUntilClosed([
      () => precondition,
      assertBluetoothNotOff,
      () => {
        nativeConnect = connectDevice(timeoutMs);
        return nativeConnect;
      },
      setUpGatt,
      startNotifications,
    ]);
    try {
      await Promise.race([cancellation, steps]);
    }
    catch (error) {
      void close();
      throw toLinkError(error, CONNECT_ERROR_CODES);
    }
  }

  async function write(frame: string): Promise<void> {
    if (status !== 'open') {
      throw new LinkError('notConnected', `Connection is not open: status=${status}`);
    }
    try {
      // Nothing is awaited before this call: `stop` has to reach the library before the app is suspended.
      await manager.writeCharacteristicWithResponseForDevice(bleDeviceId, uuids.service, uuids.write, encodeBase64(frame));
    }
    catch (error) {
      throw toLinkError(error, WRITE_ERROR_CODES);
    }
  }

  return { open, write, close };
}

/** With Bluetooth off, Android fails a connect with the code of an ordinary disconnection. */
async function assertBluetoothNotOff(): Promise<void> {
  const state = await waitForKnownState();
  if (state === State.PoweredOff) {
    throw new LinkError('bluetoothOff', `Bluetooth is off: state=${state}`);
  }
}
