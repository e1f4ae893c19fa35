import type { ControllerApp } from '../support/start-controllers';
import type { Step } from './sequences';
import type { MotionTarget, ReleaseHold } from '@/controllers/motion/motion-controller';
import type { Direction } from '@/lib/furniture/model';
import type { Timer } from '@/lib/time';
import { createScenario, startControllers } from '../support/start-controllers';
import { applyAction } from './actions';
import { NODES } from './saved-nodes';

const START_TIME = Date.parse('2027-01-10T12:00:00Z');

type MotionRequest = { node: MotionTarget; direction: Direction };

/** The app under test, and a record of the user's input that is kept apart from the app's own state. */
export type Harness = {
  /** A restart replaces the controllers and stores, and keeps the fakes. */
  app: ControllerApp;
  /** Pads under a finger, by finger index. */
  touches: Map<number, { press: MotionRequest; releaseHold: ReleaseHold }>;
  /** The only press that may write a `move`. */
  currentPress: MotionRequest | null;
  /** The latest spoken phrase, until it has written its `run`. */
  unusedPhrase: MotionRequest | null;
  receivedFrames: string[];
  faultTimers: Map<string, Timer>;
};

export async function createHarness(): Promise<Harness> {
  // A new clock for each sequence, so that a counterexample replays alike by itself.
  jest.useFakeTimers({ now: START_TIME });
  const simulation = createScenario('configured', { nodes: NODES, settings: { spokenStopEnabled: true } });
  simulation.gateway.nodes = new Map(NODES.map(node => [node.id, true]));
  const receivedFrames: string[] = [];
  simulation.link.onFrame(frame => receivedFrames.push(frame));
  const app = await startControllers(simulation);
  return { app, touches: new Map(), currentPress: null, unusedPhrase: null, receivedFrames, faultTimers: new Map() };
}

/** Calls `checkInvariant` directly after each action, and again after its delay. */
export async function runSteps(harness: Harness, steps: Step[], checkInvariant?: () => void) {
  for (const step of steps) {
    await applyAction(harness, step);
    checkInvariant?.();
    await jest.advanceTimersByTimeAsync(step.delayMs);
    checkInvariant?.();
  }
}

/** Releases every pad and removes the faults that do not end by themselves. */
export function endInput({ app: { gateway, link }, touches }: Harness) {
  Object.assign(link, { roundTripMs: 30, failingWriteCount: 0 });
  Object.assign(gateway, { notificationDelayMs: 0, lostAcknowledgementCount: 0, ignoredStopCount: 0 });
  touches.forEach(touch => touch.releaseHold());
}
