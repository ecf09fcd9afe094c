import type { ActionType, Instant } from '@xeira/domain';

import type { Reader, Transaction } from '../database';
import { selectJson } from '../json';

type Facts = {
  actionTypes: readonly ActionType[];
  actionTypesVersion: string;
  lastSyncedAt: Instant;
};

export async function readFact<Name extends keyof Facts>(
  sql: Reader,
  name: Name
): Promise<Facts[Name] | null> {
  const [fact = null] = await selectJson<Facts[Name]>(
    sql,
    'SELECT json FROM facts WHERE name = ?',
    [name]
  );
  return fact;
}

export function writeFact<Name extends keyof Facts>(
  sql: Transaction,
  name: Name,
  fact: Facts[Name]
): Promise<void> {
  return sql.run('REPLACE INTO facts VALUES (?, ?)', [name, JSON.stringify(fact)]);
}
