import type { ReactNode } from 'react';
import type { StatusColor } from '../ui/status-label';
import type { GatewayStatus } from '@/hooks/use-availability';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/use-app-store';
import { useGatewayStatus } from '@/hooks/use-availability';
import { Chip } from '../ui/chip';
import { StatusDot } from '../ui/status-label';
import { Text } from '../ui/text';

const STATUS_COLORS: Record<GatewayStatus | 'none', StatusColor> = {
  connected: 'success',
  connecting: 'warning',
  offline: 'error',
  none: 'muted',
};

export function GatewayChip({ showsNickname = false }: { showsNickname?: boolean }): ReactNode {
  const { t } = useTranslation();
  const nickname = useAppStore('furniture', furniture => furniture.gateway?.nickname);
  const gatewayStatus = useGatewayStatus();
  const status = nickname === undefined ? 'none' : gatewayStatus;

  return (
    <Chip testID="gateway-status">
      <StatusDot color={STATUS_COLORS[status]} />
      {showsNickname && nickname !== undefined && (
        <>
          <Text variant="caption" weight="semibold" numberOfLines={1} className="shrink">{nickname}</Text>
          <Text variant="caption" weight="semibold" aria-hidden className="-mx-0.5">·</Text>
        </>
      )}
      <Text variant="caption" weight="semibold" className="shrink-0">{t(`connection.status.${status}`)}</Text>
    </Chip>
  );
}
