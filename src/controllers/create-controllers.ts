import type { BluetoothAccessController } from './connection/bluetooth-access-controller';
import type { ConnectionController } from './connection/connection-controller';
import type { DiscoveryController } from './connection/discovery-controller';
import type { PairingController } from './connection/pairing-controller';
import type { ScanController } from './connection/scan-controller';
import type { ControllerContext } from './controller-context';
import type { DataDeletionController } from './data-deletion-controller';
import type { FurnitureController } from './furniture-controller';
import type { LockController } from './lock-controller';
import type { MotionController } from './motion/motion-controller';
import type { SetupController } from './setup-controller';
import type { VoiceController } from './voice/voice-controller';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { Unsubscribe } from '@/services/emitter';
import type { Services } from '@/services/services';
import type { Settings } from '@/stores/records';
import { findSupportedLanguage } from '@/lib/i18n/languages';
import { combineCleanups } from '@/services/emitter';
import { createStores } from '@/stores/create-stores';
import { createBluetoothAccessController } from './connection/bluetooth-access-controller';
import { createCommandQueue } from './connection/command-queue';
import { createConnectionController } from './connection/connection-controller';
import { createDiscoveryController } from './connection/discovery-controller';
import { createPairingController } from './connection/pairing-controller';
import { createScanController } from './connection/scan-controller';
import { createDataDeletionController } from './data-deletion-controller';
import { createFurnitureController } from './furniture-controller';
import { createLockController } from './lock-controller';
import { createMotionController } from './motion/motion-controller';
import { createSetupController } from './setup-controller';
import { createSystemPrompts } from './system-prompts';
import { trackEvent } from './track-event';
import { startSpokenStop } from './voice/spoken-stop';
import { createVoiceController } from './voice/voice-controller';

type Preferences = Omit<Settings, 'version' | 'installId' | 'pinEnabled'>;

export type Controllers = ControllerContext & {
  bluetoothAccess: BluetoothAccessController;
  connection: ConnectionController;
  scan: ScanController;
  pairing: PairingController;
  discovery: DiscoveryController;
  motion: MotionController;
  voice: VoiceController;
  furniture: FurnitureController;
  setup: SetupController;
  lock: LockController;
  dataDeletion: DataDeletionController;
  savePreferences: (changes: Partial<Preferences>) => void;
  /** Subscribes to the services and connects. The returned function stops the motor and releases every resource. */
  start: () => Unsubscribe;
};

/** Creates the stores and controllers of one app instance. Nothing has a side effect before `start`. */
export function createControllers(services: Services): Controllers {
  const stores = createStores(services);
  const context = { services, stores };

  const prompts = createSystemPrompts();
  const queue = createCommandQueue(services.link);
  const bluetoothAccess = createBluetoothAccessController(context, prompts);
  const connection = createConnectionController(context, queue);
  const scan = createScanController(context);
  const pairing = createPairingController(context, connection, scan);
  const discovery = createDiscoveryController(context, queue, connection);
  const motion = createMotionController(context, queue, connection);
  const voice = createVoiceController(context, motion, prompts);
  const furniture = createFurnitureController(context, connection, motion);
  const setup = createSetupController(context, { bluetoothAccess, pairing, furniture });
  const lock = createLockController(context);
  const dataDeletion = createDataDeletionController(context, furniture, lock);

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'active') {
      void bluetoothAccess.checkPermission();
    }
    else {
      voice.handleForegroundLoss();
      // Android pauses timers in the background, so `stop` is written from this listener.
      motion.stopMotion('stoppedLeftApp');
    }
    lock.handleLifecycleChange(state);
    // The connection controller disconnects on this change, after the `stop` above.
    stores.system.setState({
      isInactive: state !== 'active' && !prompts.isOpen(),
      isInBackground: state === 'background' && !prompts.isOpen(),
      deviceLanguage: findSupportedLanguage(services.localization.getDeviceLanguageCodes()),
    });
  }

  function start(): Unsubscribe {
    const cleanups = [
      bluetoothAccess.start(),
      connection.start(),
      discovery.start(),
      motion.start(),
      startSpokenStop(context, motion),
      setup.start(),
      lock.start(),
      services.lifecycle.onChange(handleLifecycleChange),
      scan.start(),
      voice.closeOverlay,
    ];
    void dataDeletion.sendQueuedRequests();
    trackEvent(context, 'app_opened');
    // In reverse order, motion stops before the link closes.
    return combineCleanups(cleanups.reverse());
  }

  return {
    ...context,
    bluetoothAccess,
    connection,
    scan,
    pairing,
    discovery,
    motion,
    voice,
    furniture,
    setup,
    lock,
    dataDeletion,
    savePreferences: changes => stores.toast.reportSave(stores.settings.save(changes)),
    start,
  };
}
