import type { AppStateStatus } from 'react-native';
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';
import { setPlatform } from '../../../test/library-mocks/platform';
import { createAppLifecycle } from './app-lifecycle';

function createLifecycle(initialStatus: AppStateStatus = 'active') {
  const appStateEvents = new EventEmitter();
  AppState.currentState = initialStatus;
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    appStateEvents.on(eventName, listener);
    return { remove: () => appStateEvents.off(eventName, listener) };
  });

  const lifecycle = createAppLifecycle();
  const states: string[] = [];
  lifecycle.onChange(state => states.push(state));
  return { appStateEvents, lifecycle, states };
}

it.each([['active', 'active'], ['background', 'background'], ['unknown', 'inactive']] as const)(
  'reports the initial status %s as %s',
  (status, expectedState) => {
    expect(createLifecycle(status).lifecycle.getState()).toBe(expectedState);
  },
);

it('updates getState before it calls listeners', () => {
  const { appStateEvents, lifecycle } = createLifecycle();
  const listener = jest.fn(lifecycle.getState);
  lifecycle.onChange(listener);

  appStateEvents.emit('change', 'background');

  expect(listener).toHaveReturnedWith('background');
});

it('emits each iOS state synchronously', () => {
  setPlatform('ios');
  const { appStateEvents, states } = createLifecycle();

  appStateEvents.emit('change', 'inactive');
  appStateEvents.emit('change', 'background');
  appStateEvents.emit('change', 'active');

  expect(states).toEqual(['inactive', 'background', 'active']);
});

describe('on android', () => {
  beforeEach(() => setPlatform('android'));

  it('is inactive between blur and focus', () => {
    const { appStateEvents, states } = createLifecycle();

    appStateEvents.emit('blur');
    appStateEvents.emit('focus');

    expect(states).toEqual(['inactive', 'active']);
  });

  it.each(['blur', 'focus'])('stays in the background on %s', (eventName) => {
    const { appStateEvents, lifecycle } = createLifecycle('background');

    appStateEvents.emit(eventName);

    expect(lifecycle.getState()).toBe('background');
  });

  it('emits active once for a resume and its focus event', () => {
    const { appStateEvents, states } = createLifecycle('background');

    appStateEvents.emit('change', 'active');
    appStateEvents.emit('focus');

    expect(states).toEqual(['active']);
  });
});
