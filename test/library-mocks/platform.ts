import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

/** Affects code that reads `Platform` at call time; modules are still resolved for iOS. */
export function setPlatform(os: (typeof PLATFORMS)[number], androidApiLevel = 34): void {
  Object.defineProperty(Platform, 'OS', { value: os, configurable: true });
  Object.defineProperty(Platform, 'Version', { value: os === 'android' ? androidApiLevel : '18.0', configurable: true });
}
