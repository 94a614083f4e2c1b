import type { PriceHistory } from '@/api/generated/types.gen';

const MIN_TRADE_COUNT = 3;
const SUSPICIOUS_DISCOUNT_PERCENT = 40;

export interface PriceComparison {
  direction: 'below' | 'equal' | 'above';
  /** The distance from the median, in whole percent. */
  percent: number;
  isSuspiciouslyLow: boolean;
}

/** Returns null when `history` has too few trades for a meaningful median. */
export function compareWithMedian(priceKrw: number, history: PriceHistory): PriceComparison | null {
  const { medianPriceKrw, tradeCount } = history;
  if (medianPriceKrw === null || tradeCount < MIN_TRADE_COUNT) return null;
  const percent = Math.round((Math.abs(priceKrw - medianPriceKrw) * 100) / medianPriceKrw);
  const direction = priceKrw < medianPriceKrw ? 'below' : 'above';
  return {
    direction: percent === 0 ? 'equal' : direction,
    percent,
    isSuspiciouslyLow: direction === 'below' && percent >= SUSPICIOUS_DISCOUNT_PERCENT,
  };
}
