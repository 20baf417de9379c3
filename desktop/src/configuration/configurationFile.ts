import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { PAIR_KEY_BYTE_COUNT } from '@nibwire/protocol';
import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';

import { StartupError } from '../StartupError';

const FORMAT_VERSION = 1;

const pairedDeviceSchema = z.object({
  deviceId: z.uuid(),
  name: z.string(),
  pairKey: z.base64().refine((key) => Buffer.byteLength(key, 'base64') === PAIR_KEY_BYTE_COUNT),
  lastUsedAt: z.iso.datetime(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

const configurationSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  hostId: z.uuid(),
  pairedDevices: z.array(pairedDeviceSchema),
});
export type Configuration = Omit<z.infer<typeof configurationSchema>, 'formatVersion'>;

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

/** Returns null when the file does not exist. Throws a StartupError when it is unusable. */
export function readConfigurationFile(filePath: string): Configuration | null {
  if (!existsSync(filePath)) return null;
  const content = parseJson(readFileSync(filePath, 'utf8'));
  if (newerFormatSchema.safeParse(content).success) {
    throw new StartupError(`${filePath} was saved by a newer version of Nibwire. Update Nibwire.`);
  }
  const configuration = configurationSchema.safeParse(content).data;
  if (!configuration) {
    throw new StartupError(
      `${filePath} is damaged. Restore it from a backup, or delete it and pair your devices again.`,
    );
  }
  return configuration;
}

/** The file holds pair keys, so only its owner can read it. */
export function writeConfigurationFile(filePath: string, configuration: Configuration): void {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, ...configuration }, null, 2);
  mkdirSync(dirname(filePath), { recursive: true, mode: 0o700 });
  writeFileAtomic.sync(filePath, `${content}\n`, { mode: 0o600 });
}

/** Returns undefined when `text` is not JSON. `trim` removes an editor's byte order mark. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
