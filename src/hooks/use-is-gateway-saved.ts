import { useAppStore } from './use-app-store';

export function useIsGatewaySaved(): boolean {
  return useAppStore('furniture', furniture => furniture.gateway !== null);
}
