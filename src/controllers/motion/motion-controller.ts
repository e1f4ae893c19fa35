import type { CommandQueue } from '../connection/command-queue';
import type { ConnectionController } from '../connection/connection-controller';
import type { ControllerContext } from '../controller-context';
import type { Direction, FurnitureNode } from '@/lib/furniture/model';
import type { Command, GatewayEvent, WireDirection } from '@/lib/gateway/frames';
import type { Timer } from '@/lib/time';
import type { Unsubscribe } from '@/services/emitter';
import type { Motion, MotionState, PendingStop, Run } from '@/stores/motion-state';
import type { ToastKey } from '@/stores/toast-store';
import { createDeadline, getRemainingMs } from '@/lib/time';
import { combineCleanups } from '@/services/emitter';
import { selectEmergencyStopNodeIds } from '@/stores/motion-state';
import { trackEvent } from '../track-event';
import { createPendingStops } from './pending-stops';
import { saveOpenRuns } from './run-records';

/** The gateway stops the motor by itself this long after the last `move`. */
const MOVE_LEASE_MS = 400;
const MOVE_INTERVAL_MS = 150;
/** Ends a hold whose release event was lost. */
const MAX_HOLD_MS = 60_000;
/** Pads appear where emergency stop was, and a repeated tap must not start them. */
const PAD_GUARD_MS = 700;
/** Each ignored press extends the guard, so that a whole series of taps starts nothing. */
const REPEATED_TAP_INTERVAL_MS = 450;
const KEEP_AWAKE_TAG = 'divan-motion';

export type MotionTarget = Pick<FurnitureNode, 'id' | 'isDirectionReversed'>;

/** Ends the hold that returned it. It has no effect once that hold has ended or was superseded. */
export type ReleaseHold = () => void;

export type MotionController = {
  start: () => Unsubscribe;
  /** Returns `null` if the press is ignored. */
  startHold: (node: MotionTarget, direction: Direction) => ReleaseHold | null;
  /** Moves for one lease, for a screen reader's activate action. */
  startStep: (node: MotionTarget, direction: Direction) => ReleaseHold | null;
  /** Returns `false` if the run was not started. */
  startRun: (node: FurnitureNode, direction: Direction) => boolean;
  /** Ends the active motion. Unless that belongs to `nodeId`, it also resends the pending stop of `nodeId`. */
  pressEmergencyStop: (nodeId: string) => void;
  ignorePresses: (durationMs: number) => void;
  /** Ends an active hold. It has no effect on a run. */
  stopHold: () => void;
  /** Ends the active motion. If that is a run, the toast `runToastKey` says why. */
  stopMotion: (runToastKey?: ToastKey) => void;
  /** Ends the active motion and drops the pending stops, whose node IDs would address another gateway's motors. */
  resetMotion: () => void;
};

function getWireDirection(node: MotionTarget, direction: Direction): WireDirection {
  if (node.isDirectionReversed)
    return direction === 'forward' ? 'back' : 'fwd';
  return direction === 'forward' ? 'fwd' : 'back';
}

export function createMotionController(
  context: ControllerContext,
  queue: CommandQueue,
  connection: ConnectionController,
): MotionController {
  const { services: { haptics, keepAwake, lifecycle }, stores } = context;
  const pendingStops = createPendingStops(stores, queue, connection);
  let repeatTimer: Timer | undefined;
  let limitTimer: Timer | undefined;
  let padGuardDeadline = 0;

  const getActiveMotion = (): Motion | null => stores.motion.getState().activeMotion;

  function canMove(nodeId: string): boolean {
    return lifecycle.getState() === 'active'
      && stores.lock.getState().status === 'unlocked'
      && stores.connection.getState().status === 'connected'
      && !stores.nodeStatus.getState().offlineNodeIds.has(nodeId);
  }

  function ignorePresses(durationMs: number): void {
    padGuardDeadline = Math.max(padGuardDeadline, createDeadline(durationMs));
  }

  function beginMotion(motion: Motion, command: Command, limitMs: number): void {
    pendingStops.enqueueBeforeMotion(motion.nodeId);
    endMotion();
    limitTimer = setTimeout(endMotion, limitMs);
    // A `move` is written before any rendering, and a `run` only once its emergency stop exists.
    if (motion.kind === 'hold')
      queue.enqueue(command);
    stores.motion.setState({ activeMotion: motion });
    if (motion.kind === 'run')
      queue.enqueue(command);
    pendingStops.supersede(motion.nodeId);
    keepAwake.activate(KEEP_AWAKE_TAG);
  }

  /** Every motion ends here, with a `stop`. `stopDetails` describes the pending stop of a run. */
  function endMotion(stopDetails: Partial<PendingStop> = {}): void {
    const motion = getActiveMotion();
    if (!motion)
      return;
    queue.enqueue({ op: 'stop', node: motion.nodeId });
    clearInterval(repeatTimer);
    clearTimeout(limitTimer);
    if (motion.kind === 'run')
      pendingStops.add({ nodeId: motion.nodeId, deadline: motion.deadline, ...stopDetails });
    else
      haptics.play('holdEnd');
    stores.motion.setState({ activeMotion: null });
    keepAwake.deactivate(KEEP_AWAKE_TAG);
  }

  function repeatMove(move: Command): void {
    let leaseDeadline = createDeadline(MOVE_LEASE_MS);
    repeatTimer = setInterval(() => {
      // After a stall of the JavaScript thread, the release event may be waiting behind this tick.
      if (performance.now() <= leaseDeadline)
        queue.enqueue(move);
      leaseDeadline = createDeadline(MOVE_LEASE_MS);
    }, MOVE_INTERVAL_MS);
  }

  function beginHold(node: MotionTarget, direction: Direction, mode: 'continuous' | 'step'): ReleaseHold | null {
    if (getRemainingMs(padGuardDeadline) > 0) {
      ignorePresses(REPEATED_TAP_INTERVAL_MS);
      return null;
    }
    if (!canMove(node.id))
      return null;
    const hold: Motion = { kind: 'hold', nodeId: node.id, direction };
    const move: Command = { op: 'move', node: node.id, dir: getWireDirection(node, direction), ms: MOVE_LEASE_MS };
    beginMotion(hold, move, mode === 'continuous' ? MAX_HOLD_MS : MOVE_LEASE_MS);
    if (mode === 'continuous')
      repeatMove(move);
    haptics.play('holdStart');
    trackEvent(context, 'hold_started');

    return () => {
      if (getActiveMotion() === hold)
        endMotion();
    };
  }

  function startRun(node: FurnitureNode, direction: Direction): boolean {
    if (!canMove(node.id))
      return false;
    const durationMs = node.voiceRunSeconds * 1000;
    const run: Run = { kind: 'run', nodeId: node.id, direction, durationMs, deadline: createDeadline(durationMs) };
    if (!saveOpenRuns(stores, run)) {
      stores.toast.show('saveFailed');
      return false;
    }
    beginMotion(run, { op: 'run', node: node.id, dir: getWireDirection(node, direction), sec: node.voiceRunSeconds }, durationMs);
    stores.toast.hide();
    trackEvent(context, 'run_started');
    return true;
  }

  function pressEmergencyStop(nodeId: string): void {
    const isActiveNode = getActiveMotion()?.nodeId === nodeId;
    endMotion();
    if (!isActiveNode)
      pendingStops.resend(nodeId);
    ignorePresses(PAD_GUARD_MS);
    haptics.play('emergencyStop');
    trackEvent(context, 'emergency_stop');
  }

  function stopMotion(runToastKey?: ToastKey): void {
    const isRun = getActiveMotion()?.kind === 'run';
    endMotion();
    if (isRun && runToastKey)
      stores.toast.show(runToastKey);
  }

  function endMotionOnFault(): void {
    endMotion({ hasFailed: true, keepsEmergencyStop: true });
  }

  function endMotionIfBlocked(): void {
    const motion = getActiveMotion();
    if (motion && !canMove(motion.nodeId))
      endMotionOnFault();
  }

  function handleEvent(event: GatewayEvent): void {
    const motion = getActiveMotion();
    // `idle` does not end a hold, because it may answer an earlier `stop`.
    if (event.evt === 'state' && event.motion === 'idle' && motion?.kind === 'run' && motion.nodeId === event.node)
      endMotion({ isIdleReported: true });
  }

  function guardPads(state: MotionState, previousState: MotionState): void {
    if (selectEmergencyStopNodeIds(state).size < selectEmergencyStopNodeIds(previousState).size)
      ignorePresses(PAD_GUARD_MS);
  }

  return {
    start: () => combineCleanups([
      stopMotion,
      pendingStops.start(),
      connection.onEvent(handleEvent),
      queue.onWriteSettled(({ isAcknowledged }) => {
        if (!isAcknowledged)
          endMotionOnFault();
      }),
      stores.connection.subscribe(endMotionIfBlocked),
      stores.nodeStatus.subscribe(endMotionIfBlocked),
      stores.motion.subscribe(guardPads),
    ]),
    startHold: (node, direction) => beginHold(node, direction, 'continuous'),
    startStep: (node, direction) => beginHold(node, direction, 'step'),
    startRun,
    pressEmergencyStop,
    ignorePresses,
    stopHold() {
      if (getActiveMotion()?.kind === 'hold')
        endMotion();
    },
    stopMotion,
    resetMotion() {
      endMotion();
      pendingStops.removeAll();
    },
  };
}
