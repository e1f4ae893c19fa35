import type { BluetoothAccessController } from './connection/bluetooth-access-controller';
import type { PairingController } from './connection/pairing-controller';
import type { ControllerContext } from './controller-context';
import type { FurnitureController } from './furniture-controller';
import type { Unsubscribe } from '@/services/emitter';
import type { ScannedGateway } from '@/stores/connection-state';
import type { NodeDraft, SetupStep } from '@/stores/setup-state';
import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';
import { isBluetoothReady } from '@/stores/connection-state';
import { INITIAL_SETUP_STATE } from '@/stores/setup-state';
import { trackEvent } from './track-event';

const PREVIOUS_STEPS: Record<SetupStep, SetupStep> = {
  welcome: 'welcome',
  permission: 'welcome',
  scan: 'welcome',
  gateway: 'scan',
  nodes: 'gateway',
};

export type SetupController = {
  start: () => Unsubscribe;
  /** Opens the wizard at the gateway scan, or at step 1 if Bluetooth is not ready. */
  openWizard: () => void;
  /** Closes the wizard and discards its input. */
  leaveWizard: () => void;
  openPreviousStep: () => void;
  submitWelcome: () => Promise<void>;
  submitPermission: () => Promise<void>;
  selectGateway: (candidate: ScannedGateway) => Promise<void>;
  setGatewayNickname: (nickname: string) => void;
  /** Accepts the identified gateway under `nickname`, and opens step 4. */
  confirmGateway: (nickname: string) => void;
  saveNodeDraft: (draft: NodeDraft) => void;
  /** Saves the gateway and the selected nodes, and closes the wizard. */
  finishSetup: () => void;
};

type Dependencies = { bluetoothAccess: BluetoothAccessController; pairing: PairingController; furniture: FurnitureController };

export function createSetupController(
  context: ControllerContext,
  { bluetoothAccess, pairing, furniture }: Dependencies,
): SetupController {
  const { stores } = context;
  const { getState, setState } = stores.setup;

  /** Moves between step 1, the permission gate and the scan as Bluetooth becomes available. */
  function advanceToScan(): void {
    if (!getState().isWaitingForBluetooth)
      return;
    const access = stores.bluetoothAccess.getState();
    if (isBluetoothReady(access))
      setState({ step: 'scan', isWaitingForBluetooth: false });
    else
      setState({ step: access.permission === 'granted' ? 'welcome' : 'permission' });
  }

  async function requestBluetooth(): Promise<void> {
    // Android shows its dialog only to an app that has the permission.
    if (getState().isWaitingForBluetooth && stores.bluetoothAccess.getState().permission === 'granted')
      await bluetoothAccess.requestEnable();
  }

  function confirmGateway(gatewayNickname: string): void {
    const pairingState = stores.pairing.getState();
    if (pairingState.status !== 'identified')
      return;
    const draftGatewayId = pairingState.identity.id;
    const nodeDrafts = draftGatewayId === getState().draftGatewayId ? getState().nodeDrafts : [];
    setState({ step: 'nodes', gatewayNickname, draftGatewayId, nodeDrafts });
  }

  function finishSetup(): void {
    const pairingState = stores.pairing.getState();
    const { gatewayNickname, nodeDrafts } = getState();
    if (pairingState.status !== 'identified' || gatewayNickname === null)
      return;
    const nodes = nodeDrafts
      .filter(draft => draft.isSelected)
      .map(({ id, nickname, furnitureType }) => ({ ...DEFAULT_NODE_SETTINGS, id, nickname, furnitureType }));
    if (!furniture.saveGateway(pairingState.identity, gatewayNickname, nodes))
      return;
    pairing.finishPairing();
    setState(INITIAL_SETUP_STATE);
    trackEvent(context, 'setup_finished');
  }

  return {
    start: () => stores.bluetoothAccess.subscribe(advanceToScan),
    openWizard: () => setState({ isOpen: true, step: isBluetoothReady(stores.bluetoothAccess.getState()) ? 'scan' : 'welcome' }),
    leaveWizard() {
      pairing.cancelPairing();
      setState(INITIAL_SETUP_STATE);
    },
    openPreviousStep() {
      const { step } = getState();
      if (step === 'gateway')
        pairing.cancelPairing();
      setState({ step: PREVIOUS_STEPS[step], isWaitingForBluetooth: false });
    },
    async submitWelcome() {
      setState({ isWaitingForBluetooth: true });
      advanceToScan();
      await requestBluetooth();
    },
    async submitPermission() {
      await bluetoothAccess.requestPermission();
      await requestBluetooth();
    },
    selectGateway(candidate) {
      setState({ step: 'gateway' });
      return pairing.selectGateway(candidate);
    },
    setGatewayNickname: gatewayNickname => setState({ gatewayNickname }),
    confirmGateway,
    saveNodeDraft(draft) {
      const { nodeDrafts } = getState();
      const isNew = !nodeDrafts.some(other => other.id === draft.id);
      setState({ nodeDrafts: isNew ? [...nodeDrafts, draft] : nodeDrafts.map(other => other.id === draft.id ? draft : other) });
    },
    finishSetup,
  };
}
