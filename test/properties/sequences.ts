import type { Action, ActionName } from './actions';
import fc from 'fast-check';
import { DIRECTIONS } from '@/lib/furniture/model';
import { anyNodeId, eventFrame, invalidFrame } from './inbound-frames';
import { NODES } from './saved-nodes';

/** One action, and the simulated time that passes after it. */
export type Step = Action & { delayMs: number };

const nodeIndex = fc.nat(NODES.length - 1);
const fingerIndex = fc.nat(1);
const direction = fc.constantFrom(...DIRECTIONS);

/** Mostly shorter than a round trip or a lease, so that actions race with writes. */
const delayMs = fc.oneof(
  { weight: 3, arbitrary: fc.constant(0) },
  { weight: 5, arbitrary: fc.nat(100) },
  { weight: 7, arbitrary: fc.nat(1000) },
  { weight: 1, arbitrary: fc.nat(6000) },
);

function createStep(weight: number, name: ActionName, ...parameters: fc.Arbitrary<unknown>[]) {
  return { weight, arbitrary: fc.record<Step>({ name: fc.constant(name), parameters: fc.tuple(...parameters), delayMs }) };
}

const RELIABLE_LINK_STEPS = [
  createStep(14, 'pressPad', fingerIndex, nodeIndex, direction),
  createStep(10, 'releasePad', fingerIndex),
  createStep(12, 'emitPhrase', nodeIndex, direction),
  createStep(4, 'speakPhrase', nodeIndex, direction),
  createStep(6, 'pressEmergencyStop'),
  createStep(1, 'speakStopWord'),
  createStep(1, 'deleteNode', nodeIndex),
  createStep(3, 'leaveForeground', fc.constantFrom('inactive', 'background'), delayMs),
  createStep(3, 'restartApp', fc.constantFrom('exit', 'crash')),
  createStep(3, 'setRoundTrip', fc.nat(300)),
  createStep(2, 'delayNotifications', fc.nat(1000)),
  createStep(3, 'repeatNotification', fc.nat(5)),
  createStep(1, 'unplugNode', nodeIndex, delayMs),
  createStep(2, 'shiftClock', fc.oneof(fc.integer({ min: -60, max: 60 }), fc.constantFrom(-3600, 3600))),
  createStep(1, 'pressDiscoveredNode', anyNodeId),
  createStep(1, 'emitEventFrame', eventFrame),
  createStep(2, 'emitInvalidFrame', invalidFrame),
];

const LINK_FAULT_STEPS = [
  createStep(4, 'dropLink', delayMs),
  createStep(1, 'disableBluetooth', delayMs),
  createStep(2, 'loseWrites', delayMs),
  createStep(2, 'rejectWrites', fc.integer({ min: 1, max: 2 })),
  createStep(1, 'loseAcknowledgement'),
  createStep(2, 'ignoreStops', fc.integer({ min: 1, max: 4 })),
  createStep(1, 'setRoundTrip', fc.nat(1500)),
];

function createSequence(steps: ReturnType<typeof createStep>[]) {
  return fc.array(fc.oneof(...steps), { maxLength: 40, size: 'max' });
}

/** Every write reaches the gateway, is executed and is acknowledged in time. */
export const reliableLinkSequence = createSequence(RELIABLE_LINK_STEPS);
export const faultyLinkSequence = createSequence([...RELIABLE_LINK_STEPS, ...LINK_FAULT_STEPS]);
