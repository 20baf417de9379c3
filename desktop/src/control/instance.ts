import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';

import { callControlApi, formatPageUrl } from './controlClient';
import { isProcessRunning } from './isProcessRunning';
import type { ControlAccess } from './types';

// Both files contain the token.
const FILE_OPTIONS = { mode: 0o600 };

const instanceSchema = z.object({ pid: z.int().positive(), origin: z.url(), token: z.string() });
const pageLinkResponseSchema = z.object({ pageLink: z.url() });

function getInstanceFilePath(configurationDirectory: string): string {
  return path.join(configurationDirectory, 'instance.json');
}

/** This file redirects a browser to the control page, so its path can be printed in a log. */
export function getRedirectFilePath(configurationDirectory: string): string {
  return path.join(configurationDirectory, 'control-page.html');
}

export async function writeInstanceFiles(directory: string, access: ControlAccess): Promise<void> {
  const redirectHtml = `<!doctype html><meta http-equiv="refresh" content="0;url=${formatPageUrl(access)}">`;
  const instanceJson = JSON.stringify({ pid: process.pid, ...access });
  await writeFileAtomic(getRedirectFilePath(directory), redirectHtml, FILE_OPTIONS);
  await writeFileAtomic(getInstanceFilePath(directory), instanceJson, FILE_OPTIONS);
}

export async function removeInstanceFiles(directory: string): Promise<void> {
  await rm(getInstanceFilePath(directory), { force: true });
  await rm(getRedirectFilePath(directory), { force: true });
}

export async function readInstanceFile(directory: string): Promise<z.infer<typeof instanceSchema>> {
  return instanceSchema.parse(JSON.parse(await readFile(getInstanceFilePath(directory), 'utf8')));
}

/** Returns null when there is no instance file, or when a killed process left it behind. */
export async function findRunningInstance(directory: string): Promise<{ pageLink: string } | null> {
  try {
    const instance = await readInstanceFile(directory);
    // The port of a process that has exited may belong to another program.
    if (!isProcessRunning(instance.pid)) return null;
    const response = await callControlApi(instance, 'page-links', {});
    return pageLinkResponseSchema.parse(await response.json());
  } catch {
    return null;
  }
}
