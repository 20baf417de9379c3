import { randomUUID } from 'node:crypto';

import initSqlJs, { type Database } from 'sql.js';

import type { DeviceServices } from '@/services/AppServices';
import type { SecureStorage, SqlConnection, SqlValue } from '@/services/types';

import { FakeDiscovery } from './FakeDiscovery';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { nodeCrypto } from './nodeCrypto';

/** Device services whose storage outlives the stores, as it outlives the app's process. */
export class FakeDevice implements DeviceServices {
  readonly deviceName = 'Test tablet';
  readonly createId = randomUUID;
  readonly crypto = nodeCrypto;
  readonly discovery = new FakeDiscovery();
  readonly network = new FakeNetworkMonitor();
  readonly lifecycle = new FakeLifecycle();
  readonly secureItems = new Map<string, string>();
  readonly secureStorage: SecureStorage = {
    getItem: (key) => this.runOperation(() => this.secureItems.get(key) ?? null),
    setItem: (key, value) => this.runOperation(() => void this.secureItems.set(key, value)),
    deleteItem: (key) => this.runOperation(() => void this.secureItems.delete(key)),
  };

  private database: Database | null = null;
  private remainingOperationCount = Infinity;

  /** Every storage operation after the next `operationCount` fails, until `openDatabase`. */
  failStorageAfter(operationCount: number): void {
    this.remainingOperationCount = operationCount;
  }

  /** Opens what the previous connection committed, as a new process would. */
  async openDatabase(): Promise<SqlConnection> {
    const database = this.database ?? new (await initSqlJs()).Database();
    // SQLite rolls back the open transaction of a killed process. SAVEPOINT ensures there is one.
    database.exec('SAVEPOINT recovery; ROLLBACK');
    this.database = database;
    this.remainingOperationCount = Infinity;
    return {
      execAsync: (sql) => this.runOperation(() => void database.exec(sql)),
      runAsync: (sql, parameters) => this.runOperation(() => database.run(sql, parameters)),
      getAllAsync: (sql, parameters) =>
        this.runOperation(() => selectRows(database, sql, parameters)),
    };
  }

  private runOperation<Result>(operation: () => Result): Promise<Result> {
    this.remainingOperationCount -= 1;
    if (this.remainingOperationCount < 0) return Promise.reject(new Error('storage failed'));
    return Promise.resolve().then(operation);
  }
}

function selectRows(database: Database, sql: string, parameters: SqlValue[]): unknown[] {
  const statement = database.prepare(sql, parameters);
  const rows: unknown[] = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}
