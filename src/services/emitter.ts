export type Unsubscribe = () => void;
export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

type Emitter<Value> = {
  emit: (value: Value) => void;
  subscribe: Subscribe<Value>;
  getListenerCount: () => number;
};

/** Listeners are called synchronously, in subscription order. */
export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}

export function combineCleanups(cleanups: Unsubscribe[]): Unsubscribe {
  return () => cleanups.forEach(cleanup => cleanup());
}
