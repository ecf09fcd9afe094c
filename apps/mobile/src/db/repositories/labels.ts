import type { LandLabel } from '@xeira/domain';

import type { Reader, Transaction } from '../database';
import { selectJson } from '../json';

/** The JSON of a label, or null for its removal. */
export type UnsentLabel = Readonly<{ holdingId: string; id: string; json: string | null }>;

export function listLabels(sql: Reader, holdingId: string): Promise<LandLabel[]> {
  return selectJson(sql, 'SELECT json FROM labels WHERE holding_id = ? AND json IS NOT NULL', [
    holdingId,
  ]);
}

/** Null removes it. Either way the change waits to be sent. */
export async function changeLabel(
  sql: Transaction,
  holdingId: string,
  id: string,
  label: LandLabel | null
): Promise<void> {
  await sql.run('REPLACE INTO labels VALUES (?, ?, 1, ?)', [
    holdingId,
    id,
    label && JSON.stringify(label),
  ]);
  sql.touch('labels');
}

/** Those of a withdrawn holding can no longer be sent, and are left out. */
export function findUnsentLabels(sql: Reader): Promise<UnsentLabel[]> {
  return sql.all(
    `SELECT holding_id AS holdingId, id, json FROM labels
     WHERE unsent AND holding_id IN (SELECT id FROM holdings WHERE NOT withdrawn)`
  );
}

/** A label that was changed again meanwhile stays unsent. */
export async function markLabelsSent(
  sql: Transaction,
  sent: readonly UnsentLabel[]
): Promise<void> {
  for (const { holdingId, id, json } of sent) {
    await sql.run('UPDATE labels SET unsent = 0 WHERE holding_id = ? AND id = ? AND json IS ?', [
      holdingId,
      id,
      json,
    ]);
  }
  sql.touch('labels');
}

export async function readLabelsMark(sql: Reader, holdingId: string): Promise<string | null> {
  const [row] = await sql.all<{ mark: string | null }>(
    'SELECT labels_mark AS mark FROM holdings WHERE id = ?',
    [holdingId]
  );
  return row?.mark ?? null;
}

/** Takes the server's labels in place of all but the unsent ones. */
export async function replaceSentLabels(
  sql: Transaction,
  holdingId: string,
  mark: string,
  labels: readonly LandLabel[]
): Promise<void> {
  await sql.run('DELETE FROM labels WHERE holding_id = ? AND NOT unsent', [holdingId]);
  await sql.run(`INSERT OR IGNORE INTO labels SELECT ?, value->>'id', 0, value FROM json_each(?)`, [
    holdingId,
    JSON.stringify(labels),
  ]);
  await sql.run('UPDATE holdings SET labels_mark = ? WHERE id = ?', [mark, holdingId]);
  sql.touch('labels');
}
