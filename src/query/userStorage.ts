import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

/** One user's device storage. Reads come from memory, and writes go through to the disk. */
export interface UserStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
  subscribe(listener: () => void): () => void;
  /** Stops disk writes, so that a late write cannot follow `eraseUserStorage`. */
  close(): void;
}

async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function openUserStorage(userId: string): Promise<UserStorage> {
  const prefix = `${KEY_PREFIX}${userId}:`;
  const entries = await AsyncStorage.multiGet(await listStoredKeys(prefix));
  const values = new Map(entries.map(([key, value]) => [key.slice(prefix.length), value]));
  const listeners = new Set<() => void>();
  let isOpen = true;

  return {
    getItem: (key) => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
      if (isOpen) void AsyncStorage.setItem(prefix + key, value);
      listeners.forEach((listener) => listener());
    },
    removeItem(key) {
      values.delete(key);
      if (isOpen) void AsyncStorage.removeItem(prefix + key);
      listeners.forEach((listener) => listener());
    },
    listKeys: () => [...values.keys()],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      isOpen = false;
    },
  };
}

/** Deletes the stored data of every user. Device-wide preferences stay. */
export async function eraseUserStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await listStoredKeys(KEY_PREFIX));
}

/** Deletes the value of `key` for every user. A storage that is open keeps it in memory. */
export async function eraseStoredItem(key: string): Promise<void> {
  const storedKeys = await listStoredKeys(KEY_PREFIX);
  await AsyncStorage.multiRemove(storedKeys.filter((storedKey) => storedKey.endsWith(`:${key}`)));
}

/** Reads a value that was stored with `JSON.stringify`. */
export function parseStoredJson<Value>(json: string | null): Value | undefined {
  return json === null ? undefined : JSON.parse(json);
}
