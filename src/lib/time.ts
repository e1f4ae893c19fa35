export type Timer = ReturnType<typeof setTimeout>;

/** A time on the monotonic clock, in milliseconds. A change of the wall clock does not move it. */
export type Deadline = number;

export function createDeadline(durationMs: number): Deadline {
  return performance.now() + durationMs;
}

export function getRemainingMs(deadline: Deadline): number {
  return Math.max(0, deadline - performance.now());
}
