import { randomInt, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createStorageError } from '../StartupError';
import { isProcessRunning } from './isProcessRunning';

const LOCK_NAME_PATTERN = /^startup-(?<pid>\d+)-.+\.lock$/;
const MAX_RETRY_DELAY_MS = 100;

/** An older lock is stale even if its `pid` is in use, because the OS reuses process ids. */
const LOCK_TIMEOUT_MS = 60_000;

/** Calls `run` while no other caller, in any process, holds the lock of `directory`. */
export async function withStartupLock<Result>(
  directory: string,
  run: () => Promise<Result>,
): Promise<Result> {
  const lockPath = await acquireLock(directory).catch((error: unknown) => {
    throw createStorageError(directory, error);
  });
  try {
    return await run();
  } finally {
    // On Windows a virus scanner can hold the file open. A lock that stays behind expires.
    await rm(lockPath, { force: true }).catch(() => undefined);
  }
}

/**
 * Each caller writes its own file before it looks for others, so of two simultaneous callers at
 * least one sees the other and retries. A single shared file could not be replaced atomically
 * after a crash.
 */
async function acquireLock(directory: string): Promise<string> {
  const lockName = `startup-${process.pid}-${randomUUID()}.lock`;
  const lockPath = path.join(directory, lockName);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  for (;;) {
    await writeFile(lockPath, '');
    const otherLockNames = (await readdir(directory)).filter(
      (name) => name !== lockName && LOCK_NAME_PATTERN.test(name),
    );
    if (otherLockNames.length === 0) return lockPath;
    await rm(lockPath, { force: true });
    for (const name of otherLockNames) await removeLockIfStale(path.join(directory, name));
    await delay(randomInt(MAX_RETRY_DELAY_MS));
  }
}

async function removeLockIfStale(lockPath: string): Promise<void> {
  const status = await stat(lockPath).catch(() => null);
  if (!status) return;
  const pid = Number(LOCK_NAME_PATTERN.exec(path.basename(lockPath))?.groups?.pid);
  const isExpired = Math.abs(Date.now() - status.mtimeMs) > LOCK_TIMEOUT_MS;
  if (isExpired || !isProcessRunning(pid)) await rm(lockPath, { force: true });
}
