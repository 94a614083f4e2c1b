import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Article } from '@/api/generated/types.gen';
import { FormImage } from '@/components/form/FormImage';
import { FormScreen } from '@/components/ui/FormScreen';
import { ArticleTextInput } from '@/features/studio/articles/editor/ArticleTextInput';
import { BlockList } from '@/features/studio/articles/editor/BlockList';
import { EditorFooter } from '@/features/studio/articles/editor/EditorFooter';
import { LinkedCollabsField } from '@/features/studio/articles/editor/LinkedCollabsField';
import { useArticleForm } from '@/features/studio/articles/editor/useArticleForm';

/** With a null `article`, the first autosave creates a draft. */
export function ArticleEditor({ article }: { article: Article | null }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles' });
  const state = useArticleForm(article);
  const { control } = state.form;
  return (
    <FormScreen title={t(article ? 'edit' : 'new')} footer={<EditorFooter {...state} />}>
      <FormImage control={control} name="cover" label={t('form.cover')} shape="square" />
      <View>
        <ArticleTextInput
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.title')}
          variant="headline"
        />
        <ArticleTextInput
          control={control}
          name="subtitle"
          label={t('form.subtitle')}
          placeholder={t('form.subtitlePlaceholder')}
          variant="prose"
        />
      </View>
      <BlockList form={state.form} />
      <LinkedCollabsField control={control} />
    </FormScreen>
  );
}
