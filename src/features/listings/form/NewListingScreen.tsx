import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary, Listing } from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { CollabParamScreen } from '@/features/collabs/CollabParamScreen';
import { ListingForm } from '@/features/listings/form/ListingForm';
import { buildNewValues } from '@/features/listings/form/listingSchema';
import { useCreateListingMutation } from '@/features/market/queries';
import { useStoredValue } from '@/query/useStoredValue';

/** `?collabId=` starts the form with that collab. */
export function NewListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  return (
    <CollabParamScreen title={t('form.newTitle')}>
      {(collab) => <NewListingForm collab={collab} />}
    </CollabParamScreen>
  );
}

function NewListingForm({ collab }: { collab?: CollabSummary }): ReactElement {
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
      defaultValues={buildNewValues(collab ?? null, lastArea)}
      draftName={collab ? `new-listing-${collab.id}` : 'new-listing'}
      onSubmit={(body) => creation.mutateAsync({ body })}
      onSuccess={openListing}
    />
  );
}
