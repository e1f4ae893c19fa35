import type { ReactNode } from 'react';
import type { SignalLevel } from '@/lib/gateway/signal-level';
import type { ScannedGateway } from '@/stores/connection-state';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { isBluetoothReady } from '@/stores/connection-state';
import { StateIllustration } from '../illustrations/state-illustration';
import { BluetoothNotice } from '../permissions/bluetooth-notice';
import { Message } from '../ui/message';
import { ScreenBody, ScreenFooter } from '../ui/screen';
import { GatewayRow } from './gateway-row';
import { PlaceholderRows } from './placeholder-rows';
import { Radar } from './radar';
import { ScanFailure } from './scan-failure';
import { SearchProgress } from './search-progress';

const RADAR_DISTANCES: Record<SignalLevel, number> = { strong: 0.56, good: 0.64, fair: 0.72, weak: 0.8 };

type Props = {
  onSelect: (gateway: ScannedGateway) => void;
  /** Shown wherever no gateway can be chosen. */
  exitAction?: ReactNode;
};

/** The body and footer of a screen that scans for gateways while it is mounted. */
export function GatewayScan({ onSelect, exitAction }: Props): ReactNode {
  const { t } = useTranslation();
  const { scan } = useControllers();
  const isReady = useAppStore('bluetoothAccess', isBluetoothReady);
  const { status, deadline, gateways } = useAppStore('scan', state => state);

  useLayoutEffect(() => {
    if (!isReady)
      return;
    scan.startScan();
    return scan.stopScan;
  }, [scan, isReady]);

  if (!isReady) {
    return (
      <>
        <ScreenBody className="justify-center">
          <Message picture={<StateIllustration subject="gateway" badgeIcon="bluetoothOff" isFailure />} title={t('scan.paused')}>
            <BluetoothNotice />
          </Message>
        </ScreenBody>
        <ScreenFooter>{exitAction}</ScreenFooter>
      </>
    );
  }

  const isSearching = status === 'idle' || status === 'scanning';
  if (!isSearching && gateways.length === 0)
    return <ScanFailure status={status} exitAction={exitAction} />;

  const textKey = gateways.length > 0 ? 'scan.results' : 'scan.searching';
  const markers = gateways.map(gateway => ({ id: gateway.bleDeviceId, distance: RADAR_DISTANCES[gateway.signalLevel] }));
  return (
    <>
      <ScreenBody>
        <Message
          picture={<Radar icon="bluetooth" isSearching={isSearching} markers={markers} />}
          title={t(`${textKey}.title`)}
          body={t(`${textKey}.body`)}
        >
          {gateways.length === 0 && <PlaceholderRows />}
          {gateways.map(gateway => (
            <GatewayRow
              key={gateway.bleDeviceId}
              gateway={gateway}
              isAmbiguous={gateway.name === null || gateways.some(other => other !== gateway && other.name === gateway.name)}
              onPress={() => onSelect(gateway)}
            />
          ))}
        </Message>
      </ScreenBody>
      <ScreenFooter>
        <SearchProgress isSearching={isSearching} deadline={deadline} onSearchAgain={scan.startScan} />
      </ScreenFooter>
    </>
  );
}
