import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LikedItem } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { StateView } from '@/components/ui/StateView';
import { ArticleRow, ArticleRowSkeleton } from '@/features/articles/ArticleRow';
import { CollabTile, CollabTileSkeleton } from '@/features/collabs/CollabTile';
import type { LikeTargetType } from '@/features/likes/queries';
import { PostTile, PostTileSkeleton } from '@/features/posts/PostTile';
import { useLikedList, useProfileRefresh } from '@/features/profile/queries';
import { spacing } from '@/theme/tokens';

const TYPES = ['post', 'collab', 'article'] as const;

const PRESENTATIONS = {
  post: { layout: 'masonry', skeleton: <PostTileSkeleton />, browsePath: '/style' },
  collab: { layout: 'grid', skeleton: <CollabTileSkeleton isInGrid />, browsePath: '/' },
  article: { layout: 'rows', skeleton: <ArticleRowSkeleton />, browsePath: '/picks' },
} as const;

function renderLikedItem({ post, collab, article }: LikedItem): ReactNode {
  if (post) return <PostTile post={post} />;
  if (collab) return <CollabTile collab={collab} isInGrid />;
  return article && <ArticleRow article={article} />;
}

export function LikedList({ userId, header }: { userId: string; header: ReactNode }): ReactElement {
  const { t } = useTranslation('profile');
  const [type, setType] = useState<LikeTargetType>('post');
  const list = useProfileRefresh(userId, useLikedList(type));
  const { layout, skeleton, browsePath } = PRESENTATIONS[type];
  return (
    <PaginatedList
      key={type}
      list={list}
      layout={layout}
      skeleton={skeleton}
      renderItem={renderLikedItem}
      header={
        <>
          {header}
          <View style={styles.filters}>
            <ChoiceChips
              label={t('myTabs.liked')}
              options={TYPES.map((value) => ({ value, label: t(`liked.${value}.label`) }))}
              value={type}
              onChange={setType}
            />
          </View>
        </>
      }
      empty={
        <StateView
          kind="empty"
          icon={Heart}
          title={t(`liked.${type}.emptyTitle`)}
          message={t('liked.emptyMessage')}
          action={{ label: t(`liked.${type}.browse`), onPress: () => router.navigate(browsePath) }}
          isCompact
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.md },
});
