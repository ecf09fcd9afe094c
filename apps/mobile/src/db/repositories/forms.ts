import type { Reader, Transaction } from '../database';
import { selectJson } from '../json';
import type { ActionForm } from '../types';

/** Unfinished forms of every holding, the one typed in last coming first. */
export function listForms(sql: Reader): Promise<ActionForm[]> {
  return selectJson(sql, 'SELECT json FROM forms ORDER BY rowid DESC');
}

export async function putForm(sql: Transaction, form: ActionForm): Promise<void> {
  await sql.run('REPLACE INTO forms VALUES (?, ?, ?)', [
    form.localId,
    form.holdingId,
    JSON.stringify(form),
  ]);
  sql.touch('forms');
}

export async function removeForm(sql: Transaction, localId: string): Promise<void> {
  await sql.run('DELETE FROM forms WHERE local_id = ?', [localId]);
  sql.touch('forms');
}
