import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useControllers } from '@/hooks/use-controllers';
import { StateIllustration } from '../illustrations/state-illustration';
import { Button } from '../ui/button';
import { InfoRow, ListGroup } from '../ui/list-row';
import { Message } from '../ui/message';
import { ScreenBody, ScreenFooter } from '../ui/screen';

const BADGE_ICONS = { finished: 'searchFailed', failed: 'alert', locationServicesOff: 'locationOff' } as const;

/** The end of a scan that listed no gateway. */
export function ScanFailure({ status, exitAction }: { status: keyof typeof BADGE_ICONS; exitAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { scan, services } = useControllers();
  const picture = <StateIllustration subject="gateway" badgeIcon={BADGE_ICONS[status]} isFailure />;
  const needsSettings = status === 'locationServicesOff';

  return (
    <>
      <ScreenBody className="justify-center">
        {status === 'finished'
          ? (
              <Message picture={picture} title={t('scan.noneFound')}>
                <ListGroup>
                  <InfoRow icon="plug" title={t('scan.hints.power')} />
                  <InfoRow icon="steps" title={t('scan.hints.distance')} />
                  <InfoRow icon="phone" title={t('scan.hints.otherPhone')} />
                </ListGroup>
              </Message>
            )
          : <Message picture={picture} title={t(`scan.${status}.title`)} body={t(`scan.${status}.body`)} />}
      </ScreenBody>
      <ScreenFooter>
        {needsSettings && (
          <Button label={t('common.openSettings')} className="mb-2" onPress={services.permissions.openLocationSettings} />
        )}
        <Button variant={needsSettings ? 'secondary' : 'primary'} label={t('common.retry')} onPress={scan.startScan} />
        {exitAction}
      </ScreenFooter>
    </>
  );
}
