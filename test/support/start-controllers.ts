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

/** Launches the app without its screens. */
export async function startControllers(simulation = createScenario()) {
  const controllers = createControllers(simulation.services);
  const stopControllers = controllers.start();
  await jest.advanceTimersByTimeAsync(LAUNCH_MS);
  return { ...simulation, controllers, stores: controllers.stores, stopControllers };
}

/** Returns the `move`, `run` and `stop` commands that the app attempted to write. */
export function getMotionCommands({ link }: Pick<Simulation, 'link'>) {
  return link.getSentCommands().filter(command => 'node' in command);
}
