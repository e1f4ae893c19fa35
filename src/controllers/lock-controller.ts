import type { ControllerContext } from './controller-context';
import type { Timer } from '@/lib/time';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { Unsubscribe } from '@/services/emitter';
import type { PinRecord } from '@/stores/records';
import { parseJson } from '@/lib/parse-json';
import { createDeadline, getRemainingMs } from '@/lib/time';
import { removePinRecord } from '@/stores/erase-records';
import { FORMAT_VERSION, pinRecord } from '@/stores/records';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;
const BACKGROUND_LOCK_DELAY_MS = 60_000;

/** `blocked`: the PIN was not checked, because of a lockout, a running check or an unreadable record. */
type PinResult = 'correct' | 'wrong' | 'blocked';

export type LockController = {
  start: () => Unsubscribe;
  loadRecord: () => Promise<void>;
  /** Serves every PIN prompt, so that all share one attempt counter. A correct PIN unlocks the app. */
  verifyPin: (pin: string) => Promise<PinResult>;
  /** Resolves with `false` if the PIN could not be stored. */
  savePin: (pin: string) => Promise<boolean>;
  /** Returns `false` if the setting could not be stored. */
  disablePin: () => boolean;
  handleLifecycleChange: (state: LifecycleState) => void;
};

export function createLockController({ services: { crypto, secureStorage }, stores }: ControllerContext): LockController {
  let record: PinRecord | null = null;
  let isVerifying = false;
  let lockoutTimer: Timer | undefined;
  let backgroundEnteredAt: number | null = null;

  const hashPin = (pin: string, salt: string): Promise<string> => crypto.hashText(`${salt}:${pin}`);

  async function updateRecord(changes: Partial<PinRecord>): Promise<void> {
    if (!record)
      return;
    record = { ...record, ...changes };
    // If the write fails, the record in memory still enforces the attempt limit until the app is closed.
    await secureStorage.setItem(pinRecord.key, JSON.stringify(record)).catch(() => undefined);
  }

  function clearLockout(): void {
    clearTimeout(lockoutTimer);
    stores.lock.setState({ lockoutDeadline: null });
  }

  async function startLockout(durationMs: number): Promise<void> {
    const lockedUntil = new Date(Date.now() + durationMs).toISOString();
    await updateRecord({ failedAttempts: MAX_FAILED_ATTEMPT_COUNT, lockedUntil });
    clearLockout();
    stores.lock.setState({ lockoutDeadline: createDeadline(durationMs) });
    lockoutTimer = setTimeout(() => {
      clearLockout();
      void updateRecord({ failedAttempts: 0, lockedUntil: null });
    }, durationMs);
  }

  /** Continues a stored lockout by the wall clock, which may shorten it but never extend it. */
  async function resumeLockout(): Promise<void> {
    const { lockoutDeadline } = stores.lock.getState();
    const maxDurationMs = lockoutDeadline === null ? LOCKOUT_MS : getRemainingMs(lockoutDeadline);
    if (record?.lockedUntil)
      await startLockout(Math.max(0, Math.min(Date.parse(record.lockedUntil) - Date.now(), maxDurationMs)));
  }

  async function loadRecord(): Promise<void> {
    // The iOS keychain survives an uninstall, so a record counts only while the setting is on.
    if (!stores.settings.getState().pinEnabled)
      return;
    const text = await secureStorage.getItem(pinRecord.key).catch(() => null);
    record = text === null ? null : parseJson(text, pinRecord.schema);
    stores.lock.setState({ status: record ? 'locked' : 'unreadable' });
    await resumeLockout();
  }

  async function checkPin(pin: string, { pinHash, pinSalt, failedAttempts }: PinRecord): Promise<PinResult> {
    if (await hashPin(pin, pinSalt) === pinHash) {
      await updateRecord({ failedAttempts: 0 });
      stores.lock.setState({ status: 'unlocked' });
      return 'correct';
    }
    if (failedAttempts + 1 < MAX_FAILED_ATTEMPT_COUNT)
      await updateRecord({ failedAttempts: failedAttempts + 1 });
    else
      await startLockout(LOCKOUT_MS);
    return 'wrong';
  }

  async function verifyPin(pin: string): Promise<PinResult> {
    if (!record || record.lockedUntil || isVerifying)
      return 'blocked';
    isVerifying = true;
    try {
      return await checkPin(pin, record);
    }
    finally {
      isVerifying = false;
    }
  }

  function savePinEnabled(pinEnabled: boolean): boolean {
    return stores.toast.reportSave(stores.settings.save({ pinEnabled }));
  }

  async function savePin(pin: string): Promise<boolean> {
    try {
      const pinSalt = await crypto.createSalt();
      const pinHash = await hashPin(pin, pinSalt);
      const newRecord: PinRecord = { version: FORMAT_VERSION, pinSalt, pinHash, failedAttempts: 0, lockedUntil: null };
      await secureStorage.setItem(pinRecord.key, JSON.stringify(newRecord));
      record = newRecord;
    }
    catch {
      return stores.toast.reportSave(false);
    }
    // A changed PIN is in effect from here on, so no further write may report it as failed.
    return stores.settings.getState().pinEnabled || savePinEnabled(true);
  }

  function disablePin(): boolean {
    if (!savePinEnabled(false))
      return false;
    record = null;
    clearLockout();
    stores.lock.setState({ status: 'unlocked' });
    void removePinRecord(secureStorage);
    return true;
  }

  function handleLifecycleChange(state: LifecycleState): void {
    // The wall clock is used because the monotonic clock pauses while the phone sleeps.
    if (state === 'background') {
      backgroundEnteredAt ??= Date.now();
      return;
    }
    const elapsedMs = backgroundEnteredAt === null ? 0 : Date.now() - backgroundEnteredAt;
    backgroundEnteredAt = null;
    if (record && stores.settings.getState().pinEnabled && (elapsedMs >= BACKGROUND_LOCK_DELAY_MS || elapsedMs < 0))
      stores.lock.setState({ status: 'locked' });
    void resumeLockout();
  }

  function start(): Unsubscribe {
    void loadRecord();
    return clearLockout;
  }

  return { start, loadRecord, verifyPin, savePin, disablePin, handleLifecycleChange };
}
