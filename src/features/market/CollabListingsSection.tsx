import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collab } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Section } from '@/components/ui/Section';
import { ListingAlertButton } from '@/features/market/alerts/ListingAlertButton';
import { ListingRail } from '@/features/market/ListingRail';
import { useCollabListingList } from '@/features/market/queries';

/** The active listings of a collab, cheapest first, with buttons to set an alert and to sell. */
export function CollabListingsSection({ collab }: { collab: Collab }): ReactElement | null {
  const { t } = useTranslation('market');
  const { items, query } = useCollabListingList(collab.id);
  const [cheapest] = items;
  if (collab.status !== 'published' || !query.data) return null;
  return (
    <Section
      title={t('collabSection.title')}
      subtitle={
        cheapest
          ? t('collabSection.lowestPrice', { price: cheapest.priceKrw })
          : t('collabSection.none')
      }
      onSeeAll={cheapest && ((): void => router.push(`/listings?collabId=${collab.id}`))}
    >
      {cheapest && <ListingRail listings={items} />}
      <ButtonRow>
        <ListingAlertButton collab={collab} />
        <Button
          label={t('collabSection.sell')}
          icon={Tag}
          variant="secondary"
          size="small"
          onPress={() => router.push(`/listings/new?collabId=${collab.id}`)}
        />
      </ButtonRow>
    </Section>
  );
}
