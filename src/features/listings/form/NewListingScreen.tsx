import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary, Listing } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { useCollabQuery } from '@/features/collabs/queries';
import { ListingForm } from '@/features/listings/form/ListingForm';
import { buildNewValues } from '@/features/listings/form/listingSchema';
import { useCreateListingMutation } from '@/features/market/queries';
import { useStoredValue } from '@/query/useStoredValue';

/** `?collabId=` starts the form with that collab. */
export function NewListingScreen(): ReactElement {
  const { collabId } = useLocalSearchParams<{ collabId?: string }>();
  return collabId ? <NewCollabListing collabId={collabId} /> : <NewListingForm collab={null} />;
}

function NewCollabListing({ collabId }: { collabId: string }): ReactElement {
  const { t } = useTranslation('market');
  const query = useCollabQuery(collabId);
  return (
    <QueryScreen query={query} title={t('form.newTitle')}>
      {(collab) => <NewListingForm collab={collab} />}
    </QueryScreen>
  );
}

function NewListingForm({ collab }: { collab: CollabSummary | null }): ReactElement {
  const { t } = useTranslation('market');
  const creation = useCreateListingMutation();
  const [lastArea, setLastArea] = useStoredValue('listing-area', '');

  function openListing({ id, area }: Listing): void {
    setLastArea(area ?? '');
    playHaptic('success');
    showToast({
      message: t('form.published'),
      tone: 'success',
      action: { label: t('form.listAnother'), onPress: () => router.push('/listings/new') },
    });
    router.replace(`/listings/${id}`);
  }

  return (
    <ListingForm
      defaultValues={buildNewValues(collab, lastArea)}
      draftName={collab ? `new-listing-${collab.id}` : 'new-listing'}
      onSubmit={(body) => creation.mutateAsync({ body })}
      onSuccess={openListing}
    />
  );
}
