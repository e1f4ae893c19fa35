import type { AppLifecycle, LifecycleState } from '@/services/app-lifecycle';
import { createEmitter } from '@/services/emitter';

export class FakeLifecycle implements AppLifecycle {
  private state: LifecycleState = 'active';
  readonly changes = createEmitter<LifecycleState>();
  readonly onChange = this.changes.subscribe;

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }
}
