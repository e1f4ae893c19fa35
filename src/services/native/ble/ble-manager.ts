import type { Subscription } from 'react-native-ble-plx';
import { BleManager, State } from 'react-native-ble-plx';
import { TIMED_OUT, waitWithTimeout } from '../promises';

const INITIAL_STATE_TIMEOUT_MS = 2000;

/** The constructor returns the library's singleton. Its first call opens the iOS permission prompt, so it is never eager. */
export function getBleManager(): BleManager {
  return new BleManager();
}

/** iOS reports `Unknown` for a moment after the manager is created, and fails every operation meanwhile. */
export async function waitForKnownState(): Promise<State> {
  let subscription: Subscription | undefined;
  const knownState = new Promise<State>((resolve) => {
    subscription = getBleManager().onStateChange((state) => {
      if (state !== State.Unknown) {
        resolve(state);
      }
    }, true);
  });
  const result = await waitWithTimeout(knownState, INITIAL_STATE_TIMEOUT_MS);
  subscription?.remove();
  return result === TIMED_OUT ? State.Unknown : result;
}
