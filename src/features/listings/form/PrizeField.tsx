import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListablePrize, Listing } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';
import { usePrefill } from '@/features/listings/form/usePrefill';
import { useListablePrizesQuery } from '@/features/market/queries';

type Prize = Omit<ListablePrize, 'fulfilledAt'>;

/** The prize that already backs `listing`, which the server no longer reports as listable. */
function listAttachedPrizes(listing: Listing | undefined): Prize[] {
  if (!listing?.claimId || !listing.wonEvent) return [];
  const { claimId, wonEvent, collab, size } = listing;
  return [{ claimId, eventTitle: wonEvent.title, collab, size }];
}

/** A switch for each prize of the linked collab, or for every prize while none is linked. */
export function PrizeField({
  form,
  listing,
}: ListingFieldProps & { listing?: Listing }): ReactElement | null {
  const { t } = useTranslation('market');
  const { selectCollab } = usePrefill(form);
  const { data: listablePrizes = [] } = useListablePrizesQuery();
  const { field, fieldState } = useController({ control: form.control, name: 'claimId' });
  const collab = useWatch({ control: form.control, name: 'collab' });
  const prizes = [...listAttachedPrizes(listing), ...listablePrizes].filter(
    (prize) => !collab || prize.collab?.id === collab.id,
  );
  // A restored draft may name a prize that is no longer listable. It needs a switch to be removed.
  if (field.value !== null && !prizes.some(({ claimId }) => claimId === field.value)) {
    prizes.push({ claimId: field.value, eventTitle: t('wonOnTwofold'), collab, size: null });
  }

  function togglePrize(prize: Prize, isSelected: boolean): void {
    if (isSelected) selectCollab(prize.collab, prize.size);
    field.onChange(isSelected ? prize.claimId : null);
  }

  if (prizes.length === 0) return null;
  return (
    <Field
      label={t('form.prize')}
      hint={t('form.prizeHint')}
      error={fieldState.error?.message}
      isOptional
    >
      <Card style={styles.card}>
        {prizes.map((prize) => (
          <SwitchRow
            key={prize.claimId}
            icon={Trophy}
            title={prize.eventTitle}
            value={prize.claimId === field.value}
            onValueChange={(isSelected) => togglePrize(prize, isSelected)}
          />
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
