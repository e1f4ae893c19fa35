import { createScenario, getToastKey, startControllers } from '../../../test/support/start-controllers';

function startWithGateway(gatewayChanges) {
  const simulation = createScenario();
  Object.assign(simulation.gateway, gatewayChanges);
  return startControllers(simulation);
}

beforeEach(() => jest.useFakeTimers());

it('is not connected before the gateway has answered info', async () => {
  const { stores } = await startWithGateway({ answersInfo: false });

  expect(stores.connection.getState().status).toBe('connecting');
});

it('writes info again on the same connection if the answer was lost', async () => {
  const { gateway, link, stores } = await startWithGateway({ answersInfo: false });

  gateway.answersInfo = true;
  await jest.advanceTimersByTimeAsync(1000);

  expect(stores.connection.getState().status).toBe('connected');
  expect(link.connectCount).toBe(1);
});

it('allows the handshake 30 s', async () => {
  const { link } = await startWithGateway({ isResponsive: false });

  await jest.advanceTimersByTimeAsync(29_000);
  expect(link.connectCount).toBe(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(link.connectCount).toBe(2);
});

it('does not wait for the handshake timeout after the link has dropped', async () => {
  const { gateway, link } = await startWithGateway({ answersInfo: false });

  gateway.dropLink();
  await jest.advanceTimersByTimeAsync(5000);

  expect(link.connectCount).toBe(2);
});

it('shows no toast for unacknowledged handshake writes', async () => {
  const app = await startWithGateway({ isResponsive: false });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getToastKey(app)).toBeUndefined();
});

it('continues the handshake through the background, where the pairing dialog puts the app', async () => {
  const { gateway, lifecycle, link, stores } = await startWithGateway({ answersInfo: false });

  lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(5000);
  lifecycle.setState('active');
  gateway.answersInfo = true;
  await jest.advanceTimersByTimeAsync(1100);

  expect(stores.connection.getState().status).toBe('connected');
  expect(link.connectCount).toBe(1);
});

it('disconnects from a gateway that reports another ID', async () => {
  const { gateway, stores } = await startWithGateway({ id: 'GW-0000' });

  expect(stores.connection.getState()).toEqual({ status: 'failed', failure: 'wrongGateway' });
  expect(gateway.client).toBeNull();
});

it('fails without a write if the MTU is too small', async () => {
  const { link, stores } = await startWithGateway({ grantsMtu: false });

  expect(stores.connection.getState()).toEqual({ status: 'failed', failure: 'mtuTooSmall' });
  expect(link.sentFrames).toEqual([]);
});
