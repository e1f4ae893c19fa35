import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';
import { getNode, getToastKey, startControllers, startRun } from '../../test/support/start-controllers';

const NEW_NODE = { ...DEFAULT_NODE_SETTINGS, id: 'N4', nickname: 'Lounger' };

const getNicknames = ({ stores }) => stores.furniture.getState().nodes.map(node => node.nickname);

beforeEach(() => jest.useFakeTimers());

it('trims the text of a node and stores a blank phrase as none', async () => {
  const app = await startControllers();

  app.controllers.furniture.addNode({ ...NEW_NODE, nickname: ' Lounger ', forwardPhrase: ' lean back ', backwardPhrase: ' ' });

  expect(getNode(app, 'N4')).toMatchObject({ nickname: 'Lounger', forwardPhrase: 'lean back', backwardPhrase: null });
});

it('stores a node once if it is added twice', async () => {
  const app = await startControllers();

  app.controllers.furniture.addNode(NEW_NODE);
  app.controllers.furniture.addNode(NEW_NODE);

  expect(getNicknames(app)).toEqual(['Corner Sofa', 'Reading Chair', 'Guest Bed', 'Lounger']);
});

it('updates only the given node, in its position', async () => {
  const app = await startControllers();

  app.controllers.furniture.updateNode('N2', { ...DEFAULT_NODE_SETTINGS, nickname: 'Armchair' });

  expect(getNicknames(app)).toEqual(['Corner Sofa', 'Armchair', 'Guest Bed']);
});

it('keeps a new gateway nickname through a reconnect', async () => {
  const { controllers, gateway, stores } = await startControllers();

  controllers.furniture.renameGateway(' Lounge ');
  gateway.dropLink();
  await jest.advanceTimersByTimeAsync(1000);

  expect(stores.furniture.getState().gateway.nickname).toBe('Lounge');
});

it('removes the nickname and phrases of a deleted node from storage', async () => {
  const { controllers, storage } = await startControllers();

  controllers.furniture.deleteNode('N2');

  expect(storage.getItem('divan.furniture')).not.toMatch(/Reading Chair|time to read|sit me up/);
});

it.each(['deleteNode', 'forgetGateway'])('stops a running motor on %s', async (methodName) => {
  const app = await startControllers();
  await startRun(app);

  app.controllers.furniture[methodName]('N1');
  await jest.advanceTimersByTimeAsync(100);

  expect(app.gateway.getMovingNodeIds()).toEqual([]);
});

describe('forgetGateway', () => {
  it('removes the gateway and its nodes, disconnects and opens the wizard', async () => {
    const { controllers, gateway, stores } = await startControllers();

    controllers.furniture.forgetGateway();
    await jest.advanceTimersByTimeAsync(1000);

    expect(stores.furniture.getState()).toMatchObject({ gateway: null, nodes: [] });
    expect(gateway.client).toBeNull();
    expect(stores.setup.getState()).toMatchObject({ isOpen: true, step: 'welcome' });
  });

  it('drops a pending stop, which would address a node of the next gateway', async () => {
    const app = await startControllers();
    await startRun(app);
    app.gateway.setReachable(false);

    app.controllers.furniture.forgetGateway();

    expect(app.stores.motion.getState().pendingStops).toEqual([]);
    expect(app.stores.runs.getState().runs).toEqual([]);
  });

  it('changes nothing and shows a toast if the write fails', async () => {
    const app = await startControllers();
    app.storage.failsWrites = true;

    app.controllers.furniture.forgetGateway();

    expect(getNicknames(app)).toHaveLength(3);
    expect(app.stores.connection.getState().status).toBe('connected');
    expect(getToastKey(app)).toBe('saveFailed');
  });
});
