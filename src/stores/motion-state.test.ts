import { selectPriorityNodeId } from './motion-state';

const pendingStops = [
  { nodeId: 'N1', hasFailed: true },
  { nodeId: 'N2', hasFailed: true },
  { nodeId: 'N3', hasFailed: false },
];

it('gives priority to the running node', () => {
  expect(selectPriorityNodeId({ activeMotion: { kind: 'run', nodeId: 'N4' }, pendingStops })).toBe('N4');
});

it('gives priority to the latest failed stop while no run is active', () => {
  expect(selectPriorityNodeId({ activeMotion: { kind: 'hold', nodeId: 'N4' }, pendingStops })).toBe('N2');
});
