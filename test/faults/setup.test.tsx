import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, RESPONSE_MS } from '../support/actions';
import { holdPad } from '../support/gestures';
import { getButton, getHeading, queryButton } from '../support/queries';
import { restartApp } from '../support/render-app';
import { createScenario } from '../support/start-controllers';
import { advanceTime } from '../support/time';
import { confirmGateway, openGatewayStep, openScanStep, SEARCH_MS, selectGateway } from '../support/wizard';

function getScanRows() {
  return screen.getAllByRole('button', { name: /signal/ });
}

describe('setup faults', () => {
  it('lists a gateway that advertises 200 times in one row, at a stable position', async () => {
    const { gateway, neighborGateway } = await openScanStep();

    gateway.rssi = -90;
    neighborGateway.rssi = -40;
    // The fake advertises every 70 ms.
    await advanceTime(200 * 70);

    const rows = getScanRows();
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/GW-7F21.*Weak signal/);
    expect(rows[1]).toHaveTextContent(/GW-19C4.*Strong signal/);
  });

  it('lists a gateway without a name under a fallback label', async () => {
    const simulation = createScenario('fresh');
    simulation.gateway.name = null;
    await openScanStep(simulation);

    await selectGateway('Unnamed gateway');

    expect(screen.getByText('GW-7F21')).toBeOnTheScreen();
  });

  it('distinguishes a stronger neighbor of the same name, and sends motion to the saved gateway only', async () => {
    const simulation = createScenario('fresh');
    Object.assign(simulation.gateway, { name: 'Gateway', rssi: -70 });
    Object.assign(simulation.neighborGateway, { name: 'Gateway', rssi: -40 });
    await openScanStep(simulation);
    expect(getButton('19:C4')).toHaveTextContent(/Strong signal/);

    await selectGateway('7F:21');
    await confirmGateway();
    await pressControl('checkbox', 'Motor board N1');
    await pressButton('Finish with 1 piece');
    await restartApp(simulation);
    await holdPad('Recliner 1, Forward');
    await advanceTime(RESPONSE_MS);

    expect(simulation.gateway.getMovingNodeIds()).toEqual(['N1']);
    expect(simulation.neighborGateway.receivedCommands).toEqual([]);
  });

  it('explains a device that never answers info, and saves nothing', async () => {
    const simulation = createScenario('fresh');
    simulation.gateway.answersInfo = false;

    await openGatewayStep(simulation);
    await advanceTime(30_000);

    expect(getHeading('This isn’t a gateway')).toBeOnTheScreen();
    expect(simulation.storage.items.size).toBe(0);
  });

  it('omits from the second scan a gateway that was unplugged after the first', async () => {
    const { gateway } = await openScanStep();
    await advanceTime(15_000);
    expect(getButton('GW-7F21')).toBeOnTheScreen();

    gateway.setReachable(false);
    await pressButton('Search again');
    await advanceTime(SEARCH_MS);

    expect(queryButton('GW-7F21')).not.toBeOnTheScreen();
    expect(getButton('GW-19C4')).toBeOnTheScreen();
  });

  it('advises moving closer at -92 dBm', async () => {
    const simulation = createScenario('fresh');
    simulation.gateway.rssi = -92;

    await openScanStep(simulation);

    expect(getButton('GW-7F21')).toHaveTextContent(/Move closer/);
  });
});
