import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlFiles } from '../services/storage';

export const sqlFiles: SqlFiles = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      script: (sql) => database.execAsync(sql),
      async run(sql, parameters = []) {
        await database.runAsync(sql, [...parameters]);
      },
      all: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
