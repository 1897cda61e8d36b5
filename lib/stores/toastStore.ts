import { createStore, type StoreApi } from 'zustand/vanilla';

type ToastAction = { label: string; onPress: () => void };

export type ToastState = {
  toast: { id: number; message: string; action?: ToastAction } | null;
  /** Height of the focused screen's bottom controls, which a toast must not cover. */
  bottomOffset: number;
  showToast: (message: string, action?: ToastAction) => void;
  dismissToast: (id: number) => void;
};

export function createToastStore(): StoreApi<ToastState> {
  let nextId = 0;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    bottomOffset: 0,
    showToast: (message, action) => set({ toast: { id: nextId++, message, action } }),
    dismissToast: (id) => {
      if (get().toast?.id === id) set({ toast: null });
    },
  }));
}
