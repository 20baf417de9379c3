import type { ScreenCapturer } from '../../types';
import { requestPreciseTimers } from '../power';
import { enableDpiAwareness } from '../windowSystem/displays';
import { DesktopDuplication } from './DesktopDuplication';
import { DuplicationWatcher } from './DuplicationWatcher';
import { GdiCapturer } from './GdiCapturer';

/** Desktop Duplication reports the changes and supplies the pixels; GDI supplies what it cannot. */
export function createWindowsCapturer(): ScreenCapturer {
  enableDpiAwareness();
  const gdiCapturer = new GdiCapturer();
  const duplication = DesktopDuplication.open();
  const watcher = duplication && new DuplicationWatcher(duplication);
  const releasePreciseTimers = requestPreciseTimers();
  return {
    captureRegion: (region) => watcher?.captureRegion(region) ?? gdiCapturer.captureRegion(region),
    watchChanges: watcher?.watchChanges.bind(watcher),
    close() {
      releasePreciseTimers();
      watcher?.close();
      gdiCapturer.close();
    },
  };
}
