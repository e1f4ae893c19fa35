import type { MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@/services/storage';
import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStorage(): KeyValueStorage {
  let instance: MMKV | undefined;

  // Opened on first use, so that a failure reaches a caller that can report it and retry.
  function getInstance(): MMKV {
    instance ??= createMMKV();
    return instance;
  }

  return {
    getItem: key => getInstance().getString(key) ?? null,
    setItem: (key, value) => getInstance().set(key, value),
    removeItem: key => void getInstance().remove(key),
  };
}
