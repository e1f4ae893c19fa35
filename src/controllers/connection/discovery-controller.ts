import type { ControllerContext } from '../controller-context';
import type { CommandQueue } from './command-queue';
import type { ConnectionController } from './connection-controller';
import type { GatewayEvent } from '@/lib/gateway/frames';
import type { Timer } from '@/lib/time';
import type { Unsubscribe } from '@/services/emitter';
import { MAX_NODE_COUNT } from '@/lib/furniture/model';
import { createDeadline } from '@/lib/time';
import { combineCleanups } from '@/services/emitter';

export const DISCOVERY_DURATION_MS = 20_000;

export type DiscoveryController = {
  start: () => Unsubscribe;
  /** Searches for unsaved nodes, and keeps those that are already listed. */
  startDiscovery: () => void;
  /** Ends the search and empties the list. */
  stopDiscovery: () => void;
  /** Treats the node as online until the gateway reports otherwise, and asks it to. */
  checkNode: (nodeId: string) => void;
};

/** Tracks which nodes the gateway reports, and whether they are online. */
export function createDiscoveryController(
  { stores }: ControllerContext,
  queue: CommandQueue,
  connection: ConnectionController,
): DiscoveryController {
  let timer: Timer | undefined;

  function requestNodes(): void {
    if (stores.connection.getState().status === 'connected')
      queue.enqueue({ op: 'discover' });
  }

  function setNodeOnline(nodeId: string, isOnline: boolean): void {
    const { offlineNodeIds } = stores.nodeStatus.getState();
    if (isOnline && offlineNodeIds.has(nodeId))
      stores.nodeStatus.setState({ offlineNodeIds: new Set([...offlineNodeIds].filter(id => id !== nodeId)) });
    if (!isOnline && !offlineNodeIds.has(nodeId))
      stores.nodeStatus.setState({ offlineNodeIds: new Set([...offlineNodeIds, nodeId]) });
  }

  /** A frame holds about five nodes, so successive lists are merged. Saved nodes are removed. */
  function mergeFoundNodes(reportedIds: string[]): void {
    const { status, nodeIds, isLimitExceeded } = stores.discovery.getState();
    if (status === 'idle')
      return;
    const savedIds = new Set(stores.furniture.getState().nodes.map(node => node.id));
    const unsavedIds = [...new Set([...nodeIds, ...reportedIds])].filter(id => !savedIds.has(id));
    const capacity = MAX_NODE_COUNT - savedIds.size;
    stores.discovery.setState({
      nodeIds: unsavedIds.slice(0, capacity),
      isLimitExceeded: isLimitExceeded || unsavedIds.length > capacity,
    });
  }

  function handleEvent(event: GatewayEvent): void {
    if (event.evt === 'error')
      setNodeOnline(event.node, false);
    if (event.evt === 'nodes') {
      event.list.forEach(entry => setNodeOnline(entry.node, entry.online));
      mergeFoundNodes(event.list.map(entry => entry.node));
    }
  }

  function stopDiscovery(): void {
    clearTimeout(timer);
    stores.discovery.setState(stores.discovery.getInitialState());
  }

  return {
    start: () => combineCleanups([
      connection.onEvent(handleEvent),
      stores.connection.subscribe(({ status }) => {
        if (status === 'connected')
          stores.nodeStatus.setState(stores.nodeStatus.getInitialState());
      }),
      stores.furniture.subscribe(() => mergeFoundNodes([])),
      stopDiscovery,
    ]),
    startDiscovery() {
      clearTimeout(timer);
      timer = setTimeout(() => stores.discovery.setState({ status: 'finished' }), DISCOVERY_DURATION_MS);
      stores.discovery.setState({ status: 'searching', deadline: createDeadline(DISCOVERY_DURATION_MS) });
      requestNodes();
    },
    stopDiscovery,
    checkNode(nodeId) {
      setNodeOnline(nodeId, true);
      requestNodes();
    },
  };
}
