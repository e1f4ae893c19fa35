import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/lib/routes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GatewayChip } from '@/components/connection/gateway-chip';
import { HoldPads } from '@/components/furniture/hold-pads';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { useAppStore } from '@/hooks/use-app-store';
import { isUnreachable, useNodeAvailability } from '@/hooks/use-availability';
import { selectNodeMotion } from '@/stores/motion-state';
import { ControlNotices } from './components/control-notices';
import { FittedIllustration } from './components/fitted-illustration';
import { PhraseCard } from './components/phrase-card';
import { useNode } from './hooks/use-node';

export function DeviceControlScreen({ route, navigation }: RootScreenProps<'DeviceControl'>): ReactNode {
  const { t } = useTranslation();
  const { nodeId } = route.params;
  const node = useNode(nodeId);
  const isCompact = useIsCompact();
  const availability = useNodeAvailability(nodeId);
  const isGray = isUnreachable(availability);
  const direction = useAppStore('motion', motion => selectNodeMotion(motion, nodeId)?.direction);
  const openEditor = (): void => navigation.navigate('DeviceEdit', { nodeId });

  // The node was deleted on the screen above, and both screens are closing.
  if (!node)
    return null;

  return (
    <Screen>
      <ScreenHeader
        title={node.nickname}
        action={isCompact
          ? <IconButton icon="edit" label={t('devices.edit')} onPress={openEditor} />
          : <Button variant="secondary" size="small" label={t('devices.edit')} onPress={openEditor} />}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <View className="flex-row flex-wrap justify-center gap-2">
          <GatewayChip />
          {availability === 'online' && (
            <Chip isActive={direction !== undefined}>
              {direction && <Icon name={direction} color="on-accent" size={16} />}
              <Text variant="caption" weight="semibold" color={direction ? 'on-accent' : 'muted'}>
                {t(direction ? 'motion.moving' : 'motion.ready')}
              </Text>
            </Chip>
          )}
        </View>
        <ControlNotices node={node} />
        <FittedIllustration furnitureType={node.furnitureType} direction={direction} isGray={isGray} />
        {!isGray && <PhraseCard node={node} onPress={openEditor} />}
      </ScreenBody>
      <ScreenFooter>
        <HoldPads node={node} size={isCompact ? 'medium' : 'large'} />
        <Text variant={isCompact ? 'caption' : 'body'} color="muted" className="pt-2 text-center">{t('motion.holdHint')}</Text>
      </ScreenFooter>
    </Screen>
  );
}
