import type { FakeBluetooth } from './fake-bluetooth';
import type { FakeGateway } from './fake-gateway';
import type { Command } from '@/lib/gateway/frames';
import type { Unsubscribe } from '@/services/emitter';
import type { Advertisement, GatewayLink, LinkErrorCode } from '@/services/gateway-link';
import { createEmitter } from '@/services/emitter';
import { LinkError } from '@/services/gateway-link';
import { FakeConnection } from './fake-connection';

const ADVERTISING_INTERVAL_MS = 70;
const CONNECT_DELAY_MS = 200;

export type SentFrame = { timeMs: number; text: string };

/** One phone's radio. Public fields are fault switches and observations. */
export class FakeLink implements GatewayLink {
  roundTripMs = 30;
  /** Returns the time that is added to `roundTripMs` for one write or notification. */
  getJitterMs = (): number => 0;
  scanErrorCode: LinkErrorCode | null = null;
  /** This many `connect` calls fail, as with Android's GATT error 133. */
  failingConnectCount = 0;
  /** This many writes are rejected at once, and never reach the gateway. */
  failingWriteCount = 0;
  /** While `true`, `connect` settles only when it is cancelled. */
  isConnectHanging = false;
  activeScanCount = 0;
  connectCount = 0;
  /** `connect` calls made while another was pending or the link was up. */
  overlappingConnectCount = 0;
  /** Every write that the app attempted. */
  readonly sentFrames: SentFrame[] = [];
  /** Emits each attempted write from within `send`. */
  readonly writes = createEmitter<string>();
  readonly frames = createEmitter<string>();
  readonly disconnects = createEmitter();
  readonly onFrame = this.frames.subscribe;
  readonly onDisconnect = this.disconnects.subscribe;

  private readonly gateways: FakeGateway[];
  private readonly bluetooth: FakeBluetooth;
  private connection: FakeConnection | null = null;
  private cancelConnect: (() => void) | null = null;

  constructor(gateways: FakeGateway[], bluetooth: FakeBluetooth) {
    this.gateways = gateways;
    this.bluetooth = bluetooth;
    bluetooth.onPowerOff = () => this.handleLinkLoss();
  }

  getSentCommands(): Command[] {
    return this.sentFrames.map(frame => JSON.parse(frame.text));
  }

  scan(onAdvertisement: (advertisement: Advertisement) => void, onError: (error: LinkError) => void): Unsubscribe {
    this.activeScanCount += 1;
    const timer = setInterval(() => {
      if (this.scanErrorCode)
        return onError(new LinkError(this.scanErrorCode, `Scan failed: code=${this.scanErrorCode}`));
      this.listAdvertisingGateways().forEach(({ bleDeviceId, name, rssi }) => onAdvertisement({ bleDeviceId, name, rssi }));
    }, ADVERTISING_INTERVAL_MS);
    return () => {
      this.activeScanCount -= 1;
      clearInterval(timer);
    };
  }

  connect(bleDeviceId: string, timeoutMs: number): Promise<void> {
    this.connectCount += 1;
    if (this.cancelConnect || this.connection)
      this.overlappingConnectCount += 1;
    const deadline = performance.now() + timeoutMs;

    return new Promise((resolve, reject) => {
      const timer = setInterval(() => {
        const outcome = this.pollConnect(bleDeviceId, deadline);
        if (outcome === 'pending')
          return;
        clearInterval(timer);
        this.cancelConnect = null;
        if (outcome === 'connected')
          resolve();
        else
          reject(new LinkError(outcome, `Connect failed: bleDeviceId=${bleDeviceId}, code=${outcome}`));
      }, CONNECT_DELAY_MS);
      this.cancelConnect = () => {
        clearInterval(timer);
        reject(new LinkError('failed', `Connect cancelled: bleDeviceId=${bleDeviceId}`));
      };
    });
  }

  send(frame: string): Promise<void> {
    this.sentFrames.push({ timeMs: performance.now(), text: frame });
    this.writes.emit(frame);
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      return Promise.reject(new LinkError('failed', `Write failed: frame=${frame}`));
    }
    return this.connection?.write(frame) ?? Promise.reject(new LinkError('notConnected', 'Write without a connection'));
  }

  async disconnect(): Promise<void> {
    this.cancelConnect?.();
    this.cancelConnect = null;
    this.connection?.close();
    this.connection = null;
  }

  /** A gateway stops advertising while a phone is connected. */
  private listAdvertisingGateways(): FakeGateway[] {
    return this.bluetooth.state === 'on' ? this.gateways.filter(gateway => gateway.isReachable && !gateway.client) : [];
  }

  private pollConnect(bleDeviceId: string, deadline: number): 'pending' | 'connected' | LinkErrorCode {
    if (this.isConnectHanging)
      return 'pending';
    const gateway = this.listAdvertisingGateways().find(candidate => candidate.bleDeviceId === bleDeviceId);
    if (!gateway)
      return performance.now() < deadline ? 'pending' : 'timeout';
    if (this.failingConnectCount > 0) {
      this.failingConnectCount -= 1;
      return 'failed';
    }
    if (!gateway.grantsMtu)
      return 'mtuTooSmall';
    this.connection = new FakeConnection(gateway, {
      getRoundTripMs: () => this.roundTripMs + this.getJitterMs(),
      onFrame: this.frames.emit,
      onLinkLoss: () => this.handleLinkLoss(),
    });
    return 'connected';
  }

  private handleLinkLoss(): void {
    if (!this.connection)
      return;
    void this.disconnect();
    this.disconnects.emit();
  }
}
