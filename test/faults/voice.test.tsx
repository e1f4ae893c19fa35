import { screen } from '@testing-library/react-native';
import { emitSpeechEvent, enterText, openEditor, pressButton, pressControl, sayPhrase } from '../support/actions';
import { getHeading } from '../support/queries';
import { renderScenario } from '../support/render-app';
import { getMotionCommands } from '../support/start-controllers';
import { readStoredFurniture } from '../support/stored-records';
import { advanceTime } from '../support/time';

describe('voice faults', () => {
  it('refuses "stop" as a phrase, with the reason', async () => {
    const simulation = await renderScenario('configured');
    await openEditor('Guest Bed');

    await enterText('Forward phrase', 'stop');
    await pressButton('Save');

    expect(screen.getByText(/reserved for stopping/)).toBeOnTheScreen();
    expect(readStoredFurniture(simulation).nodes[2].forwardPhrase).toBeNull();
  });

  it('shows the transcript and moves nothing when the words of a phrase come in another order', async () => {
    const simulation = await renderScenario('configured');

    await sayPhrase(simulation, 'the sofa open');

    expect(getHeading('Phrase not recognized.')).toBeOnTheScreen();
    expect(screen.getByText('“the sofa open”')).toBeOnTheScreen();
    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('starts one run, after recognition ends, for an interim phrase whose final result is empty', async () => {
    const simulation = await renderScenario('configured', { nodes: [{ forwardPhrase: 'open' }] });
    await pressButton('Voice command');

    await emitSpeechEvent(simulation, { type: 'result', transcript: 'open', isFinal: false });
    await emitSpeechEvent(simulation, { type: 'result', transcript: '', isFinal: true });
    expect(getMotionCommands(simulation)).toEqual([]);
    await emitSpeechEvent(simulation, { type: 'end' });
    await advanceTime(3000);

    expect(getMotionCommands(simulation)).toEqual([{ op: 'run', node: 'N1', dir: 'fwd', sec: 10 }]);
  });

  it('moves nothing when a result arrives after Cancel', async () => {
    const simulation = await renderScenario('configured');
    await pressButton('Voice command');
    await emitSpeechEvent(simulation, { type: 'result', transcript: 'open the sofa', isFinal: false });

    await pressButton('Cancel');
    await emitSpeechEvent(simulation, { type: 'result', transcript: 'open the sofa', isFinal: true });
    await advanceTime(3000);

    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('names the cause and offers another speech language when the phone cannot recognize Albanian', async () => {
    const simulation = await renderScenario('configured', { settings: { speechLanguage: 'sq' } });
    await pressButton('Voice command');

    await emitSpeechEvent(simulation, { type: 'error', code: 'languageUnavailable' });
    expect(screen.getByText(/can’t recognize speech.*Shqip/)).toBeOnTheScreen();
    await pressButton('Change speech language');
    await pressControl('radio', 'Türkçe');
    await pressButton('Try again');

    expect(simulation.speech.lastOptions.locale).toBe('tr-TR');
  });
});
