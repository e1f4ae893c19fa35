import type { DiscoveryState } from '@/stores/connection-state';
import { useEffect } from 'react';
import { useAppStore } from './use-app-store';
import { useIsConnected } from './use-availability';
import { useControllers } from './use-controllers';

/** Searches for unsaved nodes on mount and after each reconnect. */
export function useNodeDiscovery(): DiscoveryState {
  const { discovery } = useControllers();
  const isConnected = useIsConnected();

  useEffect(() => {
    if (isConnected)
      discovery.startDiscovery();
  }, [discovery, isConnected]);
  useEffect(() => discovery.stopDiscovery, [discovery]);

  return useAppStore('discovery', state => state);
}
