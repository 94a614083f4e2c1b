import { useEffect, useState, useSyncExternalStore } from 'react';

const syncListeners = new Set<() => void>();

// Epoch milliseconds at monotonic time zero. The device clock supplies it until the first sync.
let clockOriginMs = Date.now() - performance.now();

/** Sets the clock from the `serverTime` of a response that just arrived, never from a cached one. */
export function syncServerClock(serverTime: string): void {
  clockOriginMs = Date.parse(serverTime) - performance.now();
  syncListeners.forEach((listener) => listener());
}

/** The server's time in epoch milliseconds. Changes of the device clock do not affect it. */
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
