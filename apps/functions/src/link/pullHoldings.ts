import type { Holding } from '@xeira/domain';
import { isEqual } from 'es-toolkit';

import type { Caller } from './caller';

/** Grants and withdraws access. Nothing is written unless the registry's list arrived whole. */
export async function pullHoldings(caller: Caller): Promise<{ holdings: Holding[] }> {
  const { documents, paths } = caller.store;
  const [holdings, stored] = await Promise.all([
    caller.registry.holdings(caller.citizenId),
    documents.list<Holding>(paths.holdings),
  ]);
  const before = new Map(stored.map(({ id, data }) => [id, data]));
  const after = new Map(holdings.map((holding) => [holding.id, holding]));

  const writes = [...new Set([...before.keys(), ...after.keys()])]
    .filter((id) => !isEqual(before.get(id), after.get(id)))
    .map((id) => ({ path: `${paths.holdings}/${id}`, data: after.get(id) ?? null }));
  if (writes.length > 0) await documents.transact(() => ({ writes }));
  return { holdings };
}
