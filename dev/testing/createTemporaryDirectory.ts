import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addCleanup } from './addCleanup';

/** The directory is removed after the current Jest test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'nibwire-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
