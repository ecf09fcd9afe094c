import type { ActionDocument, Forwarded, RequestRef, Verdict } from '@xeira/domain';
import { dayInGalicia, indexLand } from '@xeira/domain';
import { groupBy, once } from 'es-toolkit';

import type { RegistryOperation } from '../registry/registry';
import { appendToFeed } from '../store/feed';
import { hasHolding, readActionTypes, readLand } from '../store/userStore';
import type { Caller } from './caller';
import { type Reference, screenRequest } from './screenRequest';

/** Takes the named requests from the caller's action documents to the registry, and back. */
export async function forwardRequests(
  caller: Caller,
  { requests }: { requests: readonly RequestRef[] }
): Promise<Forwarded> {
  const byHolding = Object.entries(groupBy(requests, (request) => request.holdingId));
  const results = await Promise.all(
    byHolding.map(([holdingId, refs]) => forwardForHolding(caller, holdingId, refs))
  );
  return {
    verdicts: results.flatMap((result) => result.verdicts),
    spans: results.flatMap((result) => result.spans),
  };
}

async function forwardForHolding(
  caller: Caller,
  holdingId: string,
  refs: readonly RequestRef[]
): Promise<Forwarded> {
  const { citizenId, store, registry } = caller;
  if (!(await hasHolding(store, holdingId))) {
    const refusal = { cause: 'no_access' } as const;
    return {
      verdicts: refs.map(({ changeId }) => ({ changeId, outcome: 'refused', refusal })),
      spans: [],
    };
  }

  const documents = await store.documents.readAll<ActionDocument>(
    refs.map(({ localId }) => `${store.paths.actions}/${localId}`)
  );
  const reference = once(() => loadReference(caller, holdingId));
  const verdicts: Verdict[] = [];
  const operations: RegistryOperation[] = [];
  for (const [index, ref] of refs.entries()) {
    const screening = await screenRequest(ref, documents[index], reference);
    if (screening.outcome === 'forward') operations.push(screening.operation);
    else verdicts.push({ changeId: ref.changeId, ...screening });
  }

  const answers = await registry.apply(citizenId, operations);
  const copies = answers.flatMap((answer) => ('copy' in answer ? answer.copy : []));
  return {
    verdicts: [...verdicts, ...answers],
    spans: await appendToFeed(store, holdingId, copies),
  };
}

async function loadReference({ store, now }: Caller, holdingId: string): Promise<Reference | null> {
  const [land, types] = await Promise.all([readLand(store, holdingId), readActionTypes(store)]);
  return land && types && { land: indexLand(land), types, today: dayInGalicia(now) };
}
