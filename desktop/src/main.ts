import { createPlatform } from './platform/selectPlatform';
import { runDesktopApp } from './runDesktopApp';

void runDesktopApp({ createPlatform, additionalOrigins: [] });
