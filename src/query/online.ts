import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toApiError } from '@/api/errors';
import { getHealth } from '@/api/generated/sdk.gen';
import { httpClient } from '@/api/httpClient';
import type { NetworkMonitor } from '@/services/types';

const PROBE_INTERVAL_MS = 5000;

let latestProbe: AbortController | undefined;

/** Requests `/health`. Success ends the offline state, and no response starts it. */
export async function probeHealth(): Promise<void> {
  // The timeout of an earlier probe must not override the result of this one.
  latestProbe?.abort();
  latestProbe = new AbortController();
  const request = getHealth({ signal: latestProbe.signal });
  const [result] = await Promise.allSettled([request]);
  if (result.status === 'fulfilled') onlineManager.setOnline(true);
}

/** Keeps TanStack Query's online and focus state current. Returns a function that stops it. */
export function startConnectivityMonitor(network: NetworkMonitor): () => void {
  onlineManager.setOnline(true);

  function probeIfOffline(): void {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeHealth();
  }

  const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (toApiError(error).isOffline) onlineManager.setOnline(false);
    throw error;
  });
  const unsubscribeNetwork = network.subscribe((isConnected) =>
    isConnected ? probeIfOffline() : onlineManager.setOnline(false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeIfOffline();
  });
  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);

  return () => {
    httpClient.interceptors.response.eject(interceptorId);
    unsubscribeNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False after a lost network, a timeout or a gateway error, until a health probe succeeds. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
