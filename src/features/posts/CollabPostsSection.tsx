import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Collab } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Rail } from '@/components/ui/Rail';
import { Section } from '@/components/ui/Section';
import { DEFAULT_FRAME_RATIO } from '@/features/posts/frameRatio';
import { PostTile } from '@/features/posts/PostTile';
import { usePostList } from '@/features/posts/queries';

const MAX_TILE_COUNT = 8;

/** The newest posts that tag a collab, with a button to add one. */
export function CollabPostsSection({ collab }: { collab: Collab }): ReactElement | null {
  const { t } = useTranslation('posts');
  const { items, query } = usePostList(collab.id);
  const hasPosts = items.length > 0;
  if (collab.status !== 'published' || !query.data) return null;
  return (
    <Section
      title={t('wornByMembers')}
      subtitle={hasPosts ? undefined : t('empty.message')}
      onSeeAll={hasPosts ? (): void => router.push(`/posts?collabId=${collab.id}`) : undefined}
    >
      {hasPosts && (
        <Rail>
          {items.slice(0, MAX_TILE_COUNT).map((post) => (
            <View key={post.id} style={styles.tile}>
              <PostTile post={post} aspectRatio={DEFAULT_FRAME_RATIO} />
            </View>
          ))}
        </Rail>
      )}
      <Button
        label={t('shareOutfit')}
        icon={Camera}
        variant="secondary"
        size="small"
        onPress={() => router.push(`/posts/new?collabId=${collab.id}`)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: 156 },
});
