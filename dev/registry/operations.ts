import type { RegistryOperation } from '@xeira/functions/src/registry/registry';
import type { Replies } from '@xeira/functions/src/registry/replies';

import { type Citizen, type HoldingFile, type Ledger, record } from './ledger';

type Answer = Omit<Replies['Result'], 'changeId'>;

export function fileOf(
  ledger: Ledger,
  citizen: Citizen,
  holdingId: string
): HoldingFile | undefined {
  return citizen.holdings.some(({ id }) => id === holdingId)
    ? ledger.files.get(holdingId)
    : undefined;
}

/** A change id that has been answered gets the same answer again, and changes nothing. */
export function applyOperation(
  ledger: Ledger,
  citizen: Citizen,
  operation: RegistryOperation
): Replies['Result'] {
  const { changeId } = operation;
  const key = `${citizen.id}/${changeId}`;
  const result = ledger.results.get(key) ?? { changeId, ...decide(ledger, citizen, operation) };
  ledger.results.set(key, result);
  return result;
}

function decide(ledger: Ledger, citizen: Citizen, operation: RegistryOperation): Answer {
  const { changeId, op, holdingId, localId, remoteId, baseVersion, content } = operation;
  const file = fileOf(ledger, citizen, holdingId);
  if (!file) return { status: 403, reason: 'A explotación non está vinculada á súa identidade' };

  const current = file.actions.get(localId) ?? file.actions.get(remoteId ?? '');
  if (!current && baseVersion !== null) return { status: 404, reason: 'A actuación non existe' };
  if (current && current.serverUpdatedAt !== baseVersion) return { status: 409, action: current };
  if (current && (current.status !== 'draft' || !current.content)) {
    return { status: 422, reason: 'A actuación xa non é un borrador' };
  }
  if (file.refusal !== null) {
    const reason = file.refusal;
    file.refusal = null;
    return { status: 422, reason };
  }

  const action = record(ledger, file, {
    localId,
    holdingId,
    ...current,
    lastChangeId: changeId,
    status: op === 'submit' ? 'pending_validation' : 'draft',
    reason: null,
    content,
  });
  return { status: 200, action };
}
