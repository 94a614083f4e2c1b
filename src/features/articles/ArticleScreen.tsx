import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Article } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { ShareButton } from '@/components/ShareButton';
import { StudioButton } from '@/components/StudioButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ArticleLayout, ArticleSkeleton } from '@/features/articles/ArticleLayout';
import { ArticleRow } from '@/features/articles/ArticleRow';
import { useArticleList, useArticleQuery } from '@/features/articles/queries';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { LikeButton } from '@/features/likes/LikeButton';
import { spacing } from '@/theme/tokens';

const OTHER_ARTICLE_COUNT = 3;

export function ArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticleQuery(id);
  return (
    <QueryScreen query={query} skeleton={<ArticleSkeleton />}>
      {(article) => (
        <ArticleLayout
          article={article}
          actions={<HeaderActions article={article} />}
          closing={article.status === 'published' && <LikePrompt article={article} />}
        >
          <OtherArticles currentId={id} />
        </ArticleLayout>
      )}
    </QueryScreen>
  );
}

function HeaderActions({ article }: { article: Article }): ReactElement {
  const { roles } = useCurrentUser();
  return (
    <>
      {roles.includes('editor') && <StudioButton path={`/studio/articles/${article.id}`} />}
      {article.status === 'published' && (
        <>
          <ShareButton title={article.title} url={article.shareUrl} />
          <LikeButton type="article" target={article} name={article.title} />
        </>
      )}
    </>
  );
}

function LikePrompt({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  return (
    <View style={styles.likePrompt}>
      <LikeButton type="article" target={article} name={t('thisArticle')} variant="secondary" />
      <Text variant="labelStrong" tone="secondary">
        {article.likeCount === 0 ? t('noLikes') : t('likeCount', { count: article.likeCount })}
      </Text>
    </View>
  );
}

function OtherArticles({ currentId }: { currentId: string }): ReactElement | null {
  const { t } = useTranslation('articles');
  const articles = useArticleList().items.filter(({ id }) => id !== currentId);
  if (articles.length === 0) return null;
  return (
    <Section title={t('readNext')} onSeeAll={() => router.dismissTo('/articles')}>
      <View>
        {articles.slice(0, OTHER_ARTICLE_COUNT).map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  likePrompt: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
