import { elementKey, foldText, harvestIntervalOf, searchableText } from '@xeira/domain';

import type { Reader, Transaction } from '../database';
import { IN_LIST, selectJson } from '../json';
import type { StoredAction } from '../types';

/** Deleted ones too. */
export function findActions(sql: Reader, localIds: readonly string[]): Promise<StoredAction[]> {
  return selectJson(sql, `SELECT json FROM actions WHERE local_id ${IN_LIST}`, [
    JSON.stringify(localIds),
  ]);
}

/** Queued, refused and conflict copies, of every holding, oldest first. */
export function findUnsentActions(sql: Reader): Promise<StoredAction[]> {
  return selectJson(
    sql,
    `SELECT json FROM actions INDEXED BY actions_unsent
     WHERE sync_state <> 'synced' ORDER BY serial`
  );
}

export async function putActions(
  sql: Transaction,
  actions: readonly StoredAction[]
): Promise<void> {
  if (actions.length === 0) return;
  // An action keeps its serial, which orders those of one day by when the phone first had them.
  await sql.run(
    `REPLACE INTO actions
     SELECT (SELECT serial FROM actions WHERE local_id = value->>0),
            value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7,
            value->>8, value->>9, value->>10, value->>11, value->>12, value->13
     FROM json_each(?)`,
    [JSON.stringify(actions.map(toRow))]
  );
  sql.touch('actions');
}

export async function removeActions(sql: Transaction, localIds: readonly string[]): Promise<void> {
  await sql.run(`DELETE FROM actions WHERE local_id ${IN_LIST}`, [JSON.stringify(localIds)]);
  sql.touch('actions');
}

/** In the order of the table's columns, after the serial. */
function toRow(action: StoredAction): unknown[] {
  const [firstElement] = action.elementRefs;
  const anchor = action.lat === null && firstElement ? elementKey(firstElement) : null;
  return [
    action.localId,
    action.holdingId,
    action.deleted,
    action.typeCode,
    action.date,
    action.status,
    action.syncState,
    action.syncError !== null,
    action.lat,
    action.lng,
    anchor,
    harvestIntervalOf(action)?.safeFrom ?? null,
    foldText(searchableText(action)),
    action,
  ];
}
