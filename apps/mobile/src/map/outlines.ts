import type { Bounds, ElementRef, LandIndex, LngLat, Rings } from '@xeira/domain';
import { boundsOf, centreOf, commonPart, elementKey, partsOf, perShape } from '@xeira/domain';
import { polygonHull } from 'd3-polygon';
import { range, sortBy } from 'es-toolkit';

import { atlasOf, type ShapedElement, shapesOf } from './atlas';
import { cellSize } from './framing';
import type { Look, ShownLayers } from './layers';

export type Outline = Readonly<{
  key: string;
  look: Look;
  rings: Rings;
  /** It stands for several parcels, and its edge is no real boundary. */
  isPatch: boolean;
}>;

type Part = Readonly<{ rings: Rings; bounds: Bounds; corners: readonly LngLat[] }>;

type Piece = Readonly<{ key: string; look: Look; part: Part }>;

type Scene = Readonly<{ view: Bounds; layers: ShownLayers; chosen: readonly ElementRef[] }>;

/** With the pins, this keeps the map under 500 overlays. */
const MAX_OUTLINES = 390;

const FINEST_GRID = 128;
const GRID_GROWTH = 2 ** 0.25;

const BOTTOM_TO_TOP: readonly Look[] = [
  'crop',
  'enclosure',
  'croppedEnclosure',
  'cadastral',
  'unit',
  'chosen',
];

const COMPASS = range(8).map((eighth): LngLat => [
  Math.cos((eighth * Math.PI) / 4),
  Math.sin((eighth * Math.PI) / 4),
]);

const partsIn = perShape((geometry): Part[] =>
  partsOf(geometry).map((rings) => ({
    rings,
    bounds: boundsOf(
      geometry.type === 'Polygon' ? geometry : { type: 'Polygon', coordinates: rings }
    ),
    corners: cornersOf(rings[0] ?? []),
  }))
);

/** A ring's furthest points in eight directions, which is all of it that shows from afar. */
function cornersOf(ring: readonly LngLat[]): LngLat[] {
  const furthest = COMPASS.map(([x, y]) =>
    ring.reduce((best, next) =>
      (next[0] - best[0]) * x + (next[1] - best[1]) * y > 0 ? next : best
    )
  );
  return furthest.filter((corner, index) => corner !== furthest[index - 1]);
}

/** The polygons to draw for a view. Where there are too many, small neighbours are drawn as one. */
export function outlinesIn(land: LandIndex, { view, layers, chosen }: Scene): Outline[] {
  const chosenShapes = new Set(shapesOf(land, chosen));
  const pieces: Piece[] = [];
  for (const element of new Set([...atlasOf(land).within(view), ...chosenShapes])) {
    const look = chosenShapes.has(element) ? 'chosen' : lookOf(land, element, layers);
    if (!look) continue;
    partsIn(element.geometry).forEach((part, index) => {
      if (commonPart(part.bounds, view))
        pieces.push({ part, look, key: `${look}/${elementKey(element)}/${index}` });
    });
  }
  const outlines = gather(pieces, view).flatMap(toOutline);
  return sortBy(outlines, [({ look }) => BOTTOM_TO_TOP.indexOf(look), 'key']);
}

function lookOf(land: LandIndex, element: ShapedElement, layers: ShownLayers): Look | null {
  const showsCrop =
    layers.crop && element.kind === 'enclosure' && land.cropsOn([element]).length > 0;
  if (showsCrop) return layers.enclosure ? 'croppedEnclosure' : 'crop';
  return layers[element.kind] ? element.kind : null;
}

/** Coarsens a grid until the pieces fit. */
function gather(pieces: readonly Piece[], view: Bounds): Piece[][] {
  if (pieces.length <= MAX_OUTLINES) return pieces.map((piece) => [piece]);
  for (let cell = cellSize(view, FINEST_GRID); ; cell *= GRID_GROWTH) {
    const groups = groupedByCell(pieces, cell);
    if (groups) return groups;
  }
}

/** Gives up, with null, as soon as there are too many groups. */
function groupedByCell(pieces: readonly Piece[], cell: number): Piece[][] | null {
  const groups = new Map<string, Piece[]>();
  for (const piece of pieces) {
    const name = cellOf(piece, cell);
    const group = groups.get(name) ?? [];
    group.push(piece);
    if (groups.set(name, group).size > MAX_OUTLINES) return null;
  }
  return [...groups.values()];
}

/** A piece larger than a cell stands alone, and so keeps its true shape. */
function cellOf({ key, look, part: { bounds } }: Piece, cell: number): string {
  if (Math.min(bounds[2] - bounds[0], bounds[3] - bounds[1]) > cell) return key;
  const { lat, lng } = centreOf(bounds);
  return `${look} ${Math.floor(lng / cell)} ${Math.floor(lat / cell)}`;
}

function toOutline(group: readonly Piece[]): Outline[] {
  const [first, second] = group;
  if (!first) return [];
  const key = group.map((piece) => piece.key).join('+');
  const hull = second && polygonHull(group.flatMap(({ part }) => part.corners));
  const rings = hull ? [[...hull, ...hull.slice(0, 1)]] : first.part.rings;
  return [{ key, look: first.look, rings, isPatch: second !== undefined }];
}
