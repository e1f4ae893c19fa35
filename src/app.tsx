import type { ReactNode } from 'react';
import type { Controllers } from './controllers/create-controllers';
import type { Services } from './services/services';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { UnexpectedErrorScreen, UnreadableDataScreen } from './components/feedback/recovery-screens';
import { ToastHost } from './components/feedback/toast-host';
import { FONT_ASSETS } from './components/ui/fonts';
import { UiProvider } from './components/ui/ui-provider';
import { LockGate } from './features/lock/lock-gate';
import { useAppInstance } from './hooks/use-app-instance';
import { ControllersContext } from './hooks/use-controllers';
import { RootNavigator } from './navigation/root-navigator';
import { eraseRecords } from './stores/erase-records';
import './global.css';

function AppScreens({ controllers }: { controllers: Controllers }): ReactNode {
  // The controllers outlive a render error, so a pending stop is still delivered.
  function stopActivity(): void {
    controllers.voice.closeOverlay();
    controllers.motion.stopMotion();
  }

  return (
    <ControllersContext value={controllers}>
      <ErrorBoundary FallbackComponent={UnexpectedErrorScreen} onError={stopActivity}>
        <LockGate><RootNavigator /></LockGate>
        <ToastHost />
      </ErrorBoundary>
    </ControllersContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const { i18n, controllers, reloadData } = useAppInstance(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without its fonts the app still works, in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady)
      SplashScreen.hide();
  }, [isReady]);

  function resetData(): boolean {
    try {
      eraseRecords(services);
    }
    catch {
      return false;
    }
    reloadData();
    return true;
  }

  return isReady && (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        {controllers
          ? <AppScreens controllers={controllers} />
          : <UnreadableDataScreen icon="storage" textKey="recovery.unreadable" onRetry={reloadData} onReset={resetData} />}
      </UiProvider>
    </I18nextProvider>
  );
}
