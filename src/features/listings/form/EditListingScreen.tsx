import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing, NewListing } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { goBack } from '@/components/ui/goBack';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { showToast } from '@/components/ui/Toast';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { ListingForm } from '@/features/listings/form/ListingForm';
import { buildEditValues } from '@/features/listings/form/listingSchema';
import { useListingQuery, useUpdateListingMutation } from '@/features/market/queries';

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingQuery(id);
  return (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {(listing) => <EditListingForm listing={listing} />}
    </QueryScreen>
  );
}

function EditListingForm({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const update = useUpdateListingMutation();
  const access = useCurrentUser().id === listing.sellerId ? listing.status : 'notSeller';

  function saveChanges({ collabId, ...changes }: NewListing): Promise<Listing> {
    // `listing.collab` is null while the collab is unpublished. Omitting the ID keeps that link.
    const isCollabChanged = collabId !== (listing.collab?.id ?? null);
    return update.mutateAsync({
      path: { id: listing.id },
      body: isCollabChanged ? { ...changes, collabId } : changes,
    });
  }

  function closeForm(): void {
    showToast({ message: t('form.updated'), tone: 'success' });
    goBack();
  }

  if (access !== 'active') {
    return (
      <Screen title={t('form.editTitle')}>
        <StateView
          kind="forbidden"
          title={t('form.locked.title')}
          message={t(`form.locked.${access}`)}
          action={{ label: t('common:actions.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <ListingForm
      listing={listing}
      defaultValues={buildEditValues(listing)}
      draftName={`edit-listing-${listing.id}`}
      onSubmit={saveChanges}
      onSuccess={closeForm}
    />
  );
}
