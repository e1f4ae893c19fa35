import type { ReactNode } from 'react';
import type { SignalLevel } from '@/lib/gateway/signal-level';
import type { ScannedGateway } from '@/stores/connection-state';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SLIDE_IN } from '../ui/animation';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';

const BAR_COUNTS: Record<SignalLevel, number> = { weak: 1, fair: 2, good: 3, strong: 4 };
const DEVICE_ID_SUFFIX_LENGTH = 5;

function SignalBars({ level }: { level: SignalLevel }): ReactNode {
  return (
    <View className="flex-row items-end gap-0.5">
      {Object.values(BAR_COUNTS).map(bar => (
        <View
          key={bar}
          className={`w-1 rounded-full ${bar <= BAR_COUNTS[level] ? 'bg-success' : 'bg-track'}`}
          style={{ height: 3 + 4 * bar }}
        />
      ))}
    </View>
  );
}

type Props = {
  gateway: ScannedGateway;
  /** The name does not identify the gateway, so the row also shows the end of its device ID. */
  isAmbiguous: boolean;
  onPress: () => void;
};

export function GatewayRow({ gateway: { name, bleDeviceId, signalLevel }, isAmbiguous, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const signalText = t(`scan.signal.${signalLevel}`);

  return (
    <Animated.View entering={SLIDE_IN}>
      <Card>
        <Pressable role="button" className="flex-row items-center gap-3 p-3.5 active:opacity-60" onPress={onPress}>
          <IconTile icon="gateway" size="medium" />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="cardTitle" className="shrink">{name ?? t('scan.unnamed')}</Text>
              {isAmbiguous && (
                <Text variant="caption" weight="medium" color="muted">{bleDeviceId.slice(-DEVICE_ID_SUFFIX_LENGTH)}</Text>
              )}
            </View>
            <Text variant="caption" color="muted">
              {signalLevel === 'weak' ? `${signalText} · ${t('scan.weakSignalAdvice')}` : signalText}
            </Text>
          </View>
          <SignalBars level={signalLevel} />
          <Icon name="chevron" color="muted" />
        </Pressable>
      </Card>
    </Animated.View>
  );
}
