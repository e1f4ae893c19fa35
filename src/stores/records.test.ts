import { createHash } from 'node:crypto';
import { createSimulation } from '../../dev/fakes/create-simulation';
import format1 from '../../test/fixtures/storage-format-1.json';
import { startControllers } from '../../test/support/start-controllers';
import { createStores } from './create-stores';

const FIXTURE_PIN = '480713';

/** The fixture stands for data on users' phones. It never changes; a new format gets a fixture of its own. */
function loadFixture() {
  const simulation = createSimulation();
  for (const storageName of ['storage', 'secureStorage'])
    Object.entries(format1[storageName]).forEach(([key, record]) => simulation[storageName].setItem(key, JSON.stringify(record)));
  const hashText = async text => createHash('sha256').update(text).digest('hex');
  simulation.services.crypto = { ...simulation.services.crypto, hashText };
  return simulation;
}

beforeEach(() => jest.useFakeTimers());

describe('storage format 1', () => {
  it.each(['furniture', 'settings', 'runs', 'deletionQueue'])('opens the %s record whole', (storeName) => {
    const stores = createStores(loadFixture().services);

    expect(stores[storeName].getState()).toEqual(format1.storage[`divan.${storeName}`]);
  });

  it.each([[FIXTURE_PIN, 'correct'], ['480714', 'wrong']])('verifies PIN %s against the SHA-256 hash as %s', async (pin, expected) => {
    const { controllers } = await startControllers(loadFixture());

    expect(await controllers.lock.verifyPin(pin)).toBe(expected);
  });
});
