import fc from 'fast-check';
import { createHarness, runSteps } from './harness';
import { faultyLinkSequence } from './sequences';

const SAMPLE_COUNT = 200;

const getMotion = ({ stores }) => stores.motion.getState();
const isRunDrivingMotor = ({ gateway }) => [...gateway.motors.values()].some(motor => motor.op === 'run');

/** A safety property holds trivially in a sequence that reaches none of these states. */
const STATES = [
  { name: 'a hold', minPercent: 50, isReached: app => getMotion(app).activeMotion?.kind === 'hold' },
  { name: 'a run that drives a motor', minPercent: 50, isReached: isRunDrivingMotor },
  { name: 'a pending stop', minPercent: 50, isReached: app => getMotion(app).pendingStops.length > 0 },
  {
    name: 'a completed reconnect',
    minPercent: 50,
    isReached: app => app.link.connectCount > 1 && app.stores.connection.getState().status === 'connected',
  },
  { name: 'a run that continues without a link', minPercent: 10, isReached: app => isRunDrivingMotor(app) && !app.gateway.client },
];

const reachedStatesBySequence = [];

beforeAll(async () => {
  for (const steps of fc.sample(faultyLinkSequence, { numRuns: SAMPLE_COUNT, seed: 1 })) {
    const harness = await createHarness();
    const reachedStates = [];
    await runSteps(harness, steps, () => reachedStates.push(...STATES.filter(state => state.isReached(harness.app))));
    reachedStatesBySequence.push(reachedStates);
  }
});

it.each(STATES)('reaches $name in at least $minPercent percent of the sequences', (state) => {
  const sequenceCount = reachedStatesBySequence.filter(reachedStates => reachedStates.includes(state)).length;

  expect(sequenceCount / SAMPLE_COUNT * 100).toBeGreaterThanOrEqual(state.minPercent);
});
