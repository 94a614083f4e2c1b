import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and the previous result until then. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return (): void => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
