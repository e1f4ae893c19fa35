import fc from 'fast-check';
import { z } from 'zod';
import { MAX_RUN_SECONDS } from '@/lib/furniture/model';
import { createStores } from '@/stores/create-stores';
import { selectEmergencyStopNodeIds } from '@/stores/motion-state';
import { countResources } from '../support/count-resources';
import { applyAction } from './actions';
import { createHarness, endInput, runSteps } from './harness';
import { faultyLinkSequence, reliableLinkSequence } from './sequences';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 200);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const MAX_SEQUENCE_REAL_TIME_MS = 200;
/** Longer than the longest fault and the reconnect after it. */
const LINK_RECOVERY_MS = 20_000;

const node = z.string().min(1);
const dir = z.enum(['fwd', 'back']);
/** The protocol's commands, declared apart from the codec under test. */
const commandSchema = z.discriminatedUnion('op', [
  z.strictObject({ op: z.literal('move'), node, dir, ms: z.literal(400) }),
  z.strictObject({ op: z.literal('run'), node, dir, sec: z.int().min(1).max(60) }),
  z.strictObject({ op: z.literal('stop'), node }),
  z.strictObject({ op: z.literal(['discover', 'info']) }),
]);

jest.setTimeout(Math.max(120_000, RUN_COUNT * MAX_SEQUENCE_REAL_TIME_MS));

function assertProperty(sequence, checkSequence) {
  const property = fc.asyncProperty(sequence, async steps => checkSequence(await createHarness(), steps));
  return fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
}

function isRequested(command, request) {
  const isForward = request?.direction === (request?.node.isDirectionReversed ? 'backward' : 'forward');
  return command.node === request?.node.id && command.dir === (isForward ? 'fwd' : 'back');
}

function getStoreStates({ stores }) {
  return Object.values(stores).map(store => store.getState());
}

it('writes a move only for the current press and at most one run per phrase, and neither after a reconnect', async () => {
  await assertProperty(faultyLinkSequence, async (harness, steps) => {
    const unrequestedCommands = [];
    harness.app.link.writes.subscribe((frame) => {
      const command = JSON.parse(frame);
      if (command.op === 'move' && !isRequested(command, harness.currentPress))
        unrequestedCommands.push(command);
      if (command.op === 'run' && !isRequested(command, harness.unusedPhrase))
        unrequestedCommands.push(command);
      // `info` opens each connection. Of the earlier input, only a phrase that is still being spoken stays valid.
      if (command.op === 'run' || command.op === 'info')
        harness.currentPress = null;
      if (command.op === 'run' || (command.op === 'info' && !harness.app.speech.isListening()))
        harness.unusedPhrase = null;
    });

    await runSteps(harness, steps);

    expect(unrequestedCommands).toEqual([]);
  });
});

it('never runs two motors at once on a link that delivers its frames', async () => {
  await assertProperty(reliableLinkSequence, async (harness, steps) => {
    await runSteps(harness, steps);

    const { motorLog } = harness.app.gateway;
    const overlappingStarts = motorLog.filter((entry, index) => entry.isRunning && motorLog[index - 1]?.isRunning);
    expect(overlappingStarts).toEqual([]);
  });
});

it('shows emergency stop while a run drives a motor, unless its stop was delivered or is pending', async () => {
  await assertProperty(faultyLinkSequence, async (harness, steps) => {
    const { gateway, link } = harness.app;
    // The gateway's timer starts on delivery, so a motor can outlast this deadline by the delivery time of its `run`.
    const runDeadlines = new Map();
    link.writes.subscribe((frame) => {
      const command = JSON.parse(frame);
      if (command.op === 'run')
        runDeadlines.set(command.node, harness.app.stores.motion.getState().activeMotion.deadline);
    });

    function getUnstoppedNodeIds() {
      return gateway.getMovingNodeIds().filter(nodeId => performance.now() < runDeadlines.get(nodeId)
        && gateway.receivedCommands.findLast(command => command.node === nodeId).op === 'run');
    }
    const unguardedNodeIds = [];

    await runSteps(harness, steps, () => {
      const state = harness.app.stores.motion.getState();
      const guardedNodeIds = [...selectEmergencyStopNodeIds(state), ...state.pendingStops.map(stop => stop.nodeId)];
      unguardedNodeIds.push(...getUnstoppedNodeIds().filter(nodeId => !guardedNodeIds.includes(nodeId)));
    });
    endInput(harness);
    await jest.advanceTimersByTimeAsync(LINK_RECOVERY_MS);

    expect(unguardedNodeIds).toEqual([]);
    // A generated `info` frame can make the gateway look like another one, which must not receive the stop.
    if (harness.app.stores.connection.getState().failure === 'wrongGateway')
      return;
    // With the link back, every pending stop has been delivered without further input.
    const { activeMotion } = harness.app.stores.motion.getState();
    expect(getUnstoppedNodeIds().filter(nodeId => nodeId !== activeMotion?.nodeId)).toEqual([]);
  });
});

it('writes only valid frames under 180 bytes, and lets no inbound text throw or corrupt state', async () => {
  await assertProperty(faultyLinkSequence, async (harness, steps) => {
    const savedFurniture = harness.app.stores.furniture.getState();

    for (const step of steps) {
      const previousStates = getStoreStates(harness.app);
      const completion = applyAction(harness, step);
      if (step.name === 'emitInvalidFrame')
        expect(getStoreStates(harness.app)).toEqual(previousStates);
      await completion;
      await jest.advanceTimersByTimeAsync(step.delayMs);
    }

    const invalidFrames = harness.app.link.sentFrames
      .filter(({ text }) => new TextEncoder().encode(text).length >= 180 || !commandSchema.safeParse(JSON.parse(text)).success);
    expect(invalidFrames).toEqual([]);
    const reloadedFurniture = createStores(harness.app.services).furniture.getState();
    expect(reloadedFurniture.gateway.id).toBe(savedFurniture.gateway.id);
    expect(savedFurniture.nodes).toEqual(expect.arrayContaining(reloadedFurniture.nodes));
  });
});

it('leaves no timer, listener or keep-awake tag when everything has ended', async () => {
  await assertProperty(fc.tuple(faultyLinkSequence, fc.boolean()), async (harness, [steps, isIdleBeforeExit]) => {
    const idleResources = countResources(harness.app);
    await runSteps(harness, steps);
    const { gateway, stopControllers } = harness.app;

    if (isIdleBeforeExit) {
      endInput(harness);
      await jest.advanceTimersByTimeAsync(LINK_RECOVERY_MS + MAX_RUN_SECONDS * 1000);
      expect(countResources(harness.app)).toEqual({ ...idleResources, timerCount: 0 });
    }
    stopControllers();
    harness.faultTimers.forEach(timer => clearTimeout(timer));
    // The link closes once the last `stop` has settled. Any further time would let a leaked timer expire unnoticed.
    await jest.advanceTimersByTimeAsync(0);
    while (gateway.client && jest.getTimerCount() > 0)
      await jest.advanceTimersToNextTimerAsync();
    gateway.getMovingNodeIds().forEach(nodeId => gateway.stopMotor(nodeId));

    // The remaining frame listener is the harness's own.
    expect(countResources(harness.app))
      .toEqual({ timerCount: 0, listenerCounts: [1, 0, 0, 0], keepAwakeTagCount: 0, isListening: false });
    expect(gateway.client).toBeNull();
  });
});
