import type { ReactNode } from 'react';
import type { NewNode } from '@/lib/furniture/model';
import type { RootScreenProps } from '@/lib/routes';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDefaultNickname } from '@/components/furniture/default-nickname';
import { useControllers } from '@/hooks/use-controllers';
import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';
import { FurnitureForm } from './components/furniture-form';

export function DeviceAddScreen({ route }: RootScreenProps<'DeviceAdd'>): ReactNode {
  const { t } = useTranslation();
  const { furniture, stores } = useControllers();
  const [node] = useState((): NewNode => {
    const existingNicknames = stores.furniture.getState().nodes.map(other => other.nickname);
    const nickname = createDefaultNickname(t, DEFAULT_NODE_SETTINGS.furnitureType, existingNicknames);
    return { ...DEFAULT_NODE_SETTINGS, id: route.params.nodeId, nickname };
  });

  return (
    <FurnitureForm
      hasTestPads
      title={t('form.addTitle')}
      node={node}
      exitAction={StackActions.popTo('Tabs', { screen: 'Devices', params: { section: 'furniture' } })}
      onSave={settings => furniture.addNode({ ...settings, id: node.id })}
    />
  );
}
