export type PermissionName = 'bluetooth' | 'microphone';

/** `requestable`: not granted, and the system may still show its prompt. On Android, `check` never returns `denied`. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

/** What the phone demands for Bluetooth: iOS, Android 12 and later, and older Android, in this order. */
export type BluetoothPermissionKind = 'bluetooth' | 'nearbyDevices' | 'location';

/** No method rejects. */
export type Permissions = {
  bluetoothPermissionKind: BluetoothPermissionKind;
  check: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<'granted' | 'denied'>;
  openAppSettings: () => void;
  /** Android only: the system page that turns location services on. */
  openLocationSettings: () => void;
};
