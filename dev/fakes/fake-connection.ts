import type { FakeGateway, GatewayClient } from './fake-gateway';
import type { Timer } from '@/lib/time';
import { LinkError } from '@/services/gateway-link';

type ConnectionOptions = {
  getRoundTripMs: () => number;
  onFrame: (text: string) => void;
  onLinkLoss: () => void;
};

/** An established connection. Writes are first-in first-out, and each occupies the link for one round trip. */
export class FakeConnection implements GatewayClient {
  private readonly gateway: FakeGateway;
  private readonly options: ConnectionOptions;
  private readonly timers = new Set<Timer>();
  private readonly pendingRejections = new Set<(error: LinkError) => void>();
  private busyUntilMs = 0;

  constructor(gateway: FakeGateway, options: ConnectionOptions) {
    this.gateway = gateway;
    this.options = options;
    gateway.client = this;
  }

  write(frame: string): Promise<void> {
    const roundTripMs = this.options.getRoundTripMs();
    const queueDelayMs = Math.max(0, this.busyUntilMs - performance.now());
    this.busyUntilMs = performance.now() + queueDelayMs + roundTripMs;

    return new Promise((resolve, reject) => {
      const acknowledgeWrite = (): void => {
        this.pendingRejections.delete(reject);
        resolve();
      };
      this.pendingRejections.add(reject);
      this.schedule(queueDelayMs + roundTripMs / 2, () => {
        if (!this.gateway.isResponsive)
          return;
        if (this.gateway.lostAcknowledgementCount > 0)
          this.gateway.lostAcknowledgementCount -= 1;
        else
          this.schedule(roundTripMs / 2, acknowledgeWrite);
        this.gateway.execute(JSON.parse(frame));
      });
    });
  }

  receiveFrame(text: string, delayMs: number): void {
    this.schedule(delayMs + this.options.getRoundTripMs() / 2, () => this.options.onFrame(text));
  }

  handleLinkLoss(): void {
    this.options.onLinkLoss();
  }

  close(): void {
    this.gateway.client = null;
    this.timers.forEach(timer => clearTimeout(timer));
    this.pendingRejections.forEach(reject => reject(new LinkError('notConnected', 'Connection closed during a write')));
  }

  private schedule(delayMs: number, callback: () => void): void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, delayMs);
    this.timers.add(timer);
  }
}
