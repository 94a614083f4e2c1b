import { useIsFocused } from 'expo-router';

/** Query options that refetch whenever the screen gains focus, and pause polling while it has none. */
export function useRefetchOnFocus(): { staleTime: number; subscribed: boolean } {
  return { staleTime: 0, subscribed: useIsFocused() };
}
