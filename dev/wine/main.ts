import { runDesktopApp } from '../../desktop/src/runDesktopApp';
import { createWinePlatform } from './createWinePlatform';

void runDesktopApp({ createPlatform: createWinePlatform, additionalOrigins: [] });
