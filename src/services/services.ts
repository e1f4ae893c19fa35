import type { AppLifecycle } from './app-lifecycle';
import type { BluetoothAdapter } from './bluetooth-adapter';
import type { Crypto } from './crypto';
import type { GatewayLink } from './gateway-link';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keep-awake';
import type { Localization } from './localization';
import type { Monitor } from './monitor';
import type { Permissions } from './permissions';
import type { SpeechRecognizer } from './speech-recognizer';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Every outside dependency of the app. An entry point hands one set to `<App>`. */
export type Services = {
  link: GatewayLink;
  bluetooth: BluetoothAdapter;
  permissions: Permissions;
  speech: SpeechRecognizer;
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  crypto: Crypto;
  haptics: Haptics;
  keepAwake: KeepAwake;
  localization: Localization;
  monitor: Monitor;
};
