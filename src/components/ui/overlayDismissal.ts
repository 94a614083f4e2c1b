import { useEffect, useEffectEvent } from 'react';

import { useAndroidBack } from '@/components/ui/useAndroidBack';

const listeners = new Set<() => void>();

/** Asks every open sheet and the photo viewer to close. They would cover a newly pushed screen. */
export function dismissOverlays(): void {
  listeners.forEach((listener) => listener());
}

/** While `isOpen`, calls `onDismiss` for `dismissOverlays` and for the Android back button. */
export function useOverlayDismissal(isOpen: boolean, onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useAndroidBack(isOpen, onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    const listener = (): void => handleDismiss();
    listeners.add(listener);
    return (): void => void listeners.delete(listener);
  }, [isOpen]);
}
