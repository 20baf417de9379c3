import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../../dev/testing/createTemporaryDirectory';
import { withStartupLock } from './withStartupLock';

let directory;
beforeEach(() => {
  directory = createTemporaryDirectory();
});

const startInstance = () => Promise.resolve('started');

it('runs simultaneous callers one at a time', async () => {
  const counterPath = join(directory, 'counter');
  writeFileSync(counterPath, '0');
  const incrementCounter = async () =>
    writeFile(counterPath, String(Number(await readFile(counterPath, 'utf8')) + 1));

  await Promise.all(Array.from({ length: 8 }, () => withStartupLock(directory, incrementCounter)));

  expect(readFileSync(counterPath, 'utf8')).toBe('8');
});

it('releases the lock when the start fails', async () => {
  const failure = withStartupLock(directory, () => Promise.reject(new Error('port in use')));

  await expect(failure).rejects.toThrow('port in use');
  expect(readdirSync(directory)).toEqual([]);
});

it('ignores the lock of a process that has exited', async () => {
  const { pid } = spawnSync(process.execPath, ['--version']);
  writeFileSync(join(directory, `startup-${pid}-a.lock`), '');

  expect(await withStartupLock(directory, startInstance)).toBe('started');
});

it('ignores an expired lock whose process id was reused', async () => {
  const lockPath = join(directory, `startup-${process.pid}-a.lock`);
  writeFileSync(lockPath, '');
  utimesSync(lockPath, 0, 0);

  expect(await withStartupLock(directory, startInstance)).toBe('started');
});

it('names a directory that it cannot use', async () => {
  const filePath = join(directory, 'file');
  writeFileSync(filePath, '');

  await expect(withStartupLock(filePath, startInstance)).rejects.toThrow(
    `Nibwire cannot use ${filePath}.`,
  );
});
