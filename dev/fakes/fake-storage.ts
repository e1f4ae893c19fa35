import type { KeyValueStorage, SecureStorage } from '@/services/storage';

export class FakeStorage implements KeyValueStorage {
  items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  onWrite: (() => void) | null = null;

  getItem(key: string): string | null {
    if (this.failsReads)
      throw new Error(`Storage read failed: key=${key}`);
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    this.applyWrite(key, () => this.items.set(key, value));
  }

  removeItem(key: string): void {
    this.applyWrite(key, () => this.items.delete(key));
  }

  private applyWrite(key: string, write: () => void): void {
    if (this.failsWrites)
      throw new Error(`Storage write failed: key=${key}`);
    write();
    this.onWrite?.();
  }
}

export function createAsyncStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}
