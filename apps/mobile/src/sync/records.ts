import type { ActionContent, Instant, Operation } from '@xeira/domain';
import { contentOf, withStatus } from '@xeira/domain';

import type { StoredAction } from '../db/types';
import type { System } from '../services/system';

type Identity = Pick<StoredAction, 'localId' | 'holdingId'>;

/** A record with no history yet. */
export function blankRecord(identity: Identity, content: ActionContent, at: Instant): StoredAction {
  return {
    ...contentOf(content),
    localId: identity.localId,
    holdingId: identity.holdingId,
    remoteId: null,
    status: 'draft',
    syncState: 'local',
    syncError: null,
    conflictOf: null,
    restored: false,
    history: [],
    createdAt: at,
    updatedAt: at,
    serverUpdatedAt: null,
    deleted: false,
    edited: false,
    uploadBegun: false,
    request: null,
    heldCopy: null,
  };
}

/** Keeps values that lost to the registry's. It is sent nowhere until the user saves it. */
export function conflictCopy(
  original: Identity,
  content: ActionContent,
  system: System
): StoredAction {
  const at = system.now().toISOString();
  const blank = blankRecord({ ...original, localId: system.newId() }, content, at);
  return withStatus(
    { ...blank, conflictOf: original.localId },
    { to: 'draft', at, source: 'device', refusal: null }
  );
}

/** What must be asked of the registry for it to have the record as it now stands. */
export function operationFor(action: StoredAction): Operation {
  if (action.deleted) return 'delete';
  if (action.status !== 'draft') return 'submit';
  return action.serverUpdatedAt === null ? 'create' : 'update';
}
