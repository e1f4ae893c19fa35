import type { BluetoothPermissionKind, PermissionName, Permissions, PermissionStatus } from '@/services/permissions';

export class FakePermissions implements Permissions {
  bluetoothPermissionKind: BluetoothPermissionKind = 'nearbyDevices';
  statuses: Record<PermissionName, PermissionStatus> = { bluetooth: 'requestable', microphone: 'requestable' };
  /** What the user chooses in a system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettings: ('app' | 'location')[] = [];

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<'granted' | 'denied'> {
    this.requestedNames.push(name);
    const status = this.statuses[name];
    const result = status === 'requestable' ? this.promptAnswer : status;
    this.statuses[name] = result;
    return result;
  }

  openAppSettings = (): void => void this.openedSettings.push('app');
  openLocationSettings = (): void => void this.openedSettings.push('location');
}
