import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { AppLogo } from './components/app-logo';
import { LockScreen } from './lock-screen';

/** The system shows an app's last frame in the task switcher and on return, so that frame must not hold content. */
function PrivacyCover(): ReactNode {
  return (
    <Screen>
      <View className="flex-1 items-center justify-center"><AppLogo /></View>
    </Screen>
  );
}

/** Mounts `children` after the first unlock. A later lock hides them and keeps their state, such as typed text. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const isLocked = useAppStore('lock', lock => lock.status !== 'unlocked');
  const isPinEnabled = useAppStore('settings', settings => settings.pinEnabled);
  const isHidden = useAppStore('system', system => isLocked || (isPinEnabled && system.isInactive));
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked)
    setWasUnlocked(true);

  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} className={`flex-1 ${isHidden ? 'pointer-events-none opacity-0' : ''}`}>
        {wasUnlocked && children}
      </View>
      {isHidden && <View className="absolute inset-0">{isLocked ? <LockScreen /> : <PrivacyCover />}</View>}
    </>
  );
}
