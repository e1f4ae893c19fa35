import type { Monitor, MonitorEvent } from '@/services/monitor';

export type MonitorCall = { method: 'track'; event: MonitorEvent } | { method: 'requestDeletion'; installId: string };

export class FakeMonitor implements Monitor {
  isConfigured = true;
  acceptsDeletion = true;
  responseDelayMs = 300;
  readonly calls: MonitorCall[] = [];

  track(event: MonitorEvent): void {
    this.calls.push({ method: 'track', event });
  }

  async requestDeletion(installId: string): Promise<void> {
    this.calls.push({ method: 'requestDeletion', installId });
    await new Promise(resolve => setTimeout(resolve, this.responseDelayMs));
    if (!this.acceptsDeletion)
      throw new Error('Deletion request refused: status=503');
  }
}
