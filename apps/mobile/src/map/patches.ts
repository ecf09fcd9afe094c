import type { Bounds, LngLat, Point, Rings } from '@xeira/domain';
import { boundsOf, centreOf, partsOf, perShape } from '@xeira/domain';
import { polygonHull } from 'd3-polygon';
import { compact, countBy, maxBy, range, uniq } from 'es-toolkit';

import { cellSize } from './framing';
import type { Look } from './layers';

/** One polygon of a shape. */
type Part = Readonly<{
  rings: Rings;
  bounds: Bounds;
  centre: Point;
  /** The shorter side of its bounds. */
  breadth: number;
  corners: readonly LngLat[];
}>;

export type Piece = Readonly<{ key: string; look: Look; part: Part }>;

const FINEST_GRID = 128;
const GRID_GROWTH = 2 ** 0.25;

/** Far more than lie across a view, so that no two of its cells share a number. */
const CELLS_PER_ROW = 2 ** 14;

const COMPASS = range(8).map((eighth) => ({
  x: Math.cos((eighth * Math.PI) / 4),
  y: Math.sin((eighth * Math.PI) / 4),
}));

export const partsIn = perShape((geometry): Part[] =>
  partsOf(geometry).map((rings) => {
    const bounds = boundsOf(
      geometry.type === 'Polygon' ? geometry : { type: 'Polygon', coordinates: rings }
    );
    const breadth = Math.min(bounds[2] - bounds[0], bounds[3] - bounds[1]);
    return { rings, bounds, breadth, centre: centreOf(bounds), corners: cornersOf(rings[0] ?? []) };
  })
);

/** A ring's furthest points in eight directions, which is all of it that shows from afar. */
function cornersOf(ring: readonly LngLat[]): LngLat[] {
  return uniq(
    compact(COMPASS.map(({ x, y }) => maxBy(ring, (point) => point[0] * x + point[1] * y)))
  );
}

/** Puts small neighbours together, on the finest grid that leaves no more than so many groups. */
export function gather(pieces: readonly Piece[], view: Bounds, most: number): Piece[][] {
  if (pieces.length <= most) return pieces.map((piece) => [piece]);
  for (let cell = cellSize(view, FINEST_GRID); ; cell *= GRID_GROWTH) {
    const groups = groupedByCell(pieces, cell, most);
    if (groups) return groups;
  }
}

/** Gives up, with null, as soon as there are too many groups. */
function groupedByCell(pieces: readonly Piece[], cell: number, most: number): Piece[][] | null {
  const groups: Piece[][] = [];
  const byCell = new Map<number, Piece[]>();
  for (const piece of pieces) {
    if (piece.part.breadth > cell) {
      // Larger than a cell, it stands alone and keeps its true shape.
      groups.push([piece]);
    } else {
      const number = cellNumber(piece, cell);
      const group = byCell.get(number) ?? [];
      if (group.push(piece) === 1) groups.push(group);
      byCell.set(number, group);
    }
    if (groups.length > most) return null;
  }
  return groups;
}

/** Layers share their cells, which keeps the grid fine. Only the chosen land is kept apart. */
function cellNumber({ look, part: { centre } }: Piece, cell: number): number {
  const column = Math.floor(centre.lng / cell) % CELLS_PER_ROW;
  const row = Math.floor(centre.lat / cell) % CELLS_PER_ROW;
  return (row * CELLS_PER_ROW + column) * 2 + Number(look === 'chosen');
}

/** One shape around several, in the look that most of them have. */
export function patchOver(group: readonly Piece[]): { look: Look; rings: Rings } {
  const counts = countBy(group, ({ look }) => look);
  const { look } = maxBy(group, (piece) => counts[piece.look]) as Piece;
  const corners: LngLat[] = [];
  for (const { part } of group) corners.push(...part.corners);
  const hull = polygonHull(corners) ?? corners;
  return { look, rings: [[...hull, ...hull.slice(0, 1)]] };
}
