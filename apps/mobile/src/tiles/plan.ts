import { pointToTile, type Tile } from '@mapbox/tilebelt';
import { type Bounds, boundsOf, isParcel, type LandIndex, widened } from '@xeira/domain';
import { range, uniqBy } from 'es-toolkit';

import { atlasOf } from '../map/atlas';

const MIN_TILE_ZOOM = 8;

export const MAX_TILE_ZOOM = 18;

const MARGIN_M = 500;

/** Beyond this zoom only the parcels' surroundings are stored: a scattered holding's box is vast. */
const LAST_WHOLE_BOX_ZOOM = 15;
const MAX_WHOLE_BOX_TILES = 1500;

const CLOSE_ZOOM = 17;
const CLOSE_MARGIN_M = 100;

export const TILE_NAME = '{z}_{x}_{y}';

export function fillTemplate(template: string, [x, y, z]: Tile): string {
  return template.replaceAll('{z}', `${z}`).replaceAll('{x}', `${x}`).replaceAll('{y}', `${y}`);
}

/** A holding's tiles, coarse zooms first, so that whatever is cut short is only the detail. */
export function planTiles(land: LandIndex): Tile[] {
  const { bounds } = atlasOf(land);
  if (!bounds) return [];
  const box = widened(bounds, MARGIN_M);
  const parcels = land.present.filter(isParcel).map(({ geometry }) => boundsOf(geometry));

  return range(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).flatMap((zoom) => {
    const { columns, rows } = gridOver(box, zoom);
    if (zoom <= LAST_WHOLE_BOX_ZOOM && columns.length * rows.length <= MAX_WHOLE_BOX_TILES) {
      return tilesOver(box, zoom);
    }
    const margin = zoom >= CLOSE_ZOOM ? CLOSE_MARGIN_M : MARGIN_M;
    return uniqBy(
      parcels.flatMap((parcel) => tilesOver(widened(parcel, margin), zoom)),
      String
    );
  });
}

function gridOver(
  [west, south, east, north]: Bounds,
  zoom: number
): { columns: number[]; rows: number[] } {
  const [left, top] = pointToTile(west, north, zoom);
  const [right, bottom] = pointToTile(east, south, zoom);
  return { columns: range(left, right + 1), rows: range(top, bottom + 1) };
}

function tilesOver(bounds: Bounds, zoom: number): Tile[] {
  const { columns, rows } = gridOver(bounds, zoom);
  return columns.flatMap((x) => rows.map((y): Tile => [x, y, zoom]));
}
