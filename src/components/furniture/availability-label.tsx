import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/use-app-store';
import { useNodeAvailability } from '@/hooks/use-availability';
import { selectNodeMotion } from '@/stores/motion-state';
import { StatusLabel } from '../ui/status-label';

/** Shows the availability or motion of a node. "Online" and "Moving" both take one line, so a press never shifts the pad. */
export function AvailabilityLabel({ nodeId, onlineText }: { nodeId: string; onlineText?: string }): ReactNode {
  const { t } = useTranslation();
  const availability = useNodeAvailability(nodeId);
  const direction = useAppStore('motion', state => selectNodeMotion(state, nodeId)?.direction);

  if (availability === 'connecting')
    return <StatusLabel color="muted" status={t('connection.status.connecting')} />;
  if (availability === 'unavailable')
    return <StatusLabel color="muted" status={t('furniture.unavailable')} />;
  if (availability === 'offline')
    return <StatusLabel color="muted" status={t('furniture.offline')} detail={t('furniture.offlineHint')} />;
  if (direction)
    return <StatusLabel color="accent-text" status={t(`motion.movingDirection.${direction}`)} maxLineCount={1} />;
  return <StatusLabel color="success" status={onlineText ?? t('furniture.online')} maxLineCount={1} />;
}
