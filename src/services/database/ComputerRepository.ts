import { base64 } from '@scure/base';

import { computerSchema, type Computer } from '@/domain/computer';

import type { SecureStorage } from '../types';
import type { Database } from './Database';
import { createJsonColumnSchema } from './jsonColumn';

const rowSchema = computerSchema.extend({
  addresses: createJsonColumnSchema(computerSchema.shape.addresses),
  lastSource: createJsonColumnSchema(computerSchema.shape.lastSource),
  toolbarPosition: createJsonColumnSchema(computerSchema.shape.toolbarPosition),
});

/** Keeps each computer in the database and its pair key in secure storage. */
export class ComputerRepository {
  constructor(
    private readonly database: Database,
    private readonly secureStorage: SecureStorage,
  ) {}

  listComputers(): Promise<Computer[]> {
    return this.database.selectRows(rowSchema, ['SELECT * FROM computers', []]);
  }

  saveComputer(computer: Computer): Promise<void> {
    const sql = `
      INSERT OR REPLACE INTO computers (
        id, hostId, deviceId, name, os, pairKeyId, addresses, lastSource, lastUsedAt, toolbarPosition
      ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;
    const parameters = [
      computer.id,
      computer.hostId,
      computer.deviceId,
      computer.name,
      computer.os,
      computer.pairKeyId,
      JSON.stringify(computer.addresses),
      JSON.stringify(computer.lastSource),
      computer.lastUsedAt,
      JSON.stringify(computer.toolbarPosition),
    ];
    return this.database.runStatements([[sql, parameters]]);
  }

  /** After each step the saved record names a key that exists, so an interruption loses nothing. */
  async savePairing(computer: Computer, pairKey: Uint8Array, previous?: Computer): Promise<void> {
    await this.secureStorage.setItem(computer.pairKeyId, base64.encode(pairKey));
    await this.saveComputer(computer);
    if (previous) await this.secureStorage.deleteItem(previous.pairKeyId);
  }

  async loadPairKey({ pairKeyId }: Computer): Promise<Uint8Array | null> {
    const encodedKey = await this.secureStorage.getItem(pairKeyId);
    return encodedKey === null ? null : base64.decode(encodedKey);
  }

  async deleteComputer({ id, pairKeyId }: Computer): Promise<void> {
    await this.secureStorage.deleteItem(pairKeyId);
    await this.database.runStatements([['DELETE FROM computers WHERE id = ?', [id]]]);
  }
}
