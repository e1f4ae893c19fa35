import { BleErrorCode } from 'react-native-ble-plx';
import { LinkError } from '@/services/gateway-link';
import {
  bleState,
  DEVICE_ID,
  dropConnection,
  emitDisconnectionEvent,
  emitNotification,
  failMonitor,
  getNativeListenerCount,
  LATENCY_MS,
  resetBlePlx,
  UUIDS,
} from '../../../../test/library-mocks/ble-plx';
import { PLATFORMS, setPlatform } from '../../../../test/library-mocks/platform';
import { runUntilSettled } from '../../../../test/library-mocks/run-until-settled';
import { createGatewayLink } from './gateway-link';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../../../test/library-mocks/ble-plx').loadBlePlx());
jest.useFakeTimers();

const STOP_FRAME = '{"op":"stop","node":"N1"}';

async function createConnectedLink() {
  const link = createGatewayLink(UUIDS);
  const onFrame = jest.fn();
  const onDisconnect = jest.fn();
  link.onFrame(onFrame);
  link.onDisconnect(onDisconnect);
  await runUntilSettled(link.connect(DEVICE_ID, 5000));
  return { link, onFrame, onDisconnect };
}

describe.each(PLATFORMS)('connected gateway link on %s', (platform) => {
  beforeEach(async () => {
    await resetBlePlx();
    setPlatform(platform);
  });

  it('hands a write to the native module before send returns', async () => {
    const { link } = await createConnectedLink();

    const write = link.send(STOP_FRAME);

    expect(bleState.writtenFrames).toEqual([STOP_FRAME]);
    await runUntilSettled(write);
  });

  it('resolves send only on the write response', async () => {
    const { link } = await createConnectedLink();
    const startMs = Date.now();

    await runUntilSettled(link.send(STOP_FRAME));

    expect(Date.now() - startMs).toBe(LATENCY_MS);
  });

  it.each([['non-ASCII text', '{"node":"Köşe-🛋"}'], ['179 bytes', 'x'.repeat(179)]])('writes a frame of %s intact', async (_, frame) => {
    const { link } = await createConnectedLink();

    await runUntilSettled(link.send(frame));

    expect(bleState.writtenFrames).toEqual([frame]);
  });

  it('rejects a refused write with a LinkError', async () => {
    const { link } = await createConnectedLink();
    bleState.faults.write = BleErrorCode.CharacteristicWriteFailed;

    await expect(runUntilSettled(link.send(STOP_FRAME))).rejects.toBeInstanceOf(LinkError);
  });

  it('rejects the write in flight when the connection drops', async () => {
    const { link } = await createConnectedLink();
    const write = link.send(STOP_FRAME);

    dropConnection();

    await expect(write).rejects.toMatchObject({ code: 'notConnected' });
  });

  it('rejects a write after disconnect', async () => {
    const { link } = await createConnectedLink();

    void link.disconnect();

    await expect(link.send(STOP_FRAME)).rejects.toMatchObject({ code: 'notConnected' });
  });

  it('decodes a notification as UTF-8', async () => {
    const { onFrame } = await createConnectedLink();

    emitNotification('{"id":"Köşe-🛋"}');

    expect(onFrame.mock.calls).toEqual([['{"id":"Köşe-🛋"}']]);
  });

  it('replaces invalid UTF-8 in a notification', async () => {
    const { onFrame } = await createConnectedLink();

    emitNotification([0x7B, 0xFF]);

    expect(onFrame.mock.calls).toEqual([['{\uFFFD']]);
  });

  it('reports a loss once, although the monitor fails too', async () => {
    const { onDisconnect } = await createConnectedLink();

    dropConnection();
    await jest.runAllTimersAsync();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports a loss on the disconnection event alone', async () => {
    const { onDisconnect } = await createConnectedLink();

    emitDisconnectionEvent();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('treats a failed notification subscription as a loss', async () => {
    const { onDisconnect } = await createConnectedLink();

    failMonitor(BleErrorCode.CharacteristicNotifyChangeFailed);
    await jest.runAllTimersAsync();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(bleState.connection).toBe('disconnected');
  });

  it('does not report disconnect as a loss', async () => {
    const { link, onDisconnect } = await createConnectedLink();

    void link.disconnect();
    await jest.runAllTimersAsync();

    expect(bleState.connection).toBe('disconnected');
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it.each([BleErrorCode.DeviceNotConnected, 'stall'] as const)('resolves disconnect despite the native fault %s', async (fault) => {
    const { link } = await createConnectedLink();
    bleState.faults.cancel = fault;

    await expect(runUntilSettled(link.disconnect())).resolves.toBeUndefined();
  });

  it('delivers each frame once after a reconnect from the loss listener', async () => {
    const { link, onFrame } = await createConnectedLink();
    link.onDisconnect(jest.fn().mockImplementationOnce(() => link.connect(DEVICE_ID, 5000)));

    dropConnection();
    await jest.runAllTimersAsync();
    emitNotification('{}');

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('keeps a new connection that was requested while the previous one was closing', async () => {
    const { link, onDisconnect } = await createConnectedLink();

    void link.disconnect();
    await runUntilSettled(link.connect(DEVICE_ID, 5000));
    await jest.runAllTimersAsync();

    expect(bleState.connection).toBe('connected');
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('leaves no listener or timer after a loss', async () => {
    await createConnectedLink();

    dropConnection();
    await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);

    expect(getNativeListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
