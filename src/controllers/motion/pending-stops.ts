import type { CommandQueue, WriteResult } from '../connection/command-queue';
import type { ConnectionController } from '../connection/connection-controller';
import type { GatewayEvent } from '@/lib/gateway/frames';
import type { Timer } from '@/lib/time';
import type { Unsubscribe } from '@/services/emitter';
import type { ConnectionState } from '@/stores/connection-state';
import type { Stores } from '@/stores/create-stores';
import type { PendingStop } from '@/stores/motion-state';
import { createDeadline, getRemainingMs } from '@/lib/time';
import { combineCleanups } from '@/services/emitter';
import { loadOpenRuns, MAX_RUN_MS, saveOpenRuns } from './run-records';

const MAX_STOP_ATTEMPT_COUNT = 3;
const STOP_RETRY_INTERVAL_MS = 300;

type NewPendingStop = Pick<PendingStop, 'nodeId' | 'deadline'> & Partial<PendingStop>;

type PendingStops = {
  start: () => Unsubscribe;
  /** Tracks a stop whose first write the caller has enqueued. */
  add: (stop: NewPendingStop) => void;
  /** Starts a new series of attempts, at the user's request. */
  resend: (nodeId: string) => void;
  /** Queues the pending stops ahead of new motion of `nodeId`, which then starts only if they are acknowledged. */
  enqueueBeforeMotion: (nodeId: string) => void;
  /** Ends the attempts for `nodeId`, which would stop its new motion. */
  supersede: (nodeId: string) => void;
  removeAll: () => void;
};

/** `run` has no lease, so its stop is repeated until the gateway confirms it or the run's deadline passes. */
export function createPendingStops(stores: Stores, queue: CommandQueue, connection: ConnectionController): PendingStops {
  const retryTimers = new Map<string, Timer>();
  const expiryTimers = new Map<string, Timer>();

  const getStops = (): PendingStop[] => stores.motion.getState().pendingStops;
  const findStop = (nodeId: string): PendingStop | undefined => getStops().find(stop => stop.nodeId === nodeId);
  const isConnected = (): boolean => stores.connection.getState().status === 'connected';

  function clearTimers(nodeId: string): void {
    clearTimeout(retryTimers.get(nodeId));
    clearTimeout(expiryTimers.get(nodeId));
  }

  function removeStop(nodeId: string): void {
    clearTimers(nodeId);
    stores.motion.setState({ pendingStops: getStops().filter(stop => stop.nodeId !== nodeId) });
    // A failed save is ignored: a stale record only causes a redundant `stop` at the next launch.
    saveOpenRuns(stores);
  }

  function updateStop(nodeId: string, changes: Partial<PendingStop>): void {
    const stop = findStop(nodeId);
    if (!stop)
      return;
    const updated = { ...stop, ...changes };
    // `idle` alone is no confirmation, because it may answer an earlier command.
    if (updated.isAcknowledged && (updated.isIdleReported || updated.isSuperseded))
      removeStop(nodeId);
    else
      stores.motion.setState({ pendingStops: getStops().map(other => other === stop ? updated : other) });
  }

  function markFailed(nodeId: string): void {
    const stop = findStop(nodeId);
    // Only an `idle` that follows the first failure shows that the motor has stopped.
    if (stop)
      updateStop(nodeId, { hasFailed: true, isSuperseded: false, isIdleReported: stop.hasFailed && stop.isIdleReported });
  }

  function scheduleRetry(nodeId: string, attemptCount: number): void {
    clearTimeout(retryTimers.get(nodeId));
    retryTimers.set(nodeId, setTimeout(() => {
      if (attemptCount < MAX_STOP_ATTEMPT_COUNT)
        sendStop(nodeId, attemptCount + 1);
      else
        markFailed(nodeId);
    }, STOP_RETRY_INTERVAL_MS));
  }

  function sendStop(nodeId: string, attemptCount = 1): void {
    if (!isConnected())
      return;
    queue.enqueue({ op: 'stop', node: nodeId });
    scheduleRetry(nodeId, attemptCount);
  }

  function add(newStop: NewPendingStop, handleDeadline: (nodeId: string) => void = removeStop): void {
    const { nodeId } = newStop;
    const stop: PendingStop = {
      isAcknowledged: false,
      isIdleReported: false,
      isSuperseded: false,
      hasFailed: false,
      keepsEmergencyStop: false,
      ...newStop,
      deadline: Math.max(newStop.deadline, findStop(nodeId)?.deadline ?? 0),
    };
    clearTimers(nodeId);
    expiryTimers.set(nodeId, setTimeout(() => handleDeadline(nodeId), getRemainingMs(stop.deadline)));
    scheduleRetry(nodeId, 1);
    stores.motion.setState({ pendingStops: [...getStops().filter(other => other.nodeId !== nodeId), stop] });
  }

  /**
   * A stored deadline can be early: the gateway's timer started only on delivery, and the wall clock may have been set forward.
   * It therefore counts as an `idle`, which ends the notice but not an unacknowledged stop.
   */
  function restoreStop(run: NewPendingStop): void {
    const latestDeadline = createDeadline(MAX_RUN_MS);
    add({ ...run, hasFailed: true, isIdleReported: getRemainingMs(run.deadline) === 0 }, (nodeId) => {
      expiryTimers.set(nodeId, setTimeout(() => removeStop(nodeId), getRemainingMs(latestDeadline)));
      updateStop(nodeId, { isIdleReported: true });
    });
  }

  function handleWriteResult({ command, isAcknowledged }: WriteResult): void {
    if (command.op !== 'stop')
      return;
    if (isAcknowledged)
      updateStop(command.node, { isAcknowledged });
    else
      markFailed(command.node);
  }

  function handleEvent(event: GatewayEvent): void {
    if (event.evt === 'state' && event.motion === 'idle')
      updateStop(event.node, { isIdleReported: true });
    if (event.evt === 'error')
      markFailed(event.node);
  }

  function handleConnectionChange({ status }: ConnectionState): void {
    getStops().forEach(stop => status === 'connected' ? sendStop(stop.nodeId) : markFailed(stop.nodeId));
  }

  return {
    start() {
      loadOpenRuns(stores).forEach(restoreStop);
      return combineCleanups([
        queue.onWriteSettled(handleWriteResult),
        connection.onEvent(handleEvent),
        stores.connection.subscribe(handleConnectionChange),
        () => getStops().forEach(stop => clearTimers(stop.nodeId)),
      ]);
    },
    add,
    resend(nodeId) {
      if (findStop(nodeId))
        sendStop(nodeId);
      updateStop(nodeId, { keepsEmergencyStop: false });
    },
    enqueueBeforeMotion(nodeId) {
      getStops()
        .filter(stop => stop.nodeId !== nodeId || !stop.isAcknowledged)
        .forEach(stop => queue.enqueue({ op: 'stop', node: stop.nodeId }));
    },
    supersede(nodeId) {
      clearTimeout(retryTimers.get(nodeId));
      updateStop(nodeId, { isSuperseded: true });
    },
    removeAll: () => getStops().forEach(stop => removeStop(stop.nodeId)),
  };
}
