import type { PicksSection } from '@/api/generated/types.gen';
import type { Language } from '@/lib/language';

export function getSectionTitle(
  { title, titleKo }: Pick<PicksSection, 'title' | 'titleKo'>,
  language: Language,
): string {
  return language === 'ko' ? (titleKo ?? title) : title;
}

/** Rounds down to a whole won. */
export function getDiscountedPrice(priceKrw: number, discountPct: number): number {
  return Math.floor((priceKrw * (100 - discountPct)) / 100);
}
