import type { ActionType, ActionTypesDocument, Land, LandPart, Pulled } from '@xeira/domain';
import { unpackLand } from '@xeira/domain';
import { chunk } from 'es-toolkit';

import { findUnsentActions, putActions } from '../db/repositories/actions';
import { markDownloaded, replaceHoldings } from '../db/repositories/holdings';
import {
  readReferenceVersions,
  replaceActionTypes,
  replaceLand,
} from '../db/repositories/reference';
import type { StoredAction } from '../db/types';
import { CloudError, isCloudError } from '../services/cloud';
import { readFeed } from './feed';
import { downloadLabels } from './labels';
import type { Link } from './link';
import { withoutAccess } from './merge';

const HOLDINGS_AT_ONCE = 3;

/** More than one Firestore commit can hold. */
const MAX_LAND_PARTS = 20;

/** Unsent work stops, as an error, where access is withdrawn, and goes on where it is back. */
export async function downloadHoldingList({ cloud, database }: Link): Promise<void> {
  const { holdings } = await cloud.call('pullHoldings', {});
  const allowed = new Set(holdings.map(({ id }) => id));

  function withAccessApplied(action: StoredAction): StoredAction[] {
    if (!allowed.has(action.holdingId)) {
      return action.syncState === 'queued' ? [withoutAccess(action)] : [];
    }
    const wasStopped = action.syncError?.cause === 'no_access';
    return wasStopped ? [{ ...action, syncState: 'queued', syncError: null }] : [];
  }

  await database.write(async (sql) => {
    await replaceHoldings(sql, holdings);
    await putActions(sql, (await findUnsentActions(sql)).flatMap(withAccessApplied));
  });
}

/** A holding that the registry cannot serve holds up no other, and fails the whole at the end. */
export async function downloadHoldings(
  link: Link,
  holdingIds: readonly string[],
  onEach?: (holdingId: string) => Promise<void>
): Promise<void> {
  const failures: CloudError[] = [];
  async function downloadOne(holdingId: string): Promise<void> {
    try {
      await downloadHolding(link, holdingId);
      await onEach?.(holdingId);
    } catch (error) {
      if (!isCloudError(error, 'unavailable', 'denied')) throw error;
      failures.push(error);
    }
  }
  for (const group of chunk(holdingIds, HOLDINGS_AT_ONCE))
    await Promise.all(group.map(downloadOne));

  // The list tells an ended session from withdrawn access, which a denial does not.
  if (failures.some(({ failure }) => failure === 'denied')) await downloadHoldingList(link);
  if (failures[0]) throw failures[0];
}

/** Has the server pull from the registry, then reads only what the phone lacks. */
async function downloadHolding(link: Link, holdingId: string): Promise<void> {
  await Promise.all([downloadRegistryData(link, holdingId), downloadLabels(link, holdingId)]);
  const now = link.system.now().toISOString();
  await link.database.write((sql) => markDownloaded(sql, holdingId, now));
}

async function downloadRegistryData(link: Link, holdingId: string): Promise<void> {
  let pulled: Pulled;
  do {
    pulled = await link.cloud.call('pullHolding', { holdingId });
    await Promise.all([
      downloadReference(link, holdingId, pulled),
      readFeed(link, holdingId, pulled.sequence),
    ]);
  } while (pulled.hasMore);
}

async function downloadReference(link: Link, holdingId: string, latest: Pulled): Promise<void> {
  const { cloud, database, paths } = link;
  const known = await database.read((sql) => readReferenceVersions(sql, holdingId));
  const [land, types] = await Promise.all([
    known.landVersion === latest.landVersion ? undefined : readLand(link, holdingId),
    known.actionTypesVersion === latest.actionTypesVersion
      ? undefined
      : cloud.read<ActionTypesDocument>(paths.actionTypes),
  ]);
  if (!land && !types) return;

  await database.write(async (sql) => {
    if (land) await replaceLand(sql, land);
    if (types) {
      await replaceActionTypes(sql, {
        version: types.version,
        types: JSON.parse(types.json) as ActionType[],
      });
    }
  });
}

async function readLand({ cloud, paths }: Link, holdingId: string): Promise<Land> {
  const parts = await cloud.page<LandPart>({
    collection: paths.land(holdingId),
    risingBy: 'index',
    limit: MAX_LAND_PARTS,
  });
  const land = unpackLand(parts.map((part) => part.data));
  if (!land) throw new CloudError('unavailable');
  return land;
}
