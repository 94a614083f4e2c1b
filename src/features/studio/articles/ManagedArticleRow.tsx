import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedArticle } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useFormat } from '@/components/useFormat';

const STATUS_TONES = { draft: 'neutral', scheduled: 'warning', published: 'success' } as const;

function useSubtitle({ status, publishedAt, updatedAt, likeCount }: ManagedArticle): string {
  const { t } = useTranslation(['studio', 'articles']);
  const { formatDate, formatDateTime, formatRelativeTime } = useFormat();
  if (!publishedAt) return t('articles.editedAt', { time: formatRelativeTime(updatedAt) });
  if (status === 'scheduled') return formatDateTime(publishedAt);
  return `${formatDate(publishedAt)} · ${t('articles:likeCount', { count: likeCount })}`;
}

interface ManagedArticleRowProps {
  article: ManagedArticle;
  /** By default a press opens the article's preview. */
  onPress?: () => void;
}

export function ManagedArticleRow({ article, onPress }: ManagedArticleRowProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.statuses' });
  const subtitle = useSubtitle(article);
  return (
    <ListRow
      title={article.title}
      subtitle={subtitle}
      leading={<Thumbnail photo={article.cover} />}
      trailing={<Badge label={t(article.status)} tone={STATUS_TONES[article.status]} />}
      onPress={onPress ?? ((): void => router.push(`/studio/articles/${article.id}`))}
    />
  );
}
