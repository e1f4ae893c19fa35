import type { ReactNode } from 'react';
import type { SheetState } from '../ui/sheet';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ui/confirmation-sheet';

export function DiscardSheet({ onDiscard, ...sheet }: SheetState & { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheet}
      icon="alert"
      title={t('form.discard.title')}
      body={t('form.discard.body')}
      confirmLabel={t('form.discard.confirm')}
      cancelLabel={t('form.discard.stay')}
      onConfirm={onDiscard}
    />
  );
}
