import type { ReactNode } from 'react';
import type { RootStackParamList, TabParamList } from '@/lib/routes';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuardContext } from '@/components/ui/double-tap-guard';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { useThemeColors } from '@/components/ui/theme-colors';
import { DeviceAddScreen } from '@/features/devices/device-add-screen';
import { DeviceControlScreen } from '@/features/devices/device-control-screen';
import { DeviceEditScreen } from '@/features/devices/device-edit-screen';
import { DeviceListScreen } from '@/features/devices/device-list-screen';
import { FindGatewayScreen } from '@/features/devices/find-gateway-screen';
import { PinSettingsScreen } from '@/features/lock/pin-settings-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SetupScreen } from '@/features/setup/setup-screen';
import { VoiceOverlay } from '@/features/voice/voice-overlay';
import { useAppStore } from '@/hooks/use-app-store';
import { useMotionAnnouncements } from '@/hooks/use-motion-announcements';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Devices" component={DeviceListScreen} initialParams={{ section: 'furniture' }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { background } = useThemeColors();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const animation = useReducedMotion() ? 'none' : 'default';
  const isWizardOpen = useAppStore('setup', setup => setup.isOpen);
  const doubleTapGuard = use(DoubleTapGuardContext);
  useMotionAnnouncements();

  return (
    <SheetProvider>
      <NavigationContainer
        direction={direction}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        onStateChange={doubleTapGuard?.blockLastTap}
      >
        {/* A back swipe from anywhere on the screen would compete with the pads and the slider. */}
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
          {isWizardOpen
            ? <Stack.Screen name="Setup" component={SetupScreen} />
            : (
                <>
                  <Stack.Screen name="Tabs" component={TabNavigator} />
                  <Stack.Screen name="DeviceControl" component={DeviceControlScreen} />
                  <Stack.Screen name="DeviceEdit" component={DeviceEditScreen} />
                  <Stack.Screen name="DeviceAdd" component={DeviceAddScreen} />
                  <Stack.Screen name="FindGateway" component={FindGatewayScreen} />
                  <Stack.Screen name="PinSettings" component={PinSettingsScreen} />
                </>
              )}
        </Stack.Navigator>
        <VoiceOverlay />
      </NavigationContainer>
    </SheetProvider>
  );
}
