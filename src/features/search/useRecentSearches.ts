import { getServerTime } from '@/api/serverClock';
import { normalizeText } from '@/lib/text';
import { useStoredValue } from '@/query/useStoredValue';

const MAX_RECENT_SEARCHES = 10;

interface RecentSearch {
  query: string;
  /** An RFC 3339 time. */
  at: string;
}

interface RecentSearches {
  /** Latest first. */
  searches: RecentSearch[];
  /** Ignores blank text. A query that differs only in case replaces the earlier one. */
  addSearch: (text: string) => void;
  removeSearch: (query: string) => void;
  replaceSearches: (searches: RecentSearch[]) => void;
}

/** The user's recent searches on this device. */
export function useRecentSearches(): RecentSearches {
  const [searches, replaceSearches] = useStoredValue<RecentSearch[]>('recent-searches', []);

  function listOtherSearches(query: string): RecentSearch[] {
    return searches.filter((search) => search.query.toLowerCase() !== query.toLowerCase());
  }

  function addSearch(text: string): void {
    const query = normalizeText(text);
    if (query === '') return;
    const search = { query, at: new Date(getServerTime()).toISOString() };
    replaceSearches([search, ...listOtherSearches(query)].slice(0, MAX_RECENT_SEARCHES));
  }

  return {
    searches,
    addSearch,
    removeSearch: (query) => replaceSearches(listOtherSearches(query)),
    replaceSearches,
  };
}
