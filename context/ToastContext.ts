import { useFocusEffect } from 'expo-router';
import { createContext, useCallback } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { ToastState } from '@/lib/stores/toastStore';

import { useRequiredContext } from './useRequiredContext';

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore(): StoreApi<ToastState> {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useToastStore(), (state) => state.showToast);
}

/** While the calling screen is focused, toasts sit `bottomOffset` above the safe area or keyboard. */
export function useToastOffset(bottomOffset: number): void {
  const store = useToastStore();
  useFocusEffect(useCallback(() => store.setState({ bottomOffset }), [store, bottomOffset]));
}
