import { useEffect, useRef } from 'react';

const DOUBLE_PRESS_INTERVAL_MS = 280;

/**
 * Returns a function to call on each press. A second press within the interval calls
 * `onDoublePress`; otherwise `onSinglePress` runs after the interval. Without `onDoublePress` it
 * runs at once.
 */
export function useDoublePress(onDoublePress?: () => void): (onSinglePress: () => void) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => (): void => clearTimeout(timerRef.current), []);

  function completeGesture(onComplete: () => void): void {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    onComplete();
  }

  return (onSinglePress) => {
    if (!onDoublePress) onSinglePress();
    else if (timerRef.current !== undefined) completeGesture(onDoublePress);
    else
      timerRef.current = setTimeout(() => completeGesture(onSinglePress), DOUBLE_PRESS_INTERVAL_MS);
  };
}
