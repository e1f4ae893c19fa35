import type { BleError, Device } from 'react-native-ble-plx';
import type { GatewayLink } from '@/services/gateway-link';
import { ScanMode } from 'react-native-ble-plx';
import { ignoreError } from '../promises';
import { getBleManager, waitForKnownState } from './ble-manager';
import { toLinkError } from './link-error';

type Scanner = {
  scan: GatewayLink['scan'];
  /** Resolves once the library has processed the latest stop request. */
  waitForStop: () => Promise<void>;
};

export function createScanner(serviceUuid: string): Scanner {
  let activeScanId: symbol | null = null;
  let lastStop = Promise.resolve();

  function stopScan(): void {
    activeScanId = null;
    // The library has already removed the listener when the stop request fails.
    lastStop = getBleManager().stopDeviceScan().catch(ignoreError);
  }

  const scan: GatewayLink['scan'] = (onAdvertisement, onError) => {
    // The library runs one scan, and leaks its listener if another one starts first.
    if (activeScanId !== null) {
      stopScan();
    }
    const scanId = Symbol('scan');
    activeScanId = scanId;

    function handleError(error: unknown): void {
      if (activeScanId === scanId) {
        stopScan();
        onError(toLinkError(error));
      }
    }

    function handleResult(error: BleError | null, device: Device | null): void {
      if (error) {
        handleError(error);
      }
      else if (device) {
        // `localName` is the advertised name; `name` can come from the system's cache.
        onAdvertisement({ bleDeviceId: device.id, name: device.localName || device.name || null, rssi: device.rssi });
      }
    }

    async function startScan(): Promise<void> {
      await waitForKnownState();
      if (activeScanId === scanId) {
        const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
        await getBleManager().startDeviceScan([serviceUuid], options, handleResult);
      }
    }

    startScan().catch(handleError);
    return () => {
      if (activeScanId === scanId) {
        stopScan();
      }
    };
  };

  return { scan, waitForStop: () => lastStop };
}
