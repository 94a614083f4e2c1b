import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingCard } from '@/api/generated/types.gen';
import { confirmAction } from '@/components/ui/Confirmation';
import { BuyerPickerSheet } from '@/features/chat/BuyerPickerSheet';
import { hasChattingBuyers } from '@/features/chat/queries';
import { useTradeSheets } from '@/features/trades/useTradeSheets';

interface MarkSoldAction {
  /** Offers the chatting buyers first. Without any, the listing can only be sold elsewhere. */
  markSold: (listing: ListingCard) => Promise<void>;
  sheets: ReactElement;
}

export function useMarkSold(
  onSoldElsewhere: (listing: ListingCard) => Promise<void>,
): MarkSoldAction {
  const { t } = useTranslation(['market', 'trades']);
  const [selectedListing, setSelectedListing] = useState<ListingCard | null>(null);
  const { openCompletion, sheets: tradeSheets } = useTradeSheets();

  async function confirmSoldElsewhere(listing: ListingCard): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('selling.soldElsewhere.title'),
      message: t('selling.soldElsewhere.message'),
      confirmLabel: t('selling.actions.markSold'),
    });
    if (isConfirmed) await onSoldElsewhere(listing);
  }

  async function markSold(listing: ListingCard): Promise<void> {
    if (await hasChattingBuyers(listing.id)) setSelectedListing(listing);
    else await confirmSoldElsewhere(listing);
  }

  return {
    markSold,
    sheets: (
      <>
        <BuyerPickerSheet
          listingId={selectedListing?.id ?? ''}
          title={t('trades:completion.pickBuyer')}
          isOpen={selectedListing !== null}
          onClose={() => setSelectedListing(null)}
          onSelect={openCompletion}
          otherLabel={t('trades:completion.soldElsewhere')}
          onSelectOther={() => selectedListing && confirmSoldElsewhere(selectedListing)}
        />
        {tradeSheets}
      </>
    ),
  };
}
