import { type Action, type Day, searchWords } from '@xeira/domain';
import { compact } from 'es-toolkit';

import type { SqlValue } from '../../services/storage';
import type { Reader } from '../database';
import { IN_LIST, selectJson } from '../json';
import type { ActionFilter } from '../types';

type Condition = readonly [sql: string, ...parameters: SqlValue[]];

export type Page = Readonly<{ limit: number; offset?: number }>;

const ON_ELEMENTS = `serial IN (SELECT serial FROM action_elements WHERE element_key ${IN_LIST})`;

/** Newest first. */
export function searchActions(
  sql: Reader,
  holdingId: string,
  filter: ActionFilter,
  { limit, offset = 0 }: Page
): Promise<Action[]> {
  const [where, ...parameters] = whereOf(holdingId, filter);
  return selectJson(
    sql,
    `SELECT json FROM actions WHERE ${where}
     ORDER BY date DESC, serial DESC LIMIT ? OFFSET ?`,
    [...parameters, limit, offset]
  );
}

export async function countActions(
  sql: Reader,
  holdingId: string,
  filter: ActionFilter
): Promise<number> {
  const [where, ...parameters] = whereOf(holdingId, filter);
  const [row] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM actions WHERE ${where}`,
    parameters
  );
  return row?.count ?? 0;
}

export async function countByType(
  sql: Reader,
  holdingId: string,
  filter: ActionFilter
): Promise<Record<string, number>> {
  const [where, ...parameters] = whereOf(holdingId, filter);
  const rows = await sql.all<{ code: string; count: number }>(
    `SELECT type_code AS code, count(*) AS count FROM actions WHERE ${where} GROUP BY code`,
    parameters
  );
  return Object.fromEntries(rows.map(({ code, count }) => [code, count]));
}

/** Drafts and unsent changes: all that the registry does not have as submitted. */
export function findOpenActions(sql: Reader, holdingId: string): Promise<Action[]> {
  return selectJson(
    sql,
    `SELECT json FROM actions INDEXED BY actions_by_status
     WHERE status = 'draft' AND holding_id = ? AND deleted = 0
     UNION ALL
     SELECT json FROM actions INDEXED BY actions_unsent
     WHERE sync_state <> 'synced' AND status <> 'draft' AND holding_id = ?`,
    [holdingId, holdingId]
  );
}

/** Of the treatments on these elements whose interval touches the period, the last to end. */
export async function findRestrictingTreatment(
  sql: Reader,
  holdingId: string,
  { elementKeys, from, to }: Readonly<{ elementKeys: readonly string[]; from: Day; to: Day }>
): Promise<Action | null> {
  const [treatment = null] = await selectJson<Action>(
    sql,
    `SELECT json FROM actions INDEXED BY actions_by_interval
     WHERE holding_id = ? AND safe_from > ? AND date <= ? AND deleted = 0 AND ${ON_ELEMENTS}
     ORDER BY safe_from DESC LIMIT 1`,
    [holdingId, from, to, JSON.stringify(elementKeys)]
  );
  return treatment;
}

function whereOf(holdingId: string, filter: ActionFilter): Condition {
  const { status, typeCode, from, to, search = '', elementKeys, localIds, drawnAt } = filter;
  const landByWord = new Map(filter.landByWord);
  const conditions = compact<Condition | '' | undefined>([
    ['holding_id = ? AND deleted = 0', holdingId],
    // The plus keeps SQLite on the index that is already in date order.
    status && ['+status = ?', status],
    typeCode && ['type_code = ?', typeCode],
    from && ['date >= ?', from],
    to && ['date <= ?', to],
    elementKeys && [ON_ELEMENTS, JSON.stringify(elementKeys)],
    localIds && [`local_id ${IN_LIST}`, JSON.stringify(localIds)],
    drawnAt && [
      `(lng >= ? AND lat >= ? AND lng <= ? AND lat <= ? OR anchor ${IN_LIST})`,
      ...drawnAt.bounds,
      JSON.stringify(drawnAt.anchors),
    ],
    ...searchWords(search).map((word) => wordCondition(word, landByWord.get(word))),
  ]);
  return [
    conditions.map(([text]) => text).join(' AND '),
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}

function wordCondition(word: string, elementKeys?: readonly string[]): Condition {
  const inText = 'instr(search_text, ?)';
  return elementKeys
    ? [`(${inText} OR ${ON_ELEMENTS})`, word, JSON.stringify(elementKeys)]
    : [inText, word];
}
