export function inPieces(items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
}

const SMALLEST_TURN = 400;
const MOST_TURNS = 10;

/**
 * Splits work into turns of the store's queue, so that answers get in between. Each turn also
 * costs a snapshot and a plan of everything, so their number is capped to keep a sync linear.
 */
export const inTurns = (items) =>
  inPieces(items, Math.max(SMALLEST_TURN, Math.ceil(items.length / MOST_TURNS)));
