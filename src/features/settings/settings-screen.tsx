import type { ReactNode } from 'react';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, ScreenTitle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { version } from '../../../package.json';
import { AppearanceGroup } from './components/appearance-group';
import { DataGroup } from './components/data-group';
import { GatewayCard } from './components/gateway-card';
import { SecurityGroup } from './components/security-group';
import { VoiceGroup } from './components/voice-group';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const tabBarHeight = useBottomTabBarHeight();

  return (
    <Screen hasTabBar>
      <ScreenBody>
        <View className="min-h-12 justify-center">
          <ScreenTitle>{t('tabs.Settings')}</ScreenTitle>
        </View>
        <GatewayCard />
        <SecurityGroup />
        <AppearanceGroup />
        <VoiceGroup />
        <DataGroup />
        <View className="pt-2" style={{ paddingBottom: tabBarHeight }}>
          <Text variant="caption" color="muted" className="text-center">{t('settings.version', { version })}</Text>
        </View>
      </ScreenBody>
    </Screen>
  );
}
