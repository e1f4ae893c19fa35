import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { IconHalo } from '@/components/ui/icon-halo';
import { InfoRow, ListGroup } from '@/components/ui/list-row';
import { Message } from '@/components/ui/message';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';

/** Explains the permission that this phone needs, before the system prompt and after a denial. */
export function PermissionStep({ exitAction }: { exitAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { setup, services: { permissions } } = useControllers();
  const isDenied = useAppStore('bluetoothAccess', access => access.permission === 'denied');
  const kind = permissions.bluetoothPermissionKind;
  const textKey = isDenied ? 'bluetooth.denied' : 'bluetooth.requestable';

  return (
    <>
      <ScreenBody className="justify-center">
        <Message
          picture={<IconHalo icon={isDenied ? 'bluetoothOff' : 'bluetooth'} tone={isDenied ? 'warning' : 'accent'} isLarge />}
          title={t(`${textKey}.title`)}
          body={t(`${textKey}.body`)}
        >
          <ListGroup>
            <InfoRow
              icon={kind === 'location' ? 'location' : 'bluetooth'}
              title={t(`bluetooth.kinds.${kind}.title`)}
              description={t(`bluetooth.kinds.${kind}.body`)}
            />
            <InfoRow icon="shield" title={t('bluetooth.privacy.title')} description={t('bluetooth.privacy.body')} />
          </ListGroup>
        </Message>
      </ScreenBody>
      <ScreenFooter>
        {isDenied
          ? <Button label={t('common.openSettings')} onPress={permissions.openAppSettings} />
          : <Button label={t('bluetooth.allow')} onPress={setup.submitPermission} />}
        {exitAction}
      </ScreenFooter>
    </>
  );
}
