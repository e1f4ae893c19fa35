import type { Simulation } from '../../dev/fakes/create-simulation';

/** Counts what the app could leak: timers, listeners, keep-awake tags and a speech session. */
export function countResources({ link, bluetooth, lifecycle, speech, phone }: Simulation) {
  const emitters = [link.frames, link.disconnects, bluetooth.changes, lifecycle.changes];
  return {
    timerCount: jest.getTimerCount(),
    listenerCounts: emitters.map(emitter => emitter.getListenerCount()),
    keepAwakeTagCount: phone.keepAwakeTags.size,
    isListening: speech.isListening(),
  };
}
