import { readArray } from '../native/coreFoundation';
import type { NativeApi } from '../native/createNativeApi';
import type { ReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';

/** Each call blocks the main thread until the application answers, by default for seconds. */
const MESSAGING_TIMEOUT_SECONDS = 0.25;

export function createApplicationElement(
  api: NativeApi,
  pool: ReleasePool,
  processId: number,
): Reference {
  // The timeout of the system-wide element applies to every element.
  const systemElement = pool.add('AXUIElement', api.AXUIElementCreateSystemWide());
  api.AXUIElementSetMessagingTimeout(systemElement, MESSAGING_TIMEOUT_SECONDS);
  return pool.add('AXUIElement', api.AXUIElementCreateApplication(processId));
}

/** Returns [] without the Accessibility permission, and when the application does not answer. */
export function listWindowElements(
  api: NativeApi,
  pool: ReleasePool,
  application: Reference,
): Reference[] {
  const output = new BigUint64Array(1);
  api.AXUIElementCopyAttributeValue(application, pool.createString('AXWindows'), output);
  return readArray(api, pool.addOptional(output[0] ?? null));
}
