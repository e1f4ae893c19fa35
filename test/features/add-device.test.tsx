import { screen } from '@testing-library/react-native';
import { enterText, openEditor, pressButton, pressControl, pressTab, RESPONSE_MS, sayPhrase, setGatewayReachable } from '../support/actions';
import { holdPad } from '../support/gestures';
import { getButton, getHeading } from '../support/queries';
import { renderApp, renderScenario } from '../support/render-app';
import { createScenario, getMotionCommands } from '../support/start-controllers';
import { advanceTime } from '../support/time';
import { SEARCH_MS } from '../support/wizard';

async function openAddDevice() {
  await pressTab('Add Device');
  await advanceTime(SEARCH_MS);
}

/** Lets a discovery finish on a gateway whose nodes are all saved. */
async function renderEmptyDiscovery() {
  const simulation = await renderScenario('configured');
  simulation.gateway.setNodeCount(3);
  await pressTab('Add Device');
  await advanceTime(20_000);
  return simulation;
}

describe('node discovery', () => {
  it('opens from the empty Device List, and shows its progress', async () => {
    await renderScenario('empty');

    await pressButton('Add furniture');

    expect(getHeading('Looking for furniture')).toBeOnTheScreen();
    expect(screen.getByText('Still searching · 20 s')).toBeOnTheScreen();
  });

  it('lists unknown nodes only', async () => {
    await renderScenario('configured');

    await openAddDevice();

    expect(getButton(/^Motor board/)).toHaveTextContent(/N4/);
  });

  it('reports no result after 20 s', async () => {
    await renderEmptyDiscovery();

    expect(getHeading('No new furniture found')).toBeOnTheScreen();
  });

  it('finds a new node on "Search again"', async () => {
    const { gateway } = await renderEmptyDiscovery();

    gateway.setNodeCount(4);
    await pressButton('Search again');
    await advanceTime(SEARCH_MS);

    expect(getButton('Motor board N4')).toBeOnTheScreen();
  });

  it('explains that nodes beyond the limit of 100 are not listed', async () => {
    const { gateway } = await renderScenario('empty');
    gateway.setNodeCount(101);

    await pressTab('Add Device');
    await advanceTime(6000);

    expect(screen.getAllByText(/^Motor board/)).toHaveLength(100);
    expect(screen.getByText(/^Divan holds up to 100 pieces/)).toBeOnTheScreen();
  });

  it('waits for an offline gateway, and searches once it is connected', async () => {
    const simulation = await renderScenario('configured');
    await setGatewayReachable(simulation, false);
    await openAddDevice();
    expect(getHeading('Waiting for the gateway')).toBeOnTheScreen();

    await setGatewayReachable(simulation, true);
    await advanceTime(SEARCH_MS);

    expect(getButton('Motor board N4')).toBeOnTheScreen();
  });

  it('offers a gateway scan when no gateway is saved', async () => {
    const simulation = createScenario('fresh');
    simulation.permissions.statuses.bluetooth = 'granted';
    await renderApp(simulation);
    await pressButton('Set up later');
    await openAddDevice();

    await pressButton('Scan for a gateway');
    await advanceTime(SEARCH_MS);

    expect(getButton('GW-7F21')).toBeOnTheScreen();
  });

  it('finds a deleted node again, without its old phrases', async () => {
    await renderScenario('configured');
    await openEditor('Corner Sofa');
    await pressButton('Delete');
    await pressButton('Delete furniture');

    await openAddDevice();
    await pressButton('Motor board N1');

    expect(screen.getByLabelText('Forward phrase')).toHaveDisplayValue('');
  });
});

describe('form for a found node', () => {
  async function renderForm() {
    const simulation = await renderScenario('configured');
    await openAddDevice();
    await pressButton('Motor board N4');
    return simulation;
  }

  it('moves the unsaved node with a test pad, in the chosen orientation', async () => {
    const { gateway } = await renderForm();
    await pressControl('switch', 'Swap forward and backward');

    await holdPad('Recliner 1, Forward');
    await advanceTime(RESPONSE_MS);

    expect(gateway.motors.get('N4')).toMatchObject({ direction: 'back' });
  });

  it('saves a phrase that moves the new node at once', async () => {
    const simulation = await renderForm();
    await enterText('Backward phrase', 'feet down');
    await pressButton('Save');

    await sayPhrase(simulation, 'feet down');

    expect(getMotionCommands(simulation)).toEqual([{ op: 'run', node: 'N4', dir: 'back', sec: 10 }]);
  });
});
