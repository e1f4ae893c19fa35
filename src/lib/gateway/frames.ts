import { z } from 'zod';
import { parseJson } from '../parse-json';

const MAX_FRAME_BYTES = 179;
const MAX_INBOUND_FRAME_BYTES = 512;
const MAX_NODE_ID_BYTES = 64;
/** JSON writes a control character as six bytes. A longer encoded ID would not fit a `move` frame. */
const MAX_ENCODED_NODE_ID_BYTES = 130;

export type WireDirection = 'fwd' | 'back';

export type Command
  = | { op: 'move'; node: string; dir: WireDirection; ms: number }
    | { op: 'run'; node: string; dir: WireDirection; sec: number }
    | { op: 'stop'; node: string }
    | { op: 'discover' }
    | { op: 'info' };

function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export const nodeIdSchema = z.string().min(1).refine(
  id => getByteLength(id) <= MAX_NODE_ID_BYTES && getByteLength(JSON.stringify(id)) <= MAX_ENCODED_NODE_ID_BYTES,
);

const eventSchema = z.discriminatedUnion('evt', [
  z.object({ evt: z.literal('nodes'), list: z.array(z.object({ node: nodeIdSchema, online: z.boolean() })) }),
  z.object({ evt: z.literal('state'), node: nodeIdSchema, motion: z.string() }),
  z.object({ evt: z.literal('info'), id: z.string().min(1), fw: z.string() }),
  z.object({ evt: z.literal('error'), code: z.string(), node: nodeIdSchema }),
]);

export type GatewayEvent = z.infer<typeof eventSchema>;

export function encodeCommand(command: Command): string {
  const frame = JSON.stringify(command);
  const byteLength = getByteLength(frame);
  if (byteLength > MAX_FRAME_BYTES)
    throw new RangeError(`Frame exceeds MAX_FRAME_BYTES (${MAX_FRAME_BYTES}): byteLength=${byteLength}`);
  return frame;
}

/** Returns `null` for a malformed, unknown or oversized frame. */
export function parseEvent(frame: string): GatewayEvent | null {
  return getByteLength(frame) > MAX_INBOUND_FRAME_BYTES ? null : parseJson(frame, eventSchema);
}
