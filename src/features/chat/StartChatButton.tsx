import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { useCreateThreadMutation } from '@/features/chat/queries';
import { useIsOnline } from '@/query/online';

/** Opens the buyer's thread on `listing`, and creates it first if there is none. */
export function StartChatButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const creation = useCreateThreadMutation();

  function openThread(): void {
    if (listing.threadId) return router.navigate(`/threads/${listing.threadId}`);
    creation.mutate(
      { body: { listingId: listing.id } },
      { onSuccess: ({ id }) => router.navigate(`/threads/${id}`) },
    );
  }

  return (
    <Button
      icon={MessageCircle}
      label={t('startChat')}
      isBusy={creation.isPending}
      disabled={!isOnline && !listing.threadId}
      onPress={openThread}
    />
  );
}
