import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { GatewaySheet } from './gateway-sheet';

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Opens the details of the saved gateway, or the wizard if there is none. */
export function GatewayCard(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useControllers();
  const { gateway, nodes } = useAppStore('furniture', furniture => furniture);
  const [sheet, openSheet] = useSheet();
  // A line takes the direction of its first letter, which is Latin in the gateway ID.
  const directionMark = useIsRightToLeft() ? RIGHT_TO_LEFT_MARK : '';
  const captionParts = gateway
    ? [gateway.id, t('gateway.firmwareVersion', { version: gateway.firmware }), t('gateway.pieceCount', { count: nodes.length })]
    : [t('devices.noGateway.action')];

  return (
    <Card variant="highlighted">
      <Pressable
        role="button"
        className="flex-row items-center gap-3 p-3.5 active:opacity-60"
        onPress={gateway ? openSheet : setup.openWizard}
      >
        <View className="size-12 items-center justify-center rounded-field bg-on-accent dark:bg-background">
          <Icon name="gateway" color="accent" size={24} />
        </View>
        <View className="flex-1">
          <Text variant="cardTitle">{gateway?.nickname ?? t('connection.status.none')}</Text>
          <Text variant="caption" color="muted">{directionMark + captionParts.join(' · ')}</Text>
        </View>
        <Icon name="chevron" />
      </Pressable>
      {gateway && <GatewaySheet {...sheet} gateway={gateway} />}
    </Card>
  );
}
