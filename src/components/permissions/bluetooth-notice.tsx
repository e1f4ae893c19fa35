import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Explains why Bluetooth cannot be used, with the action that resolves it. It renders nothing otherwise. */
export function BluetoothNotice(): ReactNode {
  const { t } = useTranslation();
  const { bluetoothAccess, services } = useControllers();
  const { adapterState, permission } = useAppStore('bluetoothAccess', state => state);

  if (adapterState === 'unsupported') {
    return (
      <Notice icon="bluetoothOff" tone="error" title={t('bluetooth.unsupported.title')} body={t('bluetooth.unsupported.body')} />
    );
  }

  if (permission === 'denied') {
    return (
      <Notice icon="bluetoothOff" tone="warning" title={t('bluetooth.denied.title')} body={t('bluetooth.denied.body')}>
        <Button size="small" label={t('common.openSettings')} onPress={services.permissions.openAppSettings} />
      </Notice>
    );
  }

  if (permission === 'requestable') {
    const body = `${t('bluetooth.requestable.body')} ${t('bluetooth.privacy.body')}`;
    return (
      <Notice icon="bluetooth" tone="warning" title={t('bluetooth.requestable.title')} body={body}>
        <Button size="small" label={t('bluetooth.allow')} onPress={bluetoothAccess.requestPermission} />
      </Notice>
    );
  }

  const hasDialog = services.bluetooth.requestEnable !== null;
  return adapterState === 'off' && (
    <Notice
      icon="bluetoothOff"
      tone="warning"
      title={t('bluetooth.off.title')}
      body={t(hasDialog ? 'bluetooth.off.body' : 'bluetooth.instructions')}
    >
      {hasDialog && <Button size="small" label={t('bluetooth.turnOn')} onPress={bluetoothAccess.requestEnable} />}
    </Notice>
  );
}
