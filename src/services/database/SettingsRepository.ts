import * as z from 'zod';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import type { Database } from './Database';
import { createJsonColumnSchema } from './jsonColumn';

const rowSchema = z.object({ value: createJsonColumnSchema(settingsSchema) });

export class SettingsRepository {
  constructor(private readonly database: Database) {}

  async loadSettings(): Promise<Settings> {
    const [row] = await this.database.selectRows(rowSchema, ['SELECT value FROM settings', []]);
    return row?.value ?? DEFAULT_SETTINGS;
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.database.runStatements([
      ['INSERT OR REPLACE INTO settings (id, value) VALUES (1, ?)', [JSON.stringify(settings)]],
    ]);
  }
}
