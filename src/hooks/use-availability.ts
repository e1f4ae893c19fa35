import { useAppStore } from './use-app-store';

export type GatewayStatus = 'connected' | 'connecting' | 'offline';

/** `offline`: the gateway cannot reach the node. `unavailable`: the phone cannot reach the gateway. */
type NodeAvailability = 'online' | 'offline' | 'connecting' | 'unavailable';

export function useIsConnected(): boolean {
  return useAppStore('connection', connection => connection.status === 'connected');
}

export function useGatewayStatus(): GatewayStatus {
  // Unless Bluetooth is known to be unusable, `disconnected` only precedes an attempt.
  const mayConnect = useAppStore('bluetoothAccess', ({ permission, adapterState }) => (
    permission === 'unknown' || (permission === 'granted' && (adapterState === 'unknown' || adapterState === 'on'))
  ));
  return useAppStore('connection', ({ status }) => {
    if (status === 'connected' || status === 'connecting')
      return status;
    return status === 'disconnected' && mayConnect ? 'connecting' : 'offline';
  });
}

export function useNodeAvailability(nodeId: string): NodeAvailability {
  const isOffline = useAppStore('nodeStatus', status => status.offlineNodeIds.has(nodeId));
  const gatewayStatus = useGatewayStatus();
  if (gatewayStatus === 'connected')
    return isOffline ? 'offline' : 'online';
  return gatewayStatus === 'connecting' ? 'connecting' : 'unavailable';
}

/** A piece keeps its colors during the first connection attempt, so that a launch does not flash gray. */
export function isUnreachable(availability: NodeAvailability): boolean {
  return availability === 'offline' || availability === 'unavailable';
}
