import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type TextInput } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import type { Post } from '@/api/generated/types.gen';
import { Composer } from '@/components/Composer';
import { QueryScreen } from '@/components/QueryView';
import { ComposerScreen } from '@/components/ui/ComposerScreen';
import { goBack } from '@/components/ui/goBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { CommentsSection } from '@/features/posts/comments/CommentsSection';
import { useCommentList, useCreateCommentMutation } from '@/features/posts/comments/queries';
import { PostOverview, PostOverviewSkeleton } from '@/features/posts/detail/PostOverview';
import { PostMenuButton } from '@/features/posts/PostMenuButton';
import { usePostQuery } from '@/features/posts/queries';

export function PostScreen(): ReactElement {
  const { t } = useTranslation('posts');
  const query = usePostQuery(useLocalSearchParams<{ id: string }>().id);
  const skeleton = (
    <Screen title={t('title')}>
      <PostOverviewSkeleton />
    </Screen>
  );
  return (
    <QueryScreen query={query} title={t('title')} skeleton={skeleton}>
      {(post) => <PostContent post={post} onRefetch={query.refetch} />}
    </QueryScreen>
  );
}

interface PostContentProps {
  post: Post;
  onRefetch: () => Promise<unknown>;
}

function PostContent({ post, onRefetch }: PostContentProps): ReactElement {
  const { t } = useTranslation('posts');
  const scrollRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const commentsOffsetRef = useRef(0);
  const comments = useCommentList(post.id);
  const { data: sentComment, mutateAsync: createComment } = useCreateCommentMutation(post.id);

  useEffect(() => {
    if (!sentComment) return;
    // The new row is laid out by the next frame.
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return (): void => cancelAnimationFrame(frameId);
  }, [sentComment]);

  function showComments(): void {
    scrollRef.current?.scrollTo({ y: commentsOffsetRef.current });
    if (post.commentCount === 0) inputRef.current?.focus();
  }

  return (
    <ComposerScreen
      title={t('title')}
      actions={<PostMenuButton post={post} onRemoved={goBack} />}
      footer={
        <Composer
          ref={inputRef}
          draftName={`comment-${post.id}`}
          placeholder={t('comments.placeholder')}
          sendLabel={t('comments.send')}
          maxCharacters={limits.NewComment.body.maxLength}
          onSend={(body) => createComment({ path: { id: post.id }, body: { body } })}
        />
      }
    >
      <ScreenScroll
        ref={scrollRef}
        onRefresh={() => Promise.all([onRefetch(), comments.refresh()])}
      >
        <PostOverview post={post} onCommentsPress={showComments} />
        <View onLayout={(event) => (commentsOffsetRef.current = event.nativeEvent.layout.y)}>
          <CommentsSection list={comments} postAuthorId={post.authorId} />
        </View>
      </ScreenScroll>
    </ComposerScreen>
  );
}
