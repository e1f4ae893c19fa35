import { useAppStore } from './use-app-store';

/** `offline`: the gateway cannot reach the node. `unavailable`: the phone is not connected to the gateway. */
export type NodeAvailability = 'online' | 'offline' | 'unavailable';

export function useIsConnected(): boolean {
  return useAppStore('connection', connection => connection.status === 'connected');
}

export function useNodeAvailability(nodeId: string): NodeAvailability {
  const isOffline = useAppStore('nodeStatus', status => status.offlineNodeIds.has(nodeId));
  if (!useIsConnected())
    return 'unavailable';
  return isOffline ? 'offline' : 'online';
}

export type GatewayStatus = 'connected' | 'connecting' | 'offline';

export function useGatewayStatus(): GatewayStatus {
  const status = useAppStore('connection', connection => connection.status);
  // At launch, the first attempt waits for the permission check and the adapter's state.
  const isStarting = useAppStore('bluetoothAccess', ({ permission, adapterState }) => (
    permission === 'unknown' || (permission === 'granted' && adapterState === 'unknown')
  ));
  if (status === 'connected')
    return 'connected';
  return status === 'connecting' || isStarting ? 'connecting' : 'offline';
}
