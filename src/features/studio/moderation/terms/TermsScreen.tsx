import Plus from 'lucide-react-native/icons/plus';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCreateTermMutation, useTermList } from '@/features/studio/moderation/queries';
import { TermRow } from '@/features/studio/moderation/terms/TermRow';
import { spacing } from '@/theme/tokens';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('moderator', { keyPrefix: 'terms' });
  const terms = useTermList();
  const creation = useCreateTermMutation();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('add'), onPress: (): void => setIsAdding(true) };
  const prompt: Prompt = {
    title: t('add'),
    message: t('matching'),
    field: { label: t('text'), placeholder: t('placeholder'), autoCorrect: false },
    textLimits: limits.NewModerationTerm.text,
    submitLabel: t('submit'),
    onSubmit: (text) => creation.mutateAsync({ body: { text } }),
  };
  return (
    <Screen
      title={t('title')}
      actions={<Button label={t('new')} icon={Plus} size="small" onPress={addAction.onPress} />}
    >
      <PaginatedList
        list={terms}
        header={terms.items.length > 0 && <Notice message={t('effect')} style={styles.notice} />}
        renderItem={(term) => <TermRow term={term} />}
        empty={
          <StateView
            kind="empty"
            icon={TextSearch}
            title={t('empty')}
            message={t('effect')}
            action={addAction}
          />
        }
      />
      <PromptSheet prompt={isAdding ? prompt : null} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
