import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemainingSeconds, useRemainingSeconds } from '@/components/ui/use-countdown';
import { useAnnounce } from '@/hooks/use-announce';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { PinPrompt } from './pin-prompt';

/** Asks for the current PIN, and shows a wrong attempt and the lockout countdown. */
export function PinVerification({ step, onVerified }: { step: 'unlock' | 'current'; onVerified?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { lock, services, stores } = useControllers();
  const announce = useAnnounce();
  const lockoutDeadline = useAppStore('lock', state => state.lockoutDeadline);
  const seconds = useRemainingSeconds(lockoutDeadline ?? 0);
  const [error, setError] = useState<string>();
  const isLockedOut = lockoutDeadline !== null;

  async function verifyPin(pin: string): Promise<void> {
    setError(undefined);
    const result = await lock.verifyPin(pin);
    if (result === 'correct')
      onVerified?.();
    if (result !== 'wrong')
      return;
    services.haptics.play('wrongPin');
    const deadline = stores.lock.getState().lockoutDeadline;
    if (deadline !== null)
      return announce(t('lock.lockout', { seconds: getRemainingSeconds(deadline) }));
    announce(t('lock.wrongPin'));
    setError(t('lock.wrongPin'));
  }

  return (
    <PinPrompt
      step={step}
      error={isLockedOut ? t('lock.lockout', { seconds }) : error}
      isDisabled={isLockedOut}
      onSubmit={verifyPin}
    />
  );
}
