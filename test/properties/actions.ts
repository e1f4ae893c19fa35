import type { Harness } from './harness';
import type { MotionTarget } from '@/controllers/motion/motion-controller';
import type { Direction } from '@/lib/furniture/model';
import type { LifecycleState } from '@/services/app-lifecycle';
import { selectEmergencyStopNodeIds } from '@/stores/motion-state';
import { crashControllers, launchControllers } from '../support/start-controllers';
import { NODES } from './saved-nodes';

/** Time from the end of one process to the start of the next. */
const RESTART_MS = 1000;

/** Enables a fault for `durationMs`. A repeated fault replaces the earlier end time. */
function applyFault({ faultTimers }: Harness, name: string, durationMs: number, setFault: (isActive: boolean) => void) {
  clearTimeout(faultTimers.get(name));
  faultTimers.set(name, setTimeout(setFault, durationMs, false));
  setFault(true);
}

function releasePad(harness: Harness, fingerIndex: number) {
  const touch = harness.touches.get(fingerIndex);
  harness.touches.delete(fingerIndex);
  if (harness.currentPress === touch?.press)
    harness.currentPress = null;
  touch?.releaseHold();
}

function pressNode(harness: Harness, fingerIndex: number, node: MotionTarget, direction: Direction) {
  releasePad(harness, fingerIndex);
  const previousPress = harness.currentPress;
  const press = { node, direction };
  harness.currentPress = press;
  const releaseHold = harness.app.controllers.motion.startHold(node, direction);
  if (releaseHold)
    harness.touches.set(fingerIndex, { press, releaseHold });
  else
    harness.currentPress = previousPress;
}

async function beginPhrase(harness: Harness, nodeIndex: number, direction: Direction) {
  await harness.app.controllers.voice.startCommand();
  harness.unusedPhrase = { node: NODES[nodeIndex], direction };
  return NODES[nodeIndex][`${direction}Phrase`];
}

const ACTIONS = {
  pressPad(harness: Harness, fingerIndex: number, nodeIndex: number, direction: Direction) {
    pressNode(harness, fingerIndex, NODES[nodeIndex], direction);
  },
  releasePad,
  /** Presses the test pad of a node whose ID comes from the gateway. */
  pressDiscoveredNode(harness: Harness, reportedId: string) {
    const { controllers, link, stores } = harness.app;
    controllers.discovery.startDiscovery();
    link.frames.emit(JSON.stringify({ evt: 'nodes', list: [{ node: reportedId, online: true }] }));
    if (stores.discovery.getState().nodeIds.includes(reportedId))
      pressNode(harness, 0, { id: reportedId, isDirectionReversed: false }, 'forward');
  },
  /** Speaks word by word, so that later steps interrupt the phrase. */
  async speakPhrase(harness: Harness, nodeIndex: number, direction: Direction) {
    harness.app.speech.speak(await beginPhrase(harness, nodeIndex, direction));
  },
  /** Delivers the final result at once, and twice, as iOS 18 can. */
  async emitPhrase(harness: Harness, nodeIndex: number, direction: Direction) {
    const transcript = await beginPhrase(harness, nodeIndex, direction);
    harness.app.speech.emit({ type: 'result', transcript, isFinal: true });
    harness.app.speech.emit({ type: 'result', transcript, isFinal: true });
  },
  speakStopWord: ({ app }: Harness) => app.speech.speak('stop'),
  pressEmergencyStop({ app }: Harness) {
    const [nodeId] = selectEmergencyStopNodeIds(app.stores.motion.getState());
    if (nodeId)
      app.controllers.motion.pressEmergencyStop(nodeId);
  },
  deleteNode(harness: Harness, nodeIndex: number) {
    if (harness.currentPress?.node === NODES[nodeIndex])
      harness.currentPress = null;
    harness.app.controllers.furniture.deleteNode(NODES[nodeIndex].id);
  },
  leaveForeground(harness: Harness, state: LifecycleState, durationMs: number) {
    harness.currentPress = null;
    harness.unusedPhrase = null;
    applyFault(harness, 'lifecycle', durationMs, isActive => harness.app.lifecycle.setState(isActive ? state : 'active'));
  },
  async restartApp(harness: Harness, cause: 'exit' | 'crash') {
    harness.currentPress = null;
    harness.unusedPhrase = null;
    harness.touches.clear();
    if (cause === 'exit')
      harness.app.stopControllers();
    else
      crashControllers(harness.app);
    await jest.advanceTimersByTimeAsync(RESTART_MS);
    harness.app = launchControllers(harness.app);
  },
  shiftClock: (_: Harness, offsetSeconds: number) => jest.setSystemTime(Date.now() + offsetSeconds * 1000),

  setRoundTrip({ app }: Harness, roundTripMs: number) {
    app.link.roundTripMs = roundTripMs;
  },
  delayNotifications({ app }: Harness, delayMs: number) {
    app.gateway.notificationDelayMs = delayMs;
  },
  /** `age` 0 is the latest notification. */
  repeatNotification: ({ app, receivedFrames }: Harness, age: number) => app.gateway.emitFrame(receivedFrames.at(-1 - age) ?? ''),
  emitEventFrame: ({ app }: Harness, frame: string) => app.gateway.emitFrame(frame),
  emitInvalidFrame: ({ app }: Harness, frame: string) => app.link.frames.emit(frame),
  unplugNode(harness: Harness, nodeIndex: number, durationMs: number) {
    const { id } = NODES[nodeIndex];
    applyFault(harness, id, durationMs, isActive => harness.app.gateway.setNodeOnline(id, !isActive));
  },

  dropLink(harness: Harness, durationMs: number) {
    applyFault(harness, 'link', durationMs, isActive => harness.app.gateway.setReachable(!isActive));
  },
  disableBluetooth(harness: Harness, durationMs: number) {
    applyFault(harness, 'bluetooth', durationMs, isActive => harness.app.bluetooth.setState(isActive ? 'off' : 'on'));
  },
  loseWrites(harness: Harness, durationMs: number) {
    applyFault(harness, 'writes', durationMs, (isActive) => {
      harness.app.gateway.isResponsive = !isActive;
    });
  },
  rejectWrites({ app }: Harness, writeCount: number) {
    app.link.failingWriteCount = writeCount;
  },
  loseAcknowledgement({ app }: Harness) {
    app.gateway.lostAcknowledgementCount = 1;
  },
  ignoreStops({ app }: Harness, stopCount: number) {
    app.gateway.ignoredStopCount = stopCount;
  },
};

export type ActionName = keyof typeof ACTIONS;
export type Action = { name: ActionName; parameters: unknown[] };

export function applyAction(harness: Harness, { name, parameters }: Action): unknown {
  return Reflect.apply(ACTIONS[name], undefined, [harness, ...parameters]);
}
