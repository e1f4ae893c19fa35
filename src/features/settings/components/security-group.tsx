import type { ReactNode } from 'react';
import type { PinAction } from '@/lib/routes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionRow, ListGroup, SwitchRow } from '@/components/ui/list-row';
import { useAppStore } from '@/hooks/use-app-store';

export function SecurityGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPinEnabled = useAppStore('settings', settings => settings.pinEnabled);
  const openPinSettings = (action: PinAction): void => navigation.navigate('PinSettings', { action });

  return (
    <ListGroup title={t('settings.groups.security')}>
      <SwitchRow
        icon="lock"
        title={t('settings.pinLock')}
        isOn={isPinEnabled}
        onChange={isOn => openPinSettings(isOn ? 'enable' : 'disable')}
      />
      {isPinEnabled && <ActionRow icon="keypad" title={t('settings.changePin')} onPress={() => openPinSettings('change')} />}
    </ListGroup>
  );
}
