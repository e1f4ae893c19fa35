import { BleErrorCode } from 'react-native-ble-plx';
import {
  bleState,
  DEVICE_ID,
  dropConnection,
  getNativeListenerCount,
  LATENCY_MS,
  resetBlePlx,
  setAdapterState,
  UUIDS,
} from '../../../../test/library-mocks/ble-plx';
import { PLATFORMS, setPlatform } from '../../../../test/library-mocks/platform';
import { runUntilSettled } from '../../../../test/library-mocks/run-until-settled';
import { createGatewayLink } from './gateway-link';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../../../test/library-mocks/ble-plx').loadBlePlx());
jest.useFakeTimers();

const CONNECT_TIMEOUT_MS = 5000;
const CONNECT_OPERATIONS = {
  android: ['isConnected', 'connect', 'priority', 'mtu', 'discover', 'characteristics'],
  ios: ['connect', 'discover', 'characteristics'],
};

function connectLink(link = createGatewayLink(UUIDS)) {
  return runUntilSettled(link.connect(DEVICE_ID, CONNECT_TIMEOUT_MS));
}

beforeEach(resetBlePlx);

describe.each(PLATFORMS)('connect on %s', (platform) => {
  const operations = CONNECT_OPERATIONS[platform];

  async function connectUntil(operation: string) {
    const link = createGatewayLink(UUIDS);
    const onRejected = jest.fn();
    link.connect(DEVICE_ID, CONNECT_TIMEOUT_MS).catch(onRejected);
    await jest.advanceTimersByTimeAsync(operations.indexOf(operation) * LATENCY_MS + 1);
    expect(bleState.operations.at(-1)).toBe(operation);
    return { link, onRejected };
  }

  beforeEach(() => setPlatform(platform));

  it('runs the operations that the platform needs, in order', async () => {
    await connectLink();

    expect(bleState.operations).toEqual(operations);
  });

  it('waits until the scan has stopped', async () => {
    const link = createGatewayLink(UUIDS);
    const stopScan = link.scan(jest.fn(), jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    stopScan();
    const connect = link.connect(DEVICE_ID, CONNECT_TIMEOUT_MS);
    await jest.advanceTimersByTimeAsync(LATENCY_MS - 1);

    expect(bleState.operations).toEqual(['stopScan']);
    await runUntilSettled(connect);
  });

  it('rejects with timeout when the device does not appear', async () => {
    bleState.faults.connect = 'stall';
    const { onRejected } = await connectUntil('connect');

    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('rejects with timeout when service discovery stalls', async () => {
    bleState.faults.discover = 'stall';

    await expect(connectLink()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with bluetoothOff when Bluetooth is off', async () => {
    setAdapterState('PoweredOff');

    await expect(connectLink()).rejects.toMatchObject({ code: 'bluetoothOff' });
  });

  it('rejects with serviceMissing when the device lacks the service', async () => {
    bleState.serviceUuid = '0000180f-0000-1000-8000-00805f9b34fb';

    await expect(connectLink()).rejects.toMatchObject({ code: 'serviceMissing' });
  });

  it.each([
    ['notifications', [{ uuid: UUIDS.write, isWritableWithResponse: true }]],
    ['write responses', [{ uuid: UUIDS.write, isWritableWithoutResponse: true }, { uuid: UUIDS.notify, isNotifiable: true }]],
  ])('rejects with serviceMissing when the service lacks %s', async (_, characteristics) => {
    bleState.characteristics = characteristics;

    await expect(connectLink()).rejects.toMatchObject({ code: 'serviceMissing' });
  });

  it('closes the native connection after a failed setup', async () => {
    bleState.faults.discover = BleErrorCode.ServicesDiscoveryFailed;

    await connectUntil('discover');
    await jest.runAllTimersAsync();

    expect(bleState.connection).toBe('disconnected');
  });

  it('reports a drop during setup as a rejection, not as a loss', async () => {
    const { link, onRejected } = await connectUntil('discover');
    const onDisconnect = jest.fn();
    link.onDisconnect(onDisconnect);

    dropConnection();
    await jest.runAllTimersAsync();

    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'failed' }));
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  describe.each(operations)('cancelled during %s', (operation) => {
    it('rejects at once', async () => {
      const { link, onRejected } = await connectUntil(operation);

      void link.disconnect();
      await jest.advanceTimersByTimeAsync(0);

      expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'failed' }));
    });

    it('leaves no connection or listener', async () => {
      const { link } = await connectUntil(operation);

      void link.disconnect();
      await jest.runAllTimersAsync();

      expect(bleState.connection).toBe('disconnected');
      expect(getNativeListenerCount()).toBe(0);
    });

    it('does not affect the next connection', async () => {
      const { link } = await connectUntil(operation);

      void link.disconnect();
      await connectLink(link);
      await jest.runAllTimersAsync();

      await expect(runUntilSettled(link.send('{"op":"info"}'))).resolves.toBeUndefined();
    });
  });
});

describe('connect on android only', () => {
  beforeEach(() => setPlatform('android'));

  it('requests an MTU of 185', async () => {
    await connectLink();

    expect(bleState.mtu).toBe(185);
  });

  it('accepts an MTU of 182', async () => {
    bleState.maxMtu = 182;

    await expect(connectLink()).resolves.toBeUndefined();
  });

  it('rejects an MTU of 181 with mtuTooSmall', async () => {
    bleState.maxMtu = 181;

    await expect(connectLink()).rejects.toMatchObject({ code: 'mtuTooSmall' });
  });

  it('rejects a refused MTU request with mtuTooSmall', async () => {
    bleState.faults.mtu = BleErrorCode.DeviceMTUChangeFailed;

    await expect(connectLink()).rejects.toMatchObject({ code: 'mtuTooSmall' });
  });

  it('ignores a refused priority request', async () => {
    bleState.faults.priority = BleErrorCode.OperationStartFailed;

    await expect(connectLink()).resolves.toBeUndefined();
  });

  it('rejects GATT status 133 with failed', async () => {
    bleState.faults.connect = BleErrorCode.DeviceDisconnected;

    await expect(connectLink()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('connect on ios only', () => {
  beforeEach(() => setPlatform('ios'));

  it('waits for the first known adapter state', async () => {
    setAdapterState('Unknown');
    setTimeout(() => setAdapterState('PoweredOn'), 100);

    await expect(connectLink()).resolves.toBeUndefined();
  });

  it('rejects when the adapter state stays unknown', async () => {
    setAdapterState('Unknown');

    await expect(connectLink()).rejects.toMatchObject({ code: 'failed' });
  });

  it('does not create the native client for a disconnect without a connection', async () => {
    await createGatewayLink(UUIDS).disconnect();

    expect(bleState.clientCount).toBe(0);
  });
});
