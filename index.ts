import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app';
import { createNativeServices } from '@/services/native/create-native-services';

// `App` hides the splash screen once its fonts are loaded.
void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
