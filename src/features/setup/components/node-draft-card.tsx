import type { ReactNode } from 'react';
import type { TextFieldHandle } from '@/components/ui/text-field';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { AvailabilityLabel } from '@/components/furniture/availability-label';
import { HoldPads } from '@/components/furniture/hold-pads';
import { NicknameField } from '@/components/furniture/nickname-field';
import { NodeSummary } from '@/components/furniture/node-summary';
import { FADE_IN, SLIDE_IN } from '@/components/ui/animation';
import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppStore } from '@/hooks/use-app-store';
import { isUnreachable, useNodeAvailability } from '@/hooks/use-availability';
import { DEFAULT_NODE_SETTINGS, FURNITURE_TYPES } from '@/lib/furniture/model';
import { useNodeDraftActions } from '../hooks/use-node-draft-actions';

type Props = { nodeId: string; onFieldRef: (nodeId: string, field: TextFieldHandle | null) => void };

/** A found motor board. Once selected, it can be named and test-driven. */
export const NodeDraftCard = memo(({ nodeId, onFieldRef }: Props): ReactNode => {
  const { t } = useTranslation();
  const { updateDraft, changeFurnitureType } = useNodeDraftActions();
  const draft = useAppStore('setup', setup => setup.nodeDrafts.find(other => other.id === nodeId && other.isSelected));
  const isGray = isUnreachable(useNodeAvailability(nodeId));
  const boardName = t('furniture.board', { id: nodeId });
  const isSelected = draft !== undefined;
  const title = draft?.nickname.trim() || boardName;

  return (
    <Animated.View entering={SLIDE_IN}>
      <Card variant={isSelected ? 'highlighted' : 'plain'} className="gap-3 p-3">
        <NodeSummary
          role="checkbox"
          aria-checked={isSelected}
          title={title}
          furnitureType={draft?.furnitureType ?? DEFAULT_NODE_SETTINGS.furnitureType}
          isGray={isGray}
          accessory={<CheckMark isChecked={isSelected} />}
          onPress={() => updateDraft(nodeId, { isSelected: !isSelected })}
        >
          <AvailabilityLabel nodeId={nodeId} onlineText={isSelected ? boardName : undefined} />
        </NodeSummary>
        {draft && (
          <Animated.View entering={FADE_IN} className="gap-3">
            <NicknameField
              ref={field => onFieldRef(nodeId, field)}
              label={t('furniture.nickname')}
              value={draft.nickname}
              onChangeText={nickname => updateDraft(nodeId, { nickname })}
            />
            <SegmentedControl
              itemRole="radio"
              label={t('furniture.type')}
              options={FURNITURE_TYPES.map(value => ({ value, label: t(`furniture.types.${value}`) }))}
              value={draft.furnitureType}
              onChange={furnitureType => changeFurnitureType(draft, furnitureType)}
            />
            <HoldPads node={{ ...DEFAULT_NODE_SETTINGS, id: nodeId, nickname: title }} />
          </Animated.View>
        )}
      </Card>
    </Animated.View>
  );
});
