// The desktop app with a fake platform, which prints each pen and key event that it receives.

import { runDesktopApp } from '../../desktop/src/runDesktopApp';
import { createFakePlatform } from '../fakeComputer/createFakePlatform';

// The stream worker is the real one, and must not reach the machine's own X server.
delete process.env.DISPLAY;

const platform = createFakePlatform({ name: process.env.COMPUTER_NAME });
platform.injected.events.on('key', ({ action, code }) => console.log(`key ${action} ${code}`));
platform.injected.events.on('pen', ({ action }) => console.log(`pen ${action}`));

void runDesktopApp({ createPlatform: () => platform, additionalOrigins: [] });
