import type { Outcome, Refusal, RegistryCopy } from '@xeira/domain';
import { hasSameContent, withStatus } from '@xeira/domain';
import { isEqual } from 'es-toolkit';

import type { StoredAction } from '../db/types';
import type { System } from '../services/system';
import { blankRecord, conflictCopy, operationFor } from './records';

export type FinalOutcome = Exclude<Outcome, { outcome: 'resend' | 'retry' }>;

/** What is left of a deleted action's content. */
const ERASED = { elementRefs: [], lat: null, lng: null, gpsAccuracyM: null, values: {}, notes: '' };

/** The records to store once a registry copy has arrived. None if it brings nothing new. */
export function mergeCopy(
  action: StoredAction | undefined,
  copy: RegistryCopy,
  system: System
): StoredAction[] {
  if (!action) {
    return copy.content ? [adopt(blankRecord(copy, copy.content, copy.version), copy)] : [];
  }

  if (action.request && action.request.changeId === copy.lastChangeId) {
    return mergeVerdict(action, { outcome: 'accepted', copy }, system);
  }
  if (copy.version <= (action.heldCopy?.version ?? action.serverUpdatedAt ?? '')) return [];

  // Only the verdict can say whether this copy was made before our change or on top of it.
  if (action.request) return [{ ...action, heldCopy: copy }];

  if (action.syncState === 'synced') return [adopt(action, copy)];
  // Unsent and not edited: a deletion that was refused.
  if (action.deleted || !action.edited) {
    return [{ ...adopt(action, copy), restored: copy.content !== null }];
  }
  if (!copy.content || !hasSameContent(action, copy.content)) {
    return [adopt(action, copy), conflictCopy(action, action, system)];
  }
  const isStillToSubmit = action.status !== 'draft' && copy.status === 'draft' && !copy.reason;
  return [isStillToSubmit ? rebase(action, copy) : adopt(action, copy)];
}

/** The records to store once an action's frozen request has its verdict. */
export function mergeVerdict(
  action: StoredAction,
  verdict: FinalOutcome,
  system: System
): StoredAction[] {
  if (verdict.outcome === 'refused' && verdict.refusal.cause === 'no_access') {
    return [withoutAccess(action)];
  }
  const thawed = { ...action, request: null, heldCopy: null };
  // A verdict acknowledges only its own request, not what the user has done since.
  const isUnchanged = hasSameContent(action, action.request?.content ?? action);
  const isCurrent = isUnchanged && action.request?.op === operationFor(action);

  let settled: StoredAction = thawed;
  let news = action.heldCopy;
  if (verdict.outcome === 'accepted') {
    const edited = !isUnchanged || action.status !== 'draft';
    settled = isCurrent ? adopt(thawed, verdict.copy) : { ...rebase(thawed, verdict.copy), edited };
  } else if (verdict.outcome === 'refused') {
    settled = isCurrent ? refuse(thawed, verdict.refusal, system) : thawed;
  } else if (!news || news.version < verdict.copy.version) {
    news = verdict.copy;
  }

  const merged = news ? mergeCopy(settled, news, system) : [];
  return merged.length > 0 ? merged : [settled];
}

/** Any frozen request stays: an earlier attempt may have been applied, and access may return. */
export function withoutAccess(action: StoredAction): StoredAction {
  return { ...action, syncState: 'error', syncError: { cause: 'no_access' } };
}

function rebase(action: StoredAction, copy: RegistryCopy): StoredAction {
  return { ...action, remoteId: copy.remoteId, serverUpdatedAt: copy.version };
}

function adopt(action: StoredAction, copy: RegistryCopy): StoredAction {
  const { content, status, reason, version } = copy;
  const isSentBack = content !== null && status === 'draft' && reason !== null;
  const syncError: Refusal | null = isSentBack ? { cause: 'registry', message: reason } : null;
  const refusal = isEqual(syncError, action.syncError) ? null : syncError;
  return {
    ...withStatus(rebase(action, copy), { to: status, at: version, source: 'registry', refusal }),
    ...(content ?? ERASED),
    deleted: content === null,
    edited: false,
    restored: false,
    syncState: 'synced',
    syncError,
  };
}

function refuse(action: StoredAction, refusal: Refusal, system: System): StoredAction {
  const at = system.now().toISOString();
  return {
    ...withStatus(action, { to: 'draft', at, source: 'registry', refusal }),
    deleted: false,
    syncState: 'error',
    syncError: refusal,
  };
}
