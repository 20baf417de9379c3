import { readArray } from '../native/coreFoundation';
import type { NativeApi } from '../native/createNativeApi';
import { type ReleasePool, withReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';
import type { MacosWindow } from './windowList';

/** Each call blocks the main thread until the application answers, by default for seconds. */
const MESSAGING_TIMEOUT_SECONDS = 0.25;

function findWindowElement(
  api: NativeApi,
  pool: ReleasePool,
  application: Reference,
  windowId: string,
): Reference | undefined {
  const output = new BigUint64Array(1);
  api.AXUIElementCopyAttributeValue(application, pool.createString('AXWindows'), output);
  return readArray(api, pool.addOptional(output[0] ?? null)).find((element) => {
    const elementWindowId = new Uint32Array(1);
    api._AXUIElementGetWindow(element, elementWindowId);
    return String(elementWindowId[0]) === windowId;
  });
}

/** A step that the application refuses does not prevent the others, so each status is ignored. */
export function raiseWindow(api: NativeApi, { id, processId }: MacosWindow): void {
  withReleasePool(api, (pool) => {
    const setAttribute = (element: Reference, name: string, value: boolean): void => {
      const constant = api.getConstant(value ? 'kCFBooleanTrue' : 'kCFBooleanFalse');
      api.AXUIElementSetAttributeValue(element, pool.createString(name), constant);
    };

    const systemElement = pool.add('AXUIElement', api.AXUIElementCreateSystemWide());
    api.AXUIElementSetMessagingTimeout(systemElement, MESSAGING_TIMEOUT_SECONDS);
    const application = pool.add('AXUIElement', api.AXUIElementCreateApplication(processId));
    setAttribute(application, 'AXHidden', false);
    // A window on another Space has no element; activating its application switches to it.
    const window = findWindowElement(api, pool, application, id);
    if (window) {
      setAttribute(window, 'AXMinimized', false);
      setAttribute(window, 'AXMain', true);
      api.AXUIElementPerformAction(window, pool.createString('AXRaise'));
    }
    setAttribute(application, 'AXFrontmost', true);
  });
}
