import * as countdown from '@/components/ui/use-countdown';
import { furnitureRecord } from '@/stores/records';
import { pressButton, RESPONSE_MS } from '../support/actions';
import { takeConsoleMessages } from '../support/fail-on-console';
import { getButton, getHeading, readStoredFurniture } from '../support/queries';
import { renderApp, renderRunningApp } from '../support/render-app';
import { createScenario, LAUNCH_MS } from '../support/start-controllers';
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

/** Makes the running card throw at the next second of its countdown. */
async function throwRenderError() {
  const spy = jest.spyOn(countdown, 'useRemainingSeconds').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await advanceTime(1000);
  spy.mockRestore();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('Injected render error')]);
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
    const { gateway } = await renderRunningApp();

    await throwRenderError();
    await advanceTime(RESPONSE_MS);

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(gateway.getMovingNodeIds()).toEqual([]);
  });

  it('returns to a working Device List on "Restart Divan"', async () => {
    await renderRunningApp();
    await throwRenderError();

    await pressButton('Restart Divan');

    expect(getButton('Corner Sofa, Forward')).toBeEnabled();
  });
});
