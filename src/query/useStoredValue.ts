import { createContext, use, useSyncExternalStore } from 'react';

import { parseStoredJson, type UserStorage } from '@/query/userStorage';

export const UserStorageContext = createContext<UserStorage | null>(null);

export function useUserStorage(): UserStorage {
  const storage = use(UserStorageContext);
  if (!storage) throw new Error('useUserStorage requires a signed-in user');
  return storage;
}

/** Like `useState`, for a JSON value that survives a restart and is erased at sign-out. */
export function useStoredValue<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const storage = useUserStorage();
  const json = useSyncExternalStore(storage.subscribe, () => storage.getItem(key));
  return [
    parseStoredJson<Value>(json) ?? defaultValue,
    (value) => storage.setItem(key, JSON.stringify(value)),
  ];
}
