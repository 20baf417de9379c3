import type { Display } from '../../types';
import { checkStatus, deliverPendingNotifications } from '../native/coreFoundation';
import type { NativeApi } from '../native/createNativeApi';
import { type ReleasePool, withReleasePool } from '../native/releasePool';

const MAX_DISPLAY_COUNT = 32;
const NULL_DISPLAY_ID = 0;

function getPixelRatio(api: NativeApi, pool: ReleasePool, displayId: number): number {
  const mode = pool.addOptional(api.CGDisplayCopyDisplayMode(displayId));
  if (!mode) return 1;
  return Math.round(api.CGDisplayModeGetPixelWidth(mode) / api.CGDisplayModeGetWidth(mode));
}

export function listDisplays(api: NativeApi): Display[] {
  return withReleasePool(api, (pool) => {
    deliverPendingNotifications(api);
    const displayIds = new Uint32Array(MAX_DISPLAY_COUNT);
    const displayCount = new Uint32Array(1);
    // CGGetActiveDisplayList would omit a display that is asleep.
    const status = api.CGGetOnlineDisplayList(MAX_DISPLAY_COUNT, displayIds, displayCount);
    checkStatus('CGGetOnlineDisplayList', status);
    return Array.from(displayIds.subarray(0, displayCount[0]))
      .filter((displayId) => api.CGDisplayMirrorsDisplay(displayId) === NULL_DISPLAY_ID)
      .map((displayId) => ({
        id: String(displayId),
        bounds: api.CGDisplayBounds(displayId),
        pixelRatio: getPixelRatio(api, pool, displayId),
        isPrimary: displayId === api.CGMainDisplayID(),
      }));
  });
}
