import * as storeHooks from '@/hooks/use-app-store';
import { furnitureRecord } from '@/stores/records';
import { emitSpeechEvent, pressButton, RESPONSE_MS } from '../support/actions';
import { takeConsoleMessages } from '../support/fail-on-console';
import { getButton, getHeading } from '../support/queries';
import { renderApp, renderRunningApp, renderScenario } from '../support/render-app';
import { createScenario, getMotionCommands, LAUNCH_MS } from '../support/start-controllers';
import { readStoredFurniture } from '../support/stored-records';
import { advanceTime } from '../support/time';

const TRUNCATED_RECORD = '{"version":1,"gateway":{"id":"GW-7F';

function renderWithTruncatedRecord() {
  const simulation = createScenario('configured');
  simulation.storage.items.set(furnitureRecord.key, TRUNCATED_RECORD);
  return renderApp(simulation);
}

async function resetApp() {
  await pressButton('Reset Divan');
  await pressButton('Erase and reset');
}

/** During `triggerRender`, every component that reads a store throws. The error screen reads none. */
async function throwRenderError(triggerRender) {
  const spy = jest.spyOn(storeHooks, 'useAppStore').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await triggerRender();
  spy.mockRestore();
  expect(takeConsoleMessages()).toContainEqual(expect.stringContaining('Injected render error'));
}

/** Starts a run of `N1`, then makes the card of `N2` throw. */
async function renderErrorDuringRun() {
  const simulation = await renderRunningApp();
  simulation.gateway.setNodeOnline('N2', false);
  await throwRenderError(() => advanceTime(RESPONSE_MS));
  return simulation;
}

describe('unreadable data', () => {
  it('is reported and not overwritten', async () => {
    const { storage } = await renderWithTruncatedRecord();

    await pressButton('Retry');

    expect(getHeading('Can’t read your saved data')).toBeOnTheScreen();
    expect(storage.items.get(furnitureRecord.key)).toBe(TRUNCATED_RECORD);
  });

  it('opens on Retry once the storage works again', async () => {
    const simulation = createScenario('configured');
    simulation.storage.failsReads = true;
    await renderApp(simulation);

    simulation.storage.failsReads = false;
    await pressButton('Retry');
    await advanceTime(LAUNCH_MS);

    expect(getButton('Corner Sofa, Forward')).toBeEnabled();
  });

  it('is erased on Reset, and the wizard opens', async () => {
    const simulation = await renderWithTruncatedRecord();

    await resetApp();

    expect(getHeading('Welcome to Divan')).toBeOnTheScreen();
    expect(readStoredFurniture(simulation)).toBeNull();
  });

  it('keeps its screen when Reset cannot write to the storage', async () => {
    const { storage } = await renderWithTruncatedRecord();
    storage.failsWrites = true;

    await resetApp();

    expect(getHeading('Can’t read your saved data')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('stops the motor', async () => {
    const { gateway } = await renderErrorDuringRun();

    await advanceTime(RESPONSE_MS);

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(gateway.getMovingNodeIds()).toEqual([]);
  });

  it('cancels listening, so that no run starts without its emergency stop', async () => {
    const simulation = await renderScenario('configured');
    await pressButton('Voice command');

    await throwRenderError(() => emitSpeechEvent(simulation, { type: 'result', transcript: 'open the sofa', isFinal: false }));
    await advanceTime(3000);

    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('returns to a working Device List on "Restart Divan"', async () => {
    await renderErrorDuringRun();

    await pressButton('Restart Divan');

    expect(getButton('Corner Sofa, Forward')).toBeEnabled();
  });
});
