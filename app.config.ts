import type { ExpoConfig } from 'expo/config';
import type * as Env from './env';
import type * as AndroidPlugin from './plugins/with-android-restrictions';
import type * as Languages from './src/lib/i18n/languages';
import { require as requireTypeScript } from 'tsx/cjs/api';
import englishTexts from './locales/en.json';
import { version } from './package.json';

// Expo transpiles only this file, and Node 20 cannot import TypeScript.
const { readBuildSettings }: typeof Env = requireTypeScript('./env', __filename);
const { LANGUAGES }: typeof Languages = requireTypeScript('./src/lib/i18n/languages', __filename);
const { withAndroidRestrictions }: typeof AndroidPlugin = requireTypeScript('./plugins/with-android-restrictions', __filename);

const APPLICATION_ID = 'app.divan.remote';

// An invalid setting fails the build here, instead of the app at its first launch.
readBuildSettings();

const config: ExpoConfig = {
  name: 'Divan',
  slug: 'divan',
  scheme: 'divan',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map(language => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishTexts.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#A3E635',
    },
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['react-native-ble-plx', { neverForLocation: true }],
    ['react-native-permissions', { iosPermissions: ['Bluetooth', 'Microphone', 'SpeechRecognition'] }],
    'expo-speech-recognition',
    ['expo-secure-store', { faceIDPermission: false }],
    // `supportsRTL` and `forcesRTL` stay unset: either would overwrite the app's own direction at each launch.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-splash-screen', {
      image: './assets/splash-light.png',
      imageWidth: 192,
      backgroundColor: '#F9FAFB',
      dark: { image: './assets/splash-dark.png', backgroundColor: '#09090B' },
    }],
  ],
};

export default withAndroidRestrictions(config);
