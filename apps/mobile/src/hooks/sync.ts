import type { Instant } from '@xeira/domain';

import { countUnsentWork, type UnsentWork } from '../application/signOut';
import { findUnsentActions } from '../db/repositories/actions';
import { readFact } from '../db/repositories/facts';
import type { StoredAction } from '../db/types';
import type { SyncOutcome } from '../sync/run';
import { useObservable } from './useObservable';
import { useUser } from './UserProvider';
import { useStored } from './useStored';

/** Null until the first sync has ended. */
export function useSyncOutcome(): SyncOutcome | null {
  return useObservable(useUser().workspace.engine.status, ({ last }) => last?.outcome ?? null);
}

export function useIsSyncing(): boolean {
  return useObservable(useUser().workspace.engine.status, ({ progress }) => progress !== null);
}

export function useUnsentActions(): StoredAction[] | undefined {
  return useStored(['unsentActions'], ['actions'], findUnsentActions);
}

export function useUnsentWork(): UnsentWork | undefined {
  return useStored(['unsentWork'], ['actions', 'forms', 'labels'], countUnsentWork);
}

export function useLastSync(): Instant | null | undefined {
  return useStored(['lastSync'], ['holdings'], (sql) => readFact(sql, 'lastSyncedAt'));
}
