import { useStoredValue } from '@/query/useStoredValue';

const MAX_SIZE_COUNT = 10;

interface RecentSizes {
  /** The sizes of the member's entries on this device, latest first. */
  recentSizes: string[];
  addRecentSize: (size: string) => void;
}

export function useRecentSizes(): RecentSizes {
  const [recentSizes, setRecentSizes] = useStoredValue<string[]>('entry-sizes', []);
  return {
    recentSizes,
    addRecentSize: (size) =>
      setRecentSizes([...new Set([size, ...recentSizes])].slice(0, MAX_SIZE_COUNT)),
  };
}
