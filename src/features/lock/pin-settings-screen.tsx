import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/lib/routes';
import type { ToastKey } from '@/stores/toast-store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, ScreenHeader } from '@/components/ui/screen';
import { useControllers } from '@/hooks/use-controllers';
import { PinCreation } from './components/pin-creation';
import { PinVerification } from './components/pin-verification';

/** Turns the PIN lock on or off, or changes the PIN. */
export function PinSettingsScreen({ route, navigation }: RootScreenProps<'PinSettings'>): ReactNode {
  const { t } = useTranslation();
  const { lock, stores } = useControllers();
  const { action } = route.params;
  const [canSetPin, setCanSetPin] = useState(action === 'enable');

  function closeWithToast(toastKey: ToastKey): void {
    stores.toast.show(toastKey);
    navigation.goBack();
  }

  function handleVerified(): void {
    if (action === 'change')
      setCanSetPin(true);
    else if (lock.disablePin())
      closeWithToast('pinRemoved');
  }

  async function savePin(pin: string): Promise<void> {
    if (await lock.savePin(pin))
      closeWithToast('pinSaved');
  }

  return (
    <Screen>
      <ScreenHeader title={t(action === 'change' ? 'settings.changePin' : 'settings.pinLock')} onBack={navigation.goBack} />
      <ScreenBody>
        {canSetPin ? <PinCreation onCreate={savePin} /> : <PinVerification step="current" onVerified={handleVerified} />}
      </ScreenBody>
    </Screen>
  );
}
