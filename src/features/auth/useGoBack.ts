import { router } from 'expo-router';

import { HOME_PATHS } from '@/features/auth/homePaths';
import { useSession } from '@/features/auth/SessionProvider';

/** `goBack` for a screen that is open in a session status whose route guard refuses Home. */
export function useGoBack(): () => void {
  const { status } = useSession();
  return () => (router.canGoBack() ? router.back() : router.replace(HOME_PATHS[status]));
}
