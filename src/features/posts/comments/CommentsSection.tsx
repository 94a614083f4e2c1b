import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@/api/generated/types.gen';
import { NextPageStatus } from '@/components/PaginatedList';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StateView } from '@/components/ui/StateView';
import { CommentRow } from '@/features/posts/comments/CommentRow';
import type { CommentList } from '@/features/posts/comments/queries';
import { useIsOnline } from '@/query/online';

interface CommentsSectionProps {
  list: CommentList;
  postAuthorId: string;
}

/** The comments of a post, newest last. */
export function CommentsSection({ list, postAuthorId }: CommentsSectionProps): ReactElement {
  const { t } = useTranslation('posts');
  const { items, sentComments, query } = list;

  function renderComment(comment: Comment): ReactElement {
    return <CommentRow key={comment.id} comment={comment} postAuthorId={postAuthorId} />;
  }

  return (
    <Section title={t('comments.title')}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
        {() => (
          <>
            {items.map(renderComment)}
            {query.hasNextPage && <NextPageButton list={list} />}
            {sentComments.map(renderComment)}
            {items.length + sentComments.length === 0 && (
              <StateView
                kind="empty"
                icon={MessageCircle}
                title={t('comments.empty.title')}
                message={t('comments.empty.message')}
                isCompact
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

/** Pages load on request: loading on scroll would push a comment that was just sent out of view. */
function NextPageButton({ list: { query, loadNextPage } }: { list: CommentList }): ReactElement {
  const { t } = useTranslation('posts');
  const isOnline = useIsOnline();
  if (query.isFetchNextPageError) {
    return <NextPageStatus hasFailed={!query.isFetching} onRetry={loadNextPage} />;
  }
  return (
    <Button
      label={t('comments.showMore')}
      icon={ChevronDown}
      variant="secondary"
      size="small"
      disabled={!isOnline}
      onPress={loadNextPage}
    />
  );
}
