import { useTranslation } from 'react-i18next';

import type { Message, SystemEvent, Thread } from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';

interface ThreadLabels {
  partnerName: string;
  /** Says that the listing is reserved for this thread's buyer. */
  reservationLabel: string;
  /** The text of a message, or the words that stand for a photo, an event or hidden content. */
  formatMessage: (message: Message) => string;
}

export function useThreadLabels({ partner, partnerStatus, buyerId }: Thread): ThreadLabels {
  const { t } = useTranslation('chat');
  const isBuyer = useCurrentUser().id === buyerId;
  const reservationLabel = t(isBuyer ? 'reservation.forYou' : 'reservation.forBuyer');

  function formatEvent(event: SystemEvent): string {
    if (event.type === 'reserved_for_buyer') return reservationLabel;
    if (event.type !== 'price_changed') return t(`events.${event.type}`);
    const { previousPriceKrw, priceKrw } = event;
    return t(priceKrw < previousPriceKrw ? 'events.priceLowered' : 'events.priceRaised', {
      previousPriceKrw,
      priceKrw,
    });
  }

  return {
    partnerName:
      partner?.nickname ??
      t(partnerStatus === 'active' ? 'partner.hidden' : `partner.${partnerStatus}`),
    reservationLabel,
    formatMessage: ({ systemEvent, text, image }) => {
      if (systemEvent) return formatEvent(systemEvent);
      return text ?? t(image ? 'message.photo' : 'message.hidden');
    },
  };
}
