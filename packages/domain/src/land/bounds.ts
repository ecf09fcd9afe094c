import CheapRuler from 'cheap-ruler';

import type { Point } from './model';

export type Bounds = readonly [west: number, south: number, east: number, north: number];

export function centreOf([west, south, east, north]: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function widened(bounds: Bounds, metres: number): Bounds {
  return new CheapRuler(centreOf(bounds).lat, 'meters').bufferBBox([...bounds], metres);
}

export function around({ lat, lng }: Point, metres: number): Bounds {
  return widened([lng, lat, lng, lat], metres);
}

export function joined(a: Bounds, b: Bounds): Bounds {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function commonPart(a: Bounds, b: Bounds): Bounds | null {
  if (a[0] > b[2] || b[0] > a[2] || a[1] > b[3] || b[1] > a[3]) return null;
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}
