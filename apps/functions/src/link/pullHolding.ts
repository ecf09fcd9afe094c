import { type ActionTypesDocument, packLand, type Pulled } from '@xeira/domain';

import { CallError } from '../callError';
import { appendToFeed, type Feed, readFeed, updateFeed } from '../store/feed';
import { hasHolding, readLand } from '../store/userStore';
import type { Caller } from './caller';
import { retireMissing } from './retireMissing';

/** Keeps a call short enough for a phone to wait for. It calls again for the rest. */
const PAGES_PER_CALL = 4;

export async function pullHolding(
  caller: Caller,
  { holdingId }: { holdingId: string }
): Promise<Pulled> {
  const [hasAccess, feed] = await Promise.all([
    hasHolding(caller.store, holdingId),
    readFeed(caller.store, holdingId),
  ]);
  if (!hasAccess) throw new CallError('no_access', 'The holding is not linked to this identity.');

  const [landVersion, actionTypesVersion] = await Promise.all([
    pullLand(caller, holdingId, feed),
    pullActionTypes(caller),
  ]);
  if (landVersion === null || actionTypesVersion === null) {
    throw new CallError('unavailable', 'The registry called unchanged what it had never sent.');
  }
  return { landVersion, actionTypesVersion, ...(await pullChanges(caller, holdingId, feed)) };
}

async function pullLand(caller: Caller, holdingId: string, feed: Feed): Promise<string | null> {
  const { citizenId, store, registry } = caller;
  const land = await registry.land(citizenId, holdingId, feed.landVersion);
  if (!land || land.version === feed.landVersion) return feed.landVersion;

  const parts = packLand(retireMissing(await readLand(store, holdingId), land));
  const writes = parts.map((data) => ({
    path: `${store.paths.land(holdingId)}/${data.index}`,
    data,
  }));
  await updateFeed(store, holdingId, { landVersion: land.version }, writes);
  return land.version;
}

async function pullActionTypes({ store, registry }: Caller): Promise<string | null> {
  const path = store.paths.actionTypes;
  const [stored] = await store.documents.readAll<ActionTypesDocument>([path]);
  const knownVersion = stored?.version ?? null;
  const catalogue = await registry.actionTypes(knownVersion);
  if (!catalogue || catalogue.version === knownVersion) return knownVersion;

  const data = { version: catalogue.version, json: JSON.stringify(catalogue.types) };
  await store.documents.transact(() => ({ writes: [{ path, data }] }));
  return catalogue.version;
}

async function pullChanges(
  { citizenId, store, registry }: Caller,
  holdingId: string,
  feed: Feed
): Promise<Pick<Pulled, 'sequence' | 'hasMore'>> {
  let { registryCursor, sequence } = feed;
  let hasMore = true;
  for (let count = 0; hasMore && count < PAGES_PER_CALL; count++) {
    const page = await registry.changes(citizenId, holdingId, registryCursor);
    const spans = await appendToFeed(store, holdingId, page.copies);
    sequence = spans.at(-1)?.through ?? sequence;

    const hasMoved = page.cursor !== registryCursor;
    registryCursor = page.cursor;
    // The cursor moves only once its page is stored, so a failure repeats a page and skips none.
    if (hasMoved) await updateFeed(store, holdingId, { registryCursor });
    hasMore = page.hasMore && hasMoved;
  }
  return { sequence, hasMore };
}
