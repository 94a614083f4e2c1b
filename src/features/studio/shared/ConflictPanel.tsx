import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { confirmDiscard } from '@/components/form/useDiscardWarning';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { mergeValues } from '@/features/studio/shared/mergeValues';
import { useIsOnline } from '@/query/online';
import { useWriteMutation } from '@/query/useWriteMutation';

export function isVersionConflict(error: unknown): boolean {
  return toApiError(error).code === 'version_conflict';
}

interface ConflictPanelProps<Saved, Values extends { base: Saved | null }> {
  /** Its `base` field holds the saved record that the other fields were edited from. */
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>;
  fetchLatest: () => Promise<{ data: Saved }>;
  buildValues: (saved: Saved) => Values;
  onResolved: () => void;
}

/** Replaces a form's footer after a `version_conflict`, and moves the form to the latest version. */
export function ConflictPanel<Saved, Values extends { base: Saved | null }>({
  form,
  fetchLatest,
  buildValues,
  onResolved,
}: ConflictPanelProps<Saved, Values>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'conflict' });
  const isOnline = useIsOnline();
  const resolution = useWriteMutation({
    mutationFn: async ({ keepsLocalChanges }: { keepsLocalChanges: boolean }) => {
      const remote = buildValues((await fetchLatest()).data);
      const local = form.getValues();
      form.reset(remote);
      if (!keepsLocalChanges || !local.base) return;
      form.reset(mergeValues(buildValues(local.base), local, remote), { keepDefaultValues: true });
      showToast({ message: t('merged') });
    },
    onSuccess: onResolved,
  });

  async function discardLocalChanges(): Promise<void> {
    if (await confirmDiscard()) resolution.mutate({ keepsLocalChanges: false });
  }

  return (
    <>
      <Notice tone="danger" title={t('title')} message={t('message')} />
      <ButtonRow>
        <Button
          label={t('discard')}
          variant="secondary"
          disabled={!isOnline || resolution.isPending}
          onPress={() => void discardLocalChanges()}
        />
        <Button
          label={t('merge')}
          isBusy={resolution.isPending}
          disabled={!isOnline}
          onPress={() => resolution.mutate({ keepsLocalChanges: true })}
        />
      </ButtonRow>
    </>
  );
}
