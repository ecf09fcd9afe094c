import type { ActionStatus, Bounds } from '@xeira/domain';

import type { Reader } from '../database';
import { selectJson } from '../json';

/** Actions that share a place. `localId` and `status` are those of any one of them. */
export type Gathered = Readonly<{ count: number; localId: string; status: ActionStatus }>;

export type PointSite = Gathered & Readonly<{ bounds: Bounds }>;

/** Actions that have no point of their own, by the key of their first element. */
export type AnchorSite = Gathered & Readonly<{ anchor: string }>;

const GATHERED = `'count', count(*), 'localId', min(local_id), 'status', min(status)`;

/** Gathers points into the cells of a grid, so that a map never loads them one by one. */
export function findPointSites(
  sql: Reader,
  holdingId: string,
  bounds: Bounds,
  cellDegrees: number
): Promise<PointSite[]> {
  return selectJson(
    sql,
    `SELECT json_object(${GATHERED}, 'bounds', json_array(min(lng), min(lat), max(lng), max(lat))) AS json
     FROM actions INDEXED BY actions_by_place
     WHERE holding_id = ? AND deleted = 0 AND anchor IS NULL
       AND lng >= ? AND lat >= ? AND lng <= ? AND lat <= ?
     GROUP BY CAST(lat / ? AS INTEGER), CAST(lng / ? AS INTEGER)`,
    [holdingId, ...bounds, cellDegrees, cellDegrees]
  );
}

export function findAnchorSites(sql: Reader, holdingId: string): Promise<AnchorSite[]> {
  return selectJson(
    sql,
    `SELECT json_object(${GATHERED}, 'anchor', anchor) AS json
     FROM actions INDEXED BY actions_by_place
     WHERE holding_id = ? AND deleted = 0 AND anchor IS NOT NULL GROUP BY anchor`,
    [holdingId]
  );
}
