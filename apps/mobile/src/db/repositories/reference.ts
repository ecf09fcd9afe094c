import type { ActionTypeCatalogue, Land } from '@xeira/domain';

import type { Reader, Transaction } from '../database';
import { selectJson } from '../json';
import { readFact, writeFact } from './facts';

export type ReferenceVersions = Readonly<{
  landVersion: string | null;
  actionTypesVersion: string | null;
}>;

export async function readReferenceVersions(
  sql: Reader,
  holdingId: string
): Promise<ReferenceVersions> {
  const [land] = await sql.all<{ version: string }>(
    'SELECT version FROM land WHERE holding_id = ?',
    [holdingId]
  );
  return {
    landVersion: land?.version ?? null,
    actionTypesVersion: await readFact(sql, 'actionTypesVersion'),
  };
}

export async function readLand(sql: Reader, holdingId: string): Promise<Land | null> {
  const [land = null] = await selectJson<Land>(sql, 'SELECT json FROM land WHERE holding_id = ?', [
    holdingId,
  ]);
  return land;
}

export async function replaceLand(sql: Transaction, land: Land): Promise<void> {
  await sql.run('REPLACE INTO land VALUES (?, ?, ?)', [
    land.holdingId,
    land.version,
    JSON.stringify(land),
  ]);
  sql.touch('reference');
}

export async function replaceActionTypes(
  sql: Transaction,
  { version, types }: ActionTypeCatalogue
): Promise<void> {
  await writeFact(sql, 'actionTypes', types);
  await writeFact(sql, 'actionTypesVersion', version);
  sql.touch('reference');
}
