import { screen } from '@testing-library/react-native';
import { emitSpeechEvent, pressControl, pressTab, RESPONSE_MS, sayPhrase, speakText } from '../support/actions';
import { withinCard } from '../support/queries';
import { renderRunningApp, renderScenario } from '../support/render-app';
import { getMotionCommands } from '../support/start-controllers';
import { advanceTime } from '../support/time';

describe('spoken stop', () => {
  const SPOKEN_STOP_HINT = 'Listening. Say “stop” to stop it.';

  it('is off by default, so the microphone is closed during a run', async () => {
    const { speech } = await renderRunningApp();

    expect(speech.isListening()).toBe(false);
    expect(screen.queryByText(SPOKEN_STOP_HINT)).not.toBeOnTheScreen();
  });

  it('stops the motor once it is turned on in Settings', async () => {
    const simulation = await renderScenario('configured');
    await pressTab('Settings');
    await pressControl('switch', 'Spoken stop');
    await pressTab('Devices');
    await sayPhrase(simulation, 'open the sofa');
    expect(withinCard('N1').getByText(SPOKEN_STOP_HINT)).toBeOnTheScreen();

    await emitSpeechEvent(simulation, { type: 'result', transcript: 'please stop', isFinal: false });
    await advanceTime(RESPONSE_MS);

    expect(simulation.gateway.getMovingNodeIds()).toEqual([]);
  });

  it('starts nothing for a saved phrase that is heard during a run', async () => {
    const simulation = await renderRunningApp({ settings: { spokenStopEnabled: true } });

    await speakText(simulation, 'time to read');

    expect(getMotionCommands(simulation)).toMatchObject([{ op: 'run', node: 'N1' }]);
  });

  it('is no longer mentioned on the card after recognition fails', async () => {
    const simulation = await renderRunningApp({ settings: { spokenStopEnabled: true } });

    await emitSpeechEvent(simulation, { type: 'error', code: 'network' });

    expect(screen.queryByText(SPOKEN_STOP_HINT)).not.toBeOnTheScreen();
  });
});
