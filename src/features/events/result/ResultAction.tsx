import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary, EventDetail } from '@/api/generated/types.gen';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { FooterAction } from '@/features/events/detail/FooterAction';
import { useEventLabels } from '@/features/events/labels';
import { isForfeited, useClaimStatus } from '@/features/events/phase';
import { ListingAlertSheet } from '@/features/market/alerts/ListingAlertSheet';
import { useFormat } from '@/components/useFormat';
import { useServices } from '@/services/ServicesContext';

/** The main button of an announced event. */
export function ResultAction({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const { entry, collab, drawnAt } = event;
  if (entry?.claim) return <ClaimAction event={event} claim={entry.claim} />;
  if (entry && collab) return <ListingAlertAction collab={collab} size={entry.size} />;
  return (
    <FooterAction
      label={t(entry ? 'statuses.lost' : 'entry.closed')}
      caption={drawnAt && t('entry.drawnAt', { date: formatDateTime(drawnAt) })}
    />
  );
}

function ClaimAction({ event, claim }: ClaimProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const { formatClaimProgress } = useEventLabels();
  const services = useServices();
  const status = useClaimStatus(claim);
  const { checkoutUrl } = claim;
  if (isForfeited(status)) return <FooterAction label={t(`statuses.${status}`)} />;
  if (status === 'pending') {
    return (
      <FooterAction
        label={t('claim.action')}
        caption={t('claim.deadline', { date: formatDateTime(claim.claimBy) })}
        onPress={() => router.push(`/events/${event.id}/claim`)}
      />
    );
  }
  const caption = formatClaimProgress(claim, event);
  if (!checkoutUrl)
    return <FooterAction label={t('statuses.won')} icon={Trophy} caption={caption} />;
  return (
    <FooterAction
      label={t('claim.checkout')}
      icon={ArrowUpRight}
      caption={caption}
      onPress={() => services.openWebPage(checkoutUrl)}
    />
  );
}

interface ListingAlertActionProps {
  collab: CollabSummary;
  size: string | null;
}

function ListingAlertAction({ collab, size }: ListingAlertActionProps): ReactElement {
  const { t } = useTranslation('events');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FooterAction
        label={t('result.alert')}
        icon={BellRing}
        caption={t('result.alertHint')}
        onPress={() => setIsOpen(true)}
      />
      <ListingAlertSheet
        collab={collab}
        initialSize={size}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
