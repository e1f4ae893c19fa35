import { setImmediate } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

/** React renders only when an `act` call ends, so time advances in steps of this length. */
const RENDER_INTERVAL_MS = 100;
/** No test asserts on an animation, and 60 frames per second would dominate the run time. */
const ANIMATION_FRAME_MS = 250;

export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'] });
  globalThis.requestAnimationFrame = callback => setTimeout(() => callback(performance.now()), ANIMATION_FRAME_MS);
}

/** Like `jest.advanceTimersByTimeAsync`, which is slower because it waits for a real millisecond after each timer. */
async function runTimers(durationMs: number) {
  const endTimeMs = performance.now() + durationMs;
  setTimeout(() => undefined, durationMs);
  do {
    jest.advanceTimersToNextTimer();
    await setImmediate();
  } while (performance.now() < endTimeMs);
}

export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, RENDER_INTERVAL_MS);
    await act(() => runTimers(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Runs `emitEvent`, such as a tap or a dropped link, and renders its result. No time passes. */
export async function simulateEvent(emitEvent: () => unknown) {
  await act(async () => void emitEvent());
}
