import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, RESPONSE_MS } from '../support/actions';
import { holdPad } from '../support/gestures';
import { getButton, getGatewayChip, getHeading, withinCard } from '../support/queries';
import { renderScenario } from '../support/render-app';
import { createScenario } from '../support/start-controllers';
import { readStoredFurniture } from '../support/stored-records';
import { advanceTime } from '../support/time';
import { confirmGateway, openGatewayStep, openNodesStep, openScanStep, SEARCH_MS } from '../support/wizard';

describe('gateway scan', () => {
  it('stops when the step is left', async () => {
    const { link } = await openScanStep();
    expect(link.activeScanCount).toBe(1);

    await pressButton('Back');

    expect(link.activeScanCount).toBe(0);
  });

  it('lists the gateway on Retry after a failed scan', async () => {
    const simulation = createScenario('fresh');
    simulation.link.scanErrorCode = 'failed';
    await openScanStep(simulation);
    expect(getHeading('The search didn’t start')).toBeOnTheScreen();

    simulation.link.scanErrorCode = null;
    await pressButton('Retry');
    await advanceTime(SEARCH_MS);

    expect(getButton('GW-7F21')).toHaveTextContent(/Strong signal/);
  });
});

describe('gateway step', () => {
  it('shows the gateway ID, the firmware and a prefilled nickname', async () => {
    await openGatewayStep();

    expect(screen.getByText('GW-7F21')).toBeOnTheScreen();
    expect(screen.getByText('1.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gateway nickname')).toHaveDisplayValue('Living room');
  });

  it('retries one failed connect silently', async () => {
    const simulation = createScenario('fresh');
    simulation.link.failingConnectCount = 1;

    await openGatewayStep(simulation);
    await advanceTime(SEARCH_MS);

    expect(getHeading('Is this your gateway?')).toBeOnTheScreen();
  });

  it('names the cause of a second failed connect, and connects on Retry', async () => {
    const simulation = createScenario('fresh');
    simulation.link.failingConnectCount = 2;
    await openGatewayStep(simulation);
    await advanceTime(SEARCH_MS);
    expect(getHeading('Can’t reach the gateway')).toBeOnTheScreen();
    expect(getButton('Choose another gateway')).toBeOnTheScreen();

    await pressButton('Retry');
    await advanceTime(SEARCH_MS);

    expect(getHeading('Is this your gateway?')).toBeOnTheScreen();
  });

  it('disconnects and scans again on "Not my gateway"', async () => {
    const { gateway } = await openGatewayStep();

    await pressButton('Not my gateway');
    await advanceTime(SEARCH_MS);

    expect(gateway.client).toBeNull();
    expect(getHeading('Choose your gateway')).toBeOnTheScreen();
  });

  it('stays on the step with a message while the nickname is empty', async () => {
    await openGatewayStep();

    await enterText('Gateway nickname', '  ');
    await pressButton('Continue');

    expect(screen.getByText('Enter a nickname.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 3 of 4')).toBeOnTheScreen();
  });
});

describe('nodes step', () => {
  it('moves a selected node with its test pad', async () => {
    const { gateway } = await openNodesStep();
    await pressControl('checkbox', 'Motor board N3');

    await holdPad('Recliner 1, Forward');
    await advanceTime(RESPONSE_MS);

    expect(gateway.getMovingNodeIds()).toEqual(['N3']);
  });

  it('blocks Finish at an over-long nickname, and keeps the other input', async () => {
    const { storage } = await openNodesStep();
    await pressControl('checkbox', 'Motor board N1');
    await enterText('Nickname', 'Corner Sofa');
    await pressControl('checkbox', 'Motor board N2');

    fireEvent.changeText(screen.getByDisplayValue('Recliner 1'), 'x'.repeat(41));
    await pressButton('Finish with 2 pieces');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Corner Sofa')).toBeOnTheScreen();
    expect(storage.items.size).toBe(0);
  });
});

describe('finishing the wizard', () => {
  it('takes a fresh install to a working card in six taps, without typing', async () => {
    const { gateway } = await renderScenario('fresh');

    await pressButton('Continue');
    await pressButton('Allow access');
    await advanceTime(SEARCH_MS);
    await pressButton('GW-7F21');
    await advanceTime(SEARCH_MS);
    await pressButton('Continue');
    await advanceTime(SEARCH_MS);
    await pressControl('checkbox', 'Motor board N1');
    await pressButton('Finish with 1 piece');

    await holdPad('Recliner 1, Forward');
    await advanceTime(RESPONSE_MS);
    expect(withinCard('N1').getByText('Moving forward')).toBeOnTheScreen();
    expect(gateway.getMovingNodeIds()).toEqual(['N1']);
  });

  it('adds twelve nodes that arrive in three frames in one pass', async () => {
    const simulation = await openGatewayStep();
    const receivedFrames = [];
    simulation.gateway.setNodeCount(12);
    simulation.link.onFrame(frame => receivedFrames.push(frame));
    await confirmGateway();

    await pressButton('Select all');
    await pressButton('Finish with 12 pieces');

    expect(receivedFrames).toHaveLength(3);
    expect(readStoredFurniture(simulation).nodes.map(node => node.id)).toEqual([...simulation.gateway.nodes.keys()]);
  });

  it('saves the gateway and the selected nodes in one write', async () => {
    const simulation = createScenario('fresh');
    simulation.storage.onWrite = jest.fn();
    await openGatewayStep(simulation);
    await enterText('Gateway nickname', ' Lounge ');
    await confirmGateway();
    await pressControl('checkbox', 'Motor board N2');
    await pressControl('radio', 'Sofa');
    await pressControl('checkbox', 'Motor board N4');

    await pressButton('Finish with 2 pieces');

    expect(simulation.storage.onWrite).toHaveBeenCalledTimes(1);
    expect(readStoredFurniture(simulation)).toMatchObject({
      gateway: { id: 'GW-7F21', nickname: 'Lounge', firmware: '1.4' },
      nodes: [{ id: 'N2', nickname: 'Sofa 1', furnitureType: 'sofa' }, { id: 'N4', nickname: 'Recliner 1' }],
    });
  });

  it('keeps the input and shows a toast when the write fails', async () => {
    const { storage } = await openNodesStep();
    await pressControl('checkbox', 'Motor board N1');
    await enterText('Nickname', 'Corner Sofa');
    storage.failsWrites = true;

    await pressButton('Finish with 1 piece');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Corner Sofa');
  });

  it('invites the user to add a first voice phrase', async () => {
    await openNodesStep();
    await pressControl('checkbox', 'Motor board N1');
    await pressButton('Finish with 1 piece');

    await pressButton('Add a voice phrase');

    expect(screen.getByLabelText('Forward phrase')).toBeOnTheScreen();
  });

  it('opens an empty Device List when no node is selected', async () => {
    await openNodesStep();

    await pressButton('Finish without furniture');

    expect(getHeading('No furniture yet')).toBeOnTheScreen();
    expect(getGatewayChip()).toHaveTextContent(/Connected/);
  });
});

it('keeps a nickname when the selected furniture type is tapped again', async () => {
  await openNodesStep();
  await pressControl('checkbox', 'Motor board N1');
  await enterText('Nickname', 'Recliner 7');

  await pressControl('radio', 'Recliner');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Recliner 7');
});
