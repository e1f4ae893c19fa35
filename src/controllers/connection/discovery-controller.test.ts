import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';
import { createSampleNodes } from '../../../dev/scenarios';
import { createScenario, startControllers } from '../../../test/support/start-controllers';

const getOfflineNodeIds = ({ stores }) => [...stores.nodeStatus.getState().offlineNodeIds];
const emitEvent = ({ link }, event) => link.frames.emit(JSON.stringify(event));

async function discoverNodes({ controllers, stores }) {
  controllers.discovery.startDiscovery();
  await jest.advanceTimersByTimeAsync(5000);
  return stores.discovery.getState().nodeIds;
}

async function startWithRefusingNode() {
  const app = await startControllers();
  emitEvent(app, { evt: 'error', code: 'NODE_OFFLINE', node: 'N2' });
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('discovery', () => {
  it('merges the unsaved nodes of several frames', async () => {
    const app = await startControllers();
    app.gateway.setNodeCount(7);

    expect(await discoverNodes(app)).toEqual(['N4', 'N5', 'N6', 'N7']);
  });

  it('lists a node once if it is reported again', async () => {
    const app = await startControllers();
    await discoverNodes(app);

    expect(await discoverNodes(app)).toEqual(['N4']);
  });

  it('finishes after 20 s', async () => {
    const { controllers, stores } = await startControllers();
    controllers.discovery.startDiscovery();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(stores.discovery.getState().status).toBe('searching');
    await jest.advanceTimersByTimeAsync(1);
    expect(stores.discovery.getState().status).toBe('finished');
  });

  it('removes a node from the list when it is saved', async () => {
    const app = await startControllers();
    await discoverNodes(app);

    app.controllers.furniture.addNode({ ...DEFAULT_NODE_SETTINGS, id: 'N4', nickname: 'Lounger' });

    expect(app.stores.discovery.getState().nodeIds).toEqual([]);
  });

  it('finds a deleted node again', async () => {
    const app = await startControllers();

    app.controllers.furniture.deleteNode('N2');

    expect(await discoverNodes(app)).toEqual(['N2', 'N4']);
  });

  it('omits the nodes beyond the limit of 100 and reports that', async () => {
    const app = await startControllers(createScenario('configured', { nodes: createSampleNodes(99) }));
    app.gateway.setNodeCount(101);

    expect(await discoverNodes(app)).toEqual(['N100']);
    expect(app.stores.discovery.getState().isLimitExceeded).toBe(true);
  });
});

describe('node status', () => {
  it('marks only the node of an error event as offline', async () => {
    expect(getOfflineNodeIds(await startWithRefusingNode())).toEqual(['N2']);
  });

  it('follows the online flags of a list', async () => {
    const app = await startWithRefusingNode();

    emitEvent(app, { evt: 'nodes', list: [{ node: 'N1', online: false }, { node: 'N2', online: true }] });

    expect(getOfflineNodeIds(app)).toEqual(['N1']);
  });

  it('keeps the status of nodes that a list omits', async () => {
    const app = await startWithRefusingNode();

    emitEvent(app, { evt: 'nodes', list: [] });

    expect(getOfflineNodeIds(app)).toEqual(['N2']);
  });

  it('counts every node as online after a reconnect', async () => {
    const app = await startWithRefusingNode();
    app.gateway.setNodeCount(0);

    app.gateway.dropLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getOfflineNodeIds(app)).toEqual([]);
  });

  it('resets the node and sends discover on Check again', async () => {
    const app = await startWithRefusingNode();
    app.link.sentFrames.length = 0;

    app.controllers.discovery.checkNode('N2');

    expect(getOfflineNodeIds(app)).toEqual([]);
    expect(app.link.getSentCommands()).toEqual([{ op: 'discover' }]);
  });
});
