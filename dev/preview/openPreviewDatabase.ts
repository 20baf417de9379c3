import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/types';

let pendingWriteCount = 0;

/** Marks `body` with `data-writing`, so that a test does not reload the page during a write. */
async function trackWrite<Result>(write: Promise<Result>): Promise<Result> {
  pendingWriteCount += 1;
  document.body.toggleAttribute('data-writing', true);
  try {
    return await write;
  } finally {
    pendingWriteCount -= 1;
    document.body.toggleAttribute('data-writing', pendingWriteCount > 0);
  }
}

/** Also runs the SQL that a test or the benchmark put in `sessionStorage.seedSql`, once. */
export async function openPreviewDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('nibwire.db');
  const seedSql = sessionStorage.getItem('seedSql');
  sessionStorage.removeItem('seedSql');
  if (seedSql) await database.execAsync(seedSql);
  return {
    execAsync: (sql) => trackWrite(database.execAsync(sql)),
    runAsync: (sql, parameters) => trackWrite(database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
