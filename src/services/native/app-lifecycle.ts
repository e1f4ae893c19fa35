import type { AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '@/services/app-lifecycle';
import { AppState, Platform } from 'react-native';
import { createEmitter } from '@/services/emitter';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  const changes = createEmitter<LifecycleState>();
  let state = toLifecycleState(AppState.currentState);

  function setState(nextState: LifecycleState): void {
    if (nextState !== state) {
      state = nextState;
      changes.emit(state);
    }
  }

  function handleFocusChange(hasFocus: boolean): void {
    // Android does not order focus events relative to pause and resume.
    if (state !== 'background') {
      setState(hasFocus ? 'active' : 'inactive');
    }
  }

  AppState.addEventListener('change', status => setState(toLifecycleState(status)));
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => handleFocusChange(false));
    AppState.addEventListener('focus', () => handleFocusChange(true));
  }

  return { getState: () => state, onChange: changes.subscribe };
}
