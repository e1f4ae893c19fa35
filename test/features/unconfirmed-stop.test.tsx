import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, RESPONSE_MS, sayPhrase } from '../support/actions';
import { touchEmergencyStop } from '../support/gestures';
import { renderRunningApp } from '../support/render-app';
import { advanceTime, simulateEvent } from '../support/time';

const ALL_ATTEMPTS_MS = 1500;

async function renderRunWithIgnoredStops() {
  const simulation = await renderRunningApp();
  simulation.gateway.ignoredStopCount = 3;
  return simulation;
}

it('replaces the "stopped" toast with a warning on another screen', async () => {
  await renderRunWithIgnoredStops();

  await pressTab('Settings');
  await advanceTime(ALL_ATTEMPTS_MS);

  expect(screen.queryByText('Voice command stopped')).not.toBeOnTheScreen();
  expect(screen.getByText('Stop not confirmed')).toBeOnTheScreen();
});

it('is sent again from Device Control after link loss', async () => {
  const { gateway } = await renderRunWithIgnoredStops();
  await simulateEvent(() => gateway.dropLink());
  await advanceTime(ALL_ATTEMPTS_MS);
  await pressButton('Corner Sofa');

  await pressButton('Send stop again');
  await advanceTime(RESPONSE_MS);

  expect(gateway.getMovingNodeIds()).toEqual([]);
});

it('is sent again before another piece starts', async () => {
  const simulation = await renderRunWithIgnoredStops();
  await touchEmergencyStop();
  await advanceTime(ALL_ATTEMPTS_MS);

  await sayPhrase(simulation, 'time to read');

  expect(simulation.gateway.getMovingNodeIds()).toEqual(['N2']);
});
