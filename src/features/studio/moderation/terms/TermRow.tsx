import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ModerationTerm } from '@/api/generated/types.gen';
import { confirmAction } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteTermMutation } from '@/features/studio/moderation/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

export function TermRow({ term: { id, text, createdAt } }: { term: ModerationTerm }): ReactElement {
  const { t } = useTranslation(['moderator', 'common']);
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const deletion = useDeleteTermMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('terms.removal.title', { text }),
      message: t('terms.removal.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  }

  return (
    <ListRow
      title={text}
      subtitle={t('terms.added', { date: formatDate(createdAt) })}
      action={
        <IconButton
          icon={Trash}
          label={t('terms.removal.label', { text })}
          size="small"
          tone="secondary"
          disabled={!isOnline}
          onPress={confirmRemoval}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, instead of its touch target, with the gutter.
  removeButton: { marginRight: -spacing.md },
});
