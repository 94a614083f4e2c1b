import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingCard } from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useSaveListingMutation } from '@/features/market/queries';
import { useIsOnline } from '@/query/online';

interface SaveButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'size' | 'style'
> {
  listing: ListingCard;
}

/** Renders nothing for the user's own listing. */
export function SaveButton({ listing, ...buttonProps }: SaveButtonProps): ReactElement | null {
  const { t } = useTranslation('market');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { mutate: setIsSaved } = useSaveListingMutation(listing.id, () => {
    if (listing.status === 'sold') return;
    showToast({
      message: t('saved.confirmation'),
      action: { label: t('saved.view'), onPress: () => router.navigate('/listings/saved') },
    });
  });

  function toggleSave(): void {
    playHaptic('toggle');
    setIsSaved(!listing.isSaved);
  }

  if (listing.sellerId === user.id) return null;
  return (
    <IconButton
      icon={Bookmark}
      label={t(listing.isSaved ? 'saved.unsave' : 'saved.save', { title: listing.title })}
      isActive={listing.isSaved}
      disabled={!isOnline}
      onPress={toggleSave}
      {...buttonProps}
    />
  );
}
