import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from '@/hooks/use-announce';
import { useControllers } from '@/hooks/use-controllers';
import { PinPrompt } from './pin-prompt';

/** Asks for a new PIN twice. */
export function PinCreation({ onCreate }: { onCreate: (pin: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useControllers().services;
  const announce = useAnnounce();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function submitFirstPin(pin: string): void {
    setFirstPin(pin);
    announce(t('lock.steps.repeat.title'));
  }

  function submitSecondPin(pin: string): void {
    if (pin === firstPin)
      return onCreate(pin);
    setFirstPin(null);
    setError(t('lock.mismatch'));
    haptics.play('wrongPin');
    announce(t('lock.mismatch'));
  }

  return firstPin === null
    ? <PinPrompt step="new" error={error} onSubmit={submitFirstPin} />
    : <PinPrompt step="repeat" onSubmit={submitSecondPin} />;
}
