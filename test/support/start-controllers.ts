import type { Simulation } from '../../dev/fakes/create-simulation';
import type { ScenarioName, ScenarioOverrides } from '../../dev/scenarios';
import { createControllers } from '@/controllers/create-controllers';
import { createSimulation } from '../../dev/fakes/create-simulation';
import { applyScenario } from '../../dev/scenarios';

/** Simulated time in which a launch connects and the first `discover` is acknowledged. */
export const LAUNCH_MS = 600;

export function createScenario(name: ScenarioName = 'configured', overrides?: ScenarioOverrides) {
  const simulation = createSimulation();
  applyScenario(simulation, name, overrides);
  return simulation;
}

export type ControllerApp = ReturnType<typeof launchControllers>;

/** Launches the app without its screens, and lets no time pass. */
export function launchControllers(simulation: Simulation) {
  const controllers = createControllers(simulation.services);
  const stopControllers = controllers.start();
  return { ...simulation, controllers, stores: controllers.stores, stopControllers };
}

/** Launches the app without its screens, and lets `LAUNCH_MS` pass. */
export async function startControllers(simulation = createScenario()) {
  const app = launchControllers(simulation);
  await jest.advanceTimersByTimeAsync(LAUNCH_MS);
  return app;
}

/** Ends the app as a killed process: no further frame reaches the gateway, and nothing more is stored. */
export function crashControllers({ link, storage, stopControllers }: ControllerApp) {
  const storedItems = new Map(storage.items);
  void link.disconnect();
  stopControllers();
  storage.items = storedItems;
}

export function getNode({ stores }: ControllerApp, nodeId: string) {
  const node = stores.furniture.getState().nodes.find(({ id }) => id === nodeId);
  if (!node)
    throw new Error(`Node is not saved: nodeId=${nodeId}`);
  return node;
}

/** Starts a forward run without speech, and lets the gateway acknowledge it. */
export async function startRun(app: ControllerApp, nodeId = 'N1') {
  app.controllers.motion.startRun(getNode(app, nodeId), 'forward');
  await jest.advanceTimersByTimeAsync(app.link.roundTripMs);
}

export function getToastKey({ stores }: ControllerApp) {
  return stores.toast.getState().toast?.key;
}

/** Returns the `move`, `run` and `stop` commands that the app attempted to write. */
export function getMotionCommands({ link }: Pick<Simulation, 'link'>) {
  return link.getSentCommands().filter(command => 'node' in command);
}
