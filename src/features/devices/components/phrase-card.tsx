import type { ReactNode } from 'react';
import type { FurnitureNode } from '@/lib/furniture/model';
import { useTranslation } from 'react-i18next';
import { ActionRow, ListGroup } from '@/components/ui/list-row';
import { listPhrases } from '@/lib/voice/phrase-index';

/** Shows the phrases of a node, or invites the user to add the first. */
export function PhraseCard({ node, onPress }: { node: FurnitureNode; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const phrases = listPhrases([node]).map(({ text }) => t('common.quoted', { text }));
  const content = phrases.length > 0
    ? { title: phrases.join(' · '), description: t('devices.runsFor', { count: node.voiceRunSeconds }) }
    : { title: t('devices.phraseInvitation.title'), description: t('devices.phraseInvitation.body') };

  return <ListGroup><ActionRow icon="microphone" maxTitleLineCount={2} {...content} onPress={onPress} /></ListGroup>;
}
