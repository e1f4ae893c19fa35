import type { Deadline } from '@/lib/time';
import type { Stores } from '@/stores/create-stores';
import { MAX_RUN_SECONDS } from '@/lib/furniture/model';
import { createDeadline, getRemainingMs } from '@/lib/time';

export const MAX_RUN_MS = MAX_RUN_SECONDS * 1000;

type OpenRun = { nodeId: string; deadline: Deadline };

/** Stores every run that may be driving a motor: the pending stops, the active run and `nextRun`. */
export function saveOpenRuns(stores: Stores, nextRun?: OpenRun): boolean {
  const { activeMotion, pendingStops } = stores.motion.getState();
  const openRuns = [...pendingStops, activeMotion?.kind === 'run' ? activeMotion : undefined, nextRun].filter(run => run !== undefined);
  return stores.runs.save({
    runs: openRuns.map(({ nodeId, deadline }) => ({ nodeId, endsAt: Date.now() + Math.ceil(getRemainingMs(deadline)) })),
  });
}

/** Also returns expired runs, because a record remains only if the app did not see its run end. */
export function loadOpenRuns(stores: Stores): OpenRun[] {
  return stores.runs.getState().runs.map(({ nodeId, endsAt }) => ({
    nodeId,
    // The cap covers a wall clock that was set back.
    deadline: createDeadline(Math.min(endsAt - Date.now(), MAX_RUN_MS)),
  }));
}
