import type { Simulation } from '../../dev/fakes/create-simulation';
import type { ScenarioName, ScenarioOverrides } from '../../dev/scenarios';
import { renderAsync, screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { App } from '@/app';
import { sayPhrase } from './actions';
import { installBackButton } from './back-button';
import { createScenario, LAUNCH_MS } from './start-controllers';
import { registerColorTokens } from './theme-tokens';
import { advanceTime, installFakeTimers } from './time';

beforeAll(registerColorTokens);
beforeEach(() => {
  jest.clearAllMocks();
  installFakeTimers();
  installBackButton();
});

/** Renders the app's first frame, and lets no time pass. */
export async function mountApp(simulation: Simulation) {
  // uniwind's theme is module state, which a new process would not have.
  Uniwind.setTheme('system');
  await renderAsync(<App services={simulation.services} />);
}

/** Launches the app, and lets `LAUNCH_MS` pass. */
export async function renderApp(simulation: Simulation) {
  await mountApp(simulation);
  await advanceTime(LAUNCH_MS);
  return simulation;
}

export function renderScenario(name: ScenarioName, overrides?: ScenarioOverrides) {
  return renderApp(createScenario(name, overrides));
}

/** Launches the `configured` scenario, and starts the 10 s forward run of `N1` by voice. */
export async function renderRunningApp(overrides?: ScenarioOverrides) {
  const simulation = await renderScenario('configured', overrides);
  await sayPhrase(simulation, 'open the sofa');
  expect(simulation.gateway.getMovingNodeIds()).toEqual(['N1']);
  return simulation;
}

export async function closeApp() {
  await screen.unmountAsync();
  await advanceTime(LAUNCH_MS);
}

export async function restartApp(simulation: Simulation) {
  await closeApp();
  await renderApp(simulation);
}

/** Ends the app as a killed process: no `stop` is written, and nothing more is stored. */
export async function crashApp({ link, storage }: Simulation) {
  const storedItems = new Map(storage.items);
  const sentFrameCount = link.sentFrames.length;
  void link.disconnect();
  await screen.unmountAsync();
  storage.items = storedItems;
  link.sentFrames.splice(sentFrameCount);
}
