import type { HapticEffect } from '@/services/haptics';
import type { Services } from '@/services/services';
import { FakeBluetooth } from './fake-bluetooth';
import { fakeCrypto } from './fake-crypto';
import { FakeGateway } from './fake-gateway';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeLink } from './fake-link';
import { FakeMonitor } from './fake-monitor';
import { FakePermissions } from './fake-permissions';
import { FakeSpeech } from './fake-speech';
import { createAsyncStorage, FakeStorage } from './fake-storage';

type PhoneState = { languageCodes: string[]; isRightToLeft: boolean; hapticEffects: HapticEffect[]; keepAwakeTags: Set<string> };

/** One simulated phone, and the two gateways in its range. */
export type Simulation = {
  services: Services;
  gateway: FakeGateway;
  neighborGateway: FakeGateway;
  link: FakeLink;
  bluetooth: FakeBluetooth;
  permissions: FakePermissions;
  speech: FakeSpeech;
  lifecycle: FakeLifecycle;
  monitor: FakeMonitor;
  storage: FakeStorage;
  secureStorage: FakeStorage;
  phone: PhoneState;
};

/** Pass another simulation's `gateway` to put a second phone beside it. */
export function createSimulation(gateway = new FakeGateway('GW-7F21', 'C4:7C:8D:6A:7F:21', -52)): Simulation {
  const neighborGateway = new FakeGateway('GW-19C4', 'C4:7C:8D:31:19:C4', -88);
  const bluetooth = new FakeBluetooth();
  const secureStorage = new FakeStorage();
  const phone: PhoneState = { languageCodes: ['en'], isRightToLeft: false, hapticEffects: [], keepAwakeTags: new Set() };
  const fakes = {
    link: new FakeLink([gateway, neighborGateway], bluetooth),
    bluetooth,
    permissions: new FakePermissions(),
    speech: new FakeSpeech(),
    lifecycle: new FakeLifecycle(),
    monitor: new FakeMonitor(),
    storage: new FakeStorage(),
  };

  const services: Services = {
    ...fakes,
    secureStorage: createAsyncStorage(secureStorage),
    crypto: fakeCrypto,
    haptics: { play: effect => phone.hapticEffects.push(effect) },
    keepAwake: { activate: tag => phone.keepAwakeTags.add(tag), deactivate: tag => phone.keepAwakeTags.delete(tag) },
    localization: {
      getDeviceLanguageCodes: () => phone.languageCodes,
      setRightToLeft(isRightToLeft) {
        phone.isRightToLeft = isRightToLeft;
      },
    },
  };

  return { ...fakes, services, gateway, neighborGateway, secureStorage, phone };
}
