import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Listing, Thread } from '@/api/generated/types.gen';
import { FormPriceField } from '@/components/form/FormPriceField';
import { createPriceSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useSheetForm } from '@/components/form/useSheetForm';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useListingLabels } from '@/features/market/labels';
import { useCompleteTradeMutation } from '@/features/trades/queries';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';

const completionSchema = v.object({ priceKrw: createPriceSchema(limits.TradeCompletion.priceKrw) });

interface CompleteTradeSheetProps {
  /** The buyer's thread. Null closes the sheet. */
  thread: Thread | null;
  onClose: () => void;
  onCompleted: (listing: Listing) => void;
}

export function CompleteTradeSheet({
  thread,
  onClose,
  onCompleted,
}: CompleteTradeSheetProps): ReactElement {
  const { t } = useTranslation('trades');
  const completion = useCompleteTradeMutation();
  const form = useSheetForm(thread !== null, {
    schema: completionSchema,
    defaultValues: { priceKrw: String(thread?.listing?.priceKrw ?? '') },
    onSubmit: async ({ priceKrw }) =>
      thread &&
      completion.mutateAsync({
        path: { id: thread.listingId },
        body: { buyerId: thread.buyerId, priceKrw },
      }),
    onSuccess: (listing) => listing && onCompleted(listing),
  });

  return (
    <Sheet
      isOpen={thread !== null}
      onClose={onClose}
      title={t('completion.title')}
      footer={<SubmitButton form={form} label={t('completion.submit')} />}
    >
      {thread && <TradePreview thread={thread} />}
      <FormPriceField
        control={form.control}
        name="priceKrw"
        label={t('completion.price')}
        hint={t('completion.priceHint')}
        selectTextOnFocus
      />
      <Notice message={t('completion.notice')} />
    </Sheet>
  );
}

function TradePreview({ thread: { listing, partner } }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatWon } = useFormat();
  const { formatSize } = useListingLabels();
  return (
    <ListGroup>
      {listing && (
        <ListRow
          title={listing.title}
          subtitle={joinDetails(formatSize(listing.size), formatWon(listing.priceKrw))}
          leading={<Thumbnail photo={listing.photos[0]} size={44} />}
        />
      )}
      {partner && (
        <ListRow
          title={partner.nickname}
          subtitle={t('role.buyer')}
          leading={<Avatar photo={partner.avatar} name={partner.nickname} />}
        />
      )}
    </ListGroup>
  );
}
