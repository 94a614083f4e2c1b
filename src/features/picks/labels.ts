import type { PicksSection } from '@/api/generated/types.gen';
import type { Language } from '@/lib/language';
import { formatWon } from '@/lib/numbers';

export function getSectionTitle(
  { title, titleKo }: Pick<PicksSection, 'title' | 'titleKo'>,
  language: Language,
): string {
  return language === 'ko' ? (titleKo ?? title) : title;
}

/** Rounds down to a whole won. */
export function formatDiscountedPrice(priceKrw: number, discountPct: number): string {
  return formatWon(Math.floor((priceKrw * (100 - discountPct)) / 100));
}
