import type { Subscribe } from './emitter';

/** `inactive` is iOS's state of that name, and the loss of window focus on Android. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  getState: () => LifecycleState;
  onChange: Subscribe<LifecycleState>;
};
