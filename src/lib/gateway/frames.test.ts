import { encodeCommand, nodeIdSchema, parseEvent } from './frames';

const IDLE_FRAME = '{"evt":"state","node":"N1","motion":"idle"}';

describe('encodeCommand', () => {
  it.each([
    ['{"op":"move","node":"N1","dir":"fwd","ms":400}', { op: 'move', node: 'N1', dir: 'fwd', ms: 400 }],
    ['{"op":"stop","node":"N1"}', { op: 'stop', node: 'N1' }],
    ['{"op":"run","node":"N1","dir":"back","sec":10}', { op: 'run', node: 'N1', dir: 'back', sec: 10 }],
    ['{"op":"discover"}', { op: 'discover' }],
    ['{"op":"info"}', { op: 'info' }],
  ])('encodes %s', (expected, command) => {
    expect(encodeCommand(command)).toBe(expected);
  });

  it('fits the valid node ID with the longest encoding under 180 bytes', () => {
    const node = nodeIdSchema.parse('"'.repeat(64));

    expect(encodeCommand({ op: 'move', node, dir: 'back', ms: 400 }).length).toBeLessThan(180);
  });

  it('throws for a frame of 180 bytes, counted in UTF-8', () => {
    expect(() => encodeCommand({ op: 'stop', node: `N${'ü'.repeat(78)}` })).toThrow('byteLength=180');
  });
});

describe('parseEvent', () => {
  it.each([
    '{"evt":"nodes","list":[{"node":"N1","online":true}]}',
    IDLE_FRAME,
    '{"evt":"info","id":"GW-7F21","fw":"1.4"}',
    '{"evt":"error","code":"NODE_OFFLINE","node":"N1"}',
  ])('parses %s', (frame) => {
    expect(parseEvent(frame)).toEqual(JSON.parse(frame));
  });

  it.each([
    ['an unknown field', '{"evt":"state","node":"N1","motion":"idle","rssi":-60}'],
    ['surrounding whitespace', ` ${IDLE_FRAME}\r\n`],
    ['a length of 512 bytes', IDLE_FRAME.padEnd(512)],
  ])('accepts %s', (_, frame) => {
    expect(parseEvent(frame)).toEqual(JSON.parse(IDLE_FRAME));
  });

  it.each([
    ['empty text', ''],
    ['truncated JSON', IDLE_FRAME.slice(0, 20)],
    ['JSON that is not an object', 'null'],
    ['an unknown event', '{"evt":"battery","node":"N1"}'],
    ['a missing field', '{"evt":"state","motion":"idle"}'],
    ['a field of the wrong type', '{"evt":"nodes","list":[{"node":"N1","online":"yes"}]}'],
    ['an empty node ID', IDLE_FRAME.replace('N1', '')],
    ['a node ID of 65 bytes', IDLE_FRAME.replace('N1', `N${'ü'.repeat(32)}`)],
    ['a node ID whose escapes would not fit a command', IDLE_FRAME.replace('N1', '\\u0001'.repeat(30))],
    ['a frame of 513 bytes', IDLE_FRAME.padEnd(513)],
  ])('drops %s', (_, frame) => {
    expect(parseEvent(frame)).toBeNull();
  });
});
