import { BackHandler } from 'react-native';
import { simulateEvent } from './time';

const handlers = new Set<() => unknown>();

/** Jest loads the iOS `BackHandler`, which ignores its listeners. This records them. */
export function installBackButton() {
  handlers.clear();
  jest.spyOn(BackHandler, 'exitApp');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => void handlers.delete(handler) };
  });
}

/** As on Android, the newest handler is called first, and the app exits if none handles the press. */
export function pressAndroidBack() {
  return simulateEvent(() => {
    if (![...handlers].reverse().some(handler => handler()))
      BackHandler.exitApp();
  });
}
