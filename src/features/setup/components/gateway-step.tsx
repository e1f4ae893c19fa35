import type { ReactNode } from 'react';
import type { TextFieldHandle } from '@/components/ui/text-field';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '@/components/connection/connection-notice';
import { PairingProgress } from '@/components/discovery/pairing-progress';
import { NicknameField } from '@/components/furniture/nickname-field';
import { StateIllustration } from '@/components/illustrations/state-illustration';
import { Button } from '@/components/ui/button';
import { InfoRow, ListGroup } from '@/components/ui/list-row';
import { Message } from '@/components/ui/message';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { validateNickname } from '@/lib/furniture/text-rules';

export function GatewayStep(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useControllers();
  const pairing = useAppStore('pairing', state => state);
  const nickname = useAppStore('setup', state => state.gatewayNickname) ?? t('gateway.defaultNickname');
  const isCompact = useIsCompact();
  const fieldRef = useRef<TextFieldHandle>(null);

  function submitNickname(): void {
    if (validateNickname(nickname))
      fieldRef.current?.focus();
    else
      setup.confirmGateway(nickname);
  }

  if (pairing.status === 'idle')
    return null;
  if (pairing.status !== 'identified')
    return <PairingProgress state={pairing} onChooseAnother={setup.openPreviousStep} />;

  return (
    <>
      <ScreenBody className="justify-center">
        <ConnectionNotice />
        <Message
          picture={!isCompact && <StateIllustration subject="gateway" badgeIcon="check" />}
          title={t('setup.gateway.title')}
          body={t('setup.gateway.body')}
        >
          <ListGroup>
            <InfoRow title={t('gateway.id')} value={pairing.identity.id} />
            <InfoRow title={t('gateway.firmware')} value={pairing.identity.firmware} />
          </ListGroup>
          <NicknameField ref={fieldRef} label={t('gateway.nickname')} value={nickname} onChangeText={setup.setGatewayNickname} />
        </Message>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={submitNickname} />
        <Button variant="plain" size="small" label={t('setup.gateway.notMine')} onPress={setup.openPreviousStep} />
      </ScreenFooter>
    </>
  );
}
