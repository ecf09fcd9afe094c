import type { ChangeRequest, Forwarded } from '@xeira/domain';
import { contentOf, inBatches, LIMITS } from '@xeira/domain';
import { chunk, compact, partition } from 'es-toolkit';

import { findActions, putActions, removeActions } from '../db/repositories/actions';
import { advanceFeed } from '../db/repositories/holdings';
import type { StoredAction } from '../db/types';
import { isCloudError } from '../services/cloud';
import { waitLeftMs } from './backoff';
import type { Link } from './link';
import { mergeVerdict } from './merge';
import { operationFor } from './records';
import { resend, send, tryWrite } from './send';

/** How far each action has got in one upload, by `localId`. */
export type Tally = Map<string, 'unsettled' | 'accepted' | 'conflict' | 'refused'>;

type Options = Readonly<{ skipWait: boolean; tally: Tally; onProgress: (left: number) => void }>;

/** Sends what is due, until each action is settled or has failed once. */
export async function uploadActions(
  link: Link,
  { skipWait, tally, onProgress }: Options
): Promise<void> {
  const { queue, system } = link;
  const unsettled = (): string[] => [...tally.keys()].filter((id) => tally.get(id) === 'unsettled');

  // An edit made behind a frozen request becomes due as soon as that request is settled.
  async function due(): Promise<string[]> {
    const ops = await queue.reconcile();
    return ops
      .filter((op) => skipWait || tally.has(op.actionLocalId) || waitLeftMs(op, system.now()) === 0)
      .map((op) => op.actionLocalId)
      .filter((id) => tally.get(id) !== 'unsettled');
  }

  try {
    for (let ids = await due(); ids.length > 0; ids = await due()) {
      for (const [index, slice] of chunk(ids, LIMITS.operationsPerCall).entries()) {
        onProgress(ids.length - index * LIMITS.operationsPerCall);
        await uploadSlice(link, slice, tally);
      }
    }
  } catch (error) {
    if (!isCloudError(error, 'session_ended')) await queue.recordFailure(unsettled());
    throw error;
  }
  await queue.recordFailure(unsettled());
}

async function uploadSlice(link: Link, localIds: readonly string[], tally: Tally): Promise<void> {
  const actions = await freezeRequests(link, localIds);
  actions.forEach(({ localId }) => tally.set(localId, 'unsettled'));

  const requests = compact(actions.map((action) => action.request));
  for (const batch of inBatches(requests, LIMITS.operationsPerCall)) {
    const replaced = await settle(link, batch, await send(link, batch), tally);
    if (replaced.length > 0) await settle(link, replaced, await resend(link, replaced), tally);
  }
  for (const { localId } of actions.filter(isAbandoned)) {
    if (await discard(link, localId)) tally.set(localId, 'accepted');
  }
}

/** Gives each queued action a request, unless it has one, and stores it before anything is sent. */
function freezeRequests(
  { database, system }: Link,
  localIds: readonly string[]
): Promise<StoredAction[]> {
  return database.write(async (sql) => {
    const queued = (await findActions(sql, localIds)).filter((each) => each.syncState === 'queued');
    const [ready, bare] = partition(
      queued,
      (action) => action.request !== null || isAbandoned(action)
    );
    const frozen = bare.map((action) => ({
      ...action,
      uploadBegun: true,
      request: {
        changeId: system.newId(),
        localId: action.localId,
        holdingId: action.holdingId,
        op: operationFor(action),
        baseVersion: action.serverUpdatedAt,
        content: action.deleted ? null : contentOf(action),
      },
    }));
    await putActions(sql, frozen);
    return [...ready, ...frozen];
  });
}

/** Stores the verdicts, and returns the requests that must be written again. */
async function settle(
  { database, system }: Link,
  requests: readonly ChangeRequest[],
  { verdicts, spans }: Forwarded,
  tally: Tally
): Promise<ChangeRequest[]> {
  const byChange = new Map(verdicts.map((verdict) => [verdict.changeId, verdict]));
  const decided = requests.flatMap(({ localId, changeId }) => {
    const verdict = byChange.get(changeId);
    const isFinal = verdict && verdict.outcome !== 'resend' && verdict.outcome !== 'retry';
    return isFinal ? [[localId, verdict] as const] : [];
  });
  const byAction = new Map(decided);

  await database.write(async (sql) => {
    const merged = (await findActions(sql, [...byAction.keys()])).flatMap((action) => {
      const verdict = byAction.get(action.localId);
      // A download may have brought the acknowledgement first.
      const isAwaited = verdict && action.request?.changeId === verdict.changeId;
      return isAwaited ? mergeVerdict(action, verdict, system) : [];
    });
    await putActions(sql, merged);
    for (const span of spans) await advanceFeed(sql, span);
  });

  decided.forEach(([localId, { outcome }]) => tally.set(localId, outcome));
  return requests.filter(({ changeId }) => byChange.get(changeId)?.outcome === 'resend');
}

/** Deleted, and only ever refused: there is nothing to ask of the registry. */
function isAbandoned({ deleted, serverUpdatedAt, request }: StoredAction): boolean {
  return deleted && serverUpdatedAt === null && request === null;
}

async function discard(link: Link, localId: string): Promise<boolean> {
  const isGone = await tryWrite(link, [{ path: `${link.paths.actions}/${localId}`, fields: null }]);
  if (!isGone) return false;
  await link.database.write(async (sql) => {
    const [action] = await findActions(sql, [localId]);
    if (action && isAbandoned(action)) await removeActions(sql, [localId]);
  });
  return true;
}
