import { useTranslation } from 'react-i18next';

import type { Article } from '@/api/generated/types.gen';
import { useFormat } from '@/components/useFormat';

/** `Jan 15 · 3 min read`. A draft has the reading time only. */
export function useDateline({
  publishedAt,
  readingMinutes,
}: Pick<Article, 'publishedAt' | 'readingMinutes'>): string {
  const { t } = useTranslation('articles');
  const { formatDate } = useFormat();
  const readingTime = t('readingTime', { minutes: readingMinutes });
  return publishedAt ? `${formatDate(publishedAt)} · ${readingTime}` : readingTime;
}
