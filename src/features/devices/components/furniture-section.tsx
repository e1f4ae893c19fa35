import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { useAppStore } from '@/hooks/use-app-store';
import { listPhrases } from '@/lib/voice/phrase-index';
import { DeviceCard } from './device-card';
import { EmptyState } from './empty-state';
import { PhraseCard } from './phrase-card';

export function FurnitureSection({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const nodes = useAppStore('furniture', furniture => furniture.nodes);
  const [firstNode] = nodes;

  if (!firstNode)
    return <EmptyState subject="sofa" textKey="devices.empty" onAction={onAdd} />;

  const isSingleNode = nodes.length === 1;
  const phraseCard = <PhraseCard node={firstNode} onPress={() => navigation.navigate('DeviceEdit', { nodeId: firstNode.id })} />;
  return (
    <>
      {!isSingleNode && listPhrases(nodes).length === 0 && phraseCard}
      {nodes.map(node => <DeviceCard key={node.id} node={node} hasLargeIllustration={isSingleNode && !isCompact} />)}
      {isSingleNode && phraseCard}
      <Text variant="caption" color="muted" className="text-center">{t('motion.holdHint')}</Text>
    </>
  );
}
