import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { connectionTo, createSqlFiles } from '../../../../../test/support/sqlite';
import { openDatabase } from '../database';
import { MIGRATIONS } from '../migrations';
import { readFact, writeFact } from '../repositories/facts';

const stamp = (sql, value) => writeFact(sql, 'lastSyncedAt', value);
const stampIn = (database) => database.read((sql) => readFact(sql, 'lastSyncedAt'));

test('migrations are numbered in order, and a migrated file opens whole', async () => {
  expect(MIGRATIONS.map(({ version }) => version)).toEqual(MIGRATIONS.map((_, index) => index + 1));
  const files = createSqlFiles();
  await (await openDatabase(await files.open('a'))).write((sql) => stamp(sql, 'kept'));
  expect(await stampIn(await openDatabase(await files.open('a')))).toBe('kept');
});

test('a file from a newer release is refused, not altered', async () => {
  const connection = await createSqlFiles().open('a');
  await connection.script('PRAGMA user_version = 99');
  await expect(openDatabase(connection)).rejects.toThrow('newer version');
});

test('a failed write leaves nothing, tells nobody, and is never seen by a read beside it', async () => {
  const database = await openDatabase(await createSqlFiles().open('a'));
  const onCommit = jest.fn();
  database.onCommit(onCommit);
  const failing = database.write(async (sql) => {
    await stamp(sql, 'half');
    sql.touch('holdings');
    throw new Error('The disk is full.');
  });
  const read = stampIn(database);

  await expect(failing).rejects.toThrow('The disk is full.');
  expect(await read).toBeNull();
  expect(onCommit).not.toHaveBeenCalled();
});

test('a killed app leaves its last commit, and only a short log for the next launch to read', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'xeira-'));
  const running = new Sqlite(join(folder, 'running'));
  const database = await openDatabase(connectionTo(running));
  for (let commit = 1; commit <= 300; commit++) await database.write((sql) => stamp(sql, commit));

  for (const ending of ['', '-wal'])
    cpSync(join(folder, `running${ending}`), join(folder, `left${ending}`));
  const left = new Sqlite(join(folder, 'left'));
  expect(await stampIn(await openDatabase(connectionTo(left)))).toBe(300);
  expect(left.pragma('wal_checkpoint')[0].log).toBeLessThanOrEqual(100);

  [running, left].forEach((file) => file.close());
  rmSync(folder, { recursive: true });
});
