// The companion with inputtest's pen and touchscreen. `startXorgCompanion` runs it.

import { createLinuxPlatform } from '../../desktop/src/platform/linux';
import { runDesktopApp } from '../../desktop/src/runDesktopApp';
import { createInputTestDevices } from './createInputTestDevices';

const previewOrigin = process.env.PREVIEW_ORIGIN;

void runDesktopApp({
  createPlatform: () => createLinuxPlatform(createInputTestDevices),
  additionalOrigins: previewOrigin ? [previewOrigin] : [],
});
