import type { ActionTypeCatalogue, Holding, Land, Outcome, RegistryCopy } from '@xeira/domain';
import { v5 as derivedUuid } from 'uuid';

import { contractCompiler, definition } from '../schemas';
import type { RegistryOperation } from './registry';

export type RegistryAction = Omit<RegistryCopy, 'localId' | 'version'> &
  Readonly<{ localId: string | null; serverUpdatedAt: string }>;

/** The contract's reply bodies, by their names in its schema. */
export type Replies = {
  Citizen: { citizenId: string };
  HoldingsPage: { holdings: Holding[]; nextPage: string | null };
  ActionTypeCatalogue: ActionTypeCatalogue;
  Land: Land;
  ChangesPage: { actions: RegistryAction[]; cursor: string; hasMore: boolean };
  Results: { results: unknown[] };
  Result: { changeId: string; status: number; action?: RegistryAction; reason?: string };
  Failure: { reason: string };
};

/** Changing this would give every action born in the registry a second identity. */
const REMOTE_ID_NAMESPACE = '6f1d2b0e-8c54-4f0b-9d43-5e1a7c3b9a20';

/** They refuse our credentials or our timing, not the action. */
const WORTH_RETRYING = [401, 408, 429];

const compiler = contractCompiler({ removeAdditional: true });

/** Properties that a newer registry has added are dropped from the body. */
export function isReply<Name extends keyof Replies>(
  name: Name,
  body: unknown
): body is Replies[Name] {
  return compiler.validate(definition(name).$ref, body);
}

export function toCopy({ localId, serverUpdatedAt, ...rest }: RegistryAction): RegistryCopy {
  return {
    ...rest,
    localId: localId ?? derivedUuid(rest.remoteId, REMOTE_ID_NAMESPACE),
    version: serverUpdatedAt,
  };
}

export function toOutcome(operation: RegistryOperation, result?: Replies['Result']): Outcome {
  if (!result) return { outcome: 'retry' };
  const { status, action, reason = '' } = result;
  if (status === 200 || status === 409) {
    const copy = action && toCopy(action);
    if (!copy || !follows(copy, operation)) return { outcome: 'retry' };
    return { outcome: status === 200 ? 'accepted' : 'conflict', copy };
  }
  const isRefusal = status >= 400 && status < 500 && !WORTH_RETRYING.includes(status);
  return isRefusal
    ? { outcome: 'refused', refusal: { cause: 'registry', message: reason } }
    : { outcome: 'retry' };
}

function follows(copy: RegistryCopy, operation: RegistryOperation): boolean {
  return (
    copy.localId === operation.localId &&
    copy.holdingId === operation.holdingId &&
    copy.version > (operation.baseVersion ?? '')
  );
}
