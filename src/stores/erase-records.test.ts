import { createScenario } from '../../test/support/start-controllers';
import { eraseRecords } from './erase-records';
import { deletionQueueRecord } from './records';

it('erases both storages, including an unreadable deletion queue', () => {
  const { services, storage, secureStorage } = createScenario('locked');
  storage.setItem(deletionQueueRecord.key, '{');

  eraseRecords(services);

  expect([...storage.items, ...secureStorage.items]).toEqual([]);
});

it('keeps a readable deletion queue', () => {
  const { services, storage } = createScenario();
  storage.setItem(deletionQueueRecord.key, JSON.stringify({ version: 1, installIds: [services.crypto.createUuid()] }));

  eraseRecords(services);

  expect([...storage.items.keys()]).toEqual([deletionQueueRecord.key]);
});
