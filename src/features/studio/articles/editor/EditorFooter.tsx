import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '@/api/errors';
import { getArticle } from '@/api/generated/sdk.gen';
import type { Article } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { buildArticleValues } from '@/features/studio/articles/editor/articleForm';
import type { ArticleFormState } from '@/features/studio/articles/editor/useArticleForm';
import { ConflictPanel, isVersionConflict } from '@/features/studio/shared/ConflictPanel';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

const STATUS_APPEARANCES = {
  offline: { icon: CloudOff, tone: 'secondary' },
  untitled: { icon: Info, tone: 'secondary' },
  invalid: { icon: CircleAlert, tone: 'danger' },
  failed: { icon: CircleAlert, tone: 'danger' },
  manual: { icon: Info, tone: 'secondary' },
  saving: { icon: CloudUpload, tone: 'secondary' },
  saved: { icon: CloudCheck, tone: 'success' },
} as const;

export function EditorFooter(state: ArticleFormState): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.form' });
  const { form, saveMutation, hasAutosave } = state;
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
  const base = useWatch({ control: form.control, name: 'base' });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submittedArticle, setSubmittedArticle] = useState<Article | null>(null);

  // Navigation waits until the form is clean, which turns the discard warning off.
  useEffect(() => {
    if (submittedArticle && !isDirty) router.dismissTo(`/studio/articles/${submittedArticle.id}`);
  }, [submittedArticle, isDirty]);

  function submitArticle(): void {
    if (!isDirty) return setSubmittedArticle(base);
    setIsSubmitting(true);
    // SaveStatus shows a failure.
    saveMutation.mutateAsync().then(setSubmittedArticle, () => setIsSubmitting(false));
  }

  if (base && isVersionConflict(saveMutation.error)) {
    return (
      <ConflictPanel
        form={form}
        fetchLatest={() => getArticle({ path: { id: base.id } })}
        buildValues={buildArticleValues}
        onResolved={saveMutation.reset}
      />
    );
  }
  return (
    <View style={styles.row}>
      <SaveStatus {...state} />
      <Button
        label={t(hasAutosave ? 'preview' : 'update')}
        isBusy={isSubmitting && saveMutation.isPending}
        disabled={!isOnline}
        onPress={form.handleSubmit(submitArticle)}
        style={styles.button}
      />
    </View>
  );
}

function useSaveStatus({
  form: { control },
  saveMutation,
  hasAutosave,
}: ArticleFormState): keyof typeof STATUS_APPEARANCES {
  const isOnline = useIsOnline();
  const { isDirty, errors } = useFormState({ control });
  const title = useWatch({ control, name: 'title' });
  if (!isOnline) return 'offline';
  if (title.trim() === '') return 'untitled';
  if (Object.keys(errors).length > 0) return 'invalid';
  if (saveMutation.isError && isDirty) return 'failed';
  if (!hasAutosave) return 'manual';
  return isDirty ? 'saving' : 'saved';
}

function SaveStatus(state: ArticleFormState): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.saveStatuses' });
  const status = useSaveStatus(state);
  const { icon, tone } = STATUS_APPEARANCES[status];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.row, styles.fill]}>
      <Icon icon={icon} size={18} tone={tone} />
      <Text variant="label" tone={tone} style={styles.fill}>
        {t(status, { reason: toApiError(state.saveMutation.error).message })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  button: { minWidth: 120 },
});
