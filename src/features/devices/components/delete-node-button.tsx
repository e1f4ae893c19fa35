import type { ReactNode } from 'react';
import type { NewNode } from '@/lib/furniture/model';
import { useTranslation } from 'react-i18next';
import { PendingStopWarning } from '@/components/furniture/stop-warning';
import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useSheet } from '@/components/ui/use-sheet';

export function DeleteNodeButton({ node, onDelete }: { node: NewNode; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();

  return (
    <>
      <Button variant="destructiveLink" size="small" icon="trash" label={t('form.delete.action')} onPress={openSheet} />
      <ConfirmationSheet
        {...sheet}
        icon="trash"
        title={t('form.delete.title', { nickname: node.nickname })}
        body={t('form.delete.body')}
        confirmLabel={t('form.delete.confirm')}
        onConfirm={onDelete}
      >
        <PendingStopWarning nodeId={node.id} />
      </ConfirmationSheet>
    </>
  );
}
