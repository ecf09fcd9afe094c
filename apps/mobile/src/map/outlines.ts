import type { Bounds, ElementRef, LandIndex, Rings } from '@xeira/domain';
import { commonPart, elementKey } from '@xeira/domain';
import { sortBy } from 'es-toolkit';

import { atlasOf, type ShapedElement, shapesOf } from './atlas';
import type { Look, ShownLayers } from './layers';
import { gather, partsIn, patchOver, type Piece } from './patches';

export type Outline = Readonly<{
  key: string;
  look: Look;
  rings: Rings;
  /** It stands for several parcels, and its edge is no real boundary. */
  isPatch: boolean;
}>;

type Scene = Readonly<{ view: Bounds; layers: ShownLayers; chosen: readonly ElementRef[] }>;

/** With the pins, this keeps the map under 500 overlays. */
const MAX_OUTLINES = 390;

const BOTTOM_TO_TOP: readonly Look[] = [
  'crop',
  'enclosure',
  'croppedEnclosure',
  'cadastral',
  'unit',
  'chosen',
];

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
  const outlines = gather(pieces, view, MAX_OUTLINES).flatMap(toOutline);
  return BOTTOM_TO_TOP.flatMap((look) =>
    sortBy(
      outlines.filter((outline) => outline.look === look),
      ['key']
    )
  );
}

function lookOf(land: LandIndex, element: ShapedElement, layers: ShownLayers): Look | null {
  const showsCrop =
    layers.crop && element.kind === 'enclosure' && land.cropsOn([element]).length > 0;
  if (showsCrop) return layers.enclosure ? 'croppedEnclosure' : 'crop';
  return layers[element.kind] ? element.kind : null;
}

function toOutline(group: readonly Piece[]): Outline[] {
  const [first, second] = group;
  if (!first) return [];
  if (!second)
    return [{ key: first.key, look: first.look, rings: first.part.rings, isPatch: false }];
  const key = group.map((piece) => piece.key).join('+');
  return [{ ...patchOver(group), key, isPatch: true }];
}
