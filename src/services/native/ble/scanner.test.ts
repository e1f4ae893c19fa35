import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import {
  bleState,
  DEVICE_ID,
  emitAdvertisement,
  emitScanError,
  getNativeListenerCount,
  resetBlePlx,
  setAdapterState,
  UUIDS,
} from '../../../../test/library-mocks/ble-plx';
import { createScanner } from './scanner';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../../../test/library-mocks/ble-plx').loadBlePlx());
jest.useFakeTimers();

async function startScan(scanner = createScanner(UUIDS.service)) {
  const onAdvertisement = jest.fn();
  const onError = jest.fn();
  const stopScan = scanner.scan(onAdvertisement, onError);
  await jest.advanceTimersByTimeAsync(0);
  return { scanner, onAdvertisement, onError, stopScan };
}

beforeEach(resetBlePlx);

it('scans for the service UUID at low latency, with repeats', async () => {
  await startScan();

  expect(bleState.scan).toEqual({
    serviceUuids: [UUIDS.service],
    options: { scanMode: ScanMode.LowLatency, allowDuplicates: true },
  });
});

it('reports each advertisement of a device', async () => {
  const { onAdvertisement } = await startScan();

  emitAdvertisement({ rssi: -70 });
  emitAdvertisement({ rssi: -55 });

  expect(onAdvertisement.mock.calls).toEqual([
    [{ bleDeviceId: DEVICE_ID, name: null, rssi: -70 }],
    [{ bleDeviceId: DEVICE_ID, name: null, rssi: -55 }],
  ]);
});

it.each([
  { localName: 'Advertised', name: 'Cached', expected: 'Advertised' },
  { localName: null, name: 'Cached', expected: 'Cached' },
  { localName: '', name: '', expected: null },
])('reports localName=$localName and name=$name as $expected', async ({ localName, name, expected }) => {
  const { onAdvertisement } = await startScan();

  emitAdvertisement({ localName, name });

  expect(onAdvertisement).toHaveBeenCalledWith(expect.objectContaining({ name: expected }));
});

it.each([
  [BleErrorCode.BluetoothPoweredOff, 'bluetoothOff'],
  [BleErrorCode.BluetoothUnauthorized, 'permissionDenied'],
  [BleErrorCode.LocationServicesDisabled, 'locationServicesOff'],
  [BleErrorCode.ScanStartFailed, 'failed'],
])('reports error code %d as %s', async (errorCode, expectedCode) => {
  const { onError } = await startScan();

  emitScanError(errorCode);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: expectedCode }));
});

it('stops the scan when unsubscribed', async () => {
  const { stopScan } = await startScan();

  stopScan();

  expect(bleState.scan).toBeNull();
  expect(getNativeListenerCount()).toBe(0);
});

it('starts once the adapter state is known', async () => {
  setAdapterState('Unknown');
  await startScan();

  setAdapterState('PoweredOn');
  await jest.advanceTimersByTimeAsync(0);

  expect(bleState.scan).not.toBeNull();
});

it('does not start a scan that was unsubscribed while the adapter state was unknown', async () => {
  setAdapterState('Unknown');
  const { stopScan } = await startScan();

  stopScan();
  setAdapterState('PoweredOn');
  await jest.runAllTimersAsync();

  expect(bleState.scan).toBeNull();
});

it('removes the listener of a replaced scan', async () => {
  const first = await startScan();
  await startScan(first.scanner);

  emitAdvertisement();

  expect(first.onAdvertisement).not.toHaveBeenCalled();
});

it('keeps scanning when a replaced scan is unsubscribed', async () => {
  const first = await startScan();
  const second = await startScan(first.scanner);

  first.stopScan();
  emitAdvertisement();

  expect(second.onAdvertisement).toHaveBeenCalledTimes(1);
});
