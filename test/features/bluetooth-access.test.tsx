import { screen } from '@testing-library/react-native';
import { pressButton, setBluetoothState, suspendApp } from '../support/actions';
import { getButton, getHeading, queryButton, withinCard } from '../support/queries';
import { renderApp, renderScenario } from '../support/render-app';
import { createScenario, LAUNCH_MS } from '../support/start-controllers';
import { advanceTime } from '../support/time';
import { SEARCH_MS } from '../support/wizard';

async function openPermissionGate(permissionOverrides) {
  const simulation = createScenario('fresh');
  Object.assign(simulation.permissions, permissionOverrides);
  await renderApp(simulation);
  await pressButton('Continue');
  return simulation;
}

function createInstallWithBluetoothOff() {
  const simulation = createScenario('fresh');
  simulation.permissions.statuses.bluetooth = 'granted';
  simulation.bluetooth.setState('off');
  return simulation;
}

describe('welcome step', () => {
  it('turns Bluetooth on through the system dialog on Android', async () => {
    await renderApp(createInstallWithBluetoothOff());

    await pressButton('Turn on Bluetooth');

    expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('gives instructions on iOS, and continues by itself once Bluetooth is on', async () => {
    const simulation = createInstallWithBluetoothOff();
    simulation.bluetooth.requestEnable = null;
    await renderApp(simulation);
    await pressButton('Continue');
    expect(screen.getByText(/tap Bluetooth and turn it on/)).toBeOnTheScreen();

    await setBluetoothState(simulation, 'on');

    expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('explains a phone without Bluetooth LE, and offers no next step', async () => {
    const simulation = createScenario('fresh');
    simulation.bluetooth.setState('unsupported');

    await renderApp(simulation);

    expect(screen.getByText('Bluetooth isn’t supported')).toBeOnTheScreen();
    expect(queryButton('Continue')).not.toBeOnTheScreen();
  });
});

describe('permission gate', () => {
  it.each([
    ['Android 12 and later', 'nearbyDevices', 'Nearby devices'],
    ['older Android', 'location', 'Location'],
    ['iOS', 'bluetooth', 'Bluetooth'],
  ])('explains only what %s needs, before the system prompt', async (_platform, bluetoothPermissionKind, expectedTitle) => {
    const { permissions } = await openPermissionGate({ bluetoothPermissionKind });

    expect(screen.getByText(/^(?:Nearby devices|Location|Bluetooth)$/)).toHaveTextContent(expectedTitle);
    expect(screen.getByText('Divan never reads or stores your location.')).toBeOnTheScreen();
    expect(permissions.requestedNames).toEqual([]);
  });

  it('blocks scanning after a denial', async () => {
    const { link } = await openPermissionGate({ promptAnswer: 'denied' });

    await pressButton('Allow access');
    await pressButton('Open settings');

    expect(link.activeScanCount).toBe(0);
  });

  it('links to settings after a denial', async () => {
    const { permissions } = await openPermissionGate({ promptAnswer: 'denied' });

    await pressButton('Allow access');
    await pressButton('Open settings');

    expect(permissions.openedSettings).toEqual(['app']);
  });

  it('starts the scan when the user returns from settings with the permission', async () => {
    const simulation = await openPermissionGate({ promptAnswer: 'denied' });
    await pressButton('Allow access');

    simulation.permissions.statuses.bluetooth = 'granted';
    await suspendApp(simulation, 1000);
    await advanceTime(SEARCH_MS);

    expect(getButton('GW-7F21')).toBeOnTheScreen();
  });

  it('links to the location settings when older Android has location services off', async () => {
    const { link, permissions } = await openPermissionGate({ bluetoothPermissionKind: 'location' });
    link.scanErrorCode = 'locationServicesOff';
    await pressButton('Allow access');
    await advanceTime(SEARCH_MS);

    await pressButton('Open settings');

    expect(getHeading('Turn on Location')).toBeOnTheScreen();
    expect(permissions.openedSettings).toEqual(['location']);
  });
});

describe('saved furniture without Bluetooth access', () => {
  function renderDeniedApp() {
    const simulation = createScenario('configured');
    simulation.permissions.statuses.bluetooth = 'denied';
    return renderApp(simulation);
  }

  it('stays listed as unavailable while the permission is denied', async () => {
    await renderDeniedApp();

    expect(withinCard('N1').getByText('Unavailable')).toBeOnTheScreen();
    expect(getButton('Corner Sofa, Forward')).toBeDisabled();
    expect(getButton('Open settings')).toBeOnTheScreen();
  });

  it('becomes available when the user returns with the permission', async () => {
    const simulation = await renderDeniedApp();

    simulation.permissions.statuses.bluetooth = 'granted';
    await suspendApp(simulation, 1000);
    await advanceTime(LAUNCH_MS);

    expect(getButton('Corner Sofa, Forward')).toBeEnabled();
  });

  it('becomes available when Bluetooth is turned on from the list', async () => {
    const simulation = await renderScenario('configured');
    await setBluetoothState(simulation, 'off');

    await pressButton('Turn on Bluetooth');
    await advanceTime(LAUNCH_MS);

    expect(getButton('Corner Sofa, Forward')).toBeEnabled();
  });
});
