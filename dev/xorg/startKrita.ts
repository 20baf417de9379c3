import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PAGE_COLOR, waitForPageBounds } from './images';
import type { DrawingApplication } from './types';
import type { XorgDesktop } from './XorgDesktop';

const PAINTING_SIZE = { width: 1200, height: 800 };

/** Opens an empty painting, in a window that is smaller than the screen. */
export async function startKrita(desktop: XorgDesktop): Promise<DrawingApplication> {
  const settingsDirectory = path.join(desktop.homeDirectory, '.config');
  await mkdir(settingsDirectory, { recursive: true });
  // The dummy video driver has only software OpenGL, which is slower than Krita's own renderer.
  await writeFile(
    path.join(settingsDirectory, 'kritadisplayrc'),
    '[General]\nOpenGLRenderer=none\n',
  );
  // Unlike PNG, BMP has no export options to confirm.
  const documentPath = path.join(desktop.homeDirectory, 'painting.bmp');
  const size = `${PAINTING_SIZE.width}x${PAINTING_SIZE.height}`;
  await desktop.runCommand('convert', ['-size', size, `canvas:${PAGE_COLOR}`, documentPath]);

  const child = desktop.startProcess('krita', ['--nosplash', documentPath]);
  const windowId = await desktop.waitForWindow(/painting\.bmp/);
  return { process: child, windowId, documentPath, pageBounds: await waitForPageBounds(desktop) };
}
