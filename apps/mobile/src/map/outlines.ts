import type { Bounds, ElementRef, LandIndex, LngLat, Rings } from '@xeira/domain';
import { boundsOf, centreOf, commonPart, elementKey, partsOf, perShape } from '@xeira/domain';
import { polygonHull } from 'd3-polygon';
import { groupBy, once, sortBy, uniq } from 'es-toolkit';

import { atlasOf, type ShapedElement, shapesOf } from './atlas';
import { cellSize } from './framing';
import type { Look, ShownLayers } from './layers';

export type Outline = Readonly<{ key: string; look: Look; rings: Rings }>;

type Part = Readonly<{ rings: Rings; bounds: Bounds; hull: () => LngLat[] }>;

type Piece = Part & Readonly<{ key: string; look: Look }>;

type Scene = Readonly<{ view: Bounds; layers: ShownLayers; chosen: readonly ElementRef[] }>;

/** With the pins, this keeps the map under 500 overlays. */
const MAX_OUTLINES = 390;

const FINEST_GRID = 256;
const GRID_GROWTH = 2 ** 0.25;

const BOTTOM_TO_TOP: readonly Look[] = [
  'crop',
  'enclosure',
  'croppedEnclosure',
  'cadastral',
  'unit',
  'chosen',
];

const partsIn = perShape((geometry): Part[] =>
  partsOf(geometry).map((rings) => ({
    rings,
    bounds: boundsOf(
      geometry.type === 'Polygon' ? geometry : { type: 'Polygon', coordinates: rings }
    ),
    hull: once(() => polygonHull(rings[0] ?? []) ?? []),
  }))
);

/** The polygons to draw for a view. Where there are too many, small neighbours are drawn as one. */
export function outlinesIn(land: LandIndex, { view, layers, chosen }: Scene): Outline[] {
  const chosenShapes = new Set(shapesOf(land, chosen));
  const pieces = uniq([...atlasOf(land).within(view), ...chosenShapes]).flatMap((element) => {
    const look = chosenShapes.has(element) ? 'chosen' : lookOf(land, element, layers);
    if (!look) return [];
    return partsIn(element.geometry)
      .map((part, index) => ({ ...part, look, key: `${look}/${elementKey(element)}/${index}` }))
      .filter(({ bounds }) => commonPart(bounds, view));
  });
  const outlines = gather(pieces, view).flatMap(toOutline);
  return sortBy(outlines, [({ look }) => BOTTOM_TO_TOP.indexOf(look), 'key']);
}

function lookOf(land: LandIndex, element: ShapedElement, layers: ShownLayers): Look | null {
  const showsCrop =
    layers.crop && element.kind === 'enclosure' && land.cropsOn([element]).length > 0;
  if (showsCrop) return layers.enclosure ? 'croppedEnclosure' : 'crop';
  return layers[element.kind] ? element.kind : null;
}

/** Coarsens a grid until the pieces fit. A piece larger than a cell keeps its true shape. */
function gather(pieces: readonly Piece[], view: Bounds): Piece[][] {
  let groups = pieces.map((piece) => [piece]);
  for (let cell = cellSize(view, FINEST_GRID); groups.length > MAX_OUTLINES; cell *= GRID_GROWTH) {
    groups = Object.values(groupBy(pieces, (piece) => cellOf(piece, cell)));
  }
  return groups;
}

function cellOf({ key, look, bounds }: Piece, cell: number): string {
  const [west, south, east, north] = bounds;
  if (Math.min(east - west, north - south) > cell) return key;
  const { lat, lng } = centreOf(bounds);
  return `${look} ${Math.floor(lng / cell)} ${Math.floor(lat / cell)}`;
}

function toOutline(group: readonly Piece[]): Outline[] {
  const [first] = group;
  if (!first || group.length === 1) return [...group];
  const hull = polygonHull(group.flatMap((piece) => piece.hull()));
  const key = group.map((piece) => piece.key).join('+');
  return hull ? [{ key, look: first.look, rings: [[...hull, ...hull.slice(0, 1)]] }] : [];
}
