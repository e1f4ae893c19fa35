import type { StoreApi } from 'zustand';
import type {
  BluetoothAccessState,
  ConnectionState,
  DiscoveryState,
  NodeStatusState,
  PairingState,
  ScanState,
} from './connection-state';
import type { MotionState } from './motion-state';
import type { PersistedStore } from './persisted-store';
import type { DeletionQueueRecord, FurnitureRecord, RunsRecord, Settings } from './records';
import type { SetupState } from './setup-state';
import type { ToastStore } from './toast-store';
import type { VoiceState } from './voice-state';
import type { Language } from '@/lib/i18n/languages';
import type { Deadline } from '@/lib/time';
import type { Services } from '@/services/services';
import { createStore } from 'zustand';
import { findSupportedLanguage } from '@/lib/i18n/languages';
import { createPersistedStore } from './persisted-store';
import { createDefaultSettings, deletionQueueRecord, FORMAT_VERSION, furnitureRecord, runsRecord, settingsRecord } from './records';
import { INITIAL_SETUP_STATE } from './setup-state';
import { createToastStore } from './toast-store';

/** Both flags stay `false` while a system prompt that the app opened is in front. */
type SystemState = {
  deviceLanguage: Language;
  /** Includes the background. */
  isInactive: boolean;
  isInBackground: boolean;
};

type LockState = {
  /** `unreadable`: the lock is on, and its record is missing or invalid. */
  status: 'unlocked' | 'locked' | 'unreadable';
  lockoutDeadline: Deadline | null;
};

export type Stores = {
  furniture: PersistedStore<FurnitureRecord>;
  settings: PersistedStore<Settings>;
  runs: PersistedStore<RunsRecord>;
  deletionQueue: PersistedStore<DeletionQueueRecord>;
  system: StoreApi<SystemState>;
  bluetoothAccess: StoreApi<BluetoothAccessState>;
  connection: StoreApi<ConnectionState>;
  scan: StoreApi<ScanState>;
  pairing: StoreApi<PairingState>;
  discovery: StoreApi<DiscoveryState>;
  nodeStatus: StoreApi<NodeStatusState>;
  motion: StoreApi<MotionState>;
  voice: StoreApi<VoiceState>;
  setup: StoreApi<SetupState>;
  lock: StoreApi<LockState>;
  toast: ToastStore;
};

/** Throws `UnreadableRecordError` if a stored record is invalid. It writes nothing. */
export function createStores({ storage, crypto, localization, lifecycle }: Services): Stores {
  const furniture = createPersistedStore(storage, furnitureRecord, { version: FORMAT_VERSION, gateway: null, nodes: [] });
  const settings = createPersistedStore(storage, settingsRecord, createDefaultSettings(crypto.createUuid()));

  return {
    furniture,
    settings,
    runs: createPersistedStore(storage, runsRecord, { version: FORMAT_VERSION, runs: [] }),
    deletionQueue: createPersistedStore(storage, deletionQueueRecord, { version: FORMAT_VERSION, installIds: [] }),
    system: createStore<SystemState>(() => ({
      deviceLanguage: findSupportedLanguage(localization.getDeviceLanguageCodes()),
      isInactive: lifecycle.getState() !== 'active',
      isInBackground: lifecycle.getState() === 'background',
    })),
    bluetoothAccess: createStore<BluetoothAccessState>(() => ({ adapterState: 'unknown', permission: 'unknown' })),
    connection: createStore<ConnectionState>(() => ({ status: 'disconnected' })),
    scan: createStore<ScanState>(() => ({ status: 'idle', deadline: 0, gateways: [] })),
    pairing: createStore<PairingState>(() => ({ status: 'idle' })),
    discovery: createStore<DiscoveryState>(() => ({ status: 'idle', deadline: 0, nodeIds: [], isLimitExceeded: false })),
    nodeStatus: createStore<NodeStatusState>(() => ({ offlineNodeIds: new Set() })),
    motion: createStore<MotionState>(() => ({ activeMotion: null, pendingStops: [] })),
    voice: createStore<VoiceState>(() => ({
      isOverlayOpen: false,
      purpose: 'command',
      phase: { name: 'explanation' },
      transcript: '',
      volumeLevel: 0,
      isSpokenStopActive: false,
    })),
    setup: createStore<SetupState>(() => ({ ...INITIAL_SETUP_STATE, isOpen: furniture.getState().gateway === null })),
    lock: createStore<LockState>(() => ({
      status: settings.getState().pinEnabled ? 'locked' : 'unlocked',
      lockoutDeadline: null,
    })),
    toast: createToastStore(),
  };
}
