import type { ZodType } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/services/storage';
import { createStore } from 'zustand';
import { parseJson } from '@/lib/parse-json';

export type StoredRecord<Value> = { key: string; schema: ZodType<Value> };

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type PersistedStore<State> = ReadonlyStore<State> & {
  /** Writes to storage, then updates the state. Returns `false` and changes nothing if the write fails. */
  save: (changes: Partial<State>) => boolean;
};

export class UnreadableRecordError extends Error {
  constructor(key: string, cause?: unknown) {
    super(`Stored record is unreadable: key=${key}`, { cause });
    this.name = 'UnreadableRecordError';
  }
}

function readText(storage: KeyValueStorage, key: string): string | null {
  try {
    return storage.getItem(key);
  }
  catch (error) {
    throw new UnreadableRecordError(key, error);
  }
}

/** Loads `record`, or starts from `defaultState` if it is absent. Throws `UnreadableRecordError` if it is invalid. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  { key, schema }: StoredRecord<State>,
  defaultState: State,
): PersistedStore<State> {
  const text = readText(storage, key);
  const initialState = text === null ? defaultState : parseJson(text, schema);
  if (initialState === null)
    throw new UnreadableRecordError(key);

  const { setState, ...store } = createStore<State>(() => initialState);
  return {
    ...store,
    save(changes) {
      const state = { ...store.getState(), ...changes };
      try {
        // Validation keeps a record that the next launch would reject out of storage.
        storage.setItem(key, JSON.stringify(schema.parse(state)));
      }
      catch {
        return false;
      }
      setState(state);
      return true;
    },
  };
}
