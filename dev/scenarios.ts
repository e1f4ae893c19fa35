import type { Simulation } from './fakes/create-simulation';
import type { FurnitureNode } from '@/lib/furniture/model';
import type { FurnitureRecord, PinRecord, Settings } from '@/stores/records';
import { DEFAULT_NODE_SETTINGS, FURNITURE_TYPES } from '@/lib/furniture/model';
import { createDefaultSettings, FORMAT_VERSION, furnitureRecord, pinRecord, settingsRecord } from '@/stores/records';
import { computeFakeHash, fakeCrypto } from './fakes/fake-crypto';

export const SCENARIO_NAMES = ['fresh', 'configured', 'empty', 'locked', 'large'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const TEST_PIN = '1234';

const LARGE_NODE_COUNT = 50;
const SETUP_DATE = '2027-01-02T10:00:00.000Z';

export type ScenarioOverrides = {
  settings?: Partial<Settings>;
  /** Replaces the scenario's saved nodes. They get the IDs `N1`, `N2` and so on. */
  nodes?: Partial<FurnitureNode>[];
};

const NAMED_NODES: Partial<FurnitureNode>[] = [
  { nickname: 'Corner Sofa', furnitureType: 'sofa', forwardPhrase: 'open the sofa', backwardPhrase: 'close the sofa' },
  { nickname: 'Reading Chair', furnitureType: 'recliner', forwardPhrase: 'time to read', backwardPhrase: 'sit me up' },
  { nickname: 'Guest Bed', furnitureType: 'bed' },
];

/** `NAMED_NODES`, then "Seat 4" ("open seat 4", "close seat 4") and so on. */
export function createSampleNodes(nodeCount: number): Partial<FurnitureNode>[] {
  return Array.from({ length: nodeCount }, (_, index) => NAMED_NODES[index] ?? {
    furnitureType: FURNITURE_TYPES[index % FURNITURE_TYPES.length],
    forwardPhrase: `open seat ${index + 1}`,
    backwardPhrase: `close seat ${index + 1}`,
  });
}

function storeFurniture({ gateway, storage }: Simulation, nodes: Partial<FurnitureNode>[]): void {
  const { id, bleDeviceId, firmware } = gateway;
  const record: FurnitureRecord = {
    version: FORMAT_VERSION,
    gateway: { id, bleDeviceId, firmware, nickname: 'Living room', lastSeenAt: SETUP_DATE },
    nodes: nodes.map((node, index) => (
      { ...DEFAULT_NODE_SETTINGS, id: `N${index + 1}`, nickname: `Seat ${index + 1}`, gatewayId: id, createdAt: SETUP_DATE, ...node }
    )),
  };
  storage.setItem(furnitureRecord.key, JSON.stringify(record));
  gateway.setNodeCount(Math.max(gateway.nodes.size, nodes.length));
}

function storeTestPin({ secureStorage }: Simulation): void {
  const pinSalt = fakeCrypto.createUuid();
  const pinHash = computeFakeHash(`${pinSalt}:${TEST_PIN}`);
  const record: PinRecord = { version: FORMAT_VERSION, pinSalt, pinHash, failedAttempts: 0, lockedUntil: null };
  secureStorage.setItem(pinRecord.key, JSON.stringify(record));
}

/** Applies a scenario to a new simulation. */
export function applyScenario(simulation: Simulation, name: ScenarioName, overrides: ScenarioOverrides = {}): void {
  if (name !== 'fresh' || overrides.settings) {
    const settings: Settings = { ...createDefaultSettings(fakeCrypto.createUuid()), pinEnabled: name === 'locked', ...overrides.settings };
    simulation.storage.setItem(settingsRecord.key, JSON.stringify(settings));
  }
  if (name === 'fresh')
    return;

  const nodeCounts = { configured: NAMED_NODES.length, locked: NAMED_NODES.length, empty: 0, large: LARGE_NODE_COUNT };
  simulation.permissions.statuses = { bluetooth: 'granted', microphone: 'granted' };
  storeFurniture(simulation, overrides.nodes ?? createSampleNodes(nodeCounts[name]));
  if (name === 'locked')
    storeTestPin(simulation);
}
