import type { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { PROJECT_ROOT } from './expo-cli';

type Declaration = {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'android:usesPermissionFlags'?: string;
  'tools:node'?: string;
};

/** Gradle downloads these libraries, so their manifests are not in node_modules. Review the list after an upgrade. */
const MAVEN_DECLARATIONS: Declaration[] = [
  // RxAndroidBle, through react-native-ble-plx
  { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION' },
  { 'android:name': 'android.permission.ACCESS_FINE_LOCATION' },
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
  { 'android:name': 'android.permission.BLUETOOTH_SCAN' },
  // androidx.biometric, through expo-secure-store
  { 'android:name': 'android.permission.USE_BIOMETRIC' },
  { 'android:name': 'android.permission.USE_FINGERPRINT' },
];

function runAutolinking<Result>(command: string): Result {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

function findLibraryManifestPaths(): string[] {
  type Project = { sourceDir: string };
  const { modules } = runAutolinking<{ modules: { projects: Project[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { platforms: { android: Project } }> }>('react-native-config');
  const projects = [
    ...modules.flatMap(module => module.projects),
    ...Object.values(dependencies).map(dependency => dependency.platforms.android),
  ];
  // Libraries that have an AndroidManifestNew.xml use it with every current Android Gradle plugin.
  return projects.flatMap(({ sourceDir }) => ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map(fileName => path.join(sourceDir, 'src/main', fileName))
    .find(existsSync) ?? []);
}

async function readDeclarations(manifestPath: string): Promise<Declaration[]> {
  // `readAndroidManifestAsync` rejects the empty manifests of many libraries.
  const { manifest } = await XML.readXMLAsync({ path: manifestPath }) as AndroidConfig.Manifest.AndroidManifest;
  return [...manifest['uses-permission'] ?? [], ...manifest['uses-permission-sdk-23'] ?? []].map(element => element.$);
}

/** Applies the manifest merger's rules to the declarations of one permission, highest priority first. */
function mergeDeclarations(declarations: Declaration[]): string | null {
  const [first] = declarations;
  if (!first || first['tools:node'] === 'remove') {
    return null;
  }
  const effectiveDeclarations = first['tools:node'] === 'replace' ? [first] : declarations;
  const maxSdkVersion = Math.max(...effectiveDeclarations.map(declaration => Number(declaration['android:maxSdkVersion'] ?? Infinity)));
  return [
    first['android:name'].replace('android.permission.', ''),
    Number.isFinite(maxSdkVersion) && `maxSdkVersion=${maxSdkVersion}`,
    first['android:usesPermissionFlags'],
  ].filter(Boolean).join(' ');
}

/** Predicts the permissions of a release build without Gradle, as sorted lines such as `BLUETOOTH maxSdkVersion=30`. */
export async function getMergedPermissions(appManifestPath: string): Promise<string[]> {
  const manifests = await Promise.all([appManifestPath, ...findLibraryManifestPaths()].map(readDeclarations));
  const declarations = [...manifests.flat(), ...MAVEN_DECLARATIONS];
  const names = [...new Set(declarations.map(declaration => declaration['android:name']))].sort();
  return names.flatMap(name => mergeDeclarations(declarations.filter(declaration => declaration['android:name'] === name)) ?? []);
}
