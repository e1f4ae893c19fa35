import { createCommandQueue } from './command-queue';

const createMove = (node, dir = 'fwd') => ({ op: 'move', node, dir, ms: 400 });
const createRun = node => ({ op: 'run', node, dir: 'fwd', sec: 10 });
const createStop = node => ({ op: 'stop', node });
const DISCOVER = { op: 'discover' };

/** Enqueues `commands` on a link whose writes the test settles. */
function startQueue(...commands) {
  const writes = [];
  const results = [];
  const queue = createCommandQueue({
    send: frame => new Promise((resolve, reject) => writes.push({ command: JSON.parse(frame), resolve, reject })),
  });
  queue.onWriteSettled(result => results.push(result));
  commands.forEach(command => queue.enqueue(command));
  return { queue, writes, results };
}

/** Acknowledges every write without letting time pass, and returns the written commands. */
async function acknowledgeWrites(writes) {
  for (const write of writes) {
    write.resolve();
    await Promise.resolve();
  }
  return writes.map(write => write.command);
}

beforeEach(() => jest.useFakeTimers());

it('writes the first command synchronously and keeps the others waiting', () => {
  const { writes } = startQueue(createMove('N1'), DISCOVER);

  expect(writes.map(write => write.command)).toEqual([createMove('N1')]);
});

it('replaces a waiting move with a newer one', async () => {
  const { writes } = startQueue(DISCOVER, createMove('N1'), createMove('N1', 'back'));

  expect(await acknowledgeWrites(writes)).toEqual([DISCOVER, createMove('N1', 'back')]);
});

it('writes stops before other waiting commands, in their own order', async () => {
  const { writes } = startQueue(createMove('N1'), DISCOVER, createStop('N1'), createStop('N2'));

  expect(await acknowledgeWrites(writes)).toEqual([createMove('N1'), createStop('N1'), createStop('N2'), DISCOVER]);
});

it.each([createMove('N1'), createRun('N1'), createStop('N1')])('discards a waiting $op on a stop for its node', async (command) => {
  const { writes } = startQueue(DISCOVER, command, createStop('N1'));

  expect(await acknowledgeWrites(writes)).toEqual([DISCOVER, createStop('N1')]);
});

it('keeps a waiting run on a stop for another node', async () => {
  const { writes } = startQueue(DISCOVER, createRun('N2'), createStop('N1'));

  expect(await acknowledgeWrites(writes)).toEqual([DISCOVER, createStop('N1'), createRun('N2')]);
});

it('reports a rejected write and does not retry it', async () => {
  const { writes, results } = startQueue(createRun('N1'));

  writes[0].reject(new Error('Write failed'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(results).toEqual([{ command: createRun('N1'), isAcknowledged: false }]);
});

it.each([['discover', 1000], ['info', 5000]])('reports %s as failed after %i ms without an acknowledgement', (op, timeoutMs) => {
  const { results } = startQueue({ op });

  jest.advanceTimersByTime(timeoutMs - 1);
  expect(results).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(results).toEqual([{ command: { op }, isAcknowledged: false }]);
});

it('ignores an acknowledgement that arrives after the timeout', async () => {
  const { writes, results } = startQueue(createMove('N1'), createStop('N1'));
  jest.advanceTimersByTime(1000);

  await acknowledgeWrites([writes[0]]);

  expect(results).toEqual([{ command: createMove('N1'), isAcknowledged: false }]);
});

it('writes a stop that a result listener enqueues before the waiting commands', async () => {
  const { queue, writes } = startQueue(DISCOVER, createMove('N1'));
  queue.onWriteSettled(({ command }) => command.op === 'discover' && queue.enqueue(createStop('N1')));

  expect(await acknowledgeWrites(writes)).toEqual([DISCOVER, createStop('N1')]);
});

it('drops the waiting commands and the result in flight when cleared', async () => {
  const { queue, writes, results } = startQueue(DISCOVER, createRun('N1'));

  queue.clear();

  expect(await acknowledgeWrites(writes)).toEqual([DISCOVER]);
  expect(results).toEqual([]);
});
