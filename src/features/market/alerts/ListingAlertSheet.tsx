import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { CollabSummary, ListingAlert } from '@/api/generated/types.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormPriceField } from '@/components/form/FormPriceField';
import { allowBlank, createPriceSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useSheetForm } from '@/components/form/useSheetForm';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useCategoriesQuery } from '@/features/collabs/categories';
import { CollabRow } from '@/features/collabs/CollabRow';
import { useCreateAlertMutation, useUpdateAlertMutation } from '@/features/market/alerts/queries';
import { useListingLabels } from '@/features/market/labels';
import { usePushPrompt } from '@/features/push/usePushPrompt';

const alertSchema = v.object({
  size: allowBlank(v.string()),
  maxPriceKrw: allowBlank(createPriceSchema(limits.NewListingAlert.maxPriceKrw)),
});

interface ListingAlertSheetProps {
  isOpen: boolean;
  onClose: () => void;
  collab: CollabSummary;
  /** Preselected if the collab's category has this size. */
  initialSize?: string | null;
  /** The alert to edit. Without it the sheet creates one. */
  alert?: ListingAlert;
}

export function ListingAlertSheet({
  isOpen,
  onClose,
  collab,
  alert,
  initialSize,
}: ListingAlertSheetProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { listSizeOptions } = useListingLabels();
  const { data: categories = [], isPending: isLoadingSizes } = useCategoriesQuery();
  const creation = useCreateAlertMutation({ showsError: false });
  const update = useUpdateAlertMutation();
  const promptForPush = usePushPrompt();
  const sizeOptions = listSizeOptions(categories.filter(({ id }) => id === collab.categoryId));
  const isVisible = isOpen && !isLoadingSizes;

  const form = useSheetForm(isVisible, {
    schema: alertSchema,
    defaultValues: {
      size: sizeOptions.find(({ value }) => value === (alert?.size ?? initialSize))?.value ?? '',
      maxPriceKrw: String(alert?.maxPriceKrw ?? ''),
    },
    onSubmit: (criteria) =>
      alert
        ? update.mutateAsync({ path: { id: alert.id }, body: criteria })
        : creation.mutateAsync({ body: { collabId: collab.id, ...criteria } }),
    onSuccess: () => {
      onClose();
      showToast({ message: t('alerts.saved'), tone: 'success' });
      promptForPush('listingAlert');
    },
  });

  return (
    <Sheet
      isOpen={isVisible}
      onClose={onClose}
      title={t('alerts.sheetTitle')}
      footer={
        <SubmitButton form={form} label={t(alert ? 'common:actions.save' : 'alerts.submit')} />
      }
    >
      <CollabRow collab={collab} onPress={undefined} isCompact />
      <FormChips
        control={form.control}
        name="size"
        label={t('alerts.size')}
        options={[{ value: '', label: t('size.any') }, ...sizeOptions]}
      />
      <FormPriceField
        control={form.control}
        name="maxPriceKrw"
        label={t('alerts.maxPrice')}
        placeholder={t('alerts.anyPrice')}
        hint={t('alerts.explanation')}
        isOptional
      />
    </Sheet>
  );
}
