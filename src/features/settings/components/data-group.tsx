import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icons';
import { useTranslation } from 'react-i18next';
import { PendingStopWarning } from '@/components/furniture/stop-warning';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { ActionRow, ListGroup, SwitchRow } from '@/components/ui/list-row';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useIsGatewaySaved } from '@/hooks/use-is-gateway-saved';

type DestructiveRowProps = { icon: IconName; textKey: 'settings.forget' | 'settings.deletion'; onConfirm: () => void };

function DestructiveRow({ icon, textKey, onConfirm }: DestructiveRowProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();

  return (
    <>
      <ActionRow isDestructive icon={icon} title={t(`${textKey}.title`)} onPress={openSheet} />
      <ConfirmationSheet
        {...sheet}
        icon={icon}
        title={t(`${textKey}.question`)}
        body={t(`${textKey}.body`)}
        confirmLabel={t(`${textKey}.confirm`)}
        onConfirm={onConfirm}
      >
        <PendingStopWarning />
      </ConfirmationSheet>
    </>
  );
}

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const { savePreferences, furniture, dataDeletion } = useControllers();
  const isAnalyticsEnabled = useAppStore('settings', settings => settings.analyticsEnabled);
  const isGatewaySaved = useIsGatewaySaved();

  return (
    <ListGroup title={t('settings.groups.data')}>
      <SwitchRow
        icon="analytics"
        title={t('settings.analytics.title')}
        description={t('settings.analytics.body')}
        isOn={isAnalyticsEnabled}
        onChange={isOn => savePreferences({ analyticsEnabled: isOn })}
      />
      {isGatewaySaved && <DestructiveRow icon="unlink" textKey="settings.forget" onConfirm={furniture.forgetGateway} />}
      <DestructiveRow icon="trash" textKey="settings.deletion" onConfirm={dataDeletion.deleteData} />
    </ListGroup>
  );
}
