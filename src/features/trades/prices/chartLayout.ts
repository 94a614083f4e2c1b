export const CHART_HEIGHT = 68;

/** Keeps the marker inside the canvas. */
const INSET = 6;

interface Position {
  x: number;
  y: number;
}

interface ChartLayout {
  positions: Position[];
  /** Null without a retail price. */
  retailY: number | null;
}

/** Spaces `prices` evenly across `width`, on a vertical scale that includes `retailPrice`. */
export function computeChartLayout(
  prices: number[],
  retailPrice: number | null,
  width: number,
): ChartLayout {
  const scalePrices = retailPrice === null ? prices : [...prices, retailPrice];
  const maxPrice = Math.max(...scalePrices);
  const priceRange = maxPrice - Math.min(...scalePrices);
  const computeY = (price: number): number =>
    scaleOffset(maxPrice - price, priceRange, CHART_HEIGHT);
  return {
    positions: prices.map((price, index) => ({
      x: scaleOffset(index, prices.length - 1, width),
      y: computeY(price),
    })),
    retailY: retailPrice === null ? null : computeY(retailPrice),
  };
}

/** Maps `offset` from 0..`range` to a coordinate within `length`. An empty range maps to the center. */
function scaleOffset(offset: number, range: number, length: number): number {
  return range === 0 ? length / 2 : INSET + (offset / range) * (length - 2 * INSET);
}

export function findNearestIndex(positions: Position[], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
