import type { Services } from '@/services/services';
import type { SecureStorage } from '@/services/storage';
import { parseJson } from '@/lib/parse-json';
import { deletionQueueRecord, furnitureRecord, pinRecord, runsRecord, settingsRecord } from './records';

export async function removePinRecord(secureStorage: SecureStorage): Promise<void> {
  // A failure is ignored: without the `pinEnabled` setting, a leftover record is never read.
  await secureStorage.removeItem(pinRecord.key).catch(() => undefined);
}

/** Erases the stored data when it is unreadable and no store exists. Readable deletion requests stay queued. */
export function eraseRecords({ storage, secureStorage }: Services): void {
  // The settings go last, so that a failure cannot leave the furniture without its PIN lock.
  [furnitureRecord, runsRecord, settingsRecord].forEach(record => storage.removeItem(record.key));
  if (!parseJson(storage.getItem(deletionQueueRecord.key) ?? '', deletionQueueRecord.schema))
    storage.removeItem(deletionQueueRecord.key);
  void removePinRecord(secureStorage);
}
