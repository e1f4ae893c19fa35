import type { Connection } from './connection';
import type { GatewayUuids } from './gatt-setup';
import type { GatewayLink } from '@/services/gateway-link';
import { createEmitter } from '@/services/emitter';
import { LinkError } from '@/services/gateway-link';
import { createConnection } from './connection';
import { createScanner } from './scanner';

export function createGatewayLink(uuids: GatewayUuids): GatewayLink {
  const scanner = createScanner(uuids.service);
  const frames = createEmitter<string>();
  const losses = createEmitter();
  let connection: Connection | null = null;
  let pendingCloses: Promise<unknown> = Promise.resolve();

  async function disconnect(): Promise<void> {
    const close = connection?.close();
    connection = null;
    pendingCloses = pendingCloses.then(() => close);
    await pendingCloses;
  }

  async function connect(bleDeviceId: string, timeoutMs: number): Promise<void> {
    // Android tends to fail a connect with GATT status 133 while a scan or a connection is still shutting down.
    const radioIdle = Promise.all([disconnect(), scanner.waitForStop()]);
    connection = createConnection({ bleDeviceId, uuids, onFrame: frames.emit, onLoss: losses.emit });
    await connection.open(radioIdle, timeoutMs);
  }

  async function send(frame: string): Promise<void> {
    if (!connection) {
      throw new LinkError('notConnected', 'send was called without a connection');
    }
    await connection.write(frame);
  }

  return { scan: scanner.scan, connect, send, disconnect, onFrame: frames.subscribe, onDisconnect: losses.subscribe };
}
