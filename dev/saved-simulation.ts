import type { Simulation } from './fakes/create-simulation';
import { createMMKV } from 'react-native-mmkv';
import { createSimulation } from './fakes/create-simulation';

const SNAPSHOT_KEY = 'snapshot';
const snapshotStorage = createMMKV({ id: 'simulator' });

function createSnapshot({ storage, secureStorage, permissions, bluetooth, phone, gateway }: Simulation) {
  return {
    items: [...storage.items],
    secureItems: [...secureStorage.items],
    permissionStatuses: permissions.statuses,
    bluetoothState: bluetooth.state,
    languageCodes: phone.languageCodes,
    isReachable: gateway.isReachable,
    nodes: [...gateway.nodes],
    motors: [...gateway.motors],
  };
}

/** Keeps the phone's storage and the hardware's state, so that a reload restarts only the app. */
export function saveSimulation(simulation: Simulation): void {
  snapshotStorage.set(SNAPSHOT_KEY, JSON.stringify(createSnapshot(simulation)));
}

/** Returns a fresh install if nothing was saved. */
export function loadSimulation(): Simulation {
  const simulation = createSimulation();
  const text = snapshotStorage.getString(SNAPSHOT_KEY);
  if (!text)
    return simulation;

  const snapshot: ReturnType<typeof createSnapshot> = JSON.parse(text);
  const { storage, secureStorage, permissions, bluetooth, phone, gateway } = simulation;
  storage.items = new Map(snapshot.items);
  secureStorage.items = new Map(snapshot.secureItems);
  permissions.statuses = snapshot.permissionStatuses;
  bluetooth.state = snapshot.bluetoothState;
  phone.languageCodes = snapshot.languageCodes;
  gateway.isReachable = snapshot.isReachable;
  gateway.nodes = new Map(snapshot.nodes);
  for (const [nodeId, { direction, op, endsAt }] of snapshot.motors)
    gateway.startMotor(nodeId, direction, op, Math.max(0, endsAt - Date.now()));
  return simulation;
}
