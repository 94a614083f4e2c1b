import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary, Post } from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { CollabParamScreen } from '@/features/collabs/CollabParamScreen';
import { PostForm } from '@/features/posts/form/PostForm';
import { useCreatePostMutation } from '@/features/posts/queries';

/** `?collabId=` starts the form with that collab tagged. */
export function NewPostScreen(): ReactElement {
  const { t } = useTranslation('posts');
  return (
    <CollabParamScreen title={t('form.newTitle')}>
      {(collab) => <NewPostForm collab={collab} />}
    </CollabParamScreen>
  );
}

function NewPostForm({ collab }: { collab?: CollabSummary }): ReactElement {
  const { t } = useTranslation('posts');
  const creation = useCreatePostMutation();

  function openPost({ id }: Post): void {
    playHaptic('success');
    showToast({ message: t('form.published'), tone: 'success' });
    router.replace(`/posts/${id}`);
  }

  return (
    <PostForm
      title={t('form.newTitle')}
      submitLabel={t('form.publish')}
      defaultValues={{ photoUrls: [], caption: '', taggedCollabIds: collab ? [collab] : [] }}
      draftName={collab ? `new-post-${collab.id}` : 'new-post'}
      onSubmit={(body) => creation.mutateAsync({ body })}
      onSuccess={openPost}
    />
  );
}
