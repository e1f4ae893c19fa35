import type { LinkErrorCode } from '@/services/gateway-link';
import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { LinkError } from '@/services/gateway-link';

export type ErrorCodeMap = Partial<Record<BleErrorCode, LinkErrorCode>>;

const COMMON_ERROR_CODES: ErrorCodeMap = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
  [BleErrorCode.OperationTimedOut]: 'timeout',
};

/** `operationErrorCodes` holds the codes whose meaning depends on the operation that failed. */
export function toLinkError(error: unknown, operationErrorCodes: ErrorCodeMap = {}): LinkError {
  if (error instanceof LinkError) {
    return error;
  }
  if (!(error instanceof BleError)) {
    return new LinkError('failed', String(error));
  }
  const code = operationErrorCodes[error.errorCode] ?? COMMON_ERROR_CODES[error.errorCode] ?? 'failed';
  return new LinkError(code, `${error.message}: errorCode=${error.errorCode}, reason=${error.reason}`);
}
