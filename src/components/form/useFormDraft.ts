import { use, useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { getDraftKey } from '@/query/draftStorage';
import { parseStoredJson } from '@/query/userStorage';
import { UserStorageContext } from '@/query/useStoredValue';

/**
 * Restores the draft `draftName` into `form`, then saves every change. The draft is removed when
 * the form is no longer dirty. Without `draftName` nothing is stored.
 */
export function useFormDraft<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
  draftName: string | undefined,
): void {
  const { t } = useTranslation('forms');
  const storage = use(UserStorageContext);
  const { getValues, reset, subscribe } = form;

  const restoreDraft = useEffectEvent((draft: Values) => {
    reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    showToast({ message: t('draft.restored') });
  });

  useEffect(() => {
    if (!storage || !draftName) return;
    const draftKey = getDraftKey(draftName);
    const draft = parseStoredJson<Values>(storage.getItem(draftKey));
    if (draft) restoreDraft(draft);
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        isDirty ? storage.setItem(draftKey, JSON.stringify(values)) : storage.removeItem(draftKey),
    });
  }, [storage, draftName, subscribe]);
}
