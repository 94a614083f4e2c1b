import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Article } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { Rail } from '@/components/ui/Rail';
import type { ScreenProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ArticleBlockView } from '@/features/articles/ArticleBlockView';
import { useDateline } from '@/features/articles/useDateline';
import { CollabTile } from '@/features/collabs/CollabTile';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

interface ArticleLayoutProps extends Pick<ScreenProps, 'actions' | 'footer'> {
  article: Article;
  /** Shown above the title. */
  notice?: ReactNode;
  /** Shown after the last block. */
  closing?: ReactNode;
  /** Shown after the linked collabs. */
  children?: ReactNode;
}

/** The screen of an article, as members read it and editors preview it. */
export function ArticleLayout({
  article,
  notice,
  closing,
  children,
  ...screenProps
}: ArticleLayoutProps): ReactElement {
  const { t } = useTranslation('articles');
  const refreshArticle = useRefreshEntity(article.id);
  return (
    <HeroScreen
      title={article.title}
      hero={article.cover && <PhotoCarousel photos={[article.cover]} />}
      onRefresh={refreshArticle}
      {...screenProps}
    >
      {notice}
      <ArticleHeader article={article} />
      {article.blocks.map((block, index) => (
        <ArticleBlockView key={index} block={block} />
      ))}
      {closing}
      {article.linkedCollabs.length > 0 && (
        <Section title={t('linkedCollabs')}>
          <Rail>
            {article.linkedCollabs.map((collab) => (
              <CollabTile key={collab.id} collab={collab} />
            ))}
          </Rail>
        </Section>
      )}
      {children}
    </HeroScreen>
  );
}

function ArticleHeader({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  const dateline = useDateline(article);
  const name = article.editor?.nickname ?? t('staffAuthor');
  return (
    <View style={styles.header}>
      <Text variant="overline" tone="accent">
        {t('masthead')}
      </Text>
      <Text role="heading" variant="headline">
        {article.title}
      </Text>
      {!!article.subtitle && (
        <Text variant="prose" tone="secondary">
          {article.subtitle}
        </Text>
      )}
      <View style={styles.byline}>
        <ListRow
          title={t('byline', { name })}
          subtitle={dateline}
          leading={<Avatar photo={article.editor?.avatar} name={name} size={40} />}
        />
      </View>
    </View>
  );
}

export function ArticleSkeleton(): ReactElement {
  return (
    <HeroScreen gap={spacing.md}>
      <Skeleton width={120} />
      <Skeleton height={34} />
      <Skeleton width="60%" height={34} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="72%" />
    </HeroScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  byline: {
    marginTop: spacing.sm,
    paddingVertical: spacing.xxs,
    borderTopWidth: 2,
    borderTopColor: colors.text,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
