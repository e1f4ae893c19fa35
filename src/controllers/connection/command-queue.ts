import type { Command } from '@/lib/gateway/frames';
import type { Timer } from '@/lib/time';
import type { Subscribe } from '@/services/emitter';
import type { GatewayLink } from '@/services/gateway-link';
import { encodeCommand } from '@/lib/gateway/frames';
import { createEmitter } from '@/services/emitter';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 1000;
/** `info` is the first write of a connection, which the system's pairing dialog can block. */
const INFO_ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export type WriteResult = { command: Command; isAcknowledged: boolean };

export type CommandQueue = {
  /** Writes `command` synchronously if no write is in flight. */
  enqueue: (command: Command) => void;
  /** Discards the waiting commands and the result of the write in flight. */
  clear: () => void;
  waitUntilEmpty: () => Promise<void>;
  /** Listeners run before the next write, so a `stop` that they enqueue is that write. */
  onWriteSettled: Subscribe<WriteResult>;
};

type Write = { command: Command; timer: Timer };

function insertCommand(waiting: Command[], command: Command): Command[] {
  if (command.op !== 'stop')
    return [...waiting.filter(other => other.op !== command.op), command];

  // A `stop` overtakes everything but other stops, and discards whatever waits for its node.
  const remaining = waiting.filter(other => !('node' in other) || other.node !== command.node);
  return [...remaining.filter(other => other.op === 'stop'), command, ...remaining.filter(other => other.op !== 'stop')];
}

/** Keeps one write in flight, because the native queue is first-in first-out and would delay `stop` behind every `move`. */
export function createCommandQueue(link: GatewayLink): CommandQueue {
  const writeResults = createEmitter<WriteResult>();
  const emptyResolvers: (() => void)[] = [];
  let waiting: Command[] = [];
  let inFlight: Write | null = null;

  function writeNext(): void {
    inFlight = null;
    const command = waiting.shift();
    if (!command) {
      emptyResolvers.splice(0).forEach(resolve => resolve());
      return;
    }
    const timeoutMs = command.op === 'info' ? INFO_ACKNOWLEDGEMENT_TIMEOUT_MS : ACKNOWLEDGEMENT_TIMEOUT_MS;
    const write: Write = { command, timer: setTimeout(() => settleWrite(write, false), timeoutMs) };
    inFlight = write;
    link.send(encodeCommand(command)).then(() => settleWrite(write, true), () => settleWrite(write, false));
  }

  function settleWrite(write: Write, isAcknowledged: boolean): void {
    if (write !== inFlight)
      return;
    clearTimeout(write.timer);
    writeResults.emit({ command: write.command, isAcknowledged });
    // A listener may have cleared the queue and started another write.
    if (write === inFlight)
      writeNext();
  }

  return {
    enqueue(command) {
      waiting = insertCommand(waiting, command);
      if (!inFlight)
        writeNext();
    },
    clear() {
      clearTimeout(inFlight?.timer);
      waiting = [];
      writeNext();
    },
    waitUntilEmpty: () => inFlight ? new Promise(resolve => emptyResolvers.push(resolve)) : Promise.resolve(),
    onWriteSettled: writeResults.subscribe,
  };
}
