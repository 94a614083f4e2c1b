import { useEffect, useState } from 'react';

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

/** `getServerTime()`, updated at each multiple of `intervalMs` and after each sync. */
export function useServerTime(intervalMs: number): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, intervalMs - (getServerTime() % intervalMs));
    }
    function updateTime(): void {
      clearTimeout(timer);
      setTime(getServerTime());
      scheduleUpdate();
    }
    scheduleUpdate();
    syncListeners.add(updateTime);
    return () => {
      clearTimeout(timer);
      syncListeners.delete(updateTime);
    };
  }, [intervalMs]);
  return time;
}
