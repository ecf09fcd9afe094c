import type { SqlValue } from '../services/storage';
import type { Reader } from './database';

/** Takes a whole list as one JSON parameter, so that no list is too long and none is spliced in. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Runs a query that selects a `json` column, and parses each row's. */
export async function selectJson<Value>(
  sql: Reader,
  query: string,
  parameters: readonly SqlValue[] = []
): Promise<Value[]> {
  const rows = await sql.all<{ json: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.json) as Value);
}
