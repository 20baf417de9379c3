import path from 'node:path';

import { bundleDesktopApp } from './bundleDesktopApp';

void bundleDesktopApp({
  entryPoint: path.join(__dirname, 'src/main.ts'),
  outputDirectory: path.join(__dirname, '../dist/desktop'),
});
