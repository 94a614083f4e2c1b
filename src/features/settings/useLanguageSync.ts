import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { updateAccountMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useSession } from '@/features/auth/SessionProvider';
import { i18n, useLanguage } from '@/i18n/i18n';
import { useIsOnline } from '@/query/online';
import { useWriteMutation } from '@/query/useWriteMutation';

/** Keeps the server's text in the app's language: cached responses, mail and push alerts. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { user, updateUser } = useSession();
  const { mutate } = useWriteMutation({
    ...updateAccountMutation(),
    showsError: false,
    onSuccess: (account) => updateUser(account),
  });

  const saveLanguage = useEffectEvent(() => {
    if (user && user.language !== language) mutate({ body: { language } });
  });
  useEffect(() => {
    if (isOnline) saveLanguage();
  }, [language, isOnline]);

  useEffect(() => {
    const refetchQueries = (): void => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchQueries);
    return () => i18n.off('languageChanged', refetchQueries);
  }, [queryClient]);
}
