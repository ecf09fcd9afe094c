import type { Bounds, Point, Rings } from '@xeira/domain';
import type { ReactNode, Ref } from 'react';

export type MapPolygon = Readonly<{
  /** Changes whenever anything else does. */
  key: string;
  rings: Rings;
  stroke: string;
  strokeWidth: number;
  fill: string;
}>;

export type MapMarker = Readonly<{
  /** Changes whenever the face does, since a phone draws the face only once. */
  key: string;
  point: Point;
  label: string;
  /** A square of `MARKER_SIZE`. */
  face: ReactNode;
  anchor: 'centre' | 'bottom';
  /** Without it, a press counts as one on the map. */
  onPress?: () => void;
}>;

export const MARKER_SIZE = 48;

export const MAX_MAP_ZOOM = 20;

export type MapTiles = Readonly<{
  /** Stored files, with `{z}`, `{x}` and `{y}` in their names. */
  template: string;
  maxZoom: number;
  /** Rises when files have come or gone. */
  revision: number;
}>;

export type MapCamera = Readonly<{ show: (bounds: Bounds) => void }>;

/** A thin view: layers, culling, clustering and hit-testing are the app's own. */
export type MapViewProps = Readonly<{
  camera?: Ref<MapCamera>;
  initialBounds: Bounds;
  polygons: readonly MapPolygon[];
  markers: readonly MapMarker[];
  tiles: MapTiles;
  onViewChange: (bounds: Bounds) => void;
  onPress: (point: Point) => void;
}>;
