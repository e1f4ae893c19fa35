import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { TAB_ROLE } from '@/components/ui/accessibility';
import { TEST_PIN } from '../../dev/scenarios';
import { enterPin, enterText, enterWrongPins, openEditor, pressButton, pressControl, pressDigits, pressTab, setAppState, suspendApp } from '../support/actions';
import { pressAndroidBack } from '../support/back-button';
import { getButton, getHeading, queryButton } from '../support/queries';
import { mountApp, renderApp, renderScenario, restartApp } from '../support/render-app';
import { createScenario } from '../support/start-controllers';
import { readStoredSettings, readStoredText } from '../support/stored-records';
import { advanceTime } from '../support/time';

async function renderUnlockedApp() {
  const simulation = await renderScenario('locked');
  await enterPin(TEST_PIN);
  return simulation;
}

/** Locks the app above Device Edit, which holds the unsaved nickname "Day Bed". */
async function renderLockedForm() {
  const simulation = await renderUnlockedApp();
  await openEditor('Guest Bed');
  await enterText('Nickname', 'Day Bed');
  await suspendApp(simulation, 60_000);
}

async function togglePinLock() {
  await pressTab('Settings');
  await pressControl('switch', 'PIN lock');
}

describe('lock screen', () => {
  it('is the first frame of a cold start, with no content rendered behind it', async () => {
    await mountApp(createScenario('locked'));

    expect(getHeading('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText('Corner Sofa', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('reports a wrong PIN and stays locked', async () => {
    const { phone } = await renderScenario('locked');

    await enterWrongPins(1);

    expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
    expect(phone.hapticEffects).toEqual(['wrongPin']);
  });

  it('continues a lockout through a restart', async () => {
    const simulation = await renderScenario('locked');
    await enterWrongPins(5);
    await advanceTime(9000);

    await restartApp(simulation);

    expect(screen.getByText('Too many tries. Try again in 20 s.')).toBeOnTheScreen();
    expect(getButton('1')).toBeDisabled();
  });

  it('explains reinstalling under "Forgot your PIN?"', async () => {
    await renderScenario('locked');

    await pressButton('Forgot your PIN?');

    expect(screen.getByText(/Uninstall Divan/)).toBeOnTheScreen();
  });
});

describe('relocking', () => {
  it('stays unlocked after 59 s in the background', async () => {
    const simulation = await renderUnlockedApp();

    await suspendApp(simulation, 59_000);

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'] as const)('hides the content in the %s state', async (state) => {
    const simulation = await renderUnlockedApp();

    await setAppState(simulation, state);

    expect(screen.queryByText('Corner Sofa')).not.toBeOnTheScreen();
  });

  it('locks after 60 s above an open sheet, with nothing behind it reachable', async () => {
    const simulation = await renderUnlockedApp();
    await pressTab('Settings');
    await pressButton('Forget gateway');

    await suspendApp(simulation, 60_000);

    expect(screen.getByRole('heading')).toHaveTextContent('Enter your PIN');
    expect(queryButton('Forget')).not.toBeOnTheScreen();
    expect(screen.queryAllByRole(TAB_ROLE, { name: /Devices|Settings/ })).toHaveLength(0);
  });

  it('exits on Android back, instead of leaving the hidden form', async () => {
    await renderLockedForm();

    await pressAndroidBack();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  it('keeps the input of the hidden form through Android back', async () => {
    await renderLockedForm();

    await pressAndroidBack();
    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Day Bed');
  });
});

describe('lock settings', () => {
  it('turns the lock on with a PIN that is entered twice', async () => {
    const simulation = await renderScenario('empty');
    await togglePinLock();

    await enterPin('975310');
    await enterPin('975310');
    await restartApp(simulation);
    await enterPin('975310');

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  it('does not store the PIN itself', async () => {
    const simulation = await renderScenario('empty');
    await togglePinLock();

    await enterPin('975310');
    await enterPin('975310');

    expect(readStoredText(simulation)).toContain('pinHash');
    expect(readStoredText(simulation)).not.toMatch(/\b975310\b/);
  });

  it('accepts 4 to 6 digits', async () => {
    await renderScenario('empty');
    await togglePinLock();

    await pressDigits('123');
    expect(getButton('Confirm PIN')).toBeDisabled();
    await pressDigits('4567');

    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  it('starts again when the two entries differ', async () => {
    const { secureStorage } = await renderScenario('empty');
    await togglePinLock();

    await enterPin('1111');
    await enterPin('2222');

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(secureStorage.items.size).toBe(0);
  });

  it('changes the PIN after the current one is entered', async () => {
    const simulation = await renderUnlockedApp();
    await pressTab('Settings');
    await pressButton('Change PIN');

    await enterPin(TEST_PIN);
    await enterPin('5678');
    await enterPin('5678');

    await restartApp(simulation);
    await enterPin(TEST_PIN);
    expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
    await enterPin('5678');
    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  it('turns the lock off only with the current PIN', async () => {
    const simulation = await renderUnlockedApp();
    await togglePinLock();

    await enterWrongPins(1);
    expect(readStoredSettings(simulation).pinEnabled).toBe(true);
    await enterPin(TEST_PIN);

    expect(screen.getByRole('switch', { name: 'PIN lock' })).not.toBeChecked();
    expect(simulation.secureStorage.items.size).toBe(0);
  });

  it('shares its attempt counter with the lock screen', async () => {
    const simulation = await renderUnlockedApp();
    await togglePinLock();
    await enterWrongPins(1);

    await restartApp(simulation);
    await enterWrongPins(4);

    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();
  });
});

describe('unreadable PIN record', () => {
  it('keeps the app locked, and asks for the PIN once Retry can read it', async () => {
    const simulation = createScenario('locked');
    simulation.secureStorage.failsReads = true;
    await renderApp(simulation);
    expect(getHeading('Can’t check your PIN')).toBeOnTheScreen();

    simulation.secureStorage.failsReads = false;
    await pressButton('Retry');

    expect(getHeading('Enter your PIN')).toBeOnTheScreen();
  });

  it('erases the furniture and opens the wizard on Reset', async () => {
    const simulation = createScenario('locked');
    simulation.secureStorage.items.clear();
    await renderApp(simulation);

    await pressButton('Reset Divan');
    await pressButton('Erase and reset');

    expect(getHeading('Welcome to Divan')).toBeOnTheScreen();
    expect(readStoredText(simulation)).not.toContain('Corner Sofa');
  });
});
