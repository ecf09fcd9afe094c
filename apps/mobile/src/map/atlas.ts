import type { Bounds, ElementOf, ElementRef, LandElement, LandIndex, Point } from '@xeira/domain';
import {
  around,
  boundsOf,
  distanceToShapeM,
  isParcel,
  joined,
  parcelsOf,
  refOf,
} from '@xeira/domain';
import { sortBy } from 'es-toolkit';
import Flatbush from 'flatbush';

export type ShapedElement = ElementOf<'enclosure' | 'cadastral' | 'unit'>;

/** A holding's current shapes, indexed by place. */
type Atlas = Readonly<{ bounds: Bounds | null; within: (bounds: Bounds) => ShapedElement[] }>;

const atlases = new WeakMap<LandIndex, Atlas>();

export function atlasOf(land: LandIndex): Atlas {
  const atlas = atlases.get(land) ?? buildAtlas(land);
  atlases.set(land, atlas);
  return atlas;
}

function buildAtlas(land: LandIndex): Atlas {
  const elements = land.present.filter((element) => element.kind !== 'crop');
  if (elements.length === 0) return { bounds: null, within: () => [] };

  const index = new Flatbush(elements.length);
  elements.forEach(({ geometry }) => index.add(...boundsOf(geometry)));
  index.finish();
  return {
    bounds: [index.minX, index.minY, index.maxX, index.maxY],
    within: (bounds) => index.search(...bounds).flatMap((position) => elements[position] ?? []),
  };
}

/** Parcels no further than a distance from a point: the nearest first, an enclosure before others. */
export function parcelsNear(land: LandIndex, point: Point, metres: number): ShapedElement[] {
  const measured = atlasOf(land)
    .within(around(point, metres))
    .filter(isParcel)
    .map((parcel) => ({ parcel, distance: distanceToShapeM(point, parcel.geometry) }))
    .filter(({ distance }) => distance <= metres);
  const order = sortBy(measured, ['distance', ({ parcel }) => parcel.kind !== 'enclosure']);
  return order.map(({ parcel }) => parcel);
}

/** A choice of the one parcel under a point, or else the nearest within reach, or else of none. */
export function nearestParcel(land: LandIndex, point: Point, reachM = 0): ElementRef[] {
  return parcelsNear(land, point, reachM).slice(0, 1).map(refOf);
}

/** Everything under a point, from the most particular to the most general. */
export function elementsAt(land: LandIndex, point: Point): LandElement[] {
  const parcels = parcelsNear(land, point, 0);
  const units = atlasOf(land)
    .within(around(point, 0))
    .filter(({ kind, geometry }) => kind === 'unit' && distanceToShapeM(point, geometry) === 0);
  return [...parcels, ...land.cropsOn(parcels), ...units];
}

/** The shapes that a choice covers. A unit with no crops has only its own outline. */
export function shapesOf(land: LandIndex, refs: readonly ElementRef[]): ShapedElement[] {
  const parcels = parcelsOf(land, refs);
  return parcels.length > 0
    ? parcels
    : refs.map(land.find).filter((element) => element?.kind === 'unit');
}

export function boundsOfChoice(land: LandIndex, refs: readonly ElementRef[]): Bounds | null {
  const all = shapesOf(land, refs).map(({ geometry }) => boundsOf(geometry));
  return all.length > 0 ? all.reduce(joined) : null;
}
