import type { NativeApi } from '../native/createNativeApi';
import { type ReleasePool, withReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';
import { createApplicationElement, listWindowElements } from './accessibility';
import type { MacosWindow } from './windowList';

function findWindowElement(
  api: NativeApi,
  pool: ReleasePool,
  application: Reference,
  windowId: string,
): Reference | undefined {
  return listWindowElements(api, pool, application).find((element) => {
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

    const application = createApplicationElement(api, pool, processId);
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
