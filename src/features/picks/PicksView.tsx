import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ArticleSummary, Picks, PicksSection } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Badge } from '@/components/ui/Badge';
import { Rail } from '@/components/ui/Rail';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { ArticleCoverCard } from '@/features/articles/ArticleCoverCard';
import { ArticleRow } from '@/features/articles/ArticleRow';
import { CollabTileSkeleton } from '@/features/collabs/CollabTile';
import { BANNER_ASPECT_RATIO } from '@/features/picks/Banner';
import { getSectionTitle } from '@/features/picks/labels';
import { SectionItems } from '@/features/picks/SectionItems';
import { useLanguage } from '@/i18n/i18n';
import { radii, spacing } from '@/theme/tokens';

/** The body of Picks, for members and for the editors' preview. */
export function PicksView({ query }: { query: UseQueryResult<Picks> }): ReactElement {
  const { t } = useTranslation('picks');
  return (
    <QueryView query={query} skeleton={<PicksSkeleton />}>
      {({ sections, articles }) => (
        <ScreenScroll onRefresh={query.refetch}>
          {sections.map((section) => (
            <SectionView key={section.id} section={section} />
          ))}
          <LatestArticles articles={articles} />
          {sections.length === 0 && articles.length === 0 && (
            <StateView
              kind="empty"
              icon={Sparkles}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.push('/discover') }}
            />
          )}
        </ScreenScroll>
      )}
    </QueryView>
  );
}

function SectionView({ section }: { section: PicksSection }): ReactElement {
  const { t } = useTranslation('picks');
  const language = useLanguage();
  return (
    <View style={styles.section}>
      {!section.active && <Badge label={t('inactive')} icon={EyeOff} tone="warning" />}
      {section.kind !== 'banner' && (
        <SectionHeader
          title={getSectionTitle(section, language)}
          subtitle={section.kind === 'rising' ? t('risingPeriod') : undefined}
          onSeeAll={section.active ? (): void => router.push(`/picks/${section.id}`) : undefined}
        />
      )}
      <SectionItems section={section} />
    </View>
  );
}

function LatestArticles({ articles }: { articles: ArticleSummary[] }): ReactElement | null {
  const { t } = useTranslation('articles');
  const [latestArticle, ...olderArticles] = articles;
  if (!latestArticle) return null;
  return (
    <Section title={t('title')} onSeeAll={() => router.push('/articles')}>
      <View>
        <ArticleCoverCard article={latestArticle} />
        {olderArticles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </View>
    </Section>
  );
}

function PicksSkeleton(): ReactElement {
  const rail = (
    <View style={styles.section}>
      <Skeleton width={120} height={24} />
      <Rail>
        <CollabTileSkeleton />
        <CollabTileSkeleton />
        <CollabTileSkeleton />
      </Rail>
    </View>
  );
  return (
    <ScreenScroll>
      <Skeleton aspectRatio={BANNER_ASPECT_RATIO} radius={radii.hero} />
      {rail}
      {rail}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.cardGap },
});
