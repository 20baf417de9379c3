import { checkStatus } from './native/coreFoundation';
import type { NativeApi } from './native/createNativeApi';
import { withReleasePool } from './native/releasePool';

const ASSERTION_LEVEL_ON = 255;

/** The system stays awake while its display does. macOS ends the assertion if the process exits. */
export function preventIdleSleep(api: NativeApi): () => void {
  const output = new Uint32Array(1);
  const status = withReleasePool(api, (pool) => {
    const type = pool.createString('PreventUserIdleDisplaySleep');
    const name = pool.createString('Nibwire is streaming the screen');
    return api.IOPMAssertionCreateWithName(type, ASSERTION_LEVEL_ON, name, output);
  });
  checkStatus('IOPMAssertionCreateWithName', status);
  const [assertionId = 0] = output;
  return () => {
    api.IOPMAssertionRelease(assertionId);
  };
}
