import type { Simulation } from './fakes/create-simulation';
import type { SentFrame } from './fakes/fake-link';
import type { MonitorCall } from './fakes/fake-monitor';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { PermissionName } from '@/services/permissions';

/** End-to-end tests depend on these names. */
export type SimulatorApi = {
  getSentFrames: () => SentFrame[];
  getMovingNodeIds: () => string[];
  emitFrame: (text: string) => void;
  setRoundTripMs: (roundTripMs: number) => void;
  setGatewayResponsive: (isResponsive: boolean) => void;
  setGatewayReachable: (isReachable: boolean) => void;
  setNodeOnline: (nodeId: string, isOnline: boolean) => void;
  setBluetoothEnabled: (isEnabled: boolean) => void;
  setPermission: (name: PermissionName, isGranted: boolean) => void;
  setAppState: (state: LifecycleState) => void;
  emitTranscript: (text: string) => void;
  getMonitorCalls: () => MonitorCall[];
  /** The fakes themselves, for faults that have no method here. */
  fakes: Simulation;
};

export function createSimulatorApi(simulation: Simulation): SimulatorApi {
  const { link, gateway, neighborGateway, bluetooth, lifecycle, speech, monitor } = simulation;
  return {
    getSentFrames: () => [...link.sentFrames],
    getMovingNodeIds: () => [...gateway.getMovingNodeIds(), ...neighborGateway.getMovingNodeIds()],
    emitFrame: text => link.frames.emit(text),
    setRoundTripMs(roundTripMs) {
      link.roundTripMs = roundTripMs;
    },
    setGatewayResponsive(isResponsive) {
      gateway.isResponsive = isResponsive;
      neighborGateway.isResponsive = isResponsive;
    },
    setGatewayReachable(isReachable) {
      gateway.setReachable(isReachable);
      neighborGateway.setReachable(isReachable);
    },
    setNodeOnline: (nodeId, isOnline) => gateway.setNodeOnline(nodeId, isOnline),
    setBluetoothEnabled: isEnabled => bluetooth.setState(isEnabled ? 'on' : 'off'),
    setPermission(name, isGranted) {
      simulation.permissions.statuses[name] = isGranted ? 'granted' : 'denied';
      // The user returns from the system settings.
      lifecycle.setState('active');
    },
    setAppState: state => lifecycle.setState(state),
    emitTranscript: text => speech.speak(text),
    getMonitorCalls: () => [...monitor.calls],
    fakes: simulation,
  };
}
