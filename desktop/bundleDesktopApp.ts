import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import desktopManifest from './package.json';

/** These load binaries from their own directories, so they are copied and not bundled. */
const NATIVE_PACKAGES = ['koffi', 'sharp'] as const;

interface BundleOptions {
  /** A module that calls `runDesktopApp`. */
  entryPoint: string;
  /** Its contents are replaced. */
  outputDirectory: string;
}

interface PackageManifest {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
}

/** Writes a companion that starts with `node .`. Requires the built control page in ui/dist. */
export async function bundleDesktopApp({
  entryPoint,
  outputDirectory,
}: BundleOptions): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: entryPoint,
      streamWorker: path.join(__dirname, 'src/stream/streamWorker.ts'),
    },
    outdir: path.join(outputDirectory, 'lib'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    // V8 keeps the source in memory, at two bytes a character when a comment is not Latin-1.
    minifyWhitespace: true,
    legalComments: 'linked',
    lineLimit: 200,
    external: [...NATIVE_PACKAGES],
    // The `open` package reads import.meta.url, which CommonJS lacks.
    define: { 'import.meta.url': 'importMetaUrl' },
    banner: {
      js: `'use strict'; const importMetaUrl = require('node:url').pathToFileURL(__filename).href;`,
    },
  });
  await cp(path.join(__dirname, 'ui/dist'), path.join(outputDirectory, 'ui/dist'), {
    recursive: true,
  });
  for (const name of NATIVE_PACKAGES) await copyPackage(name, __dirname, outputDirectory);
  await writeManifest(outputDirectory);
}

/** Copies a package and its dependencies. Optional ones for other platforms are not installed. */
async function copyPackage(
  name: string,
  dependentDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const packageDirectory = createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(name)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((directory) => existsSync(path.join(directory, 'package.json')));
  if (!packageDirectory) return;

  await cp(packageDirectory, path.join(outputDirectory, 'node_modules', name), { recursive: true });
  const manifestJson = await readFile(path.join(packageDirectory, 'package.json'), 'utf8');
  const { dependencies, optionalDependencies } = JSON.parse(manifestJson) as PackageManifest;
  for (const dependencyName of Object.keys({ ...dependencies, ...optionalDependencies })) {
    await copyPackage(dependencyName, packageDirectory, outputDirectory);
  }
}

async function writeManifest(outputDirectory: string): Promise<void> {
  const { name, version, dependencies } = desktopManifest;
  const manifest = {
    name,
    version,
    private: true,
    main: 'lib/main.js',
    dependencies: Object.fromEntries(NATIVE_PACKAGES.map((key) => [key, dependencies[key]])),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
