import { Buffer } from 'node:buffer';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const DEVICE_ID = 'C4:7F:51:00:7F:21';
export const UUIDS = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};
/** The duration of every native operation. */
export const LATENCY_MS = 10;

const DEFAULT_MTU = 23;
const ErrorCode = {
  cancelled: 2,
  timedOut: 3,
  off: 102,
  unknownState: 103,
  disconnected: 201,
  notConnected: 205,
  serviceNotFound: 302,
};

type Operation
  = 'stopScan' | 'isConnected' | 'connect' | 'priority' | 'mtu' | 'discover' | 'characteristics' | 'write' | 'cancel';
type Reject = (errorCode: number) => void;

function createState() {
  return {
    adapterState: 'PoweredOn',
    maxMtu: 247,
    serviceUuid: UUIDS.service,
    characteristics: [
      { uuid: UUIDS.write, isWritableWithResponse: true },
      { uuid: UUIDS.notify, isNotifiable: true },
    ] as object[],
    /** The operation rejects with this error code, or never completes. */
    faults: {} as Partial<Record<Operation, number | 'stall'>>,
    clientCount: 0,
    operations: [] as Operation[],
    scan: null as { serviceUuids: string[]; options: object } | null,
    connection: 'disconnected' as 'disconnected' | 'connecting' | 'connected',
    mtu: DEFAULT_MTU,
    writtenFrames: [] as string[],
    monitor: null as { transactionId: string; reject: Reject } | null,
    pendingRejects: new Set<Reject>(),
  };
}

/** The simulated phone and peripheral. */
export const bleState = createState();

function serializeError(errorCode: number): string {
  return JSON.stringify({ errorCode, reason: null });
}

function runOperation<Value>(operation: Operation, complete: () => Value, { needsConnection = true } = {}): Promise<Value> {
  bleState.operations.push(operation);
  return new Promise<void>((resolve, reject) => {
    const fault = needsConnection && bleState.connection === 'disconnected' ? ErrorCode.notConnected : bleState.faults[operation];
    const rejectWithCode: Reject = errorCode => reject(new Error(serializeError(errorCode)));
    if (needsConnection) {
      bleState.pendingRejects.add(rejectWithCode);
    }
    if (fault !== 'stall') {
      setTimeout(() => fault === undefined ? resolve() : rejectWithCode(fault), LATENCY_MS);
    }
  }).then(complete);
}

export function failMonitor(errorCode: number): void {
  bleState.monitor?.reject(errorCode);
  bleState.monitor = null;
}

/** The event follows the rejections, and is the same for a loss, a failed connect and a deliberate disconnect. */
export function dropConnection(errorCode = ErrorCode.disconnected): void {
  bleState.connection = 'disconnected';
  bleState.mtu = DEFAULT_MTU;
  bleState.pendingRejects.forEach(reject => reject(errorCode));
  bleState.pendingRejects.clear();
  failMonitor(errorCode);
  setTimeout(emitDisconnectionEvent, LATENCY_MS);
}

export function emitDisconnectionEvent(): void {
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);
}

export function setAdapterState(state: string): void {
  bleState.adapterState = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function emitAdvertisement(fields: { name?: string | null; localName?: string | null; rssi?: number } = {}): void {
  DeviceEventEmitter.emit('ScanEvent', [null, { id: DEVICE_ID, name: null, localName: null, rssi: -60, ...fields }]);
}

export function emitScanError(errorCode: number): void {
  DeviceEventEmitter.emit('ScanEvent', [serializeError(errorCode), null]);
}

export function emitNotification(payload: string | number[]): void {
  const value = Buffer.from(payload).toString('base64');
  DeviceEventEmitter.emit('ReadEvent', [null, { value }, bleState.monitor?.transactionId]);
}

export function getNativeListenerCount(): number {
  const eventNames = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
  return eventNames.reduce((count, eventName) => count + DeviceEventEmitter.listenerCount(eventName), 0);
}

async function connectToDevice(id: string, options: { timeout: number }) {
  const isAndroid = Platform.OS === 'android';
  if (bleState.adapterState !== 'PoweredOn') {
    const iosErrorCode = bleState.adapterState === 'Unknown' ? ErrorCode.unknownState : ErrorCode.off;
    throw new Error(serializeError(isAndroid ? ErrorCode.disconnected : iosErrorCode));
  }
  bleState.connection = 'connecting';
  const timer = setTimeout(() => dropConnection(isAndroid ? ErrorCode.cancelled : ErrorCode.timedOut), options.timeout);
  return runOperation('connect', () => {
    bleState.connection = 'connected';
    // iOS negotiates by itself, but still reports the default.
    bleState.mtu = isAndroid ? DEFAULT_MTU : bleState.maxMtu;
    return { id, mtu: DEFAULT_MTU };
  }).finally(() => clearTimeout(timer));
}

const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient() {
    bleState.clientCount += 1;
  },
  async destroyClient() {},
  state: async () => bleState.adapterState,
  async startDeviceScan(serviceUuids: string[], options: object) {
    if (bleState.adapterState === 'Unknown') {
      emitScanError(ErrorCode.unknownState);
      return;
    }
    bleState.scan = { serviceUuids, options };
  },
  stopDeviceScan() {
    bleState.scan = null;
    return runOperation('stopScan', () => {}, { needsConnection: false });
  },
  isDeviceConnected: () => runOperation('isConnected', () => bleState.connection === 'connected', { needsConnection: false }),
  connectToDevice,
  async cancelDeviceConnection(id: string) {
    if (bleState.connection === 'connecting') {
      dropConnection(ErrorCode.cancelled);
    }
    else {
      await runOperation('cancel', () => dropConnection());
    }
    return { id };
  },
  requestConnectionPriorityForDevice: (id: string) => runOperation('priority', () => ({ id })),
  requestMTUForDevice: (id: string, mtu: number) => runOperation('mtu', () => {
    bleState.mtu = Math.min(mtu, bleState.maxMtu);
    return { id, mtu: Platform.OS === 'android' ? bleState.mtu : DEFAULT_MTU };
  }),
  discoverAllServicesAndCharacteristicsForDevice: (id: string) => runOperation('discover', () => ({ id })),
  servicesForDevice: async () => [{ uuid: bleState.serviceUuid }],
  characteristicsForDevice: (_id: string, serviceUuid: string) => runOperation('characteristics', () => {
    if (serviceUuid !== bleState.serviceUuid) {
      throw new Error(serializeError(ErrorCode.serviceNotFound));
    }
    return bleState.characteristics;
  }),
  writeCharacteristicForDevice(_id: string, _serviceUuid: string, uuid: string, base64: string, isWithResponse: boolean) {
    if (uuid === UUIDS.write && isWithResponse) {
      bleState.writtenFrames.push(Buffer.from(base64, 'base64').subarray(0, bleState.mtu - 3).toString());
    }
    return runOperation('write', () => ({ uuid }));
  },
  monitorCharacteristicForDevice(_id: string, _serviceUuid: string, uuid: string, transactionId: string) {
    return new Promise((_resolve, reject) => {
      if (uuid === UUIDS.notify) {
        bleState.monitor = { transactionId, reject: errorCode => reject(new Error(serializeError(errorCode))) };
      }
    });
  },
  async cancelTransaction(transactionId: string) {
    if (bleState.monitor?.transactionId === transactionId) {
      failMonitor(ErrorCode.cancelled);
    }
  },
};

/** The factory for `jest.mock`. Only the native module is replaced, so the library's own JavaScript runs. */
export function loadBlePlx(): typeof import('react-native-ble-plx') {
  NativeModules.BlePlx = nativeModule;
  return jest.requireActual('react-native-ble-plx');
}

export async function resetBlePlx(): Promise<void> {
  const { BleManager } = loadBlePlx();
  await new BleManager().destroy();
  await jest.runAllTimersAsync();
  Object.assign(bleState, createState());
}
