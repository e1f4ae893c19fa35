import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TAB_ROLE } from '@/components/ui/accessibility';
import { BottomFade } from '@/components/ui/bottom-fade';
import { Icon } from '@/components/ui/icon';
import { SlidingIndicator } from '@/components/ui/sliding-indicator';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { useControllers } from '@/hooks/use-controllers';

const TABS = [{ name: 'Devices', icon: 'sofa' }, { name: 'Settings', icon: 'settings' }] as const;
const MIN_BOTTOM_MARGIN = 12;

/** Floats above the tab screens, with the microphone beside it on the Device List. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { voice } = useControllers();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function startVoiceCommand(): void {
    // A run needs its card on screen.
    navigation.navigate('Devices', { section: 'furniture' });
    void voice.startCommand();
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BottomFade className="-top-3 h-9" />
      <View className="absolute inset-x-0 top-6 bottom-0 bg-background" />
      <View className="w-full max-w-xl flex-row items-center gap-3 self-center px-4">
        <View className="flex-1 rounded-full border border-border bg-card p-1 shadow-floating">
          <View role="tablist" className="flex-row">
            <SlidingIndicator selectedIndex={state.index} itemCount={TABS.length} className="rounded-full bg-accent-tint" />
            {TABS.map(({ name, icon }, index) => {
              const color = index === state.index ? 'accent-text' : 'muted';
              return (
                <Pressable
                  key={name}
                  role={TAB_ROLE}
                  aria-selected={index === state.index}
                  className="min-h-14 flex-1 items-center justify-center py-1 active:opacity-60"
                  onPress={() => navigation.navigate(name)}
                >
                  <Icon name={icon} color={color} size={22} />
                  <Text variant="caption" weight="semibold" color={color} numberOfLines={1} adjustsFontSizeToFit>
                    {t(`tabs.${name}`)}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        </View>
        {TABS[state.index]?.name === 'Devices' && (
          <SpringPressable
            aria-label={t('voice.command')}
            className="size-16.5 items-center justify-center rounded-full bg-accent shadow-glow"
            onPress={startVoiceCommand}
          >
            <Icon name="microphone" color="on-accent" size={28} />
          </SpringPressable>
        )}
      </View>
    </View>
  );
}
