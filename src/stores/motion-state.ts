import type { Direction } from '@/lib/furniture/model';
import type { Deadline } from '@/lib/time';

type Hold = { kind: 'hold'; nodeId: string; direction: Direction };

/** The voice session: a timed run that the gateway continues without the phone. */
export type Run = { kind: 'run'; nodeId: string; direction: Direction; durationMs: number; deadline: Deadline };

export type Motion = Hold | Run;

/** The stop of a run that ended before its deadline, until it is both acknowledged and confirmed. */
export type PendingStop = {
  nodeId: string;
  /** The deadline of the run, at which the gateway stops the motor by itself. */
  deadline: Deadline;
  isAcknowledged: boolean;
  isIdleReported: boolean;
  /** New motion of the node is queued behind this stop. */
  isSuperseded: boolean;
  /** Set by a failed write, link loss, a node error, an app restart, or an unconfirmed last attempt. */
  hasFailed: boolean;
  /** A fault ended the run, so the user has not had the chance to press emergency stop. */
  keepsEmergencyStop: boolean;
};

export type MotionState = { activeMotion: Motion | null; pendingStops: PendingStop[] };

export function selectIsRunActive({ activeMotion }: MotionState): boolean {
  return activeMotion?.kind === 'run';
}

export function selectNodeMotion({ activeMotion }: MotionState, nodeId: string): Motion | null {
  return activeMotion?.nodeId === nodeId ? activeMotion : null;
}

function mayStillBeMoving(stop: PendingStop): boolean {
  return stop.hasFailed && !stop.isIdleReported && !stop.isSuperseded;
}

export function selectHasFailedStop({ pendingStops }: MotionState): boolean {
  return pendingStops.some(mayStillBeMoving);
}

/** Returns the pending stop of the node if its card has to warn that the motor may still be running. */
export function selectFailedStop({ pendingStops }: MotionState, nodeId: string): PendingStop | null {
  return pendingStops.find(stop => stop.nodeId === nodeId && mayStillBeMoving(stop)) ?? null;
}

/** Returns the ID of the node whose card has to be in view: the running one, or else the latest with a failed stop. */
export function selectPriorityNodeId({ activeMotion, pendingStops }: MotionState): string | null {
  return activeMotion?.kind === 'run' ? activeMotion.nodeId : pendingStops.filter(mayStillBeMoving).at(-1)?.nodeId ?? null;
}

/** Returns the IDs of the nodes whose cards show emergency stop. */
export function selectEmergencyStopNodeIds({ activeMotion, pendingStops }: MotionState): Set<string> {
  const nodeIds = pendingStops.filter(stop => stop.keepsEmergencyStop && mayStillBeMoving(stop)).map(stop => stop.nodeId);
  return new Set(activeMotion?.kind === 'run' ? [...nodeIds, activeMotion.nodeId] : nodeIds);
}
