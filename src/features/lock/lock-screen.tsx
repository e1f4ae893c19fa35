import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { UnreadableDataScreen } from '@/components/feedback/recovery-screens';
import { Button } from '@/components/ui/button';
import { IconHalo } from '@/components/ui/icon-halo';
import { Message } from '@/components/ui/message';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { PinVerification } from './components/pin-verification';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { lock, dataDeletion } = useControllers();
  const isUnreadable = useAppStore('lock', state => state.status === 'unreadable');
  const [helpSheet, openHelpSheet] = useSheet();

  // Neither the keyboard nor the back button may act on the hidden screen.
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(true, () => BackHandler.exitApp());

  if (isUnreadable) {
    return (
      <UnreadableDataScreen
        icon="lock"
        textKey="lock.unreadable"
        onRetry={lock.loadRecord}
        onReset={dataDeletion.resetLocalData}
      />
    );
  }

  return (
    <SheetProvider>
      <Screen>
        <ScreenBody className="pb-2">
          <PinVerification step="unlock" />
          <Button variant="plain" size="small" label={t('lock.forgot.title')} onPress={openHelpSheet} />
        </ScreenBody>
      </Screen>
      <Sheet {...helpSheet} label={t('lock.forgot.title')}>
        <Message picture={<IconHalo icon="lock" />} title={t('lock.forgot.title')} body={t('lock.forgot.body')}>
          <Button variant="secondary" label={t('common.close')} onPress={helpSheet.onClose} />
        </Message>
      </Sheet>
    </SheetProvider>
  );
}
