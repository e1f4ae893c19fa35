import type { Command, WireDirection } from '@/lib/gateway/frames';
import type { Timer } from '@/lib/time';

const MAX_FRAME_BYTES = 179;
const NODE_FRAME_INTERVAL_MS = 200;

type Motor = { direction: WireDirection; op: 'move' | 'run'; endsAt: number; timer: Timer };
type MotorLogEntry = { timeMs: number; nodeId: string; isRunning: boolean };
type NodeEntry = { node: string; online: boolean };

export type GatewayClient = { receiveFrame: (text: string, delayMs: number) => void; handleLinkLoss: () => void };

function encodeNodes(list: NodeEntry[]): string {
  return JSON.stringify({ evt: 'nodes', list });
}

function splitNodeList(entries: NodeEntry[]): NodeEntry[][] {
  let list: NodeEntry[] = [];
  const lists = [list];
  for (const entry of entries) {
    if (new TextEncoder().encode(encodeNodes([...list, entry])).length > MAX_FRAME_BYTES) {
      list = [];
      lists.push(list);
    }
    list.push(entry);
  }
  return lists;
}

/** The gateway hardware: it accepts one phone at a time and drives one motor per node. Public fields are fault switches. */
export class FakeGateway {
  id: string;
  bleDeviceId: string;
  name: string | null;
  rssi: number;
  firmware = '1.4';
  isReachable = true;
  /** While `false`, commands are neither executed nor acknowledged. */
  isResponsive = true;
  answersInfo = true;
  grantsMtu = true;
  reportsIdle = true;
  /** This many `stop` commands are acknowledged without effect. */
  ignoredStopCount = 0;
  /** This many commands are executed without an acknowledgement. */
  lostAcknowledgementCount = 0;
  /** Delays every notification, so that it can arrive after a later command. */
  notificationDelayMs = 0;
  client: GatewayClient | null = null;
  /** Online state by node ID. */
  nodes = new Map<string, boolean>();
  readonly motors = new Map<string, Motor>();
  readonly motorLog: MotorLogEntry[] = [];
  readonly receivedCommands: Command[] = [];

  constructor(id: string, bleDeviceId: string, rssi: number) {
    this.id = id;
    this.name = id;
    this.bleDeviceId = bleDeviceId;
    this.rssi = rssi;
    this.setNodeCount(4);
  }

  setNodeCount(nodeCount: number): void {
    this.nodes = new Map(Array.from({ length: nodeCount }, (_, index) => [`N${index + 1}`, true]));
  }

  setNodeOnline(nodeId: string, isOnline: boolean): void {
    this.nodes.set(nodeId, isOnline);
    if (!isOnline)
      this.cutPower(nodeId);
    this.emitFrame(encodeNodes([{ node: nodeId, online: isOnline }]));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable)
      this.dropLink();
  }

  dropLink(): void {
    this.client?.handleLinkLoss();
  }

  emitFrame(text: string, delayMs = 0): void {
    this.client?.receiveFrame(text, delayMs + this.notificationDelayMs);
  }

  getMovingNodeIds(): string[] {
    return [...this.motors.keys()];
  }

  execute(command: Command): void {
    this.receivedCommands.push(command);
    if ('node' in command && !this.nodes.get(command.node))
      return this.emitFrame(JSON.stringify({ evt: 'error', code: 'NODE_OFFLINE', node: command.node }));

    switch (command.op) {
      case 'move':
        return this.startMotor(command.node, command.dir, 'move', command.ms);
      case 'run':
        return this.startMotor(command.node, command.dir, 'run', command.sec * 1000);
      case 'stop':
        if (this.ignoredStopCount > 0)
          this.ignoredStopCount -= 1;
        else
          this.stopMotor(command.node);
        return;
      case 'info':
        if (this.answersInfo)
          this.emitFrame(JSON.stringify({ evt: 'info', id: this.id, fw: this.firmware }));
        return;
      case 'discover':
        splitNodeList([...this.nodes].map(([node, online]) => ({ node, online })))
          .forEach((list, index) => this.emitFrame(encodeNodes(list), (index + 1) * NODE_FRAME_INTERVAL_MS));
    }
  }

  startMotor(nodeId: string, direction: WireDirection, op: Motor['op'], durationMs: number): void {
    const runningMotor = this.motors.get(nodeId);
    clearTimeout(runningMotor?.timer);
    const timer = setTimeout(() => this.stopMotor(nodeId), durationMs);
    this.motors.set(nodeId, { direction, op, endsAt: Date.now() + durationMs, timer });
    if (runningMotor)
      return;
    this.motorLog.push({ timeMs: performance.now(), nodeId, isRunning: true });
    this.emitFrame(JSON.stringify({ evt: 'state', node: nodeId, motion: direction }));
  }

  /** Also models the furniture's own switch. */
  stopMotor(nodeId: string): void {
    this.cutPower(nodeId);
    if (this.reportsIdle)
      this.emitFrame(JSON.stringify({ evt: 'state', node: nodeId, motion: 'idle' }));
  }

  private cutPower(nodeId: string): void {
    clearTimeout(this.motors.get(nodeId)?.timer);
    if (this.motors.delete(nodeId))
      this.motorLog.push({ timeMs: performance.now(), nodeId, isRunning: false });
  }
}
