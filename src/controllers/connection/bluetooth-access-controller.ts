import type { ControllerContext } from '../controller-context';
import type { SystemPrompts } from '../system-prompts';
import type { Unsubscribe } from '@/services/emitter';
import type { PermissionStatus } from '@/services/permissions';

export type BluetoothAccessController = {
  start: () => Unsubscribe;
  checkPermission: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Opens Android's dialog if Bluetooth is off. */
  requestEnable: () => Promise<void>;
};

export function createBluetoothAccessController(
  { services, stores }: ControllerContext,
  prompts: SystemPrompts,
): BluetoothAccessController {
  const { bluetooth, permissions } = services;
  const store = stores.bluetoothAccess;
  let isStarted = false;
  let unsubscribeFromAdapter: Unsubscribe | undefined;

  function applyPermission(permission: PermissionStatus): void {
    if (!isStarted)
      return;
    store.setState({ permission });
    // On iOS, observing the adapter opens the permission prompt, which has to follow the app's explanation.
    if (permission === 'granted' || permissions.bluetoothPermissionKind !== 'bluetooth')
      unsubscribeFromAdapter ??= bluetooth.onStateChange(adapterState => store.setState({ adapterState }));
  }

  async function checkPermission(): Promise<void> {
    const permission = await permissions.check('bluetooth');
    // Android's check cannot tell a denial from a permission that was never requested.
    const isStillDenied = permission === 'requestable' && store.getState().permission === 'denied';
    applyPermission(isStillDenied ? 'denied' : permission);
  }

  return {
    start() {
      isStarted = true;
      void checkPermission();
      return () => {
        isStarted = false;
        unsubscribeFromAdapter?.();
        unsubscribeFromAdapter = undefined;
      };
    },
    checkPermission,
    async requestPermission() {
      applyPermission(await prompts.open(() => permissions.request('bluetooth')));
    },
    async requestEnable() {
      if (bluetooth.requestEnable && store.getState().adapterState === 'off')
        await prompts.open(bluetooth.requestEnable);
    },
  };
}
