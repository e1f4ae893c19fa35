import type { FurnitureType } from '@/lib/furniture/model';
import type { NodeDraft } from '@/stores/setup-state';
import { useTranslation } from 'react-i18next';
import { createDefaultNickname, isDefaultNickname } from '@/components/furniture/default-nickname';
import { useControllers } from '@/hooks/use-controllers';
import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';

type NodeDraftActions = {
  /** Creates the draft with a default nickname if the node has none yet. */
  updateDraft: (nodeId: string, changes: Partial<NodeDraft>) => void;
  changeFurnitureType: (draft: NodeDraft, furnitureType: FurnitureType) => void;
};

export function useNodeDraftActions(): NodeDraftActions {
  const { t } = useTranslation();
  const { setup, stores } = useControllers();

  function createDraft(id: string, furnitureType: FurnitureType): NodeDraft {
    const otherNicknames = stores.setup.getState().nodeDrafts.filter(draft => draft.id !== id).map(draft => draft.nickname);
    return { id, furnitureType, nickname: createDefaultNickname(t, furnitureType, otherNicknames), isSelected: true };
  }

  return {
    updateDraft(nodeId, changes) {
      const draft = stores.setup.getState().nodeDrafts.find(other => other.id === nodeId);
      setup.saveNodeDraft({ ...draft ?? createDraft(nodeId, DEFAULT_NODE_SETTINGS.furnitureType), ...changes });
    },
    changeFurnitureType(draft, furnitureType) {
      const isRenamed = furnitureType !== draft.furnitureType && isDefaultNickname(t, draft.furnitureType, draft.nickname);
      setup.saveNodeDraft(isRenamed ? createDraft(draft.id, furnitureType) : { ...draft, furnitureType });
    },
  };
}
