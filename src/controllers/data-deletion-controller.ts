import type { ControllerContext } from './controller-context';
import type { FurnitureController } from './furniture-controller';
import type { LockController } from './lock-controller';
import { createDefaultSettings } from '@/stores/records';

export type DataDeletionController = {
  /** Sends the queued deletion requests. Resolves with `true` if none remains. */
  sendQueuedRequests: () => Promise<boolean>;
  /** Returns `false` if a write failed. */
  resetLocalData: () => boolean;
  /** Resets all local data at once, then sends the deletion request and reports its outcome in a toast. */
  deleteData: () => Promise<void>;
};

export function createDataDeletionController(
  { services: { crypto, monitor }, stores }: ControllerContext,
  furniture: FurnitureController,
  lock: LockController,
): DataDeletionController {
  const getQueuedIds = (): string[] => stores.deletionQueue.getState().installIds;

  async function sendRequest(installId: string): Promise<void> {
    await monitor.requestDeletion(installId);
    // A failed save only repeats the request at the next launch.
    stores.deletionQueue.save({ installIds: getQueuedIds().filter(id => id !== installId) });
  }

  async function sendQueuedRequests(): Promise<boolean> {
    // A rejected request stays queued for the next launch.
    if (monitor.isConfigured)
      await Promise.allSettled(getQueuedIds().map(sendRequest));
    return getQueuedIds().length === 0;
  }

  function queueRequest(): boolean {
    const installIds = [...new Set([...getQueuedIds(), stores.settings.getState().installId])];
    return !monitor.isConfigured || stores.deletionQueue.save({ installIds });
  }

  /** The furniture goes first, so that a failed write cannot leave it without its PIN lock. */
  function resetLocalData(): boolean {
    return furniture.forgetGateway()
      && stores.runs.save({ runs: [] })
      && lock.disablePin()
      && stores.settings.save(createDefaultSettings(crypto.createUuid()));
  }

  async function deleteData(): Promise<void> {
    if (!stores.toast.reportSave(queueRequest() && resetLocalData()))
      return;
    if (monitor.isConfigured)
      stores.toast.show(await sendQueuedRequests() ? 'deletionSent' : 'deletionQueued');
    else
      stores.toast.show('deletionLocalOnly');
  }

  return { sendQueuedRequests, resetLocalData, deleteData };
}
