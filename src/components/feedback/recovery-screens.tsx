import type { PropsWithChildren, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import type { IconName } from '../ui/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { ConfirmationSheet } from '../ui/confirmation-sheet';
import { IconHalo } from '../ui/icon-halo';
import { Message } from '../ui/message';
import { Screen, ScreenBody, ScreenFooter } from '../ui/screen';
import { SheetProvider } from '../ui/sheet-provider';
import { Text } from '../ui/text';
import { useSheet } from '../ui/use-sheet';

type Failure = { icon: IconName; textKey: 'recovery.unexpected' | 'recovery.unreadable' | 'lock.unreadable' };

function FailureScreen({ icon, textKey, children }: PropsWithChildren<Failure>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody className="justify-center">
        <Message
          picture={<IconHalo icon={icon} tone="warning" isLarge />}
          title={t(`${textKey}.title`)}
          body={t(`${textKey}.body`)}
        />
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen icon="alert" textKey="recovery.unexpected">
      <Button label={t('recovery.unexpected.action')} onPress={resetErrorBoundary} />
    </FailureScreen>
  );
}

type UnreadableDataProps = Failure & {
  onRetry: () => void;
  /** Returns `false` if the storage could not be written. */
  onReset: () => boolean;
};

export function UnreadableDataScreen({ onRetry, onReset, ...failure }: UnreadableDataProps): ReactNode {
  const { t } = useTranslation();
  const [resetSheet, openResetSheet] = useSheet();
  const [hasResetFailed, setHasResetFailed] = useState(false);

  return (
    <SheetProvider>
      <FailureScreen {...failure}>
        {hasResetFailed && <Text role="alert" color="error" className="pb-2 text-center">{t('toast.saveFailed.body')}</Text>}
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button variant="destructiveLink" size="small" label={t('recovery.reset.action')} onPress={openResetSheet} />
      </FailureScreen>
      <ConfirmationSheet
        {...resetSheet}
        icon="trash"
        title={t('recovery.reset.title')}
        body={t('recovery.reset.body')}
        confirmLabel={t('recovery.reset.confirm')}
        onConfirm={() => setHasResetFailed(!onReset())}
      />
    </SheetProvider>
  );
}
