// The companion with inputtest's pen and touchscreen. `startXorgCompanion` runs it.

import { createLinuxPlatform } from '../../desktop/src/platform/linux';
import { runDesktopApp } from '../../desktop/src/runDesktopApp';
import { createInputTestDevices } from './createInputTestDevices';

const { PREVIEW_ORIGIN } = process.env;

void runDesktopApp({
  createPlatform: () => createLinuxPlatform(createInputTestDevices),
  additionalOrigins: PREVIEW_ORIGIN ? [PREVIEW_ORIGIN] : [],
});
