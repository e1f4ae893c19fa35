import type { Services } from '@/services/services';
import { readBuildSettings } from '../../../env';
import { createAppLifecycle } from './app-lifecycle';
import { createBluetoothAdapter } from './ble/bluetooth-adapter';
import { createGatewayLink } from './ble/gateway-link';
import { createCrypto } from './crypto';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keep-awake';
import { createLocalization } from './localization';
import { createMonitor } from './monitor';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secure-storage';
import { createSpeechRecognizer } from './speech/speech-recognizer';
import { createKeyValueStorage } from './storage';

/** Call it once per process: some adapters subscribe to native events permanently. It opens no system prompt. */
export function createNativeServices(): Services {
  const { gatewayUuids, monitorUrls } = readBuildSettings();
  return {
    link: createGatewayLink(gatewayUuids),
    bluetooth: createBluetoothAdapter(),
    permissions: createPermissions(),
    speech: createSpeechRecognizer(),
    lifecycle: createAppLifecycle(),
    storage: createKeyValueStorage(),
    secureStorage: createSecureStorage(),
    crypto: createCrypto(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    localization: createLocalization(),
    monitor: createMonitor(monitorUrls),
  };
}
