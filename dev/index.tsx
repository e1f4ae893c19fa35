import type { ReactNode } from 'react';
import type { LaunchOptions } from './browser-preview';
import type { Simulation } from './fakes/create-simulation';
import type { ScenarioName, ScenarioOverrides } from './scenarios';
import type { SimulatorApi } from './simulator-api';
import { registerRootComponent } from 'expo';
import { AppState, Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { App } from '@/app';
import { applyBrowserCorrections, consumeLaunchOptions } from './browser-preview';
import { createSimulation } from './fakes/create-simulation';
import { PreviewShell } from './panel/preview-shell';
import { loadSimulation, saveSimulation } from './saved-simulation';
import { applyScenario } from './scenarios';
import { createSimulatorApi } from './simulator-api';

const isBrowser = Platform.OS === 'web';
const options: LaunchOptions = isBrowser ? consumeLaunchOptions() : {};

function activateSimulation(simulation: Simulation): SimulatorApi {
  const saveState = (): void => saveSimulation(simulation);
  simulation.storage.onWrite = saveState;
  simulation.secureStorage.onWrite = saveState;
  saveState();
  const simulator = createSimulatorApi(simulation);
  Object.assign(globalThis, { simulator });
  return simulator;
}

function activateScenario(name: ScenarioName, overrides?: ScenarioOverrides): SimulatorApi {
  const simulation = createSimulation();
  applyScenario(simulation, name, overrides);
  return activateSimulation(simulation);
}

const launchStore = createStore(() => ({
  launchCount: 0,
  simulator: options.scenario ? activateScenario(options.scenario, options.overrides) : activateSimulation(loadSimulation()),
}));

function switchScenario(name: ScenarioName): void {
  const { launchCount, simulator } = launchStore.getState();
  // The previous app instance still writes to its storage while it unmounts.
  simulator.fakes.storage.onWrite = null;
  launchStore.setState({ launchCount: launchCount + 1, simulator: activateScenario(name) });
}

function saveCurrentSimulation(): void {
  saveSimulation(launchStore.getState().simulator.fakes);
}

export function DevRoot(): ReactNode {
  const { launchCount, simulator } = useStore(launchStore);
  const app = <App key={launchCount} services={simulator.fakes.services} />;
  return options.isPanelHidden ? app : <PreviewShell simulator={simulator} onScenario={switchScenario}>{app}</PreviewShell>;
}

if (isBrowser)
  applyBrowserCorrections(options);
// In a browser this event also precedes a reload.
AppState.addEventListener('change', saveCurrentSimulation);
registerRootComponent(DevRoot);
