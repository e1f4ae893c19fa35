import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Notice } from '@/components/ui/notice';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { WelcomeIllustration } from './welcome-illustration';

const NOTICE_APPEARANCES = {
  unknown: { icon: 'bluetooth', tone: 'accent' },
  on: { icon: 'bluetooth', tone: 'solid' },
  off: { icon: 'bluetoothOff', tone: 'warning' },
  unsupported: { icon: 'bluetoothOff', tone: 'error' },
} as const;

export function WelcomeStep({ exitAction }: { exitAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { setup, services } = useControllers();
  const adapterState = useAppStore('bluetoothAccess', access => access.adapterState);
  const isWaiting = useAppStore('setup', state => state.isWaitingForBluetooth);
  const hasDialog = services.bluetooth.requestEnable !== null;
  const isOff = adapterState === 'off';
  const isWaitingForUser = isWaiting && !hasDialog;
  const actionLabel = t(isOff && hasDialog ? 'bluetooth.turnOn' : 'common.continue');

  return (
    <>
      <ScreenBody className="justify-center">
        <Message picture={<WelcomeIllustration />} title={t('setup.welcome.title')} body={t('setup.welcome.body')}>
          <Notice
            {...NOTICE_APPEARANCES[adapterState]}
            title={t(`bluetooth.${adapterState}.title`)}
            body={t(isOff && !hasDialog ? 'bluetooth.instructions' : `bluetooth.${adapterState}.body`)}
          />
        </Message>
      </ScreenBody>
      <ScreenFooter>
        {adapterState !== 'unsupported' && (
          <Button
            label={isWaitingForUser ? t('bluetooth.waiting') : actionLabel}
            isDisabled={isWaitingForUser}
            onPress={setup.submitWelcome}
          />
        )}
        {exitAction}
      </ScreenFooter>
    </>
  );
}
