import { createSqlFiles } from '../../../../../test/support/sqlite';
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
