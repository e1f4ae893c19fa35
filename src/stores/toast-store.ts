import type { ReadonlyStore } from './persisted-store';
import type en from '@/translations/en.json';
import { createStore } from 'zustand';

export type ToastKey = keyof typeof en.toast;

/** Each call of `show` creates a new object, so that a repeated message is shown again. */
type ToastState = { toast: { key: ToastKey } | null };

export type ToastStore = ReadonlyStore<ToastState> & {
  show: (key: ToastKey) => void;
  hide: () => void;
  /** Shows a toast if a save that the user asked for has failed. Returns `isSaved`. */
  reportSave: (isSaved: boolean) => boolean;
};

export function createToastStore(): ToastStore {
  const { setState, ...store } = createStore<ToastState>(() => ({ toast: null }));
  const show = (key: ToastKey): void => setState({ toast: { key } });
  return {
    ...store,
    show,
    hide: () => setState({ toast: null }),
    reportSave(isSaved) {
      if (!isSaved)
        show('saveFailed');
      return isSaved;
    },
  };
}
