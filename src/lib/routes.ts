import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DeviceListSection = 'furniture' | 'add';

export type PinAction = 'enable' | 'change' | 'disable';

export type TabParamList = {
  Devices: { section: DeviceListSection };
  Settings: undefined;
};

export type RootStackParamList = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  DeviceControl: { nodeId: string };
  DeviceEdit: { nodeId: string };
  DeviceAdd: { nodeId: string };
  FindGateway: undefined;
  PinSettings: { action: PinAction };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
