import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/ui/accessibility';
import { emitSpeechEvent, pressButton, pressTab, sayPhrase, setGatewayReachable, speakText, suspendApp } from '../support/actions';
import { pressAndroidBack } from '../support/back-button';
import { getButton, getHeading, queryButton, withinCard } from '../support/queries';
import { renderScenario } from '../support/render-app';
import { getMotionCommands } from '../support/start-controllers';
import { advanceTime } from '../support/time';

describe('microphone permission', () => {
  it('is explained at first use, before the system prompt', async () => {
    const { permissions, speech } = await renderScenario('configured');
    permissions.statuses.microphone = 'requestable';

    await pressButton('Voice command');
    expect(getHeading('Use your voice')).toBeOnTheScreen();
    expect(permissions.requestedNames).toEqual([]);
    await pressButton('Allow microphone');

    expect(permissions.requestedNames).toEqual(['microphone']);
    expect(speech.isListening()).toBe(true);
  });

  it('takes precedence over "No voice phrases yet" when it is denied', async () => {
    const { permissions } = await renderScenario('empty');
    permissions.statuses.microphone = 'denied';

    await pressButton('Voice command');

    expect(getHeading('Microphone access is off')).toBeOnTheScreen();
  });
});

describe('listening', () => {
  it('shows the speech language, the phrases and the text heard so far', async () => {
    const simulation = await renderScenario('configured');

    await pressButton('Voice command');
    await emitSpeechEvent(simulation, { type: 'result', transcript: 'open the', isFinal: false });

    expect(screen.getByText('Listening in English…')).toBeOnTheScreen();
    expect(screen.getByText('“open the”')).toBeOnTheScreen();
    // The phrases are hidden from screen readers, which would speak them into the microphone.
    expect(screen.getByText('“sit me up”', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('starts the run and closes about 0.6 s after the phrase ends', async () => {
    const simulation = await renderScenario('configured');
    await pressButton('Voice command');

    await emitSpeechEvent(simulation, { type: 'result', transcript: 'Close the sofa.', isFinal: false });
    await advanceTime(500);
    expect(getMotionCommands(simulation)).toEqual([]);
    await advanceTime(200);

    expect(getMotionCommands(simulation)).toEqual([{ op: 'run', node: 'N1', dir: 'back', sec: 10 }]);
    expect(queryButton('Cancel')).not.toBeOnTheScreen();
  });

  it('ends after 6 s of silence', async () => {
    const { speech } = await renderScenario('configured');
    await pressButton('Voice command');

    await advanceTime(5900);
    expect(speech.isListening()).toBe(true);
    await advanceTime(200);

    expect(speech.isListening()).toBe(false);
    expect(screen.getByText(/^Nothing was heard/)).toBeOnTheScreen();
  });

  it.each([
    ['Android back', () => pressAndroidBack()],
    ['leaving the app', simulation => suspendApp(simulation, 1000)],
  ])('is cancelled by %s', async (_cause, cancelListening) => {
    const simulation = await renderScenario('configured');
    await pressButton('Voice command');

    await cancelListening(simulation);

    expect(simulation.speech.isListening()).toBe(false);
    expect(getButton('Voice command')).toBeOnTheScreen();
  });

  it('shows the running card when it was started from Add Device', async () => {
    const simulation = await renderScenario('configured');
    await pressTab('Add Device');

    await sayPhrase(simulation, 'open the sofa');

    expect(withinCard('N1').getByRole('button', { name: 'Emergency stop' })).toBeOnTheScreen();
  });
});

describe('outcomes without motion', () => {
  it.each([
    ['network', /needs an internet connection/],
    ['unavailable', /speech service didn’t respond/],
  ])('names the cause of the recognition error "%s"', async (code, expectedCause) => {
    const simulation = await renderScenario('configured');
    await pressButton('Voice command');

    await emitSpeechEvent(simulation, { type: 'error', code });

    expect(getHeading('Phrase not recognized.')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('listens again on "Try again" after an unknown phrase', async () => {
    const simulation = await renderScenario('configured');
    await sayPhrase(simulation, 'open the door');
    expect(screen.getByText(/isn’t one of your phrases/)).toBeOnTheScreen();

    await pressButton('Try again');
    await speakText(simulation, 'open the sofa');

    expect(simulation.gateway.getMovingNodeIds()).toEqual(['N1']);
  });

  it('says so when the speech language makes two phrases equal', async () => {
    const simulation = await renderScenario('configured', {
      nodes: [{ forwardPhrase: 'sofa zwei' }, { forwardPhrase: 'sofa 2' }],
      settings: { speechLanguage: 'de' },
    });

    await sayPhrase(simulation, 'sofa zwei');

    expect(screen.getByText(/count as the same/)).toBeOnTheScreen();
    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('names the matched piece when it is offline', async () => {
    const simulation = await renderScenario('configured');
    simulation.gateway.setNodeOnline('N1', false);

    await sayPhrase(simulation, 'open the sofa');

    expect(getHeading('Corner Sofa is offline')).toBeOnTheScreen();
    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('reports an offline gateway, and does not run the phrase after the reconnect', async () => {
    const simulation = await renderScenario('configured');
    await setGatewayReachable(simulation, false);

    await sayPhrase(simulation, 'open the sofa');
    expect(getHeading('The gateway is offline')).toBeOnTheScreen();
    await setGatewayReachable(simulation, true);
    await advanceTime(1000);

    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('leads to Device Edit when no phrase is saved', async () => {
    await renderScenario('configured', { nodes: [{}] });
    await pressButton('Voice command');
    expect(getHeading('No voice phrases yet')).toBeOnTheScreen();

    await pressButton('Add a voice phrase');

    expect(screen.getByLabelText('Forward phrase')).toBeOnTheScreen();
  });

  it('leads to Add Device when no furniture is saved', async () => {
    await renderScenario('empty');
    await pressButton('Voice command');

    await pressButton('Add furniture');

    expect(screen.getByRole(TAB_ROLE, { name: 'Add Device' })).toBeSelected();
  });
});
