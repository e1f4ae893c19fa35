import { screen } from '@testing-library/react-native';
import { emitSpeechEvent, enterText, openEditor, pressButton, pressControl, speakText } from '../support/actions';
import { pressAndroidBack } from '../support/back-button';
import { getButton, getHeading, queryButton, withinCard } from '../support/queries';
import { renderScenario } from '../support/render-app';
import { getMotionCommands } from '../support/start-controllers';
import { readStoredFurniture } from '../support/stored-records';

/** Opens Device Edit for `N3` "Guest Bed", which has no phrase. */
async function renderEditor() {
  const simulation = await renderScenario('configured');
  await openEditor('Guest Bed');
  return simulation;
}

function readEditedNode(simulation) {
  return readStoredFurniture(simulation).nodes.find(node => node.id === 'N3');
}

describe('saving', () => {
  it('stores every field, with the texts trimmed', async () => {
    const simulation = await renderEditor();

    await enterText('Nickname', ' Day Bed ');
    await enterText('Forward phrase', ' good morning ');
    await enterText('Backward phrase', '  ');
    await pressControl('radio', 'Sofa');
    await pressButton('One second more');
    await pressButton('Save');

    expect(readEditedNode(simulation)).toMatchObject({
      nickname: 'Day Bed',
      forwardPhrase: 'good morning',
      backwardPhrase: null,
      furnitureType: 'sofa',
      voiceRunSeconds: 11,
    });
  });

  it('keeps the input through a failed save, so that a second try succeeds', async () => {
    const { storage } = await renderEditor();
    await enterText('Nickname', 'Day Bed');

    storage.failsWrites = true;
    await pressButton('Save');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    storage.failsWrites = false;
    await pressButton('Save');
    await pressButton('Back');

    expect(withinCard('N3').getByText('Day Bed')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['an empty nickname', 'Nickname', ' ', 'Enter a nickname.'],
    ['an over-long nickname', 'Nickname', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['an over-long phrase', 'Forward phrase', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['a phrase without words', 'Backward phrase', '?!', 'Use words that you can say out loud.'],
  ])('blocks saving %s, with a message', async (_input, label, text, expectedMessage) => {
    await renderEditor();

    await enterText(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('names the piece and direction of a duplicate phrase while typing', async () => {
    await renderEditor();

    await enterText('Forward phrase', 'Sit me up!');

    expect(screen.getByText('Phrase already used')).toBeOnTheScreen();
    expect(screen.getByText('Reading Chair, backward')).toBeOnTheScreen();
  });

  it('refuses one phrase for both directions of a node', async () => {
    await renderEditor();

    await enterText('Backward phrase', 'good night');
    await enterText('Forward phrase', 'Good night');

    expect(screen.getByText('Phrase already used')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it.each([[1, 'One second less'], [60, 'One second more']])('keeps a run time of %i s on "%s"', async (seconds, buttonName) => {
    await renderScenario('configured', { nodes: [{ voiceRunSeconds: seconds }] });
    await openEditor('Seat 1');

    await pressButton(buttonName);

    expect(screen.getByRole('adjustable', { name: 'Voice run time' })).toHaveAccessibilityValue({ now: seconds });
  });
});

describe('dictation', () => {
  it('fills the field and moves nothing, even for a saved phrase', async () => {
    const simulation = await renderEditor();

    await pressButton('Dictate words for backward');
    await speakText(simulation, 'open the sofa');

    expect(screen.getByLabelText('Backward phrase')).toHaveDisplayValue('open the sofa');
    expect(getMotionCommands(simulation)).toEqual([]);
  });

  it('still moves nothing after "Try again"', async () => {
    const simulation = await renderEditor();
    await pressButton('Dictate words for forward');
    await emitSpeechEvent(simulation, { type: 'error', code: 'nothingHeard' });

    await pressButton('Try again');
    await speakText(simulation, 'open the sofa');

    expect(screen.getByLabelText('Forward phrase')).toHaveDisplayValue('open the sofa');
    expect(getMotionCommands(simulation)).toEqual([]);
  });
});

describe('leaving', () => {
  it('does not ask when nothing has changed', async () => {
    await renderEditor();

    await pressButton('Back');

    expect(getHeading('Guest Bed')).toBeOnTheScreen();
  });

  it('asks on Android back, and keeps the input on "Keep editing"', async () => {
    await renderEditor();
    await enterText('Nickname', 'Day Bed');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Day Bed');
  });

  it('drops the changes on "Discard"', async () => {
    const simulation = await renderEditor();
    await enterText('Nickname', 'Day Bed');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('Guest Bed')).toBeOnTheScreen();
    expect(readEditedNode(simulation).nickname).toBe('Guest Bed');
  });
});

describe('deleting', () => {
  it('keeps the node when the confirmation is cancelled', async () => {
    const simulation = await renderEditor();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(readEditedNode(simulation)).toBeDefined();
  });

  it('removes the node and returns to the list, also with unsaved changes', async () => {
    const simulation = await renderEditor();
    await enterText('Nickname', 'Day Bed');

    await pressButton('Delete');
    await pressButton('Delete furniture');

    expect(getHeading('Devices')).toBeOnTheScreen();
    expect(queryButton('Guest Bed')).not.toBeOnTheScreen();
    expect(readEditedNode(simulation)).toBeUndefined();
  });
});

describe('user text', () => {
  it.each(['{{count}} {{nickname}} {{text}}', '$t(common.save) $&', '<b>Tom & "Jo"</b>'])('renders %s literally', async (text) => {
    await renderScenario('configured', { nodes: [{ nickname: text, forwardPhrase: text }] });
    expect(withinCard('N1').getByText(`Online · “${text}”`)).toBeOnTheScreen();

    await openEditor(text);
    await pressButton('Delete');

    expect(getHeading(`Delete ${text}?`)).toBeOnTheScreen();
  });
});
