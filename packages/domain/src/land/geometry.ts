import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import polylabel from 'polylabel';

import type { Bounds } from './bounds';
import type { Point, Shape } from './model';

export type LngLat = [lng: number, lat: number];

/** The outer ring, then the holes. */
export type Rings = LngLat[][];

/** In degrees: about a metre, then finer for slivers narrower than that. */
const INTERIOR_PRECISIONS = [1e-5, 1e-6, 1e-7, 1e-8];

export function partsOf(geometry: Shape): Rings[] {
  return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates) as Rings[];
}

/** Shapes never change, so what is worked out from one is kept for as long as it lives. */
export function perShape<Result>(work: (geometry: Shape) => Result): (geometry: Shape) => Result {
  const results = new WeakMap<Shape, Result>();
  return (geometry) => {
    const result = results.get(geometry) ?? work(geometry);
    results.set(geometry, result);
    return result;
  };
}

export const boundsOf = perShape((geometry): Bounds => {
  const [west, south, east, north] = bbox(geometry, { recompute: true });
  return [west, south, east, north];
});

export function containsPoint(geometry: Shape, { lat, lng }: Point): boolean {
  return booleanPointInPolygon([lng, lat], geometry);
}

/** Metres to the nearest edge: 0 inside the shape, where a hole is outside. */
export function distanceToShapeM(point: Point, geometry: Shape): number {
  return containsPoint(geometry, point) ? 0 : distanceToEdgeM(point, geometry);
}

export function distanceToEdgeM(point: Point, geometry: Shape): number {
  const ruler = new CheapRuler(point.lat, 'meters');
  const from: LngLat = [point.lng, point.lat];
  const rings = partsOf(geometry).flat();
  return Math.min(
    ...rings.map((ring) => ruler.distance(from, ruler.pointOnLine(ring, from).point))
  );
}

/** The point deepest inside the shape. A centroid falls outside a bent or holed parcel. */
export const interiorPoint = perShape((geometry): Point => {
  const parts = partsOf(geometry);
  for (const precision of INTERIOR_PRECISIONS) {
    const pole = parts
      .map((rings) => polylabel(rings, precision))
      .reduce((deepest, other) => (other.distance > deepest.distance ? other : deepest));
    if (pole.distance > 0) return { lat: pole[1], lng: pole[0] };
  }
  // A shape with no width has only its edge.
  const [lng, lat] = parts[0]?.[0]?.[0] ?? boundsOf(geometry);
  return { lat, lng };
});
