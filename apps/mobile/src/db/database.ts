import { attemptAsync } from 'es-toolkit';

import { createObservable } from '../lib/observable';
import { oneAtATime } from '../lib/oneAtATime';
import type { SqlConnection } from '../services/storage';
import { MIGRATIONS } from './migrations';

/** What a write has changed, so that screens know what to read again. */
export type Topic = 'actions' | 'forms' | 'holdings' | 'labels' | 'reference';

export type Reader = Pick<SqlConnection, 'all'>;

export type Transaction = Omit<SqlConnection, 'close'> &
  Readonly<{ touch: (topic: Topic) => void }>;

export type Database = Readonly<{
  read: <Result>(work: (sql: Reader) => Promise<Result>) => Promise<Result>;
  /** All or nothing. */
  write: <Result>(work: (sql: Transaction) => Promise<Result>) => Promise<Result>;
  onCommit: (listener: (topics: readonly Topic[]) => void) => () => void;
  close: () => Promise<void>;
}>;

/**
 * Large pages and a 32 MB cache keep a search of years of work in memory. Every commit is flushed.
 * The log stays short because an app is killed, not closed, and its next launch reads the log whole.
 */
const TUNING = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 100;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY`;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const committed = createObservable<readonly Topic[]>([]);
  // There is one connection, so whatever ran during a transaction would become part of it.
  const alone = oneAtATime();

  const write: Database['write'] = (work) =>
    alone(async () => {
      const topics = new Set<Topic>();
      try {
        await connection.script('BEGIN IMMEDIATE');
        const result = await work({ ...connection, touch: (topic) => topics.add(topic) });
        await connection.script('COMMIT');
        if (topics.size > 0) committed.set([...topics]);
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and refuses to again.
        await attemptAsync(() => connection.script('ROLLBACK'));
        throw error;
      }
    });

  await connection.script(TUNING);
  await migrate(connection, write);
  return {
    read: (work) => alone(() => work(connection)),
    write,
    onCommit: committed.subscribe,
    close: () => alone(connection.close),
  };
}

async function migrate(connection: SqlConnection, write: Database['write']): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) throw new Error('The database is from a newer version of Xeira.');
  for (const { version, script } of MIGRATIONS.slice(stored)) {
    await write((sql) => sql.script(`${script}; PRAGMA user_version = ${version}`));
  }
}
