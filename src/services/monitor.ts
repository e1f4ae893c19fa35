export type MonitorEventName = 'app_opened' | 'setup_finished' | 'hold_started' | 'run_started' | 'emergency_stop';

export type MonitorEvent = { installId: string; name: MonitorEventName };

export type Monitor = {
  /** `false` in a build without monitoring URLs, where neither method sends anything. */
  isConfigured: boolean;
  /** Best effort: a failed event is neither stored nor retried. */
  track: (event: MonitorEvent) => void;
  /** Resolves on a 2xx response. Rejects on any other response, on a network error and on timeout. */
  requestDeletion: (installId: string) => Promise<void>;
};
