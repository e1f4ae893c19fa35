import { pressButton } from './actions';
import { renderApp } from './render-app';
import { createScenario } from './start-controllers';
import { advanceTime } from './time';

/** Long enough for a scan result, a connection, or a discovery of up to three frames. */
export const SEARCH_MS = 700;

/** Launches a fresh install, grants the permission and waits for the first scan results. */
export async function openScanStep(simulation = createScenario('fresh')) {
  await renderApp(simulation);
  await pressButton('Continue');
  await pressButton('Allow access');
  await advanceTime(SEARCH_MS);
  return simulation;
}

/** Taps a scan result and waits for the connection. */
export async function selectGateway(name: string) {
  await pressButton(name);
  await advanceTime(SEARCH_MS);
}

export async function openGatewayStep(simulation = createScenario('fresh')) {
  await openScanStep(simulation);
  await selectGateway('GW-7F21');
  return simulation;
}

/** Leaves step 3 and waits for the nodes. */
export async function confirmGateway() {
  await pressButton('Continue');
  await advanceTime(SEARCH_MS);
}

export async function openNodesStep(simulation = createScenario('fresh')) {
  await openGatewayStep(simulation);
  await confirmGateway();
  return simulation;
}
