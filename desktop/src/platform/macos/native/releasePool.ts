import type { NativeApi } from './createNativeApi';
import { UTF8_ENCODING } from './coreFoundation';
import type { Reference } from './types';

/** Owns the results of Create and Copy functions. */
export class ReleasePool {
  private readonly references: Reference[] = [];

  constructor(private readonly api: NativeApi) {}

  addOptional(reference: Reference | null): Reference | null {
    if (reference) this.references.push(reference);
    return reference;
  }

  /** Throws when `reference` is NULL, on which Core Foundation would crash the process. */
  add(typeName: string, reference: Reference | null): Reference {
    if (!reference) throw new Error(`macOS returned NULL instead of a ${typeName}`);
    this.references.push(reference);
    return reference;
  }

  createString(text: string): Reference {
    return this.add('CFString', this.api.CFStringCreateWithCString(null, text, UTF8_ENCODING));
  }

  releaseAll(): void {
    for (const reference of this.references.splice(0).reverse()) this.api.CFRelease(reference);
  }
}

/**
 * Releases what `run` adds to the pool, and what the frameworks autorelease meanwhile: Node's
 * threads have no autorelease pool of their own.
 */
export function withReleasePool<Result>(
  api: NativeApi,
  run: (pool: ReleasePool) => Result,
): Result {
  const autoreleasePool = api.objc_autoreleasePoolPush();
  const pool = new ReleasePool(api);
  try {
    return run(pool);
  } finally {
    pool.releaseAll();
    api.objc_autoreleasePoolPop(autoreleasePool);
  }
}
