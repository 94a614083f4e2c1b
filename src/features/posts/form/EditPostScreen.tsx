import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewPost, Post } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { goBack } from '@/components/ui/goBack';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { showToast } from '@/components/ui/Toast';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { PostForm } from '@/features/posts/form/PostForm';
import { usePostQuery, useUpdatePostMutation } from '@/features/posts/queries';

export function EditPostScreen(): ReactElement {
  const { t } = useTranslation('posts');
  const query = usePostQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {(post) => <EditPostForm post={post} />}
    </QueryScreen>
  );
}

function EditPostForm({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const update = useUpdatePostMutation();
  const isAuthor = useCurrentUser().id === post.authorId;
  const { id, photos, caption, taggedCollabs } = post;

  function saveChanges({ taggedCollabIds, ...changes }: NewPost): Promise<Post> {
    // `post` lacks the tags of unpublished collabs. Omitting the IDs keeps those tags.
    const areTagsChanged = taggedCollabIds?.join() !== post.taggedCollabIds.join();
    return update.mutateAsync({
      path: { id },
      body: areTagsChanged ? { ...changes, taggedCollabIds } : changes,
    });
  }

  function closeForm(): void {
    showToast({ message: t('form.updated'), tone: 'success' });
    goBack();
  }

  if (!isAuthor) {
    return (
      <Screen title={t('form.editTitle')}>
        <StateView
          kind="forbidden"
          title={t('form.notAuthor.title')}
          message={t('form.notAuthor.message')}
        />
      </Screen>
    );
  }
  return (
    <PostForm
      title={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      defaultValues={{ photoUrls: photos, caption, taggedCollabIds: taggedCollabs }}
      draftName={`edit-post-${id}`}
      onSubmit={saveChanges}
      onSuccess={closeForm}
    />
  );
}
