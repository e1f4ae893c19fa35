import type { ControllerContext } from './controller-context';
import type { MonitorEventName } from '@/services/monitor';

/** The only caller of `Monitor.track`. With analytics off, the event is dropped. */
export function trackEvent({ services, stores }: ControllerContext, name: MonitorEventName): void {
  const { analyticsEnabled, installId } = stores.settings.getState();
  if (analyticsEnabled)
    services.monitor.track({ installId, name });
}
