import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { parseStoredJson, type UserStorage } from '@/query/userStorage';

const OFFSET_STORAGE_KEY = 'server-clock-offset';

const syncListeners = new Set<() => void>();

// The server's time minus the device's, at the last sync.
let deviceOffsetMs = 0;
// Epoch milliseconds at monotonic time zero.
let clockOriginMs = Date.now() - performance.now();

function resetClockOrigin(): void {
  clockOriginMs = Date.now() + deviceOffsetMs - performance.now();
  syncListeners.forEach((listener) => listener());
}

/** Sets the clock from the `serverTime` of a response that just arrived, never from a cached one. */
export function syncServerClock(serverTime: string): void {
  deviceOffsetMs = Date.parse(serverTime) - Date.now();
  resetClockOrigin();
}

/**
 * Keeps the clock's offset in `storage`, and resets the clock from it now and on each foreground,
 * because the monotonic timer stops while the device sleeps. Returns a function that stops both.
 */
export function startServerClock(storage: UserStorage): () => void {
  const storeOffset = (): void =>
    storage.setItem(OFFSET_STORAGE_KEY, JSON.stringify(deviceOffsetMs));
  deviceOffsetMs = parseStoredJson<number>(storage.getItem(OFFSET_STORAGE_KEY)) ?? deviceOffsetMs;
  resetClockOrigin();
  syncListeners.add(storeOffset);
  const unsubscribeFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) resetClockOrigin();
  });
  return () => {
    syncListeners.delete(storeOffset);
    unsubscribeFocus();
  };
}

/** The server's time in epoch milliseconds. It advances with the monotonic timer. */
export function getServerTime(): number {
  return Math.round(clockOriginMs + performance.now());
}

/** Calls `listener` at each multiple of `intervalMs` and after each sync. Returns the unsubscribe function. */
function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, intervalMs - (getServerTime() % intervalMs));
  }
  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }
  scheduleTick();
  syncListeners.add(handleTick);
  return () => {
    clearTimeout(timer);
    syncListeners.delete(handleTick);
  };
}

const secondListeners = new Set<() => void>();
let stopSecondTicks: (() => void) | undefined;

/** All listeners share one timer, so a list of countdowns renders once a second. */
function subscribeToSeconds(listener: () => void): () => void {
  if (secondListeners.size === 0) {
    stopSecondTicks = subscribeToTicks(1000, () => secondListeners.forEach((notify) => notify()));
  }
  secondListeners.add(listener);
  return () => {
    secondListeners.delete(listener);
    if (secondListeners.size === 0) stopSecondTicks?.();
  };
}

/** `getServerTime()`, updated at each multiple of `intervalMs` and after each sync. */
export function useServerTime(intervalMs: number): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => subscribeToTicks(intervalMs, () => setTime(getServerTime())), [intervalMs]);
  return time;
}

/** Evaluates `selectValue` every second, and re-renders only when its result changes. */
export function useServerTimeSelector<Value extends string | number | boolean | null | undefined>(
  selectValue: (serverTime: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToSeconds, () => selectValue(getServerTime()));
}
