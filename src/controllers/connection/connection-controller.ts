import type { ControllerContext } from '../controller-context';
import type { CommandQueue, WriteResult } from './command-queue';
import type { AttemptResult } from './connection-attempt';
import type { GatewayIdentity } from '@/lib/furniture/model';
import type { GatewayEvent } from '@/lib/gateway/frames';
import type { Deadline } from '@/lib/time';
import type { Subscribe, Unsubscribe } from '@/services/emitter';
import type { ConnectionFailure, ConnectionState } from '@/stores/connection-state';
import { parseEvent } from '@/lib/gateway/frames';
import { createDeadline, getRemainingMs } from '@/lib/time';
import { waitForResult } from '@/lib/wait-for-result';
import { combineCleanups, createEmitter } from '@/services/emitter';
import { isBluetoothReady } from '@/stores/connection-state';
import { attemptConnection } from './connection-attempt';

export const RECONNECT_WINDOW_MS = 60_000;
const RECONNECT_INTERVAL_MS = 5000;
/** Android's intermittent GATT error 133 tends to recur on an immediate retry. */
const PAIRING_RETRY_DELAY_MS = 500;
/** This many consecutive failed writes count as link loss. */
const MAX_WRITE_FAILURE_COUNT = 2;
const TRANSIENT_FAILURES: ConnectionFailure[] = ['unreachable', 'noAnswer'];

export type ConnectionController = {
  start: () => Unsubscribe;
  /** Sets the gateway to stay connected to. `null` disconnects after the queued commands are written. */
  setTarget: (target: GatewayIdentity | null) => void;
  /** Connects to a scanned device, which becomes the target on success. Resolves with `null` if superseded. */
  pairGateway: (bleDeviceId: string, expectedGatewayId: string | null) => Promise<AttemptResult | null>;
  retryConnection: () => void;
  /** Valid notifications of the verified gateway. */
  onEvent: Subscribe<GatewayEvent>;
};

export function createConnectionController(
  { services: { link }, stores }: ControllerContext,
  queue: CommandQueue,
): ConnectionController {
  const events = createEmitter<GatewayEvent>();
  let target: GatewayIdentity | null = null;
  let isHandshaking = false;
  let windowDeadline: Deadline = 0;
  let writeFailureCount = 0;
  let currentTask: Promise<unknown> = Promise.resolve();
  let taskAbortController = new AbortController();

  const getStatus = (): ConnectionState['status'] => stores.connection.getState().status;

  /** Aborts the current task, and runs `task` once that one has ended and the link is closed. Attempts thus never overlap. */
  function replaceTask<Result>(task?: (signal: AbortSignal) => Promise<Result>): Promise<Result | null> {
    taskAbortController.abort();
    taskAbortController = new AbortController();
    const { signal } = taskAbortController;
    const nextTask = currentTask.then(async () => {
      await queue.waitUntilEmpty();
      await link.disconnect();
      return task && !signal.aborted ? task(signal) : null;
    });
    currentTask = nextTask;
    return nextTask;
  }

  function publishState(state: ConnectionState): void {
    const isOrWasConnected = getStatus() === 'connected' || state.status === 'connected';
    stores.connection.setState(state, true);

    const { gateway } = stores.furniture.getState();
    // A failed save is ignored: the next contact saves the same fields again.
    if (isOrWasConnected && gateway && gateway.id === target?.id) {
      const { bleDeviceId, firmware } = target;
      stores.furniture.save({ gateway: { ...gateway, bleDeviceId, firmware, lastSeenAt: new Date().toISOString() } });
    }
  }

  async function runAttempt(bleDeviceId: string, expectedGatewayId: string | null, signal: AbortSignal): Promise<AttemptResult> {
    const onHandshakeStart = (): void => {
      isHandshaking = true;
    };
    const result = await attemptConnection({ link, queue, bleDeviceId, expectedGatewayId, signal, onHandshakeStart });
    isHandshaking = false;
    if ('identity' in result && !signal.aborted) {
      target = result.identity;
      writeFailureCount = 0;
      publishState({ status: 'connected' });
      queue.enqueue({ op: 'discover' });
    }
    return result;
  }

  async function connectWithRetries(gateway: GatewayIdentity, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const nextAttemptDeadline = createDeadline(RECONNECT_INTERVAL_MS);
      const result = await runAttempt(gateway.bleDeviceId, gateway.id, signal);
      reconcileLink();
      if ('identity' in result || signal.aborted)
        return;

      const isTransient = TRANSIENT_FAILURES.includes(result.failure);
      if (isTransient) {
        publishState({ status: 'reconnecting', deadline: windowDeadline });
        await waitForResult(getRemainingMs(nextAttemptDeadline), signal);
      }
      if (!signal.aborted && (!isTransient || getRemainingMs(windowDeadline) === 0))
        return publishState({ status: 'failed', failure: result.failure });
    }
  }

  /** Many gateways accept one phone at a time, so the app releases the link in the background. */
  function isLinkNeeded(): boolean {
    const isInUse = !stores.system.getState().isInBackground || isHandshaking || stores.motion.getState().pendingStops.length > 0;
    return target !== null && isInUse && isBluetoothReady(stores.bluetoothAccess.getState());
  }

  /** Closes the link, and opens a new reconnect window if the link is needed. */
  function restartLink(status: 'connecting' | 'reconnecting' = 'connecting'): void {
    const gateway = isLinkNeeded() ? target : null;
    windowDeadline = createDeadline(RECONNECT_WINDOW_MS);
    void replaceTask(gateway ? signal => connectWithRetries(gateway, signal) : undefined);
    publishState(gateway ? { status, deadline: windowDeadline } : { status: 'disconnected' });
  }

  function reconcileLink(): void {
    const isLinkInUse = getStatus() !== 'disconnected';
    if (isLinkNeeded() !== isLinkInUse)
      restartLink();
  }

  function setTarget(nextTarget: GatewayIdentity | null): void {
    target = nextTarget;
    restartLink();
  }

  function retryConnection(): void {
    const status = getStatus();
    if (!target || status === 'connected')
      return;
    if (isHandshaking && (status === 'connecting' || status === 'reconnecting')) {
      // The handshake continues, because the system's pairing dialog may be what took the app out of the foreground.
      windowDeadline = createDeadline(RECONNECT_WINDOW_MS);
      publishState({ status, deadline: windowDeadline });
    }
    else {
      restartLink();
    }
  }

  async function pairGateway(bleDeviceId: string, expectedGatewayId: string | null): Promise<AttemptResult | null> {
    setTarget(null);
    const pairingResult = await replaceTask(async (signal) => {
      let result = await runAttempt(bleDeviceId, expectedGatewayId, signal);
      if ('failure' in result && result.failure === 'unreachable') {
        await waitForResult(PAIRING_RETRY_DELAY_MS, signal);
        result = await runAttempt(bleDeviceId, expectedGatewayId, signal);
      }
      return signal.aborted ? null : result;
    });
    reconcileLink();
    return pairingResult;
  }

  function handleLinkLoss(): void {
    if (getStatus() !== 'connected')
      return;
    queue.clear();
    restartLink('reconnecting');
  }

  function handleWriteResult({ isAcknowledged }: WriteResult): void {
    if (getStatus() !== 'connected')
      return;
    writeFailureCount = isAcknowledged ? 0 : writeFailureCount + 1;
    if (writeFailureCount === 1)
      stores.toast.show('notDelivered');
    if (writeFailureCount === MAX_WRITE_FAILURE_COUNT)
      handleLinkLoss();
  }

  function handleFrame(frame: string): void {
    const event = parseEvent(frame);
    if (event && getStatus() === 'connected')
      events.emit(event);
  }

  function start(): Unsubscribe {
    setTarget(stores.furniture.getState().gateway);
    return combineCleanups([
      link.onFrame(handleFrame),
      link.onDisconnect(handleLinkLoss),
      queue.onWriteSettled(handleWriteResult),
      stores.motion.subscribe(reconcileLink),
      stores.bluetoothAccess.subscribe((access) => {
        if (!isBluetoothReady(access))
          handleLinkLoss();
        reconcileLink();
      }),
      stores.system.subscribe((system, previousSystem) => {
        if (previousSystem.isInBackground && !system.isInBackground)
          retryConnection();
        reconcileLink();
      }),
      () => setTarget(null),
    ]);
  }

  return { start, setTarget, pairGateway, retryConnection, onEvent: events.subscribe };
}
