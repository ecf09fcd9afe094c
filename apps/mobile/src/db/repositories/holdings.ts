import type { FeedSpan, Holding, Instant } from '@xeira/domain';

import type { Reader, Transaction } from '../database';
import type { StoredHolding } from '../types';

type Row = Omit<StoredHolding, keyof Holding | 'withdrawn'> & { json: string; withdrawn: number };

/** A withdrawn holding is listed only while it has unsent work. */
export async function listHoldings(sql: Reader): Promise<StoredHolding[]> {
  const rows = await sql.all<Row>(
    `SELECT json, withdrawn, last_downloaded_at AS lastDownloadedAt,
       (SELECT count(*) FROM actions INDEXED BY actions_unsent
        WHERE holding_id = holdings.id AND sync_state <> 'synced') AS unsentCount,
       (SELECT count(*) FROM actions INDEXED BY actions_refused
        WHERE holding_id = holdings.id AND refused) AS rejectedCount
     FROM holdings
     WHERE NOT withdrawn OR unsentCount > 0 OR id IN (SELECT holding_id FROM forms)`
  );
  return rows.map(({ json, withdrawn, ...counts }) => ({
    ...(JSON.parse(json) as Holding),
    ...counts,
    withdrawn: withdrawn === 1,
  }));
}

/** Takes the registry's complete list: a holding that is not on it is withdrawn. */
export async function replaceHoldings(
  sql: Transaction,
  holdings: readonly Holding[]
): Promise<void> {
  await sql.run('UPDATE holdings SET withdrawn = 1');
  await sql.run(
    `INSERT INTO holdings (id, json) SELECT value->>'id', value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET json = excluded.json, withdrawn = 0`,
    [JSON.stringify(holdings)]
  );
  sql.touch('holdings');
}

/** Holdings where a verdict from the registry's staff is due, and the one that is open. */
export async function findHoldingsToRefresh(sql: Reader, openId: string | null): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM holdings WHERE NOT withdrawn AND (id = ? OR EXISTS (
       SELECT 1 FROM actions
       WHERE status = 'pending_validation' AND holding_id = holdings.id AND deleted = 0))
     ORDER BY id = ? DESC`,
    [openId, openId]
  );
  return rows.map(({ id }) => id);
}

export async function markDownloaded(sql: Transaction, id: string, at: Instant): Promise<void> {
  await sql.run('UPDATE holdings SET last_downloaded_at = ? WHERE id = ?', [at, id]);
  sql.touch('holdings');
}

/** How far the phone has read the holding's feed. */
export async function readFeedSequence(sql: Reader, id: string): Promise<number> {
  const [row] = await sql.all<{ sequence: number }>(
    'SELECT feed_sequence AS sequence FROM holdings WHERE id = ?',
    [id]
  );
  return row?.sequence ?? 0;
}

/** Moves on over a span, unless that would leave a gap before it or go backwards. */
export async function advanceFeed(
  sql: Transaction,
  { holdingId, after, through }: FeedSpan
): Promise<void> {
  await sql.run(
    'UPDATE holdings SET feed_sequence = ? WHERE id = ? AND feed_sequence BETWEEN ? AND ?',
    [through, holdingId, after, through]
  );
}
