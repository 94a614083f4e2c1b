import type { Language } from '@/lib/language';

const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ko: [
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
};

// The won key of a Korean hardware keyboard can produce a backslash.
const PRICE_PATTERN = /^(?:₩|\\|KRW)?(\d[\d,]*)(?:원|won|KRW)?$/i;

/** Formats an integer with thousands separators: `43,612`. */
export function formatNumber(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `₩219,000` or `219,000원` */
export function formatWon(priceKrw: number, language: Language): string {
  const digits = formatNumber(priceKrw);
  return language === 'ko' ? `${digits}원` : `₩${digits}`;
}

/** `48.2K` or `4.8만`. Rounds down, so that a count is never overstated. */
export function formatCompactCount(count: number, language: Language): string {
  const unit = COMPACT_UNITS[language].find(({ size }) => count >= size);
  if (!unit) return formatNumber(count);
  const scaledCount = Math.floor((count * 10) / unit.size) / 10;
  const digits = scaledCount < 100 ? String(scaledCount) : formatNumber(Math.floor(scaledCount));
  return `${digits}${unit.suffix}`;
}

/** Parses `128,000`, `₩128,000` or `128000원`. Returns null unless `input` is a whole won amount. */
export function parsePrice(input: string): number | null {
  // NFKC converts full-width digits and the full-width won sign.
  const digits = PRICE_PATTERN.exec(input.normalize('NFKC').replace(/\s/g, ''))?.[1];
  if (digits === undefined) return null;
  const priceKrw = Number(digits.replace(/,/g, ''));
  return Number.isSafeInteger(priceKrw) ? priceKrw : null;
}
