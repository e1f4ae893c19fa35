import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/lib/routes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GatewayScan } from '@/components/discovery/gateway-scan';
import { PairingProgress } from '@/components/discovery/pairing-progress';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsConnected } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';

/** Finds the saved gateway after its Bluetooth device ID has changed. */
export function FindGatewayScreen({ navigation }: RootScreenProps<'FindGateway'>): ReactNode {
  const { t } = useTranslation();
  const { pairing, stores } = useControllers();
  const pairingState = useAppStore('pairing', state => state);
  const isConnected = useIsConnected();

  useEffect(() => {
    if (!isConnected)
      return;
    stores.toast.show('gatewayFound');
    navigation.goBack();
  }, [isConnected, navigation, stores]);

  useEffect(() => {
    return () => {
      if (stores.pairing.getState().status === 'identified')
        pairing.finishPairing();
      else
        pairing.cancelPairing();
    };
  }, [pairing, stores]);

  return (
    <Screen>
      <ScreenHeader title={t('connection.findAgain')} onBack={navigation.goBack} />
      {pairingState.status === 'idle'
        ? <GatewayScan onSelect={pairing.selectGateway} />
        : <PairingProgress state={pairingState} onChooseAnother={pairing.cancelPairing} />}
    </Screen>
  );
}
