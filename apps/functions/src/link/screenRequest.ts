import type {
  ActionContent,
  ActionDocument,
  ActionType,
  Day,
  LandIndex,
  Outcome,
  Refusal,
  RequestRef,
} from '@xeira/domain';
import { copyIn, finaliseProblems, isEditable, slotsOf } from '@xeira/domain';
import { attempt, difference } from 'es-toolkit';

import type { RegistryOperation } from '../registry/registry';
import { contractCompiler, definition } from '../schemas';

export type Reference = Readonly<{ land: LandIndex; types: readonly ActionType[]; today: Day }>;

type Screening = Outcome | Readonly<{ outcome: 'forward'; operation: RegistryOperation }>;

const compiler = contractCompiler();

/** Decides what the registry need not be asked: replay, version, draft status, then the rules. */
export async function screenRequest(
  { localId, holdingId, changeId }: RequestRef,
  document: ActionDocument | undefined,
  loadReference: () => Promise<Reference | null>
): Promise<Screening> {
  if (document?.holdingId !== holdingId) return { outcome: 'resend' };
  const copy = copyIn({ id: localId, data: document });
  if (copy?.lastChangeId === changeId) return { outcome: 'accepted', copy };
  if (document.request?.changeId !== changeId) return { outcome: 'resend' };

  const { request } = document;
  const [, content] = attempt((): unknown => JSON.parse(request.content ?? 'null'));
  const operation = { ...request, localId, holdingId, remoteId: copy?.remoteId ?? null, content };
  if (!compiler.validate<RegistryOperation>(definition('Operation').$ref, operation)) {
    const isOversized = compiler.errors?.some(({ keyword }) => /^max[A-Z]/.test(keyword));
    return refused({ cause: isOversized ? 'too_large' : 'malformed' });
  }
  if (!isCoherent(operation)) return refused({ cause: 'malformed' });

  // A stale change can never apply. But it may have applied before, with its reply lost, and only
  // the registry can tell that replay from a conflict.
  const isStale = copy !== null && (operation.baseVersion ?? '') < copy.version;
  if (isStale) return { outcome: 'forward', operation };

  if (copy && (!isEditable(copy) || !copy.content)) return refused({ cause: 'not_draft' });

  if (operation.op === 'submit' && operation.content) {
    const reference = await loadReference();
    if (!reference) return { outcome: 'retry' };
    const refusal = submissionRefusal(operation.content, reference);
    if (refusal) return refused(refusal);
  }
  return { outcome: 'forward', operation };
}

function refused(refusal: Refusal): Outcome {
  return { outcome: 'refused', refusal };
}

function isCoherent({ op, baseVersion, content }: RegistryOperation): boolean {
  const hasRightContent = (content === null) === (op === 'delete');
  const hasRightBase = op === 'submit' || (baseVersion === null) === (op === 'create');
  return hasRightContent && hasRightBase && (content?.lat === null) === (content?.lng === null);
}

function submissionRefusal(content: ActionContent, reference: Reference): Refusal | null {
  const type = reference.types.find(({ code }) => code === content.typeCode);
  if (!type) return { cause: 'unknown_type' };

  const knownKeys = slotsOf(type, content.values).map((slot) => slot.key);
  if (difference(Object.keys(content.values), knownKeys).length > 0) return { cause: 'malformed' };

  const problems = finaliseProblems(content, { ...reference, type });
  return problems.length > 0 ? { cause: 'rules', problems } : null;
}
