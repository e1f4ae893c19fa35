import type { PropsWithChildren, ReactNode } from 'react';
import type { IconName } from './icons';
import type { SheetState } from './sheet';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { IconHalo } from './icon-halo';
import { Message } from './message';
import { Sheet } from './sheet';

type Props = PropsWithChildren<SheetState & {
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}>;

/** Asks before an action that loses data. */
export function ConfirmationSheet(props: Props): ReactNode {
  const { isOpen, onClose, icon, title, body, confirmLabel, cancelLabel, onConfirm, children } = props;
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} label={title} onClose={onClose}>
      <Message picture={<IconHalo icon={icon} tone="error" />} title={title} body={body}>
        {children}
        <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Message>
    </Sheet>
  );
}
