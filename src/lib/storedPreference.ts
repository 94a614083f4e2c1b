import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

export interface StoredPreference<Value extends string> {
  options: readonly Value[];
  get: () => Value;
  set: (value: Value) => Promise<void>;
  load: () => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** A device-wide choice persisted under `storageKey`. The first of `options` is the default. */
export function createStoredPreference<const Value extends string>(
  storageKey: string,
  options: readonly [Value, ...Value[]],
): StoredPreference<Value> {
  const listeners = new Set<() => void>();
  let currentValue = options[0];

  function publishValue(value: Value): void {
    currentValue = value;
    listeners.forEach((listener) => listener());
  }

  return {
    options,
    get: () => currentValue,
    set: async (value) => {
      publishValue(value);
      await AsyncStorage.setItem(storageKey, value);
    },
    load: async () => {
      const storedValue = await AsyncStorage.getItem(storageKey);
      publishValue(options.find((option) => option === storedValue) ?? options[0]);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function usePreference<Value extends string>(preference: StoredPreference<Value>): Value {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
