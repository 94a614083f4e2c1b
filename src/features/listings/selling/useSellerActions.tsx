import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingCard, ListingStatus } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { showToast } from '@/components/ui/Toast';
import { BuyerPickerSheet } from '@/features/chat/BuyerPickerSheet';
import { hasChattingBuyers } from '@/features/chat/queries';
import { PriceSheet } from '@/features/listings/selling/PriceSheet';
import { useMarkSold } from '@/features/listings/selling/useMarkSold';
import { useDeleteListingMutation, useListingStatusMutation } from '@/features/market/queries';
import { useIsOnline } from '@/query/online';

const ACTIONS_BY_STATUS = {
  active: ['edit', 'changePrice', 'reserve', 'markSold', 'delete'],
  reserved: ['reactivate', 'markSold', 'delete'],
  sold: ['delete'],
} as const;

const ICONS = {
  edit: Pencil,
  changePrice: Tag,
  reserve: Clock,
  reactivate: RotateCcw,
  markSold: Check,
  delete: Trash,
};

type ActionName = keyof typeof ICONS;

export interface SellerAction extends MenuAction {
  name: ActionName;
}

interface SellerActions {
  /** The actions that the listing's status permits. */
  listActions: (listing: ListingCard) => SellerAction[];
  /** The sheets that the actions open. Render them once per screen. */
  sheets: ReactElement;
}

export function useSellerActions(onDeleted?: () => void): SellerActions {
  const { t } = useTranslation(['market', 'chat']);
  const isOnline = useIsOnline();
  const statusChange = useListingStatusMutation();
  const deletion = useDeleteListingMutation();
  const [repricedListing, setRepricedListing] = useState<ListingCard | null>(null);
  const [reservedListing, setReservedListing] = useState<ListingCard | null>(null);

  /** Resolves when the request has ended. The mutation itself reports a failure. */
  async function setStatus(
    { id }: ListingCard,
    status: ListingStatus,
    threadId?: string,
  ): Promise<void> {
    const [result] = await Promise.allSettled([
      statusChange.mutateAsync({ path: { id }, body: { status, threadId } }),
    ]);
    if (result.status === 'fulfilled')
      showToast({ message: t(`selling.statusChanged.${status}`), tone: 'success' });
  }

  const { markSold, sheets: markSoldSheets } = useMarkSold((listing) => setStatus(listing, 'sold'));

  async function reserveListing(listing: ListingCard): Promise<void> {
    if (await hasChattingBuyers(listing.id)) setReservedListing(listing);
    else await setStatus(listing, 'reserved');
  }

  async function deleteListing({ id }: ListingCard): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('selling.deletion.title'),
      message: t('selling.deletion.message'),
      confirmLabel: t('selling.actions.delete'),
      isDestructive: true,
    });
    const onSuccess = (): void => {
      showToast({ message: t('selling.deletion.done') });
      onDeleted?.();
    };
    if (isConfirmed) deletion.mutate({ path: { id } }, { onSuccess });
  }

  const handlers: Record<ActionName, (listing: ListingCard) => unknown> = {
    edit: ({ id }) => router.push(`/listings/${id}/edit`),
    changePrice: setRepricedListing,
    reserve: reserveListing,
    reactivate: (listing) => setStatus(listing, 'active'),
    markSold,
    delete: deleteListing,
  };

  return {
    listActions: (listing) =>
      ACTIONS_BY_STATUS[listing.status].map((name) => ({
        name,
        label: t(`selling.actions.${name}`),
        icon: ICONS[name],
        isDestructive: name === 'delete',
        disabled: !isOnline,
        onPress: () => handlers[name](listing),
      })),
    sheets: (
      <>
        <PriceSheet listing={repricedListing} onClose={() => setRepricedListing(null)} />
        <BuyerPickerSheet
          listingId={reservedListing?.id ?? ''}
          title={t('chat:reservation.title')}
          isOpen={reservedListing !== null}
          onClose={() => setReservedListing(null)}
          onSelect={({ id }) => reservedListing && setStatus(reservedListing, 'reserved', id)}
          otherLabel={t('chat:reservation.someoneElse')}
          onSelectOther={() => reservedListing && setStatus(reservedListing, 'reserved')}
        />
        {markSoldSheets}
      </>
    ),
  };
}
