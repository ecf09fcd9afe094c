import type { Bounds, ElementKind, ElementRef, LandIndex, Point, Shape } from '@xeira/domain';
import { boundsOf, centreOf, commonPart, interiorPoint, joined } from '@xeira/domain';
import { compact, sumBy } from 'es-toolkit';
import Supercluster from 'supercluster';

import type { AnchorSite, Gathered, PointSite } from '../db/repositories/actionSites';
import { shapesOf } from './atlas';
import { cellSize } from './framing';

/** One action, or several that are too close to tell apart. */
export type Pin = Gathered &
  Readonly<{
    point: Point;
    bounds: Bounds;
    /** The elements that stand in for the points which its actions lack. */
    anchors: readonly string[];
  }>;

type ShapedSite = Readonly<{ site: AnchorSite; shape: Shape }>;

type Sites = Readonly<{ points: readonly PointSite[]; anchors: readonly ShapedSite[] }>;

const MAX_PINS = 100;

/** How many pins fit along the view's longer side without touching. */
const PINS_ALONG = 8;

/** The grid that the database gathers points into: finer than any two pins can be told apart. */
export function siteCellSize(view: Bounds): number {
  return cellSize(view, PINS_ALONG * 4);
}

/** Finds the shape that each site is drawn in, which holds for every view. */
export function withShapes(land: LandIndex, sites: readonly AnchorSite[]): ShapedSite[] {
  return sites.flatMap((site) => {
    const [kind, id = ''] = site.anchor.split(':');
    const [first] = shapesOf(land, [{ kind: kind as ElementKind, id }]);
    return first ? { site, shape: first.geometry } : [];
  });
}

export function pinsIn(sites: Sites, view: Bounds): Pin[] {
  let pins: Pin[] = [
    ...sites.points.map((site) => pinAt(centreOf(site.bounds), site, site.bounds, [])),
    ...compact(sites.anchors.map((site) => anchoredPin(site, view))),
  ];
  const [west, south, east, north] = view;
  let spacing = Math.max(east - west, north - south) / PINS_ALONG;
  do {
    pins = cluster(pins, spacing);
    spacing *= 2;
  } while (pins.length > MAX_PINS);
  return pins;
}

/** Where an action with no point is drawn: inside its first element. */
export function pointInside(land: LandIndex, refs: readonly ElementRef[]): Point | null {
  const [shape] = shapesOf(land, refs.slice(0, 1));
  return shape ? interiorPoint(shape.geometry) : null;
}

function anchoredPin({ site, shape }: ShapedSite, view: Bounds): Pin | null {
  const extent = boundsOf(shape);
  if (!commonPart(extent, view)) return null;

  // A pin hides a shape this small, so the slow search for its inside would not show.
  const isSpeck = Math.max(extent[2] - extent[0], extent[3] - extent[1]) < siteCellSize(view);
  const point = isSpeck ? centreOf(extent) : interiorPoint(shape);
  return pinAt(point, site, [point.lng, point.lat, point.lng, point.lat], [site.anchor]);
}

function pinAt(
  point: Point,
  { count, localId, status }: Gathered,
  bounds: Bounds,
  anchors: readonly string[]
): Pin {
  return { point, count, localId, status, bounds, anchors };
}

function cluster(pins: readonly Pin[], spacingDegrees: number): Pin[] {
  // At zoom 0 with an extent of 360, the library's radius is in degrees.
  const index = new Supercluster<Pin>({ maxZoom: 0, extent: 360, radius: spacingDegrees }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.point.lng, pin.point.lat] },
    }))
  );
  return index.getClusters([-180, -85, 180, 85], 0).flatMap(({ properties, geometry }) => {
    if (!('cluster' in properties)) return properties;
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return members.slice(0, 1).map((first) => ({
      ...first,
      point: { lat, lng },
      count: sumBy(members, ({ count }) => count),
      bounds: members.map(({ bounds }) => bounds).reduce(joined),
      anchors: members.flatMap(({ anchors }) => anchors),
    }));
  });
}
