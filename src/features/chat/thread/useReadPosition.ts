import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { Thread } from '@/api/generated/types.gen';
import { useSocketConnect, useSocketRequest } from '@/realtime/hooks';

/** Marks the messages up to `sequence` as read while the member is looking at the thread. */
export function useReadPosition(thread: Thread, sequence = 0): void {
  const sendRequest = useSocketRequest();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldReport = isScreenFocused && isAppActive && sequence > thread.readSequence;

  function reportPosition(): void {
    if (!shouldReport) return;
    // Success arrives as `thread:update`. After a failure, the next connection or message reports again.
    void Promise.allSettled([sendRequest('message:read', { threadId: thread.id, sequence })]);
  }

  const handleChange = useEffectEvent(reportPosition);
  useEffect(() => handleChange(), [shouldReport, sequence]);
  useSocketConnect(reportPosition);
}
