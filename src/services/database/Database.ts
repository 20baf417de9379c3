import * as z from 'zod';

import type { SqlConnection, SqlValue } from '../types';
import { MIGRATIONS } from './migrations';

const userVersionRowSchema = z.object({ user_version: z.int() });

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {}

type Statement = [sql: string, parameters: SqlValue[]];

/** Runs one operation at a time, so that no statement joins another caller's transaction. */
export class Database {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  async migrateSchema(): Promise<void> {
    const [row] = await this.selectRows(userVersionRowSchema, ['PRAGMA user_version', []]);
    const version = row?.user_version ?? 0;
    if (version === MIGRATIONS.length) return;
    if (version > MIGRATIONS.length) {
      throw new NewerDatabaseError(`user_version ${version} exceeds ${MIGRATIONS.length}`);
    }
    await this.runTransaction(async () => {
      for (const migration of MIGRATIONS.slice(version)) await this.connection.execAsync(migration);
      await this.connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }

  async selectRows<Row>(rowSchema: z.ZodType<Row>, statement: Statement): Promise<Row[]> {
    const rows = await this.enqueueOperation(() => this.connection.getAllAsync(...statement));
    return rows.map((row) => rowSchema.parse(row));
  }

  /** Applies all of `statements` or none. */
  runStatements(statements: Statement[]): Promise<void> {
    return this.runTransaction(async () => {
      for (const statement of statements) await this.connection.runAsync(...statement);
    });
  }

  private runTransaction(operation: () => Promise<void>): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.connection.execAsync('BEGIN');
      try {
        await operation();
        await this.connection.execAsync('COMMIT');
      } catch (error) {
        await this.connection.execAsync('ROLLBACK');
        throw error;
      }
    });
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
