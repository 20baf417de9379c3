import { checkStatus } from './native/coreFoundation';
import type { NativeApi } from './native/createNativeApi';
import { withReleasePool } from './native/releasePool';

const ASSERTION_LEVEL_ON = 255;
const LOCAL_USER_ACTIVITY = 0;

/** The system stays awake while its display does. macOS ends the assertions if the process exits. */
export function preventIdleSleep(api: NativeApi): () => void {
  const displayAssertionId = new Uint32Array(1);
  const activityAssertionId = new Uint32Array(1);
  withReleasePool(api, (pool) => {
    const type = pool.createString('PreventUserIdleDisplaySleep');
    const name = pool.createString('Nibwire is streaming the screen');
    checkStatus(
      'IOPMAssertionCreateWithName',
      api.IOPMAssertionCreateWithName(type, ASSERTION_LEVEL_ON, name, displayAssertionId),
    );
    // The display assertion does not wake a display that is already asleep.
    api.IOPMAssertionDeclareUserActivity(name, LOCAL_USER_ACTIVITY, activityAssertionId);
  });
  return () => {
    for (const id of [...displayAssertionId, ...activityAssertionId]) api.IOPMAssertionRelease(id);
  };
}
