import type { FurnitureNode } from '@/lib/furniture/model';
import { useAppStore } from '@/hooks/use-app-store';

export function useNode(nodeId: string): FurnitureNode | undefined {
  return useAppStore('furniture', furniture => furniture.nodes.find(node => node.id === nodeId));
}
