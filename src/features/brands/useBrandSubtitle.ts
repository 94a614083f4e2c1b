import { useTranslation } from 'react-i18next';

import type { BrandCard } from '@/api/generated/types.gen';

/** `Creator · 12.9K followers` */
export function useBrandSubtitle({ kind, followerCount }: BrandCard): string {
  const { t } = useTranslation(['brands', 'follows']);
  return `${t(`kinds.${kind}`)} · ${t('follows:followerCount', { count: followerCount })}`;
}
