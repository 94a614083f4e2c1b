import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { CollabRow } from '@/features/collabs/CollabRow';
import { useCollabQuery } from '@/features/collabs/queries';
import { NoPostsView } from '@/features/posts/NoPostsView';
import { PostGrid } from '@/features/posts/PostGrid';
import { usePostList } from '@/features/posts/queries';
import { spacing } from '@/theme/tokens';

/** Every post that tags `?collabId=`. */
export function CollabPostsScreen(): ReactElement {
  const { t } = useTranslation('posts');
  const { collabId } = useLocalSearchParams<{ collabId: string }>();
  const collabQuery = useCollabQuery(collabId);
  const list = usePostList(collabId);
  return (
    <Screen title={t('wornByMembers')}>
      <QueryView query={collabQuery}>
        {(collab) => (
          <PostGrid
            list={list}
            header={
              <Card style={styles.collab}>
                <CollabRow collab={collab} isCompact />
              </Card>
            }
            empty={<NoPostsView collabId={collabId} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  collab: { marginBottom: spacing.lg },
});
