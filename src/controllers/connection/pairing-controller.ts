import type { ControllerContext } from '../controller-context';
import type { ConnectionController } from './connection-controller';
import type { ScanController } from './scan-controller';
import type { ScannedGateway } from '@/stores/connection-state';

export type PairingController = {
  /** Connects to a scan result. While a gateway is saved, only its ID is accepted. */
  selectGateway: (candidate: ScannedGateway) => Promise<void>;
  /** Drops the candidate and returns to the saved gateway, if there is one. */
  cancelPairing: () => void;
  /** Ends pairing and keeps the connection. */
  finishPairing: () => void;
};

export function createPairingController(
  { stores }: ControllerContext,
  connection: ConnectionController,
  scan: ScanController,
): PairingController {
  const finishPairing = (): void => stores.pairing.setState({ status: 'idle' }, true);

  return {
    async selectGateway(candidate) {
      scan.stopScan();
      stores.pairing.setState({ status: 'connecting', candidate }, true);
      const result = await connection.pairGateway(candidate.bleDeviceId, stores.furniture.getState().gateway?.id ?? null);
      if (!result)
        return;
      if ('identity' in result)
        stores.pairing.setState({ status: 'identified', candidate, identity: result.identity }, true);
      else
        stores.pairing.setState({ status: 'failed', candidate, failure: result.failure }, true);
    },
    cancelPairing() {
      if (stores.pairing.getState().status !== 'idle')
        connection.setTarget(stores.furniture.getState().gateway);
      finishPairing();
    },
    finishPairing,
  };
}
