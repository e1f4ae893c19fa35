import type { ReactNode } from 'react';
import type { TextFieldHandle } from '@/components/ui/text-field';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionNotice } from '@/components/connection/connection-notice';
import { NodeSearch } from '@/components/discovery/node-search';
import { Button } from '@/components/ui/button';
import { ScreenBody, ScreenFooter, ScreenTitle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useNodeDiscovery } from '@/hooks/use-node-discovery';
import { usePadScrollHandlers } from '@/hooks/use-pad-scroll-handlers';
import { validateNickname } from '@/lib/furniture/text-rules';
import { useNodeDraftActions } from '../hooks/use-node-draft-actions';
import { NodeDraftCard } from './node-draft-card';

export function NodesStep({ exitAction }: { exitAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { setup } = useControllers();
  const scrollHandlers = usePadScrollHandlers();
  const { updateDraft } = useNodeDraftActions();
  const foundNodeIds = useNodeDiscovery().nodeIds;
  const selectedDrafts = useAppStore('setup', state => state.nodeDrafts).filter(draft => draft.isSelected);
  // A selected node stays listed even if a later search misses it.
  const nodeIds = [...new Set([...foundNodeIds, ...selectedDrafts.map(draft => draft.id)])];

  const fieldsRef = useRef(new Map<string, TextFieldHandle | null>());
  const registerField = useCallback((nodeId: string, field: TextFieldHandle | null) => {
    fieldsRef.current.set(nodeId, field);
  }, []);

  function submitNodes(): void {
    const invalidDraft = selectedDrafts.find(draft => validateNickname(draft.nickname));
    if (invalidDraft)
      fieldsRef.current.get(invalidDraft.id)?.focus();
    else
      setup.finishSetup();
  }

  return (
    <>
      <ScreenBody {...scrollHandlers}>
        <View className="gap-1.5 px-1 pb-2">
          <ScreenTitle>{t('setup.nodes.title')}</ScreenTitle>
          {nodeIds.length > 0 && <Text color="muted">{t('setup.nodes.body')}</Text>}
        </View>
        <ConnectionNotice />
        <NodeSearch rowCount={nodeIds.length}>
          {nodeIds.map(nodeId => <NodeDraftCard key={nodeId} nodeId={nodeId} onFieldRef={registerField} />)}
          {nodeIds.length - selectedDrafts.length > 1 && (
            <Button
              variant="link"
              size="small"
              icon="check"
              label={t('setup.nodes.selectAll')}
              onPress={() => nodeIds.forEach(nodeId => updateDraft(nodeId, { isSelected: true }))}
            />
          )}
        </NodeSearch>
        {exitAction}
      </ScreenBody>
      <ScreenFooter>
        {selectedDrafts.length > 0
          ? <Button label={t('setup.nodes.finish', { count: selectedDrafts.length })} onPress={submitNodes} />
          : <Button variant="secondary" label={t('setup.nodes.finishEmpty')} onPress={submitNodes} />}
      </ScreenFooter>
    </>
  );
}
