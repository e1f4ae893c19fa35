import type { i18n as I18n } from 'i18next';
import type { Controllers } from '@/controllers/create-controllers';
import type { Services } from '@/services/services';
import { useEffect, useState } from 'react';
import { Uniwind } from 'uniwind';
import { createControllers } from '@/controllers/create-controllers';
import { createI18n } from '@/lib/i18n/create-i18n';
import { findSupportedLanguage, isRightToLeft } from '@/lib/i18n/languages';
import { combineCleanups } from '@/services/emitter';
import { getAppLanguage } from '@/stores/language-selectors';
import { UnreadableRecordError } from '@/stores/persisted-store';

type AppInstance = {
  i18n: I18n;
  /** `null` while the stored data is unreadable. */
  controllers: Controllers | null;
  reloadData: () => void;
};

/** Hands the theme and language settings to the libraries that render them. */
function applyAppearance({ stores, services }: Controllers, i18n: I18n): void {
  const language = getAppLanguage(stores);
  Uniwind.setTheme(stores.settings.getState().theme);
  services.localization.setRightToLeft(isRightToLeft(language));
  if (language !== i18n.language)
    void i18n.changeLanguage(language);
}

function loadControllers(services: Services, i18n: I18n): Controllers | null {
  try {
    const controllers = createControllers(services);
    // The first frame already has the stored theme and language.
    applyAppearance(controllers, i18n);
    return controllers;
  }
  catch (error) {
    if (error instanceof UnreadableRecordError)
      return null;
    throw error;
  }
}

/** Creates the translations, stores and controllers of one app, and runs the controllers while mounted. */
export function useAppInstance(services: Services): AppInstance {
  const [i18n] = useState(() => createI18n(findSupportedLanguage(services.localization.getDeviceLanguageCodes())));
  const [controllers, setControllers] = useState(() => loadControllers(services, i18n));

  useEffect(() => {
    if (!controllers)
      return;
    const updateAppearance = (): void => applyAppearance(controllers, i18n);
    const { settings, system } = controllers.stores;
    return combineCleanups([
      settings.subscribe(updateAppearance),
      system.subscribe(({ deviceLanguage }, previousSystem) => {
        if (deviceLanguage !== previousSystem.deviceLanguage)
          updateAppearance();
      }),
      controllers.start(),
    ]);
  }, [controllers, i18n]);

  return { i18n, controllers, reloadData: () => setControllers(loadControllers(services, i18n)) };
}
