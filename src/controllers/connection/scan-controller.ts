import type { ControllerContext } from '../controller-context';
import type { Timer } from '@/lib/time';
import type { Unsubscribe } from '@/services/emitter';
import type { Advertisement } from '@/services/gateway-link';
import type { ScanState } from '@/stores/connection-state';
import { shallow } from 'zustand/shallow';
import { getSignalLevel } from '@/lib/gateway/signal-level';
import { createDeadline } from '@/lib/time';
import { combineCleanups } from '@/services/emitter';

const SCAN_DURATION_MS = 15_000;

export type ScanController = {
  start: () => Unsubscribe;
  /** Starts a new scan with an empty list. */
  startScan: () => void;
  stopScan: () => void;
};

export function createScanController({ services: { link }, stores }: ControllerContext): ScanController {
  let unsubscribeFromScan: Unsubscribe | undefined;
  let timer: Timer | undefined;

  function suspendScan(): void {
    clearTimeout(timer);
    unsubscribeFromScan?.();
    unsubscribeFromScan = undefined;
  }

  function endScan(status: ScanState['status']): void {
    suspendScan();
    stores.scan.setState({ status });
  }

  function handleAdvertisement({ bleDeviceId, name, rssi }: Advertisement): void {
    const { gateways } = stores.scan.getState();
    const listed = gateways.find(gateway => gateway.bleDeviceId === bleDeviceId);
    // Only some advertising packets of a device carry its name.
    const updated = { bleDeviceId, name: name?.trim() || listed?.name || null, signalLevel: getSignalLevel(rssi) };
    if (!listed)
      stores.scan.setState({ gateways: [...gateways, updated] });
    else if (!shallow(listed, updated))
      stores.scan.setState({ gateways: gateways.map(gateway => gateway === listed ? updated : gateway) });
  }

  function stopScan(): void {
    endScan('idle');
    stores.scan.setState({ gateways: [] });
  }

  function startScan(): void {
    stopScan();
    stores.scan.setState({ status: 'scanning', deadline: createDeadline(SCAN_DURATION_MS) });
    timer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
    unsubscribeFromScan = link.scan(handleAdvertisement, ({ code }) => endScan(code === 'locationServicesOff' ? code : 'failed'));
  }

  function start(): Unsubscribe {
    return combineCleanups([
      stores.system.subscribe(({ isInBackground }, previousSystem) => {
        if (isInBackground === previousSystem.isInBackground || stores.scan.getState().status !== 'scanning')
          return;
        // Android pauses timers in the background, so the scan would run without end.
        if (isInBackground)
          suspendScan();
        else
          startScan();
      }),
      stopScan,
    ]);
  }

  return { start, startScan, stopScan };
}
