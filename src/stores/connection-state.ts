import type { GatewayIdentity } from '@/lib/furniture/model';
import type { SignalLevel } from '@/lib/gateway/signal-level';
import type { Deadline } from '@/lib/time';
import type { BluetoothState } from '@/services/bluetooth-adapter';
import type { PermissionStatus } from '@/services/permissions';

export type BluetoothAccessState = {
  adapterState: BluetoothState;
  /** `unknown` until the first check after launch has finished. */
  permission: PermissionStatus | 'unknown';
};

export type ConnectionFailure = 'unreachable' | 'mtuTooSmall' | 'notGateway' | 'noAnswer' | 'wrongGateway';

export type ConnectionState
  /** No attempt is made: there is no gateway, Bluetooth is unavailable, or the app is in the background. */
  = | { status: 'disconnected' }
  /** `connecting` is the first attempt; `reconnecting` follows a failed attempt or link loss. */
    | { status: 'connecting' | 'reconnecting'; deadline: Deadline }
  /** The gateway has answered `info` with the expected ID. */
    | { status: 'connected' }
  /** Automatic attempts have ended. */
    | { status: 'failed'; failure: ConnectionFailure };

export type ScannedGateway = { bleDeviceId: string; name: string | null; signalLevel: SignalLevel };

export type ScanState = {
  status: 'idle' | 'scanning' | 'finished' | 'failed' | 'locationServicesOff';
  deadline: Deadline;
  /** In order of first advertisement. */
  gateways: ScannedGateway[];
};

export type PairingState
  = | { status: 'idle' }
    | { status: 'connecting'; candidate: ScannedGateway }
    | { status: 'identified'; candidate: ScannedGateway; identity: GatewayIdentity }
    | { status: 'failed'; candidate: ScannedGateway; failure: ConnectionFailure };

export type DiscoveryState = {
  status: 'idle' | 'searching' | 'finished';
  deadline: Deadline;
  /** Unsaved nodes, in order of first report. */
  nodeIds: string[];
  /** A reported node was omitted because of `MAX_NODE_COUNT`. */
  isLimitExceeded: boolean;
};

export type NodeStatusState = { offlineNodeIds: ReadonlySet<string> };

export function isBluetoothReady({ adapterState, permission }: BluetoothAccessState): boolean {
  return adapterState === 'on' && permission === 'granted';
}
