import type { ReactNode } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';
import type { ToastKey } from '@/stores/toast-store';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnounce } from '@/hooks/use-announce';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { selectHasFailedStop, selectIsRunActive } from '@/stores/motion-state';
import { FADE_IN } from '../ui/animation';
import { Notice } from '../ui/notice';

const TOAST_DURATION_MS = 4500;

const APPEARANCES = {
  success: { icon: 'check', tone: 'solid' },
  warning: { icon: 'hand', tone: 'warning' },
  danger: { icon: 'alert', tone: 'error' },
} as const;

type ToastType = keyof typeof APPEARANCES;

const TOAST_TYPES: Record<ToastKey, ToastType> = {
  deletionLocalOnly: 'success',
  deletionQueued: 'success',
  deletionSent: 'success',
  gatewayFound: 'success',
  notDelivered: 'danger',
  pinRemoved: 'success',
  pinSaved: 'success',
  saveFailed: 'danger',
  stopFailed: 'danger',
  stoppedLeftApp: 'warning',
  stoppedLeftList: 'warning',
  stoppedToListen: 'warning',
};

/** These toasts say that a run has stopped, which is untrue while its stop has failed. */
const STOPPED_KEYS: ToastKey[] = ['stoppedLeftApp', 'stoppedLeftList', 'stoppedToListen'];

/** A tap dismisses the toast. It must not pass through, because a hold pad can be behind it. */
function Toast({ message }: MessageComponentProps): ReactNode {
  const { stores } = useControllers();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="w-full max-w-xl self-center px-3"
      style={{ paddingTop: insets.top }}
      onPress={stores.toast.hide}
    >
      <Animated.View entering={FADE_IN} role="alert" className="mt-1 rounded-[21px] border border-track shadow-floating">
        <Notice {...APPEARANCES[message.type as ToastType]} title={message.message} body={message.description ?? ''} />
      </Animated.View>
    </Pressable>
  );
}

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { stores } = useControllers();
  const announce = useAnnounce();
  const flashMessageRef = useRef<FlashMessage>(null);
  // A toast waits during a run, whose emergency stop it could cover, and while the user cannot see it.
  const isRunning = useAppStore('motion', selectIsRunActive);
  const isInactive = useAppStore('system', system => system.isInactive);
  const isLocked = useAppStore('lock', lock => lock.status !== 'unlocked');
  const toast = useAppStore('toast', state => isRunning || isInactive || isLocked ? null : state.toast);
  const isOutdated = useAppStore('motion', motion => !!toast && STOPPED_KEYS.includes(toast.key) && selectHasFailedStop(motion));

  useEffect(() => {
    if (!toast)
      return;
    const flashMessage = flashMessageRef.current;
    const key = isOutdated ? 'stopFailed' : toast.key;
    const message = t(`toast.${key}.title`);
    const description = t(`toast.${key}.body`);
    flashMessage?.showMessage({ message, description, type: TOAST_TYPES[key] });
    announce(`${message}. ${description}`);
    const timer = setTimeout(stores.toast.hide, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
      flashMessage?.hideMessage();
    };
  }, [toast, isOutdated, t, announce, stores]);

  // The library's own animation ignores the reduce-motion setting.
  return <FlashMessage ref={flashMessageRef} position="top" animated={false} autoHide={false} MessageComponent={Toast} />;
}
