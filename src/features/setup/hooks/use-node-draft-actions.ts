import type { FurnitureType } from '@/lib/furniture/model';
import type { NodeDraft } from '@/stores/setup-state';
import { useTranslation } from 'react-i18next';
import { createDefaultNickname, getNicknameForType } from '@/components/furniture/default-nickname';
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

  function listOtherNicknames(nodeId: string): string[] {
    return stores.setup.getState().nodeDrafts.filter(draft => draft.id !== nodeId).map(draft => draft.nickname);
  }

  function createDraft(id: string): NodeDraft {
    const { furnitureType } = DEFAULT_NODE_SETTINGS;
    return { id, furnitureType, nickname: createDefaultNickname(t, furnitureType, listOtherNicknames(id)), isSelected: true };
  }

  return {
    updateDraft(nodeId, changes) {
      const draft = stores.setup.getState().nodeDrafts.find(other => other.id === nodeId);
      setup.saveNodeDraft({ ...draft ?? createDraft(nodeId), ...changes });
    },
    changeFurnitureType(draft, furnitureType) {
      const nickname = getNicknameForType(t, draft, furnitureType, listOtherNicknames(draft.id));
      setup.saveNodeDraft({ ...draft, furnitureType, nickname });
    },
  };
}
