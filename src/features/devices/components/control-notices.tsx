import type { ReactNode } from 'react';
import type { FurnitureNode } from '@/lib/furniture/model';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '@/components/connection/connection-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useNodeAvailability } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { FailedStopNotice } from './failed-stop-notice';

/** Explains on Device Control why the piece may be moving, or cannot be moved. */
export function ControlNotices({ node: { id, nickname } }: { node: FurnitureNode }): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useControllers();
  const isOffline = useNodeAvailability(id) === 'offline';

  return (
    <>
      <FailedStopNotice nodeId={id} />
      <ConnectionNotice />
      {isOffline && (
        <Notice
          icon="unplug"
          tone="warning"
          title={t('devices.pieceOffline.title', { nickname })}
          body={t('devices.pieceOffline.body')}
        >
          <Button size="small" label={t('devices.checkAgain')} onPress={() => discovery.checkNode(id)} />
        </Notice>
      )}
    </>
  );
}
