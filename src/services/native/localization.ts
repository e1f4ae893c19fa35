import type { Localization } from '@/services/localization';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export function createLocalization(): Localization {
  return {
    getDeviceLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
    setRightToLeft(isRightToLeft) {
      // `forceRTL(false)` alone would leave a phone that is set to Arabic right-to-left.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
  };
}
