import Sqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit';

/** Real SQLite behind the app's own interface. */
export function connectionTo(file) {
  const prepare = memoize((sql) => file.prepare(sql));
  return {
    script: async (sql) => void file.exec(sql),
    run: async (sql, parameters = []) => void prepare(sql).run(...parameters),
    all: async (sql, parameters = []) => prepare(sql).all(...parameters),
    close: async () => {},
  };
}

/** Databases in memory that outlive their connections, as files do. */
export function createSqlFiles() {
  const files = new Map();
  return {
    files,
    async open(name) {
      if (!files.has(name)) files.set(name, new Sqlite(':memory:'));
      return connectionTo(files.get(name));
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}
