import type { ControllerContext } from '../controller-context';
import type { MotionController } from '../motion/motion-controller';
import type { SystemPrompts } from '../system-prompts';
import type { ListeningOutcome } from './listen-for-phrase';
import type { PermissionStatus } from '@/services/permissions';
import type { OverlayPhase } from '@/stores/voice-state';
import { createDeadline } from '@/lib/time';
import { findPhraseMatch, getPhraseIndex } from '@/lib/voice/phrase-index';
import { getSpeechLanguage } from '@/stores/language-selectors';
import { listenForPhrase, LISTENING_LIMIT_MS } from './listen-for-phrase';

/** One use of the overlay. Its identity tells whether a permission result is still current. */
type VoiceRequest = { purpose: 'command' } | { purpose: 'dictation'; onDictated: (transcript: string) => void };

export type VoiceController = {
  startCommand: () => Promise<void>;
  startDictation: (onDictated: (transcript: string) => void) => Promise<void>;
  requestMicrophone: () => Promise<void>;
  retryListening: () => Promise<void>;
  closeOverlay: () => void;
  handleForegroundLoss: () => void;
};

export function createVoiceController(
  { services, stores }: ControllerContext,
  motion: MotionController,
  prompts: SystemPrompts,
): VoiceController {
  const { haptics, permissions, speech } = services;
  let currentRequest: VoiceRequest | null = null;
  let cancelListening: (() => void) | undefined;

  function replaceRequest(request: VoiceRequest | null): void {
    cancelListening?.();
    cancelListening = undefined;
    currentRequest = request;
  }

  function showPhase(phase: OverlayPhase): void {
    stores.voice.setState({ isOverlayOpen: true, phase, volumeLevel: 0 });
  }

  function closeOverlay(): void {
    replaceRequest(null);
    stores.voice.setState({ isOverlayOpen: false });
  }

  function runPhrase(transcript: string): void {
    const match = findPhraseMatch(getPhraseIndex(stores.furniture.getState().nodes, getSpeechLanguage(stores)), transcript);
    if (match.result !== 'match')
      return showPhase({ name: 'notRecognized', cause: match.result });
    if (stores.connection.getState().status !== 'connected')
      return showPhase({ name: 'gatewayOffline' });
    if (stores.nodeStatus.getState().offlineNodeIds.has(match.node.id))
      return showPhase({ name: 'nodeOffline', nickname: match.node.nickname });

    closeOverlay();
    if (motion.startRun(match.node, match.direction))
      haptics.play('phraseMatched');
  }

  function handleOutcome(request: VoiceRequest, outcome: ListeningOutcome): void {
    cancelListening = undefined;
    if ('failure' in outcome) {
      const cause = outcome.failure;
      return showPhase(cause === 'permissionDenied' ? { name: 'microphoneDenied' } : { name: 'notRecognized', cause });
    }
    if (request.purpose === 'command')
      return runPhrase(outcome.transcript);
    closeOverlay();
    request.onDictated(outcome.transcript);
  }

  function startListening(request: VoiceRequest): void {
    // Dictation gets no hints, which would bias it toward the saved phrases.
    const nodes = request.purpose === 'command' ? stores.furniture.getState().nodes : [];
    const index = getPhraseIndex(nodes, getSpeechLanguage(stores));
    if (request.purpose === 'command' && index.entries.length === 0)
      return showPhase({ name: 'noPhrases' });

    showPhase({ name: 'listening', deadline: createDeadline(LISTENING_LIMIT_MS) });
    cancelListening = listenForPhrase({
      speech,
      index,
      onTranscript: transcript => stores.voice.setState({ transcript }),
      onVolume: volumeLevel => stores.voice.setState({ volumeLevel }),
      onOutcome: outcome => handleOutcome(request, outcome),
    });
  }

  async function openOverlay(request: VoiceRequest, pendingPermission: Promise<PermissionStatus>): Promise<void> {
    const wasRunning = stores.motion.getState().activeMotion?.kind === 'run';
    // The overlay would cover emergency stop.
    motion.stopMotion();
    replaceRequest(request);
    const permission = await pendingPermission;
    // An earlier toast would be announced into the opening microphone.
    if (wasRunning)
      stores.toast.show('stoppedToListen');
    if (request !== currentRequest)
      return;
    stores.voice.setState({ purpose: request.purpose, transcript: '' });
    if (permission === 'granted')
      startListening(request);
    else
      showPhase({ name: permission === 'denied' ? 'microphoneDenied' : 'explanation' });
  }

  return {
    startCommand: () => openOverlay({ purpose: 'command' }, permissions.check('microphone')),
    startDictation: onDictated => openOverlay({ purpose: 'dictation', onDictated }, permissions.check('microphone')),
    async requestMicrophone() {
      if (currentRequest && !prompts.isOpen())
        await openOverlay({ ...currentRequest }, prompts.open(() => permissions.request('microphone')));
    },
    async retryListening() {
      if (currentRequest)
        await openOverlay({ ...currentRequest }, permissions.check('microphone'));
    },
    closeOverlay,
    handleForegroundLoss() {
      const isAwaitingPrompt = prompts.isOpen() && !cancelListening;
      if (!isAwaitingPrompt)
        closeOverlay();
    },
  };
}
