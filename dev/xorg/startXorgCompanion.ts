import path from 'node:path';

import {
  createSourceCommand,
  startDesktopProcess,
  type DesktopProcess,
} from '../desktop/startDesktopProcess';
import type { XorgDesktop } from './XorgDesktop';

/** Stop the companion before `desktop`. One companion at a time can use its input devices. */
export function startXorgCompanion(
  desktop: XorgDesktop,
  previewOrigin = '',
): Promise<DesktopProcess> {
  return startDesktopProcess({
    command: createSourceCommand(path.join(__dirname, 'main.ts')),
    environment: { ...desktop.environment, PREVIEW_ORIGIN: previewOrigin },
  });
}
