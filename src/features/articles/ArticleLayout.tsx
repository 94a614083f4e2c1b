import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Article } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Photo } from '@/components/ui/Photo';
import { Rail } from '@/components/ui/Rail';
import type { ScreenProps } from '@/components/ui/Screen';
import { Scrim } from '@/components/ui/Scrim';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ArticleBlockView } from '@/features/articles/ArticleBlockView';
import { useDateline } from '@/features/articles/useDateline';
import { CollabTile } from '@/features/collabs/CollabTile';
import { countCharacters } from '@/lib/text';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

/** A longer title is set smaller, so that it fits on the cover. */
const MAX_HEADLINE_LENGTH = 30;

interface ArticleLayoutProps extends Pick<ScreenProps, 'actions' | 'footer'> {
  article: Article;
  /** Shown under the cover. */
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
      hero={<ArticleCover article={article} />}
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

function ArticleCover({ article: { cover, title } }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  return (
    <Photo photo={cover} size="full" style={styles.cover}>
      <Scrim>
        <Text variant="overline" tone="onPhoto" style={styles.masthead}>
          {t('masthead')}
        </Text>
        <Text
          role="heading"
          variant={countCharacters(title) > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          tone="onPhoto"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {title}
        </Text>
      </Scrim>
    </Photo>
  );
}

function ArticleHeader({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  const dateline = useDateline(article);
  const name = article.editor?.nickname ?? t('staffAuthor');
  return (
    <View style={styles.header}>
      {!!article.subtitle && <Text variant="heading">{article.subtitle}</Text>}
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
      <Skeleton height={20} />
      <Skeleton width="60%" height={20} />
      <Skeleton height={56} radius={radii.card} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="72%" />
    </HeroScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { flex: 1 },
  // Extends the Scrim, so that the masthead is on the dark part of its gradient.
  masthead: { marginTop: spacing.xxl },
  // The sheet of the HeroScreen overlaps the cover's bottom edge.
  title: { marginBottom: radii.sheet },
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
