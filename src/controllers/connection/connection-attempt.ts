import type { CommandQueue } from './command-queue';
import type { GatewayIdentity } from '@/lib/furniture/model';
import type { Timer } from '@/lib/time';
import type { GatewayLink, LinkError, LinkErrorCode } from '@/services/gateway-link';
import type { ConnectionFailure } from '@/stores/connection-state';
import { parseEvent } from '@/lib/gateway/frames';
import { waitForResult } from '@/lib/wait-for-result';
import { combineCleanups } from '@/services/emitter';

/** How long an attempt waits for the device to appear. */
const CONNECT_TIMEOUT_MS = 5000;
/** Also covers service discovery, which can take seconds on a first connection. */
const OPEN_TIMEOUT_MS = 15_000;
/** Long enough to answer the system's pairing dialog. */
const HANDSHAKE_TIMEOUT_MS = 30_000;
const INFO_RETRY_DELAY_MS = 1000;

const LINK_FAILURES: Partial<Record<LinkErrorCode, ConnectionFailure>> = {
  mtuTooSmall: 'mtuTooSmall',
  serviceMissing: 'notGateway',
};

export type AttemptResult = { identity: GatewayIdentity } | { failure: ConnectionFailure };

type Attempt = {
  link: GatewayLink;
  queue: CommandQueue;
  bleDeviceId: string;
  /** `null` accepts any gateway. */
  expectedGatewayId: string | null;
  signal: AbortSignal;
  onHandshakeStart: () => void;
};

async function openLink({ link, bleDeviceId, signal }: Attempt): Promise<ConnectionFailure | 'open'> {
  const result = await waitForResult<ConnectionFailure | 'open'>(OPEN_TIMEOUT_MS, signal, (reportResult) => {
    link.connect(bleDeviceId, CONNECT_TIMEOUT_MS).then(
      () => reportResult('open'),
      (error: LinkError) => reportResult(LINK_FAILURES[error.code] ?? 'unreachable'),
    );
  });
  return result ?? 'unreachable';
}

async function verifyIdentity(
  { link, queue, bleDeviceId, expectedGatewayId, signal, onHandshakeStart }: Attempt,
): Promise<AttemptResult> {
  onHandshakeStart();
  const result = await waitForResult<AttemptResult>(HANDSHAKE_TIMEOUT_MS, signal, (reportResult) => {
    let retryTimer: Timer | undefined;
    const cleanUp = combineCleanups([
      link.onFrame((frame) => {
        const event = parseEvent(frame);
        if (event?.evt !== 'info')
          return;
        const isExpected = expectedGatewayId === null || event.id === expectedGatewayId;
        reportResult(isExpected ? { identity: { id: event.id, firmware: event.fw, bleDeviceId } } : { failure: 'wrongGateway' });
      }),
      link.onDisconnect(() => reportResult({ failure: 'unreachable' })),
      // The first answer is lost if notifications were not enabled yet.
      queue.onWriteSettled(() => {
        retryTimer = setTimeout(() => queue.enqueue({ op: 'info' }), INFO_RETRY_DELAY_MS);
      }),
      () => clearTimeout(retryTimer),
    ]);
    queue.enqueue({ op: 'info' });
    return cleanUp;
  });
  return result ?? { failure: expectedGatewayId === null ? 'notGateway' : 'noAnswer' };
}

/** Connects and reads the gateway's identity. A failed attempt leaves the link closed and the queue empty. */
export async function attemptConnection(attempt: Attempt): Promise<AttemptResult> {
  const linkResult = await openLink(attempt);
  const result = linkResult === 'open' ? await verifyIdentity(attempt) : { failure: linkResult };
  if ('failure' in result) {
    attempt.queue.clear();
    await attempt.link.disconnect();
  }
  return result;
}
