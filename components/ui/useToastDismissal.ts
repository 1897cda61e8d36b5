import { useEffect } from 'react';

import { useToastStore } from '@/context/ToastContext';

/** Dismisses the current toast on mount, because it would cover a sheet's or a dialog's buttons. */
export function useToastDismissal(): void {
  const store = useToastStore();
  useEffect(() => store.setState({ toast: null }), [store]);
}
