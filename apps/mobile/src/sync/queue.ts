import type { Instant, Operation } from '@xeira/domain';
import { attemptAsync, isEqual, isPlainObject } from 'es-toolkit';

import type { Database } from '../db/database';
import { findUnsentActions } from '../db/repositories/actions';
import { createObservable, type Observable } from '../lib/observable';
import { readStoredJson } from '../lib/storedJson';
import type { KeyValueStore } from '../services/storage';
import type { System } from '../services/system';
import { operationFor } from './records';

export type SyncOp = Readonly<{
  id: string;
  actionLocalId: string;
  op: Operation;
  attempts: number;
  lastAttemptAt: Instant | null;
}>;

/**
 * One operation for each queued action, kept in AsyncStorage. SQLite says what is queued, so a
 * lost or corrupt queue costs only its count of attempts.
 */
export type Queue = Readonly<{
  ops: Observable<readonly SyncOp[]>;
  reconcile: () => Promise<readonly SyncOp[]>;
  recordFailure: (localIds: readonly string[]) => Promise<void>;
}>;

type Parts = Readonly<{
  uid: string;
  database: Database;
  keyValues: KeyValueStore;
  system: System;
}>;

export function queueKey(uid: string): string {
  return `queue.${uid}`;
}

export async function openQueue({ uid, database, keyValues, system }: Parts): Promise<Queue> {
  const stored = await readStoredJson(keyValues, queueKey(uid));
  const ops = createObservable<readonly SyncOp[]>(
    Array.isArray(stored) ? stored.filter(isSyncOp) : []
  );

  async function replace(next: readonly SyncOp[]): Promise<void> {
    if (isEqual(next, ops.get())) return;
    ops.set(next);
    await attemptAsync(() => keyValues.setItem(queueKey(uid), JSON.stringify(next)));
  }

  return {
    ops,

    async reconcile() {
      const unsent = await database.read(findUnsentActions);
      const known = new Map(ops.get().map((op) => [op.actionLocalId, op]));
      const next = unsent
        .filter((action) => action.syncState === 'queued')
        .map((action) => ({
          ...(known.get(action.localId) ?? {
            id: system.newId(),
            attempts: 0,
            lastAttemptAt: null,
          }),
          actionLocalId: action.localId,
          op: operationFor(action),
        }));
      await replace(next);
      return next;
    },

    recordFailure(localIds) {
      const failed = new Set(localIds);
      const lastAttemptAt = system.now().toISOString();
      return replace(
        ops
          .get()
          .map((op) =>
            failed.has(op.actionLocalId) ? { ...op, attempts: op.attempts + 1, lastAttemptAt } : op
          )
      );
    },
  };
}

function isSyncOp(value: unknown): value is SyncOp {
  if (!isPlainObject(value)) return false;
  const { id, attempts, lastAttemptAt } = value as Record<string, unknown>;
  const hasTime =
    lastAttemptAt === null || (typeof lastAttemptAt === 'string' && Date.parse(lastAttemptAt) > 0);
  return typeof id === 'string' && Number.isInteger(attempts) && hasTime;
}
