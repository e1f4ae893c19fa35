import type { Subscribe, Unsubscribe } from './emitter';

export type Advertisement = {
  bleDeviceId: string;
  name: string | null;
  /** Signal strength in dBm. */
  rssi: number | null;
};

export type LinkErrorCode
  = | 'bluetoothOff'
    | 'permissionDenied'
    | 'locationServicesOff'
    | 'timeout'
    | 'mtuTooSmall'
    | 'serviceMissing'
    | 'notConnected'
    | 'failed';

export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, message: string) {
    super(message);
    this.name = 'LinkError';
    this.code = code;
  }
}

/** One Bluetooth LE connection that carries frames as text. Every rejection is a `LinkError`. */
export type GatewayLink = {
  /** Reports every advertisement of the gateway service, repeats included, until unsubscribed. */
  scan: (onAdvertisement: (advertisement: Advertisement) => void, onError: (error: LinkError) => void) => Unsubscribe;
  /** Waits up to `timeoutMs` for the device, and resolves once frames can be sent. */
  connect: (bleDeviceId: string, timeoutMs: number) => Promise<void>;
  /** Resolves on the write response. It has no timeout and never throws synchronously. */
  send: (frame: string) => Promise<void>;
  /** Closes the connection or cancels a pending `connect`. It never rejects. */
  disconnect: () => Promise<void>;
  onFrame: Subscribe<string>;
  /** Reports the loss of an established connection; `disconnect` and a failed `connect` do not emit it. */
  onDisconnect: Subscribe<void>;
};
