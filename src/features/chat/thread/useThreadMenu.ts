import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { ListingStatusChange, Message, Thread } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { goBack } from '@/components/ui/goBack';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useThreadLabels } from '@/features/chat/labels';
import { useReportedMessagePicker } from '@/features/chat/thread/useReportedMessagePicker';
import { useListingStatusMutation } from '@/features/market/queries';
import { useReportActions } from '@/features/moderation/useReportActions';
import { useIsOnline } from '@/query/online';

/** The actions of the thread's More button. */
export function useThreadMenu(thread: Thread, messages: Message[]): MenuAction[] {
  const { t } = useTranslation('chat');
  const showMessagePicker = useReportedMessagePicker(thread, messages);
  const isOnline = useIsOnline();
  const statusChange = useListingStatusMutation();
  const { partner, listing, listingId, isListingAvailable } = thread;
  const isSeller = useCurrentUser().id === thread.sellerId;
  const canChangeStatus = isSeller && isListingAvailable;
  const partnerId = isSeller ? thread.buyerId : thread.sellerId;
  const reportActions = useReportActions({
    targetType: 'user',
    targetId: partnerId,
    ownerId: partnerId,
  });
  const { partnerName } = useThreadLabels(thread);
  // A hidden partner has no profile but can still write, so Report and Block stay.
  const isPartnerActive = thread.partnerStatus === 'active';
  const blockTarget = isPartnerActive ? { id: partnerId, nickname: partnerName } : null;
  const blockActions = useBlockActions(blockTarget, goBack);
  const setStatus = (body: ListingStatusChange): void =>
    statusChange.mutate({ path: { id: listingId }, body });

  const actions: (MenuAction | false | null)[] = [
    partner && {
      label: t('menu.viewProfile'),
      icon: UserRound,
      onPress: () => router.push(`/users/${partner.id}`),
    },
    isListingAvailable && {
      label: t('menu.viewListing'),
      icon: ShoppingBag,
      onPress: () => router.push(`/listings/${listingId}`),
    },
    canChangeStatus &&
      listing?.status === 'active' && {
        label: t('menu.reserve'),
        icon: Clock,
        disabled: !isOnline,
        onPress: () => setStatus({ status: 'reserved', threadId: thread.id }),
      },
    canChangeStatus &&
      listing?.status === 'reserved' && {
        label: t('menu.cancelReservation'),
        icon: RotateCcw,
        disabled: !isOnline,
        onPress: () => setStatus({ status: 'active' }),
      },
    showMessagePicker && {
      label: t('menu.reportMessage'),
      icon: MessageSquareWarning,
      isDestructive: true,
      disabled: !isOnline,
      onPress: showMessagePicker,
    },
    ...(isPartnerActive ? reportActions : []).map((action) => ({
      ...action,
      label: t('menu.reportMember'),
    })),
    ...blockActions,
  ];
  return actions.filter((action) => !!action);
}
