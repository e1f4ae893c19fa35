import fc from 'fast-check';
import { NODES } from './saved-nodes';

const savedNodeId = fc.constantFrom(...NODES.map(node => node.id));

/** Valid and invalid IDs: empty, over-long, multi-byte and with control characters. */
export const anyNodeId = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
  fc.string({ unit: 'binary-ascii', maxLength: 150, size: 'max' }),
);

const nodeId = fc.oneof(savedNodeId, anyNodeId);

const gatewayEvent = fc.oneof(
  fc.record({ evt: fc.constant('nodes'), list: fc.array(fc.record({ node: nodeId, online: fc.boolean() }), { maxLength: 3 }) }),
  fc.record({ evt: fc.constant('state'), node: nodeId, motion: fc.constantFrom('idle', 'fwd', 'jammed') }),
  fc.record({ evt: fc.constant('info'), id: fc.string(), fw: fc.string() }),
  fc.record({ evt: fc.constant('error'), code: fc.string(), node: nodeId }),
);

/** Frames of the protocol's shape, with arbitrary content. */
export const eventFrame = gatewayEvent.map(event => JSON.stringify(event));

/** Frames that are invalid by construction: noise, unrelated JSON, and events that are truncated, oversized or mistyped. */
export const invalidFrame = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 1 }),
  fc.tuple(eventFrame, fc.nat()).map(([frame, length]) => frame.slice(0, length % frame.length)),
  eventFrame.map(frame => frame.padEnd(513)),
  fc.tuple(gatewayEvent, fc.constantFrom(null, 1, true, {}))
    .map(([event, value]) => JSON.stringify({ ...event, list: value, node: value, id: value })),
);
