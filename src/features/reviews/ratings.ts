export const RATINGS = [1, 2, 3, 4, 5];

/** A review with this rating or a lower one is critical. */
export const MAX_CRITICAL_RATING = 3;
