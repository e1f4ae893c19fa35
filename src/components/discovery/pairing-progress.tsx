import type { ReactNode } from 'react';
import type { PairingState } from '@/stores/connection-state';
import { useTranslation } from 'react-i18next';
import { useControllers } from '@/hooks/use-controllers';
import { StateIllustration } from '../illustrations/state-illustration';
import { BluetoothNotice } from '../permissions/bluetooth-notice';
import { Button } from '../ui/button';
import { Message } from '../ui/message';
import { ScreenBody, ScreenFooter } from '../ui/screen';
import { Radar } from './radar';

type Props = { state: Exclude<PairingState, { status: 'idle' }>; onChooseAnother: () => void };

/** The body and footer of a screen while it connects to a scanned gateway, and after that has failed. */
export function PairingProgress({ state, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const { pairing } = useControllers();
  const hasFailed = state.status === 'failed';

  return (
    <>
      <ScreenBody className="justify-center gap-5">
        {hasFailed
          ? (
              <Message
                picture={<StateIllustration subject="gateway" badgeIcon="alert" isFailure />}
                title={t(`connection.failures.${state.failure}.title`)}
                body={t(`connection.failures.${state.failure}.body`)}
              />
            )
          : (
              <Message
                picture={<Radar icon="gateway" />}
                title={t('scan.connecting.title', { name: state.candidate.name ?? t('scan.unnamed') })}
                body={t('scan.connecting.body')}
              />
            )}
        <BluetoothNotice />
      </ScreenBody>
      <ScreenFooter>
        {hasFailed && <Button label={t('common.retry')} onPress={() => pairing.selectGateway(state.candidate)} />}
        <Button variant="plain" size="small" label={t('scan.chooseAnother')} onPress={onChooseAnother} />
      </ScreenFooter>
    </>
  );
}
