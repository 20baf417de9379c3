/** Migration n takes `PRAGMA user_version` from n to n + 1. Never edit a released one: append. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE computers (
    id TEXT PRIMARY KEY,
    hostId TEXT NOT NULL UNIQUE,
    deviceId TEXT NOT NULL,
    name TEXT NOT NULL,
    os TEXT NOT NULL,
    pairKeyId TEXT NOT NULL,
    addresses TEXT NOT NULL, -- JSON
    lastSource TEXT NOT NULL, -- JSON
    lastUsedAt TEXT NOT NULL,
    toolbarPosition TEXT NOT NULL -- JSON
  );
  CREATE TABLE shortcuts (
    os TEXT NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    keys TEXT NOT NULL, -- JSON
    mode TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    PRIMARY KEY (os, id)
  );
  CREATE TABLE penButtonMaps (
    os TEXT NOT NULL,
    button INTEGER NOT NULL,
    action TEXT NOT NULL,
    shortcutId TEXT,
    PRIMARY KEY (os, button)
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    value TEXT NOT NULL -- JSON
  );
  `,
];
