import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../src/lib/i18n/languages';
import { getMergedPermissions } from './android-permissions';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expo-cli';

const PREBUILD_INPUTS = ['app.config.ts', 'env.ts', 'package.json', 'assets', 'locales', 'plugins', 'src'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'BLUETOOTH maxSdkVersion=30',
  'BLUETOOTH_ADMIN maxSdkVersion=30',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN neverForLocation',
  'INTERNET',
  'RECORD_AUDIO',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** Works on a copy, so that the checkout's own android/ and ios/ directories stay untouched. */
function generateNativeProjects(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

async function checkAndroidManifest(manifestPath: string): Promise<void> {
  assert.deepEqual(await getMergedPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const usesCleartextTraffic = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic'];
  assert.equal(usesCleartextTraffic, 'false', `Cleartext traffic is allowed: usesCleartextTraffic=${usesCleartextTraffic}`);
  console.log(`Android: no cleartext traffic; ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
}

function checkInfoPlist(projectDirectory: string): void {
  // Introspection parses the generated Info.plist.
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], projectDirectory));
  const infoPlist: Record<string, unknown> = config.ios.infoPlist;
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY);
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  // Debug and release builds share this file, and a debug build loads its bundle over the local network.
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  console.log(`iOS: no cleartext traffic beyond the local network; ${usageKeys.join(', ')}`);
}

function checkPermissionHandlers(podfilePath: string): void {
  const handlerList = /setup_permissions\(\[([^\]]*)\]/.exec(readFileSync(podfilePath, 'utf8'))?.[1];
  assert.deepEqual(handlerList?.match(/\w+/g), ['Bluetooth', 'Microphone', 'SpeechRecognition']);
}

function checkUsageTexts(supportingDirectory: string): void {
  const languageDirectories = readdirSync(supportingDirectory).filter(name => name.endsWith('.lproj'));
  assert.deepEqual(languageDirectories.sort(), LANGUAGES.map(language => `${language}.lproj`).sort());

  for (const key of EXPECTED_IOS_USAGE_KEYS) {
    const texts = languageDirectories.map((languageDirectory) => {
      const strings = readFileSync(path.join(supportingDirectory, languageDirectory, 'InfoPlist.strings'), 'utf8');
      // Expo does not escape the texts, so a straight quotation mark would corrupt the file.
      const text = new RegExp(`^${key} = "([^"]+)";$`, 'm').exec(strings)?.[1];
      assert.ok(text, `Usage text is missing or malformed: key=${key}, directory=${languageDirectory}`);
      return text;
    });
    assert.equal(new Set(texts).size, texts.length, `Two languages share a usage text: key=${key}`);
  }
  console.log(`iOS: usage texts in ${LANGUAGES.join(', ')}`);
}

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = generateNativeProjects();
  await checkAndroidManifest(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
  checkInfoPlist(projectDirectory);
  checkPermissionHandlers(path.join(projectDirectory, 'ios/Podfile'));
  checkUsageTexts(path.join(projectDirectory, 'ios/Divan/Supporting'));
}

void checkNativeConfig();
