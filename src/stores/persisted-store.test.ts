import { z } from 'zod';
import { FakeStorage } from '../../dev/fakes/fake-storage';
import { createPersistedStore, UnreadableRecordError } from './persisted-store';

const record = { key: 'counter', schema: z.object({ version: z.literal(1), count: z.int() }) };
const openStore = storage => createPersistedStore(storage, record, { version: 1, count: 0 });

it('starts from the default state, without a write, if the record is absent', () => {
  const storage = new FakeStorage();

  expect(openStore(storage).getState()).toEqual({ version: 1, count: 0 });
  expect(storage.items.size).toBe(0);
});

it('loads what an earlier instance saved', () => {
  const storage = new FakeStorage();

  openStore(storage).save({ count: 3 });

  expect(openStore(storage).getState()).toEqual({ version: 1, count: 3 });
});

it.each([
  ['truncated JSON', '{"version":1,"cou'],
  ['an invalid field', '{"version":1,"count":"3"}'],
  ['a newer format version', '{"version":2,"count":3}'],
])('throws for %s and leaves the record in storage', (_, text) => {
  const storage = new FakeStorage();
  storage.setItem(record.key, text);

  expect(() => openStore(storage)).toThrow(UnreadableRecordError);
  expect(storage.getItem(record.key)).toBe(text);
});

it('throws if the storage cannot be read', () => {
  const storage = new FakeStorage();
  storage.failsReads = true;

  expect(() => openStore(storage)).toThrow(UnreadableRecordError);
});

it('keeps its state if the write fails', () => {
  const storage = new FakeStorage();
  const store = openStore(storage);
  storage.failsWrites = true;

  expect(store.save({ count: 3 })).toBe(false);
  expect(store.getState().count).toBe(0);
});

it('does not write a state that the next launch would reject', () => {
  const storage = new FakeStorage();

  expect(openStore(storage).save({ count: 0.5 })).toBe(false);
  expect(storage.items.size).toBe(0);
});
