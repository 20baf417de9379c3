// Reads the output of `npm run build:android`.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../../dist/android');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function readOutput(path: string) {
  return readFileSync(join(OUTPUT_DIRECTORY, path));
}

const bundlePath = JSON.parse(readOutput('metadata.json').toString()).fileMetadata.android.bundle;
const sourcePaths: string[] = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;

it('is Hermes bytecode', () => {
  expect(readOutput(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

it('contains the native services', () => {
  expect(sourcePaths).toContain('/src/services/native/createNativeServices.ts');
});

it('contains nothing from dev/, the tests or the companion', () => {
  expect(sourcePaths.filter((path) => /^\/(dev|e2e|bench|desktop)\/|\.test\./.test(path))).toEqual(
    [],
  );
});

it('contains no package that only the preview needs', () => {
  const previewPackagePattern = /node_modules\/(react-native-web|canvaskit-wasm|@noble\/ciphers)\//;

  expect(sourcePaths.filter((path) => previewPackagePattern.test(path))).toEqual([]);
});
