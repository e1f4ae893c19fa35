import { Platform } from 'react-native';
import { ConnectionPriority } from 'react-native-ble-plx';
import { LinkError } from '@/services/gateway-link';
import { ignoreError } from '../promises';
import { getBleManager } from './ble-manager';

/** 128-bit UUIDs in lower case, the form in which the library reports them. */
export type GatewayUuids = { service: string; write: string; notify: string };

const REQUESTED_MTU_BYTES = 185;
/** The longest frame, 179 bytes, plus the 3-byte ATT header. */
const MIN_MTU_BYTES = 182;

export async function requestHighPriority(bleDeviceId: string): Promise<void> {
  if (Platform.OS === 'android') {
    // The link also works at the default priority, with a longer round trip.
    await getBleManager().requestConnectionPriorityForDevice(bleDeviceId, ConnectionPriority.High).catch(ignoreError);
  }
}

/**
 * Not the `requestMTU` connect option: with it, Android reports a refusal and every other connect failure as a cancellation.
 * iOS negotiates by itself, and its `mtu` can still read 23 afterwards.
 */
export async function negotiateMtu(bleDeviceId: string): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const { mtu } = await getBleManager().requestMTUForDevice(bleDeviceId, REQUESTED_MTU_BYTES);
  if (mtu < MIN_MTU_BYTES) {
    throw new LinkError('mtuTooSmall', `MTU is below MIN_MTU_BYTES (${MIN_MTU_BYTES}): mtu=${mtu}`);
  }
}

export async function verifyCharacteristics(bleDeviceId: string, uuids: GatewayUuids): Promise<void> {
  const characteristics = await getBleManager().characteristicsForDevice(bleDeviceId, uuids.service);
  const writeCharacteristic = characteristics.find(({ uuid }) => uuid === uuids.write);
  const notifyCharacteristic = characteristics.find(({ uuid }) => uuid === uuids.notify);
  if (!writeCharacteristic?.isWritableWithResponse) {
    throw new LinkError('serviceMissing', `Characteristic is missing or not writable with response: uuid=${uuids.write}`);
  }
  if (!notifyCharacteristic?.isNotifiable && !notifyCharacteristic?.isIndicatable) {
    throw new LinkError('serviceMissing', `Characteristic is missing or does not notify: uuid=${uuids.notify}`);
  }
}
