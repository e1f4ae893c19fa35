import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/lib/routes';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useControllers } from '@/hooks/use-controllers';
import { FurnitureForm } from './components/furniture-form';
import { useNode } from './hooks/use-node';

export function DeviceEditScreen({ route }: RootScreenProps<'DeviceEdit'>): ReactNode {
  const { t } = useTranslation();
  const { furniture } = useControllers();
  const savedNode = useNode(route.params.nodeId);
  // The snapshot keeps the form on screen while it closes after a deletion.
  const [node] = useState(savedNode);

  return node && (
    <FurnitureForm
      title={t('form.editTitle')}
      node={node}
      exitAction={CommonActions.goBack()}
      onSave={settings => furniture.updateNode(node.id, settings)}
      onDelete={() => furniture.deleteNode(node.id)}
    />
  );
}
