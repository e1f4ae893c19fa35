import { createScenario, startControllers } from '../../../test/support/start-controllers';

const getListedNames = ({ stores }) => stores.scan.getState().gateways.map(gateway => gateway.name);

async function startScan() {
  const app = await startControllers(createScenario('fresh'));
  app.controllers.scan.startScan();
  await jest.advanceTimersByTimeAsync(1000);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('lists each gateway once, however often it advertises', async () => {
  expect(getListedNames(await startScan())).toEqual(['GW-7F21', 'GW-19C4']);
});

it('keeps the order of the rows while their signal changes', async () => {
  const { gateway, neighborGateway, stores } = await startScan();

  gateway.rssi = -92;
  neighborGateway.rssi = -40;
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.scan.getState().gateways.map(row => row.signalLevel)).toEqual(['weak', 'strong']);
});

it('keeps a name that a later advertisement lacks', async () => {
  const app = await startScan();

  app.gateway.name = null;
  await jest.advanceTimersByTimeAsync(100);

  expect(getListedNames(app)).toContain('GW-7F21');
});

it('ends after 15 s', async () => {
  const { link, stores } = await startScan();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(stores.scan.getState().status).toBe('finished');
  expect(link.activeScanCount).toBe(0);
});

it('does not list a gateway that was unplugged between two scans', async () => {
  const app = await startScan();
  app.gateway.setReachable(false);

  app.controllers.scan.startScan();
  await jest.advanceTimersByTimeAsync(100);

  expect(getListedNames(app)).toEqual(['GW-19C4']);
});

it.each([['locationServicesOff', 'locationServicesOff'], ['bluetoothOff', 'failed']])('ends on error %s as %s', async (code, status) => {
  const { link, stores } = await startScan();

  link.scanErrorCode = code;
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.scan.getState().status).toBe(status);
  expect(link.activeScanCount).toBe(0);
});

it('leaves no scan or timer when stopped', async () => {
  const { controllers, link } = await startScan();

  controllers.scan.stopScan();

  expect(link.activeScanCount).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('stops scanning in the background without waiting for a timer', async () => {
  const { lifecycle, link } = await startScan();

  lifecycle.setState('background');

  expect(link.activeScanCount).toBe(0);
});

it('repeats an interrupted scan on return to the foreground', async () => {
  const { lifecycle, link } = await startScan();
  lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(20_000);

  lifecycle.setState('active');

  expect(link.activeScanCount).toBe(1);
});
