import { type Bounds, widened } from '@xeira/domain';

const GALICIA: Bounds = [-9.3, 41.8, -6.7, 43.8];

const MARGIN_SHARE = 0.08;
const MARGIN_M = 25;

/** A view that shows the bounds with some room around them. */
export function framed(bounds: Bounds | null): Bounds {
  if (!bounds) return GALICIA;
  return widened(grown(bounds, MARGIN_SHARE), MARGIN_M);
}

/** Adds a share of the width and height to every side. */
export function grown([west, south, east, north]: Bounds, share: number): Bounds {
  const [across, up] = [(east - west) * share, (north - south) * share];
  return [west - across, south - up, east + across, north + up];
}

/**
 * The side, in degrees, of a grid with at most so many cells along the view's longer side. It is a
 * power of two, so that the grid stays put while the map is panned.
 */
export function cellSize([west, south, east, north]: Bounds, cells: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(east - west, north - south, 1e-6) / cells));
}

/** Whether showing the target would zoom in by a whole level or more. */
export function isMuchCloser(target: Bounds, view: Bounds): boolean {
  return (
    target[2] - target[0] < (view[2] - view[0]) / 2 &&
    target[3] - target[1] < (view[3] - view[1]) / 2
  );
}
