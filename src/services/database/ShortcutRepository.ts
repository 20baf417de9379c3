import type { HostOs } from '@nibwire/protocol';

import { penButtonMapSchema, shortcutSchema, type ShortcutProfile } from '@/domain/shortcut';

import type { Database } from './Database';
import { createJsonColumnSchema } from './jsonColumn';

const shortcutRowSchema = shortcutSchema.extend({
  keys: createJsonColumnSchema(shortcutSchema.shape.keys),
});

// json_each inserts a whole list in one call to the native module.
const INSERT_SHORTCUTS = `
  INSERT INTO shortcuts (os, id, label, keys, mode, sortOrder)
  SELECT ?, value ->> 'id', value ->> 'label', value -> 'keys', value ->> 'mode', key
  FROM json_each(?)`;
const INSERT_PEN_BUTTON_MAPS = `
  INSERT INTO penButtonMaps (os, button, action, shortcutId)
  SELECT ?, value ->> 'button', value ->> 'action', value ->> 'shortcutId'
  FROM json_each(?)`;

export class ShortcutRepository {
  constructor(private readonly database: Database) {}

  /** Returns null when the profile of `os` was never saved. */
  async loadProfile(os: HostOs): Promise<ShortcutProfile | null> {
    const penButtons = await this.database.selectRows(penButtonMapSchema, [
      'SELECT * FROM penButtonMaps WHERE os = ? ORDER BY button',
      [os],
    ]);
    if (penButtons.length === 0) return null;
    const shortcuts = await this.database.selectRows(shortcutRowSchema, [
      'SELECT * FROM shortcuts WHERE os = ? ORDER BY sortOrder',
      [os],
    ]);
    return { shortcuts, penButtons };
  }

  saveProfile(os: HostOs, { shortcuts, penButtons }: ShortcutProfile): Promise<void> {
    return this.database.runStatements([
      ['DELETE FROM shortcuts WHERE os = ?', [os]],
      ['DELETE FROM penButtonMaps WHERE os = ?', [os]],
      [INSERT_SHORTCUTS, [os, JSON.stringify(shortcuts)]],
      [INSERT_PEN_BUTTON_MAPS, [os, JSON.stringify(penButtons)]],
    ]);
  }
}
