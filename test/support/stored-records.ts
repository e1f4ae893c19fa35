import type { Simulation } from '../../dev/fakes/create-simulation';
import { furnitureRecord, settingsRecord } from '@/stores/records';

export function readStoredFurniture({ storage }: Simulation) {
  return JSON.parse(storage.items.get(furnitureRecord.key) ?? 'null');
}

export function readStoredSettings({ storage }: Simulation) {
  return JSON.parse(storage.items.get(settingsRecord.key) ?? 'null');
}

/** Returns every value of both stores as one text. */
export function readStoredText({ storage, secureStorage }: Simulation) {
  return [...storage.items.values(), ...secureStorage.items.values()].join('\n');
}
