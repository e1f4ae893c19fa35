import type { Role } from 'react-native';
import type { Simulation } from '../../dev/fakes/create-simulation';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { BluetoothState } from '@/services/bluetooth-adapter';
import type { SpeechEvent } from '@/services/speech-recognizer';
import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/ui/accessibility';
import { getButton } from './queries';
import { advanceTime, simulateEvent } from './time';

const SPEECH_POLL_INTERVAL_MS = 200;
/** Long enough for a command to reach the gateway, and for its notification to return. */
export const RESPONSE_MS = 100;

export async function pressButton(name: string | RegExp) {
  await simulateEvent(() => fireEvent.press(getButton(name)));
}

export async function pressControl(role: Role, name: string) {
  await simulateEvent(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: string, text: string) {
  await simulateEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pressDigits(digits: string) {
  for (const digit of digits)
    await pressButton(digit);
}

export async function enterPin(pin: string) {
  await pressDigits(pin);
  await pressButton('Confirm PIN');
}

export async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await enterPin('0000');
}

export function setAppState({ lifecycle }: Simulation, state: LifecycleState) {
  return simulateEvent(() => lifecycle.setState(state));
}

export function setGatewayReachable({ gateway }: Simulation, isReachable: boolean) {
  return simulateEvent(() => gateway.setReachable(isReachable));
}

export function setBluetoothState({ bluetooth }: Simulation, state: BluetoothState) {
  return simulateEvent(() => bluetooth.setState(state));
}

/** Leaves the app in the background for `durationMs`, and returns to it. */
export async function suspendApp(simulation: Simulation, durationMs: number) {
  await setAppState(simulation, 'background');
  await advanceTime(durationMs);
  await setAppState(simulation, 'active');
}

export function scrollDeviceList() {
  return simulateEvent(() => fireEvent.scroll(screen.getByTestId('device-list'), { nativeEvent: { contentOffset: { y: 40 } } }));
}

/** Opens Device Edit from the Device List. */
export async function openEditor(nickname: string) {
  await pressButton(nickname);
  await pressButton('Edit');
}

export function emitSpeechEvent({ speech }: Simulation, event: SpeechEvent) {
  return simulateEvent(() => speech.emit(event));
}

/** Speaks into the open overlay, and waits until listening has ended and a resulting command has arrived. */
export async function speakText({ speech }: Simulation, text: string) {
  await advanceTime(0);
  speech.speak(text);
  const sessionOptions = speech.lastOptions;
  // With spoken stop on, another session follows at once.
  while (speech.isListening() && speech.lastOptions === sessionOptions)
    await advanceTime(SPEECH_POLL_INTERVAL_MS);
  await advanceTime(RESPONSE_MS);
}

/** Taps the microphone button and speaks `phrase`. */
export async function sayPhrase(simulation: Simulation, phrase: string) {
  await pressButton('Voice command');
  await speakText(simulation, phrase);
}
