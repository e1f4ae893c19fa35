import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/ui/accessibility';
import { TEST_PIN } from '../../dev/scenarios';
import { enterPin, enterText, pressButton, pressControl, pressTab, RESPONSE_MS, sayPhrase, setGatewayReachable } from '../support/actions';
import { getButton, getHeading, getLayoutDirection } from '../support/queries';
import { closeApp, mountApp, renderApp, renderScenario, restartApp } from '../support/render-app';
import { createScenario } from '../support/start-controllers';
import { readStoredFurniture, readStoredSettings, readStoredText } from '../support/stored-records';
import { advanceTime } from '../support/time';

async function renderSettings(simulation = createScenario('configured')) {
  await renderApp(simulation);
  await pressTab('Settings');
  return simulation;
}

async function requestDeletion() {
  await pressButton('Request data deletion');
  await pressButton('Delete my data');
}

describe('language', () => {
  it('lists nine languages under their own names', async () => {
    await renderSettings();

    await pressButton('Language');

    for (const name of ['Türkçe', 'English', 'Deutsch', 'Français', 'Русский', 'العربية', 'Български', 'Español', 'Shqip'])
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('switches without a restart', async () => {
    await renderSettings();

    await pressButton('Language');
    await pressControl('radio', 'Deutsch');

    expect(getHeading('Einstellungen')).toBeOnTheScreen();
  });

  it('persists through a restart', async () => {
    const simulation = await renderSettings();
    await pressButton('Language');
    await pressControl('radio', 'Deutsch');

    await restartApp(simulation);

    expect(screen.getByRole(TAB_ROLE, { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it.each([
    ['the first supported device language', ['ja', 'tr'], 'Ayarlar'],
    ['English if no device language is supported', ['ja'], 'Settings'],
  ])('defaults to %s', async (_language, languageCodes, expectedTabName) => {
    const simulation = createScenario('empty');
    simulation.phone.languageCodes = languageCodes;

    await mountApp(simulation);

    expect(screen.getByRole(TAB_ROLE, { name: expectedTabName })).toBeOnTheScreen();
  });

  it('keeps the PIN keys left-to-right in Arabic', async () => {
    await renderScenario('locked', { settings: { language: 'ar' } });

    expect(getLayoutDirection(screen.getByRole('heading'))).toBe('rtl');
    expect(getLayoutDirection(getButton('1'))).toBe('ltr');
  });

  it('listens in the chosen speech language, without changing the app language', async () => {
    const { speech } = await renderSettings();
    await pressButton('Speech language');
    await pressControl('radio', 'Français');

    await pressTab('Devices');
    await pressButton('Voice command');

    expect(speech.lastOptions.locale).toBe('fr-FR');
  });
});

describe('gateway', () => {
  it('shows its ID, its current firmware and when it was last seen', async () => {
    const simulation = createScenario('configured');
    simulation.gateway.firmware = '2.0';
    jest.setSystemTime(new Date(2027, 2, 15, 12));
    await renderSettings(simulation);
    await setGatewayReachable(simulation, false);

    await pressButton('Living room');

    expect(screen.getByText('GW-7F21')).toBeOnTheScreen();
    expect(screen.getByText('2.0')).toBeOnTheScreen();
    expect(screen.getByText(/^Mar 15, 2027/)).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    const simulation = await renderSettings();
    await pressButton('Living room');

    await enterText('Gateway nickname', 'Lounge');
    await pressButton('Save');

    expect(getButton('Lounge')).toBeOnTheScreen();
    expect(readStoredFurniture(simulation).gateway.nickname).toBe('Lounge');
  });

  it('keeps the typed nickname when renaming fails', async () => {
    const { storage } = await renderSettings();
    await pressButton('Living room');
    storage.failsWrites = true;

    await enterText('Gateway nickname', 'Lounge');
    await pressButton('Save');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gateway nickname')).toHaveDisplayValue('Lounge');
  });

  it('keeps a typed nickname when closing its sheet is not confirmed', async () => {
    await renderSettings();
    await pressButton('Living room');
    await enterText('Gateway nickname', 'Lounge');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Gateway nickname')).toHaveDisplayValue('Lounge');
  });

  it('is forgotten with its nodes and its connection, and the wizard opens', async () => {
    const simulation = await renderSettings();

    await pressButton('Forget gateway');
    await pressButton('Forget');
    await advanceTime(RESPONSE_MS);

    expect(getHeading('Welcome to Divan')).toBeOnTheScreen();
    expect(readStoredFurniture(simulation)).toMatchObject({ gateway: null, nodes: [] });
    expect(simulation.gateway.client).toBeNull();
  });
});

describe('usage analytics', () => {
  it('sends only the install ID and an event name, once it is turned on', async () => {
    const simulation = await renderSettings();
    const { installId } = readStoredSettings(simulation);

    await pressControl('switch', 'Usage analytics');
    await pressTab('Devices');
    await sayPhrase(simulation, 'open the sofa');

    expect(simulation.monitor.calls).toEqual([{ method: 'track', event: { installId, name: 'run_started' } }]);
  });
});

describe('data deletion', () => {
  it('leaves no nickname, phrase, gateway ID or PIN record in either store', async () => {
    const simulation = await renderScenario('locked');
    await enterPin(TEST_PIN);
    await pressTab('Settings');

    await requestDeletion();
    await closeApp();

    expect(readStoredText(simulation)).not.toMatch(/Living room|sofa|Reading Chair|Guest Bed|time to read|sit me up|7F:?21/i);
    expect(simulation.secureStorage.items.size).toBe(0);
  });

  it('opens the wizard without waiting for a slow service', async () => {
    const { monitor } = await renderSettings();
    monitor.responseDelayMs = 60_000;

    await requestDeletion();

    expect(getHeading('Welcome to Divan')).toBeOnTheScreen();
  });

  it.each([
    ['sent', {}, /request to delete usage data was sent/],
    ['queued', { acceptsDeletion: false }, /is queued and will be sent at the next launch/],
    ['not configured', { isConfigured: false }, /nothing else to delete/],
  ])('reports the outcome "%s" in a toast', async (_outcome, monitorOverrides, expectedText) => {
    const { monitor } = await renderSettings();
    Object.assign(monitor, monitorOverrides);

    await requestDeletion();
    await advanceTime(monitor.responseDelayMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('repeats a refused request at each launch until it is accepted', async () => {
    const simulation = await renderSettings();
    const expectedCall = { method: 'requestDeletion', installId: readStoredSettings(simulation).installId };
    simulation.monitor.acceptsDeletion = false;
    await requestDeletion();
    await closeApp();

    simulation.monitor.acceptsDeletion = true;
    await renderApp(simulation);
    await restartApp(simulation);

    expect(simulation.monitor.calls).toEqual([expectedCall, expectedCall]);
  });
});
